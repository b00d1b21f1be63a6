import { fillEmptyQueue, ticketRows } from './queue-page';
import { expect, expectAccessible, signIn, test, viewports } from './support';
import { ticketOn } from './ticket-page';

test.use({ viewport: viewports.phone });

test('reports are attached in one step, and one reply answers and resolves them all', async ({ page, apiAs }) => {
  const [dispatcher, teacher] = [await apiAs('dispatcher'), await apiAs('requester2')];
  const { queueId, path } = await fillEmptyQueue(dispatcher, ['Bells are silent', 'No bells']);
  const { id } = await teacher.post('/tickets', { subject: 'Missed the bell', queueId });
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  await signIn(page, 'dispatcher', path);

  await ticketRows(page).first().click({ delay: 700 });
  await button('Select all').click();
  await button('Duplicate').click();
  await page.getByRole('option', { name: /No bells, Earliest selected/ }).click();
  await button('Mark as duplicates').click();
  await expect(page.getByTestId('bulk-result')).toHaveText([/Done/, /Done/]);
  await button('Done').click();
  await expect(ticketRows(page)).toHaveText([/No bells/]);

  await ticketRows(page).click();
  await expect(page.getByRole('radio', { name: 'All 3 reports' })).toBeChecked();
  await expectAccessible(page);
  await ticketOn(page).composer.fill('Fixed, {firstName}.');
  await ticketOn(page).sendAnd('Send and resolve');
  await expect
    .poll(() => teacher.get(`/tickets/${id}`))
    .toMatchObject({ status: 'resolved', originalStatus: null, messages: [{ body: 'Fixed, Jordan.' }] });
});
