import { REDIRECT_PATH, WEB_RETURN_PATH } from '@schooldesk/contract/sso/rules';
import { serverUrl } from '@/common/api/client';
import type { Visit } from './browser';

const KEY = 'schooldesk/signOn';

export const returnAddress = (): string => location.origin + WEB_RETURN_PATH;

/** The flow under way, which belongs to this tab alone. */
export const flowStore = {
  read: () => Promise.resolve(sessionStorage.getItem(KEY)),
  write: (flow: string) => Promise.resolve(sessionStorage.setItem(KEY, flow)),
  clear: () => Promise.resolve(sessionStorage.removeItem(KEY)),
};

/** Redirects the whole page, because a provider's opener policy would cut a popup off from the app. */
export function visitProvider(url: string): Promise<Visit> {
  location.assign(url);
  return Promise.resolve('away');
}

/** Shows the server a result that came in the fragment, so that it can send it to the phone app that is waiting. */
export function passOn(result: URLSearchParams): boolean {
  location.replace(`${serverUrl()}${REDIRECT_PATH}?${result.toString()}`);
  return true;
}
