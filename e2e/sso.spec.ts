import path from 'node:path';
import type { Page } from '@playwright/test';
import Database from 'better-sqlite3';
import { button, expectSignedIn, expectSignInScreen, field, openWorkspace } from './auth-page';
import { expect, expectAccessible, signIn, test } from './support';

const account = (page: Page, name: string) => page.getByRole('button', { name });
const notCompleted = (page: Page) => page.getByRole('heading', { name: 'Sign-in could not be completed' });

async function goToProvider(page: Page, start = '/') {
  await page.goto(start);
  await openWorkspace(page);
  await button(page, 'Sign in with organization').click();
  await expect(page.getByRole('heading', { name: 'Choose an account' })).toBeVisible();
}

for (const [mode, mark] of [
  ['query', '?'],
  ['fragment', '#'],
]) {
  test(`acceptance 2: a result in the ${mode} opens the dashboard`, async ({ page, server }) => {
    const visited: string[] = [];
    page.on('framenavigated', (frame) => visited.push(frame.url()));
    await goToProvider(page);
    await page.getByLabel('Return the result in the fragment').setChecked(mode === 'fragment');
    await account(page, 'Taylor Kim').click();

    await expect(page.getByTestId('widget-my-open').getByTestId('widget-value')).toHaveText(/\d/);
    expect(visited).toContainEqual(expect.stringContaining(`${server.url}/sso/callback${mark}code=`));
    await expect(page).toHaveURL('/');
    const history = await (await page.context().newCDPSession(page)).send('Page.getNavigationHistory');
    expect(history.entries.filter(({ url }) => url.includes('code='))).toEqual([]);
    await page.reload();
    await expectSignedIn(page);
  });
}

test('cancelling returns quietly, and the page that was wanted survives both detours, by the name localhost too', async ({
  browser,
  server,
}) => {
  // The guard knows the server by its number only.
  const origin = server.url.replace('127.0.0.1', 'localhost');
  const context = await browser.newContext();
  const page = await context.newPage();
  await goToProvider(page, `${origin}/lookup?q=1042`);
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await expectSignInScreen(page);
  await expect(page).toHaveURL(`${origin}/sign-in`);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, 'Sign in with organization').click();
  await account(page, 'Taylor Kim').click();
  await expect(page).toHaveURL(`${origin}/lookup?q=1042`);
  await context.close();
});

test('a result with another state is refused before it is sent, and leaves the address bar', async ({ page }) => {
  await goToProvider(page);
  await page.goto('/sso/callback#code=stolen&state=not-ours');
  await expect(notCompleted(page)).toBeVisible();
  await expect(page).toHaveURL('/sso/callback');
  await expectAccessible(page);
  await button(page, 'Back to sign in').click();
  await expectSignInScreen(page);
});

test("a portal's unsolicited code is dropped for a fresh flow", async ({ page }) => {
  await page.goto('/');
  await openWorkspace(page);
  await expectSignInScreen(page);
  await page.goto('/api/auth/sso/return?code=from-a-portal');
  await account(page, 'Marisol Ortiz').click();
  await expectSignedIn(page);
});

test("a phone's result in the fragment is relayed to its app link", async ({ page, request }) => {
  const start = await request.get('/api/auth/sso/start?address=demo.example&returnTo=schooldesk://sso/callback');
  const { url, state } = await start.json();
  // The last redirect is read and not followed, since this machine has no app to open.
  const relayed = new Promise((resolve) => {
    void page.route(/\/api\/auth\/sso\/return\?/, async (route) => {
      resolve((await route.fetch({ maxRedirects: 0 })).headers().location);
      await route.fulfill({ status: 204 });
    });
  });
  await page.goto(url);
  await page.getByLabel('Return the result in the fragment').check();
  await account(page, 'Taylor Kim').click();
  expect(await relayed).toMatch(new RegExp(`^schooldesk://sso/callback\\?code=.+&state=${state}&iss=`));
});

test('an admin sees why someone was refused, tests the settings and admits them', async ({
  page,
  openPage,
  server,
  guard,
}) => {
  guard.allowFailedRequests('/api/auth/sso/callback');
  const visitor = await openPage();
  const tile = `${server.url}/sso/callback?workspace=demo.example`;
  await visitor.goto(tile);
  await account(visitor, 'Sam Rivera').click();
  await expect(visitor.getByText('That account has no access to this workspace.')).toBeVisible();

  await signIn(page, 'admin', '/administration/single-sign-on');
  await expect(page.getByTestId('last-failure')).toContainText('sam.rivera@demo.example has not been invited');
  await expect(page.getByText(`${server.url}/api/auth/sso/return`)).toBeVisible();
  await expect(page.getByText(tile)).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Client secret').fill('a wrong one');
  await button(page, 'Test').click();
  await expect(page.getByTestId('check-client')).toContainText('invalid_client');
  await button(page, 'Done').click();
  await field(page, 'Client secret').clear();

  await button(page, 'Admit: Invited users only').click();
  await page.getByRole('option', { name: 'Also anyone with a given claim' }).click();
  await field(page, 'Admitting claim').fill('groups');
  await field(page, 'Admitting value').fill('Not invited');
  await button(page, 'Save').click();
  await expect(page.getByText('Single sign-on saved')).toBeVisible();

  await visitor.goto(tile);
  await account(visitor, 'Sam Rivera').click();
  await expectSignedIn(visitor);
});

test('an admin links by hand an account whose email no user has', async ({ page, openPage, server, guard }) => {
  guard.allowFailedRequests('/api/sso-links');
  await signIn(page, 'admin', '/administration/single-sign-on');
  await page.getByRole('button', { name: 'Link a user by hand' }).click();
  const subject = field(page, "Provider's ID for them");
  await field(page, "User's email").fill('nobody@demo.example');
  await subject.fill('demo-stranger');
  await subject.press('Enter');
  await expect(page.getByText('No user has this email.')).toBeVisible();
  await expectAccessible(page);
  await field(page, "User's email").fill('requester@demo.example');
  await subject.press('Enter');
  await expect(page.getByText('User linked')).toBeVisible();

  const visitor = await openPage();
  await visitor.goto(`${server.url}/sso/callback?workspace=demo.example`);
  await account(visitor, 'Sam Rivera').click();
  await expectSignedIn(visitor);
});

test('an old sign-in is asked for again in a window of its own, and what was typed is then saved', async ({
  page,
  server,
  guard,
}) => {
  guard.allowFailedRequests('/api/sign-in-policy');
  await goToProvider(page, '/administration/sign-in');
  await account(page, 'Admin').click();
  await page.getByRole('textbox', { name: /^Whom to ask/ }).fill('Ask Pat in room 12');
  const database = new Database(path.join(server.dataFolder, 'schooldesk.sqlite'));
  database.exec(`update sessions set "provedAt" = '2020-01-01T00:00:00.000Z'`).close();
  await button(page, 'Save').click();

  const opened = page.waitForEvent('popup');
  await button(page, 'Sign in with organization').click();
  const side = await opened;
  await Promise.all([side.waitForEvent('close'), account(side, 'Admin').click()]);
  await expect(page.getByText('Sign-in policy saved')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('textbox', { name: /^Whom to ask/ })).toHaveValue('Ask Pat in room 12');
});
