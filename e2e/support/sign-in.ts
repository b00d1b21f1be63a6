import type { Page } from '@playwright/test';
import { type Account, callApi, credentialsOf } from './accounts.ts';

/** Opens `path` already signed in, without going through the sign-in screens. Gives the signed-in user. */
export async function signIn(page: Page, account: Account, path = '/') {
  const { user } = await callApi(page.request, 'POST', '/auth/login', { ...credentialsOf(account), cookie: true });
  await page.goto(path);
  return user;
}
