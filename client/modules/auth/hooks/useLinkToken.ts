import { useLinkingURL } from 'expo-linking';

/** The one-time token in the fragment of the link that opened this screen, or '' without one. */
export function useLinkToken(): string {
  return useLinkingURL()?.split('#')[1] ?? '';
}
