import type { Page } from '@playwright/test';
import { alterDatabase, attachLampFile, banner, button, shownTicket, ticketInHand } from './offline-page.ts';
import { expect, signIn, test, viewports } from './support/index.ts';
import { ticketOn } from './ticket-page.ts';

// The app says only what has happened.

test.use({ viewport: viewports.phone, serviceWorkers: 'block' });
test.beforeEach(({ guard }) => guard.allowFailedRequests('/api/'));

async function report(page: Page) {
  await signIn(page, 'requester', '/tickets/new');
  await page.getByRole('textbox').first().fill('The projector is dead');
  await button(page, /^Send/).click();
}

test('a report is called received only once the server has it', async ({ page }) => {
  await page.route('**/api/tickets', (route) => route.fulfill({ status: 503 }));
  await report(page);
  await expect(shownTicket(page)).toContainText('Nobody can see it until it is sent.');
  await expect(shownTicket(page)).not.toContainText('Received');
  await page.unrouteAll();
  await expect(shownTicket(page)).toContainText('Received.', { timeout: 20_000 });
});

test('a report over the limit shows the reason, and goes when an admin raises the limit', async ({
  page,
  apiAs,
  server,
}) => {
  const key = `newRecordsAnHour:${(await apiAs('requester')).user.id}`;
  const resetAt = new Date(Date.now() + 1_800_000).toISOString();
  alterDatabase(server, 'insert or replace into throttles (key, count, resetAt) values (?, 1000, ?)', key, resetAt);
  await report(page);
  await expect(banner(page)).toContainText('You have reached the limit of 1,000 new tickets');
  await (await apiAs('admin')).patch('/user-limits', { newRecordsAnHour: 2000 });
  await expect(shownTicket(page)).toContainText('Received.', { timeout: 20_000 });
  await expect(banner(page)).toBeHidden();
});

test('a file without words leaves no message when its upload is cancelled, and one when it arrives', async ({
  page,
  apiAs,
}) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  await signIn(page, 'technician', ticket.path);
  await page.route('**/api/attachments', (route) => route.abort());
  await attachLampFile(page);
  await ticketOn(page).send.click();
  await expect(page.getByTestId('reply')).toContainText('Pending send');
  await page.waitForTimeout(600);
  await button(page, 'Cancel upload of lamp.txt').click();
  await expect(page.getByTestId('reply')).toHaveCount(0);
  expect(await ticket.messages()).toEqual([]);

  await page.unrouteAll();
  await attachLampFile(page);
  await ticketOn(page).send.click();
  await expect
    .poll(ticket.read)
    .toMatchObject({ messages: [{ body: 'Added a file.', internal: false }], attachments: [{ internal: false }] });
});

test('an approval whose answer was lost is reported as approved', async ({ page }) => {
  await signIn(page, 'approver', '/requests');
  await page.route('**/decision', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, /^Approve /)
    .first()
    .click();
  await expect(page.getByText('Request approved').first()).toBeVisible();
});
