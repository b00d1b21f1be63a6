import type { Page } from '@playwright/test';
import { workerInControl } from './offline-page';
import { expect, expectAccessible, signIn, test, viewports } from './support';

test.use({ viewport: viewports.phone });

/** A headless browser shows no notifications, so a stand-in gives the user's answer and keeps what it is given. */
const standInForTray = (page: Page, answer: NotificationPermission) =>
  page.addInitScript((chosen) => {
    const standIn = { permission: 'default', shown: [], requestPermission: async () => (standIn.permission = chosen) };
    Object.assign(window, { Notification: standIn });
    ServiceWorkerRegistration.prototype.showNotification = async (title, options) =>
      void standIn.shown.push({ title, ...options });
  }, answer);

const shownTitles = (page: Page) => page.evaluate('Notification.shown.map(({ title }) => title)');

async function turnOnPush(page: Page) {
  await signIn(page, 'technician', '/settings');
  const baseline = page.waitForResponse(/\/api\/notifications\?limit=20/);
  await page.getByRole('switch', { name: 'Push notifications' }).click();
  await baseline;
}

test('with notification access denied, the inbox still gets an item, which opens its ticket and is then read', async ({
  page,
  apiAs,
}) => {
  await standInForTray(page, 'denied');
  await turnOnPush(page);
  await expect(page.getByText('inside the app only')).toBeVisible();
  await page.getByTestId('menu-Dashboard').click();
  await (await apiAs('technician')).post('/notifications/read', {});
  await (await apiAs('requester')).post('/tickets', { subject: 'Speakers hum', kind: 'it' });

  await expect(page.getByText(/^New ticket #\d+ in IT Support$/)).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  const item = page.getByTestId('notification').filter({ hasText: 'Speakers hum' });
  await expect(item.getByLabel('Unread')).toBeVisible();
  await expectAccessible(page);
  await item.click();
  await expect(page.getByTestId('ticket-subject')).toHaveText('Speakers hum');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(item.getByLabel('Unread')).toHaveCount(0);
  await page.getByTestId('menu-Dashboard').click();
  await expect(page.getByTestId('bell')).toHaveAccessibleName('Notifications');
  expect(await shownTitles(page)).toEqual([]);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test("a new item becomes the service worker's notification, which opens its alert", async ({ page, apiAs }) => {
    await standInForTray(page, 'granted');
    await turnOnPush(page);
    await workerInControl(page);
    await (await apiAs('admin')).post('/alerts', { severity: 'critical', title: 'Server room is hot' });
    await expect.poll(() => shownTitles(page)).toEqual(['Critical: Server room is hot']);
    const notice = await page.evaluate('Notification.shown[0].data');
    const [worker] = page.context().serviceWorkers();
    const tap = () =>
      worker.evaluate((data) => {
        const details = { notification: { data, close() {} }, waitUntil() {} };
        self.dispatchEvent(Object.assign(new Event('notificationclick'), details));
      }, notice);

    await tap();
    await expect(page).toHaveURL(/\/operations\?alert=/);
    await expect(page.getByTestId('alert').first()).toContainText('Server room is hot');

    // A page that is not listening is sent to the address that a closed app opens at.
    await page.goto('/settings');
    await page.getByRole('switch', { name: 'Push notifications' }).click();
    await tap();
    await expect(page).toHaveURL(/\/operations\?alert=/);
  });
});

test("an approver's item opens its request", async ({ page }) => {
  await signIn(page, 'approver', '/notifications');
  await page.getByTestId('notification').filter({ hasText: 'awaits your approval' }).first().click();
  await expect(page).toHaveURL(/\/requests\/[\w-]+$/);
  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toBeVisible();
});

test('a burst of tickets is one row, which opens their queue and reads them all', async ({ page, apiAs }) => {
  const requester = await apiAs('requester');
  await (await apiAs('facilities')).post('/notifications/read', {});
  for (const room of [1, 2, 3]) await requester.post('/tickets', { subject: `No heat in ${room}`, kind: 'facilities' });
  await signIn(page, 'facilities', '/notifications');
  await page.getByTestId('notification').filter({ hasText: '3 new tickets in Facilities' }).click();
  await expect(page).toHaveURL(/\/tickets\?queueId=/);
  await expect(page.getByText('No heat in 1').filter({ visible: true })).toBeVisible();
  await page.getByTestId('menu-Dashboard').click();
  await expect(page.getByTestId('bell')).toHaveAccessibleName('Notifications');
});
