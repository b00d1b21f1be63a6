import { SIGN_IN_AGAIN } from '@schooldesk/contract/auth/rules';
import type { EndpointKey } from '@schooldesk/contract/endpoints';
import { askToSignInAgain } from '../session/signInAgain';
import { currentScope, finishSignOut, tokensOf, useSession } from '../session/store';
import { trackConnection } from './connection';
import { hasStatus } from './errors';
import { exchange, type HttpRequest } from './http';
import { serverUrlFor } from './serverUrl';
import type { Answer, CallOptions, Input, OptionalWhenEmpty } from './types';

export { ApiError, OfflineError } from './errors';

interface ApiOptions extends CallOptions {
  /** The workspace whose server is asked, for calls made before one is chosen. */
  address?: string;
  /** Leaves out the toast on a 403, for work that the user did not ask for. */
  quiet?: boolean;
}

let reportForbidden = () => {};

/** Sets what tells the user of a 403. */
export function onForbidden(report: () => void): void {
  reportForbidden = report;
}

/** The origin of the chosen workspace's server, without `/api`. */
export function serverUrl(): string {
  return serverUrlFor(useSession.getState().workspace?.address ?? '');
}

/** A token for requests that other code sends, such as an image's. Prefer `authorized` where a 401 can be seen. */
export function freshAccessToken(): Promise<string> {
  return tokensOf(currentScope()).get();
}

/**
 * Runs a hand-made request, such as an upload, with the account's token. After a 401 it refreshes the token and retries
 * once.
 */
export async function authorized<Result>(
  send: (accessToken: string) => Promise<Result>,
  { scope = currentScope(), quiet = false } = {},
): Promise<Result> {
  try {
    return await tokensOf(scope).use((accessToken) => trackConnection(send(accessToken)));
  } catch (error) {
    if (hasStatus(error, 403) && !quiet) reportForbidden();
    throw error;
  }
}

/** `api` for callers that hold an endpoint as data. A call bound to a scope never goes out under another account. */
export async function call(request: HttpRequest & ApiOptions, scope = currentScope()): Promise<unknown> {
  const url = request.address ? serverUrlFor(request.address) : serverUrl();
  if (scope && !request.address) {
    const send = () =>
      authorized((accessToken) => exchange(url, { ...request, accessToken }), { scope, quiet: request.quiet });
    // The call waits meanwhile, so its form stays as it was typed.
    return send().catch(async (error: unknown) => {
      if (hasStatus(error, 401) && error.code === SIGN_IN_AGAIN && (await askToSignInAgain())) return send();
      throw error;
    });
  }
  // A sign-in replaces the cookie, so the one that an offline sign-out left behind is revoked first.
  if (!request.endpoint.startsWith('GET ')) await finishSignOut();
  return trackConnection(exchange(url, request));
}

/** Calls an endpoint of the contract. Throws ApiError for a refusal and OfflineError when no answer came. */
export function api<Key extends EndpointKey>(
  endpoint: Key,
  ...[options]: OptionalWhenEmpty<Input<Key> & ApiOptions>
): Promise<Answer<Key>> {
  return call({ ...options, endpoint }) as Promise<Answer<Key>>;
}
