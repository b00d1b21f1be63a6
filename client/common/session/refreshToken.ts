import * as SecureStore from 'expo-secure-store';

const KEY = 'schooldesk.refreshToken';
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Spread into the body of every call that starts a session. */
export const sessionOptions: { cookie?: boolean } = {};

/** What proves the session to the refresh and logout routes. */
export async function readCredential(): Promise<{ cookie?: boolean; refreshToken?: string }> {
  return { refreshToken: (await SecureStore.getItemAsync(KEY, THIS_DEVICE)) ?? undefined };
}

export function keepRefreshToken(token: string | undefined): Promise<void> {
  return token ? SecureStore.setItemAsync(KEY, token, THIS_DEVICE) : SecureStore.deleteItemAsync(KEY, THIS_DEVICE);
}
