import type { Page } from '@playwright/test';
import { type Account, callApi, credentialsOf } from './accounts.ts';

/** Where the web app remembers who is signed in. The token itself is in a cookie. */
const sessionKey = 'schooldesk/session';

/**
 * Opens `path` already signed in, without going through the sign-in screens, and gives the user. It replaces what the
 * browser had stored, so use the screens to test what survives a change of account.
 */
export async function signIn(page: Page, account: Account, path = '/') {
  const { request } = page;
  const login = { ...credentialsOf(account), cookie: true };
  const { user, workspace } = await callApi(request, 'POST', '/auth/login', login);
  const { origin } = new URL((await request.get('/api/health')).url());
  await page.context().setStorageState({
    cookies: await page.context().cookies(),
    origins: [{ origin, localStorage: [{ name: sessionKey, value: JSON.stringify({ user, workspace }) }] }],
  });
  await page.goto(path);
  return user;
}
