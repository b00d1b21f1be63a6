import { banner, goOffline, goOnline, savedKeys, ticketInHand, workerInControl } from './offline-page.ts';
import { expect, signIn, test, viewports } from './support/index.ts';

test.use({ viewport: viewports.phone, serviceWorkers: 'allow' });
test.beforeEach(({ guard }) => guard.allowFailedRequests('/api/', '/favicon.ico', '/assets/'));

test('a ticket that the user may no longer see leaves the device at the next contact, though not on screen', async ({
  page,
  apiAs,
}) => {
  const [requester, dispatcher] = [await apiAs('requester'), await apiAs('dispatcher')];
  const facilities = (await apiAs('facilities')).user.queueIds[0];
  const move = (id: string) => dispatcher.post(`/tickets/${id}/status-changes`, { field: 'queue', to: facilities });
  const first = await requester.post('/tickets', { subject: 'Radiator leaks', kind: 'it' });
  const second = await requester.post('/tickets', { subject: 'Door sticks', kind: 'it' });
  await signIn(page, 'technician', `/tickets/${first.id}`);
  await expect.poll(() => savedKeys(page)).toContain(first.id);
  await page.goto(`/tickets/${second.id}`);
  await expect.poll(() => savedKeys(page)).toContain(second.id);
  await page.goto('/unsent');
  await goOffline(page);

  await move(first.id);
  await goOnline(page);
  await expect.poll(() => savedKeys(page)).not.toContain(first.id);
  expect(await savedKeys(page)).toContain(second.id);
  await move(second.id);
  await expect.poll(() => savedKeys(page)).not.toContain(second.id);
});

test('a ticket that an older release saved in another shape counts as not saved', async ({ page, apiAs }) => {
  const ticket = await ticketInHand(await apiAs('technician2'));
  await page.route(`**/api${ticket.path}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), version: 'one' } });
  });
  await signIn(page, 'technician', ticket.path);
  await workerInControl(page);
  await expect.poll(() => savedKeys(page)).toContain(ticket.id);
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Not available offline')).toBeVisible();
  expect(await savedKeys(page)).not.toContain(ticket.id);
});

test('each screen that was never saved says so', async ({ page }) => {
  await signIn(page, 'admin', '/unsent');
  await workerInControl(page);
  await goOffline(page);
  const lists = ['tickets?view=all', 'requests', 'knowledge', 'licenses', 'reports', 'operations'];
  const records = ['tickets', 'requests', 'assets', 'people', 'knowledge', 'reports'].map((kind) => `${kind}/unseen`);
  const settings = ['users', 'teams', 'roles', 'audit', 'queues', 'hours', 'requests', 'sign-in', 'single-sign-on'];
  for (const path of [...lists, ...records, ...settings.map((name) => `administration/${name}`)]) {
    await page.goto(`/${path}`);
    await expect(banner(page), path).toContainText('Offline');
    await expect.soft(page.getByText('Not available offline').filter({ visible: true }).first(), path).toBeVisible();
  }
});
