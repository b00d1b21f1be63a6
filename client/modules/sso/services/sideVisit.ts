import { visitProvider } from './browser';

const listeners = new Set<(link: string) => void>();

export function onResult(listener: (link: string) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const sendResult = (link: string): void => listeners.forEach((listener) => listener(link));

/** Visits the provider while the app stays as it is. The result reaches `onResult`, on Android perhaps twice. */
export async function visitBeside(url: Promise<string>): Promise<void> {
  const visit = await visitProvider(await url, false);
  if (typeof visit !== 'string') sendResult(visit.link);
}

export const leaveResultScreen = (goBack: () => void): void => goBack();
