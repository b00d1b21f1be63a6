import type { BrowserContext, Page } from '@playwright/test';
import { button, enterPassword, expectSignedIn, expectSignInScreen, openWorkspace } from './auth-page.ts';
import { expect, signIn, test } from './support';
import { ticketOn } from './ticket-page.ts';

// An ended session and a lost connection fail whichever requests are under way.
test.beforeEach(({ guard }) => guard.allowFailedRequests('/api/', '/favicon.ico'));

test('ending a session from Security sends that device, in every tab, to Sign-in', async ({ page, openPage }) => {
  const other = await openPage();
  await signIn(other, 'technician');
  const secondTab = await other.context().newPage();
  await secondTab.goto('/');
  await expectSignedIn(secondTab);

  await signIn(page, 'technician', '/settings/security');
  await page.getByRole('button', { name: /^Sign out Chrome/ }).click();
  await expect(page.getByTestId('session')).toHaveCount(1);
  for (const tab of [other, secondTab]) await expect(tab.getByText('Your session has ended')).toBeVisible();
});

test('a note that is sent as the session ends survives with its mode, and arrives once after signing in again', async ({
  page,
  apiAs,
}) => {
  const admin = await apiAs('admin');
  const { id } = await admin.post('/tickets', { subject: 'Cart 3 will not charge', kind: 'it' });
  const technician = await signIn(page, 'technician', `/tickets/${id}`);
  const ticket = ticketOn(page);
  await page.getByRole('radio', { name: 'Internal note' }).click();
  await ticket.composer.fill('The fuse looks burnt');

  // Polling would notice the ended session before Send is pressed, so the session ends as the note is on its way.
  await page.route(
    '**/api/tickets/*/messages',
    async (route) => {
      await admin.delete(`/users/${technician.id}/sessions`);
      await route.continue();
    },
    { times: 1 },
  );
  await ticket.send.click();
  await expectSignInScreen(page);
  expect((await admin.get(`/tickets/${id}`)).messages).toEqual([]);

  await enterPassword(page, 'technician@demo.example');
  await expect(page.getByTestId('note')).toContainText('The fuse looks burnt');
  await expect(page.getByText('Pending send')).toBeHidden();
  expect((await admin.get(`/tickets/${id}`)).messages).toMatchObject([
    { body: 'The fuse looks burnt', internal: true },
  ]);

  await ticket.composer.fill('Half a thought');
  await admin.delete(`/users/${technician.id}/sessions`);
  await enterPassword(page, 'technician@demo.example');
  await expect(ticket.composer).toHaveValue('Half a thought');
  await expect(page.getByRole('radio', { name: 'Internal note' })).toBeChecked();
});

test.describe('a shared device', () => {
  async function signInAsShared(page: Page) {
    await page.clock.install();
    await page.goto('/');
    await openWorkspace(page);
    await page.getByRole('checkbox', { name: 'This is a shared device' }).click();
    await enterPassword(page, 'technician@demo.example');
    await expectSignedIn(page);
  }

  const sessionCookies = async (context: BrowserContext) =>
    (await context.cookies()).filter(({ httpOnly }) => httpOnly);

  test('stays signed in while it is used, and signs out when idle, offline too', async ({ page, context }) => {
    await signInAsShared(page);
    const [cookie] = await sessionCookies(context);
    expect(cookie?.expires).toBe(-1);

    await page.clock.fastForward('14:10');
    const reported = page.waitForResponse('**/api/me/activity');
    await button(page, 'Stay signed in').click();
    await reported;
    await page.clock.fastForward('10:00');
    await expectSignedIn(page);

    await context.setOffline(true);
    await page.clock.fastForward('05:10');
    await expect(page.getByText('this shared device was left idle')).toBeVisible();

    // Script cannot clear the cookie, so the session is revoked as soon as the server can be told.
    await context.setOffline(false);
    await page.reload();
    await expectSignInScreen(page);
    await expect(page.getByRole('checkbox', { name: 'This is a shared device' })).toBeChecked();
    await expect.poll(() => sessionCookies(context)).toEqual([]);
    const copied = await page.request.post('/api/auth/refresh', { data: { refreshToken: cookie?.value } });
    expect(copied.status()).toBe(401);
  });

  test('stays signed in over a reload, and not once the browser was closed, even with the server out of reach', async ({
    page,
    context,
    openPage,
  }) => {
    await signInAsShared(page);
    await page.reload();
    await expectSignedIn(page);

    const { cookies, origins } = await context.storageState();
    const reopened = await openPage({
      storageState: { origins, cookies: cookies.filter(({ expires }) => expires > 0) },
    });
    await reopened.route('**/api/**', (route) => route.abort());
    await reopened.goto('/');
    await expectSignInScreen(reopened);
  });
});

test("Back leads the next user to their own pages, and to none of the last user's", async ({ page }) => {
  const open = (name: string) =>
    page.getByRole('navigation', { name: 'Main menu' }).getByRole('link', { name }).click();
  await signIn(page, 'technician', '/lookup?q=garcia');
  await page.goto('/lookup?q=1042');
  await open('Tickets');
  await open('Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expectSignInScreen(page);
  await page.goBack();
  await expect(page).toHaveURL('/sign-in');

  await enterPassword(page, 'dispatcher@demo.example');
  await expectSignedIn(page);
  await expect(page).toHaveURL('/');
  await open('Knowledge');
  await open('Settings');
  await page.goBack();
  await expect(page).toHaveURL('/knowledge');
  for (let steps = 0; steps < 3; steps += 1) {
    await page.goBack();
    await expect(page).toHaveURL('/');
  }
});
