import { request as requests } from '@playwright/test';
import { type Account, callApi, credentialsOf } from './accounts.ts';

export type Api = Awaited<ReturnType<typeof signInToApi>>;

/** An API client for one account, for arranging records and checking what the server holds. */
export async function signInToApi(baseURL: string, account: Account) {
  const anonymous = await requests.newContext({ baseURL });
  const { accessToken, user } = await callApi(anonymous, 'POST', '/auth/login', credentialsOf(account));
  await anonymous.dispose();

  const request = await requests.newContext({ baseURL, extraHTTPHeaders: { authorization: `Bearer ${accessToken}` } });
  const sender = (method: string) => (path: string, data?: unknown) => callApi(request, method, path, data);
  return {
    user,
    /** For uploads and for answers that are meant to be refusals. */
    request,
    get: sender('GET'),
    post: sender('POST'),
    put: sender('PUT'),
    patch: sender('PATCH'),
    delete: sender('DELETE'),
  };
}
