import { useLinkingURL } from 'expo-linking';

/** The link that opened this screen. The navigator's params would leave out a fragment. */
export function useCallbackLink(): string {
  return useLinkingURL() ?? '';
}
