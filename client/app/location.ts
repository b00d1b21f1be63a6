import { createURL, getLinkingURL } from 'expo-linking';

export const linkPrefixes = (): string[] => [createURL('/'), 'schooldesk://'];

/** The path of the link that opened the app. */
export function launchPath(): string {
  const url = getLinkingURL() ?? '';
  const prefix = linkPrefixes().find((candidate) => url.startsWith(candidate));
  return prefix ? `/${url.slice(prefix.length)}` : '/';
}

let kept: string | null = null;

/** Holds a value across sign-in. */
export const returnPathStore = {
  read: () => kept,
  write(value: string | null): void {
    kept = value;
  },
};

/** A phone has no address bar to clean. */
export const replaceAddress: (path: string) => void = () => undefined;

/** On a phone, Back pops the screens that a link opens with. */
export const putBehind: (paths: string[]) => void = () => undefined;
