import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { attachLampFile, banner, button, goOffline, goOnline, shownTicket, ticketInHand } from './offline-page.ts';
import { expect, expectAccessible, signIn, test, viewports } from './support/index.ts';
import { ticketOn } from './ticket-page.ts';

test.use({ viewport: viewports.phone });
test.beforeEach(({ guard }) => guard.allowFailedRequests('/api/', '/favicon.ico', '/assets/'));

test('a file that is stuck behind a refused note can be saved, and is discarded with the note', async ({
  page,
  apiAs,
}) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  await signIn(page, 'technician', ticket.path);
  await ticketOn(page).composer.waitFor();
  await goOffline(page);
  await attachLampFile(page);
  await ticketOn(page).note('The radiator drips on it');
  const to = (await apiAs('facilities')).user.queueIds[0];
  await (await apiAs('dispatcher')).post(`${ticket.path}/status-changes`, { field: 'queue', to });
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
  // Only the closing job closes a ticket, and only after days.
  const database = new Database(path.join(server.dataFolder, 'schooldesk.sqlite'));
  database.prepare("update tickets set status = 'closed' where id = ?").run(ticket.id);
  database.close();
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
