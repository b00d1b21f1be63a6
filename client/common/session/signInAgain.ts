import { create } from 'zustand';

/** The calls that wait for the user to sign in again. */
export const useWaitingCalls = create<((confirmed: boolean) => void)[]>(() => []);

/** Resolves to whether the user did. */
export const askToSignInAgain = () =>
  new Promise<boolean>((resolve) => useWaitingCalls.setState((waiting) => [...waiting, resolve], true));

export function answerWaitingCalls(confirmed: boolean): void {
  useWaitingCalls.getState().forEach((resolve) => resolve(confirmed));
  useWaitingCalls.setState([], true);
}
