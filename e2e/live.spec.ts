import type { Page, Request } from '@playwright/test';
import { savedKeys, shownTicket, ticketInHand } from './offline-page.ts';
import { expect, signIn, test, viewports } from './support/index.ts';

const MOST_CALLS = 6;
/** Longer than the head start that screens have over fetching ahead. */
const QUIET_MS = 1500;

const isPoll = (request: Request) => request.url().includes('/api/updates');

/** Gives a function that makes the app poll, and then gives its other calls since the last time. */
async function watchCalls(page: Page) {
  // The recount that the clock causes each minute would be taken for a write's.
  await page.addInitScript(() => {
    const every = window.setInterval;
    Object.assign(window, { setInterval: (task: () => void, ms: number) => (ms === 60_000 ? 0 : every(task, ms)) });
  });
  const calls: string[] = [];
  let [underWay, lastAt] = [0, 0];
  const counts = (request: Request) => request.url().includes('/api/') && !isPoll(request);
  const ended = (request: Request) => counts(request) && ([underWay, lastAt] = [underWay - 1, Date.now()]);
  page.on('request', (request) => counts(request) && (underWay++, calls.push(request.url().split('/api')[1]!)));
  page.on('requestfinished', ended).on('requestfailed', ended);
  return async () => {
    const poll = page.waitForRequest(isPoll);
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await (await poll).response();
    lastAt = Date.now();
    await expect.poll(() => underWay === 0 && Date.now() - lastAt > QUIET_MS, { intervals: [100] }).toBe(true);
    return calls.splice(0);
  };
}

test('a write costs those who cannot see it no call, and those who can at most six', async ({
  openPage,
  apiAs,
  guard,
}, testInfo) => {
  test.slow();
  guard.allowFailedRequests('/api/tickets/');
  const [technician, admin] = [await apiAs('technician'), await apiAs('admin')];
  const [requester, approver] = [await apiAs('requester'), await apiAs('approver')];
  const facilities = (await apiAs('facilities')).user.queueIds[0];
  const held = [];
  for (let count = 0; count < 60; count++) held.push(await ticketInHand(technician, `Loaner ${count}`));
  const asked = await requester.post('/tickets', { subject: 'Smartboard is dark', kind: 'it' });
  const set = (id: string, field: string, to: string) => admin.post(`/tickets/${id}/status-changes`, { field, to });
  const say = (id: string, internal: boolean) => admin.post(`/tickets/${id}/messages`, { body: 'Checked', internal });

  const other = await admin.post('/tickets', { subject: 'Lab printer jams', kind: 'it' });
  await set(other.id, 'assignee', technician.user.id);

  const open = async (account: 'requester' | 'technician' | 'admin', path: string) => {
    const page = await openPage({ viewport: viewports.desktop });
    const calls = await watchCalls(page);
    await signIn(page, account, path);
    return { page, calls };
  };
  const apps = {
    teacher: await open('requester', '/'),
    technician: await open('technician', `/tickets?queueId=${asked.queueId}&selected=${asked.id}`),
    admin: await open('admin', '/'),
  };
  await expect.poll(() => savedKeys(apps.technician.page), { timeout: 30_000 }).toContain(held[0]!.id);
  const allCalls = () => Promise.all(Object.values(apps).map(({ calls }) => calls()));
  await allCalls();

  const lines: string[] = [];
  async function step<Answer>(name: string, seenBy: (keyof typeof apps)[], write: () => Promise<Answer>) {
    const answer = await write();
    const made = await allCalls();
    Object.keys(apps).forEach((who, at) => {
      const most = seenBy.includes(who as keyof typeof apps) ? MOST_CALLS : 0;
      expect.soft(made[at]!.length, `${name}, ${who}: ${made[at]!.join(' ')}`).toBeLessThanOrEqual(most);
    });
    lines.push(`${name}: ${made.map(({ length }) => length).join(', ')}`);
    return answer;
  }
  const staff = ['technician', 'admin'] as const;
  const everyone = ['teacher', ...staff] as const;

  await step('a note on her ticket', [...staff], () => say(asked.id, true));
  await step('assigning it', [...everyone], () => set(asked.id, 'assignee', technician.user.id));
  await step('a reply on it', [...everyone], () => say(asked.id, false));
  await expect(shownTicket(apps.technician.page).getByText('Checked')).toHaveCount(2);
  await step('starting a timer', ['technician'], () => technician.post(`/tickets/${asked.id}/timer`, {}));
  await step('reading the inbox', ['technician'], () => technician.post('/notifications/read', {}));
  await step('moving another ticket', [...staff], () => set(other.id, 'queue', facilities));
  await step('moving hers', [...everyone], () => set(asked.id, 'queue', facilities));
  const stillSaved = await savedKeys(apps.technician.page);
  expect([asked.id, other.id].filter((id) => stillSaved.includes(id))).toEqual([]);
  await expect(apps.technician.page.getByText('Smartboard is dark')).toHaveCount(0);

  const form = { type: 'equipment', formData: { item: 'Chromebook', quantity: 1, reason: 'Loaner' } };
  const request = await step('a request', ['teacher', 'admin'], () => requester.post('/requests', form));
  await step('approving it', [...everyone], () =>
    approver.post(`/requests/${request.id}/decision`, { decision: 'approved' }),
  );
  await step('a new asset', [...staff], () => admin.post('/assets', { tag: 'LIVE-1', name: 'Cart' }));
  await testInfo.attach('calls of teacher, technician and admin', { body: lines.join('\n') });
});

test('a ticket that falls due joins the Overdue list and its count without a write', async ({ page, apiAs }) => {
  const technician = await apiAs('technician');
  const { path } = await ticketInHand(technician, 'Bell rings late');
  await page.clock.install();
  await page.setViewportSize(viewports.desktop);
  await signIn(page, 'technician', '/tickets?view=overdue');
  const overdue = async () => (await technician.get('/ticket-counts')).views.overdue;
  const before = await overdue();
  const shownCount = (count: number) =>
    page
      .getByRole('dialog')
      .getByText('Overdue')
      .locator('xpath=ancestor::*[@role][1]')
      .filter({ hasText: String(count) });
  await page.getByRole('button', { name: 'Overdue', exact: true }).click();
  await expect(shownCount(before)).toBeVisible();

  // The app is kept from hearing of this write, as if only time had passed.
  await page.route('**/api/updates*', (route) =>
    route.fulfill({ headers: { 'schooldesk-api': '1' }, json: { cursor: 'still', updates: [] } }),
  );
  await technician.post(`${path}/status-changes`, { field: 'dueAt', to: new Date(Date.now() + 500).toISOString() });
  await expect.poll(overdue).toBe(before + 1);
  await page.clock.fastForward(60_000);
  await expect(page.getByText('Bell rings late')).toBeVisible();
  await expect(shownCount(before + 1)).toBeVisible();
});
