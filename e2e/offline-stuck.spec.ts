import { readFile } from 'node:fs/promises';
import {
  attachLampFile,
  banner,
  button,
  closeTicket,
  goOffline,
  goOnline,
  shownTicket,
  ticketInHand,
} from './offline-page.ts';
import { expect, expectAccessible, signIn, test, viewports } from './support/index.ts';
import { ticketOn } from './ticket-page.ts';

test.use({ viewport: viewports.phone });
test.beforeEach(({ guard }) => guard.allowFailedRequests('/api/', '/favicon.ico', '/assets/'));

test('a file that is stuck behind a refused note can be saved, and is discarded with the note', async ({
  page,
  apiAs,
  server,
}) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  await signIn(page, 'technician', ticket.path);
  await ticketOn(page).composer.waitFor();
  await goOffline(page);
  await attachLampFile(page);
  await ticketOn(page).note('The radiator drips on it');
  closeTicket(server, ticket.id);
  await goOnline(page);
  await expect(banner(page)).toContainText('A change could not be sent');
  await page.goto('/unsent');

  const download = page.waitForEvent('download');
  await button(page, 'Save the file').click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe('4,900 hours');
  await button(page, 'Discard').first().click();
  await page.getByTestId('confirm').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Everything has been sent')).toBeVisible();
});

test('a note and minutes for a ticket that closed meanwhile move to a follow-up', async ({ page, apiAs, server }) => {
  const technician = await apiAs('technician');
  const ticket = await ticketInHand(technician);
  await signIn(page, 'technician', ticket.path);
  await ticketOn(page).composer.waitFor();
  await goOffline(page);
  await ticketOn(page).note('It failed again');
  await ticketOn(page).logTime(25);
  closeTicket(server, ticket.id);
  await goOnline(page);

  await expect(banner(page)).toContainText('A change could not be sent');
  await button(page, '2 unsent').click();
  await expect(page.getByTestId('unsent-item').first()).toContainText('It failed again');
  await expectAccessible(page);
  await button(page, 'Move to a follow-up').click();
  await button(page, 'Open follow-up').click();

  await expect(shownTicket(page).getByTestId('note')).toContainText('It failed again');
  await expect
    .poll(() => technician.get(new URL(page.url()).pathname).catch(() => undefined))
    .toMatchObject({ status: 'new', description: '', totalMinutes: 25, messages: [{ internal: true }] });
  await expect(banner(page)).toBeHidden();
});

test('work on a ticket that moved meanwhile reaches it with its time of writing, past a refused change', async ({
  page,
  apiAs,
  openPage,
}) => {
  const { id } = await (await apiAs('requester')).post('/tickets', { subject: 'Projector dead', kind: 'it' });
  const ticket = { path: `/tickets/${id}` };
  const facilities = await apiAs('facilities');
  await signIn(page, 'technician', ticket.path);
  await ticketOn(page).composer.waitFor();
  await goOffline(page);
  await page.clock.setSystemTime(Date.now() - 3 * 3_600_000);
  await ticketOn(page).pick('Priority', 'Low');
  await attachLampFile(page);
  await ticketOn(page).note('The radiator drips on it');
  await ticketOn(page).logTime(25);
  await expect(page.getByText('Saved on this device, and not sent yet.')).toBeVisible();
  await page.clock.setSystemTime(Date.now());
  await (
    await apiAs('dispatcher')
  ).post(`${ticket.path}/status-changes`, { field: 'queue', to: facilities.user.queueIds[0] });
  await goOnline(page);

  await expect
    .poll(() => facilities.get(ticket.path))
    .toMatchObject({ priority: 'normal', totalMinutes: 25, attachments: [{ internal: true }] });
  await expect(page.getByTestId('refused-notice')).toContainText('Priority');

  const colleague = await openPage({ viewport: viewports.phone });
  await signIn(colleague, 'facilities', ticket.path);
  await expect(colleague.getByTestId('note')).toContainText(/Written .* · sent .*The radiator drips on it/);
});

test('notes for a ticket that moved and then closed go to a new ticket', async ({ page, apiAs, server }) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  await signIn(page, 'technician', ticket.path);
  await ticketOn(page).composer.waitFor();
  await goOffline(page);
  await ticketOn(page).note('It failed again');
  const to = (await apiAs('facilities')).user.queueIds[0];
  await (await apiAs('dispatcher')).post(`${ticket.path}/status-changes`, { field: 'queue', to });
  closeTicket(server, ticket.id);
  await goOnline(page);
  await button(page, 'Review').click();
  await button(page, 'Move to a new ticket').click();
  await button(page, 'Open follow-up').click();
  await expect(shownTicket(page).getByTestId('note')).toContainText('It failed again');
  await expect(banner(page)).toBeHidden();
});

test('a ticket that closes gives back a draft’s file, and says why its timer was not logged', async ({
  page,
  apiAs,
  server,
}) => {
  const technician = await apiAs('technician');
  const ticket = await ticketInHand(technician);
  await signIn(page, 'technician', ticket.path);
  await attachLampFile(page);
  await button(page, 'Start timer').click();
  await expect.poll(async () => (await technician.get('/timer')).running).not.toBeNull();
  closeTicket(server, ticket.id);
  await page.reload();

  const download = page.waitForEvent('download');
  await button(page, 'Save your draft’s file').click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe('4,900 hours');

  await button(page, 'Stop timer').click();
  await expect(page.getByTestId('refused-notice')).toContainText('This ticket is closed.');
  await expect(page.getByText(/^Logged/)).toHaveCount(0);
  await button(page, 'Review').click();
  await button(page, 'Discard').click();
  await page.getByTestId('confirm').getByRole('button', { name: 'Discard' }).click();
  await expect.poll(async () => (await technician.get('/timer')).running).toBeNull();
});
