import { APP_RETURN_URL } from '@schooldesk/contract/sso/rules';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

const KEY = 'schooldesk.signOn';
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export type Visit = { link: string } | 'cancelled' | 'away';

export const returnAddress = (): string => APP_RETURN_URL;

/** The flow under way. The system may end the app while the browser is in front, so memory would not do. */
export const flowStore = {
  read: () => SecureStore.getItemAsync(KEY, THIS_DEVICE),
  write: (flow: string) => SecureStore.setItemAsync(KEY, flow, THIS_DEVICE),
  clear: () => SecureStore.deleteItemAsync(KEY, THIS_DEVICE),
};

export async function visitProvider(url: string, sharedDevice: boolean): Promise<Visit> {
  const visit = await openAuthSessionAsync(url, APP_RETURN_URL, { preferEphemeralSession: sharedDevice });
  return visit.type === 'success' ? { link: visit.url } : 'cancelled';
}

/** Only the web page forwards a result to the phone app. */
export const passOn: (result: URLSearchParams) => boolean = () => false;
