import { expect, expectAccessible, signIn, test, viewports } from './support';
import { report, ticketOn } from './ticket-page';

test("a draft survives a reload and a colleague's change, and a message that arrived is shown first", async ({
  page,
  apiAs,
}) => {
  const [requester, dispatcher, colleague] = await Promise.all([
    apiAs('requester'),
    apiAs('dispatcher'),
    apiAs('technician2'),
  ]);
  const { id } = await report(requester);
  await signIn(page, 'technician', `/tickets/${id}`);
  const ticket = ticketOn(page);
  await ticket.write('Internal note', 'Lamp is worn');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Internal note' })).toBeChecked();
  await expect(ticket.composer).toHaveValue('Lamp is worn');

  await ticket.composer.press('End');
  for (let left = 'worn'.length; left > 0; left--) await page.keyboard.press('ArrowLeft');
  await dispatcher.post(`/tickets/${id}/status-changes`, { field: 'assignee', to: colleague.user.id });
  await requester.post(`/tickets/${id}/messages`, { body: 'It works again.' });
  await expect(page.getByTestId('ticket-assignee')).toContainText('Robin Ames');
  await expect(page.getByTestId('reply')).toContainText('It works again.');
  await page.keyboard.type('not ');
  await expect(ticket.composer).toHaveValue('Lamp is not worn');

  await page.keyboard.press('Control+Enter');
  await expect(page.getByTestId('arrived')).toContainText('It works again.');
  await expect(page.getByTestId('note')).toHaveCount(0);
  await page.getByRole('button', { name: 'Keep writing' }).click();
  await ticket.composer.press('Control+Enter');
  await expect(page.getByTestId('note')).toHaveText([/Lamp is not worn/]);
  await ticket.composer.press('Escape');
  await expect(ticket.composer).not.toBeFocused();
});

test('of two people who take a ticket at once, the second is told who has it', async ({ page, apiAs, guard }) => {
  guard.allowFailedRequests('/status-changes');
  const colleague = await apiAs('technician2');
  const { id } = await report(await apiAs('requester'));
  await signIn(page, 'technician', `/tickets/${id}`);
  await ticketOn(page).status.click();
  await colleague.post(`/tickets/${id}/status-changes`, { field: 'assignee', to: colleague.user.id });
  await expect(page.getByTestId('ticket-assignee')).toContainText('Robin Ames');

  await page.getByRole('option', { name: 'Take and resolve' }).click();
  await expect(page.getByTestId('conflict-server')).toContainText('Robin Ames');
  await page.getByRole('button', { name: 'Keep the server version' }).click();
  // A ticket's changes go in order, so a resolve that was still queued would arrive before this note.
  await ticketOn(page).note('All yours');
  await expect
    .poll(() => colleague.get(`/tickets/${id}`))
    .toMatchObject({ status: 'open', assigneeName: 'Robin Ames', messages: [{ body: 'All yours' }] });
});

for (const way of ['the picker', 'the composer']) {
  test(`resolving a request's ticket from ${way} stops at a reply that arrived under a sheet`, async ({
    page,
    apiAs,
    guard,
  }) => {
    guard.allowFailedRequests('/status-changes');
    const [requester, approver] = [await apiAs('requester'), await apiAs('approver')];
    const formData = { item: 'Headset', quantity: 1, reason: 'Online tutoring' };
    const request = await requester.post('/requests', { type: 'equipment', formData });
    const { linkedTicketId: id } = await approver.post(`/requests/${request.id}/decision`, { decision: 'approved' });
    await signIn(page, 'technician', `/tickets/${id}`);
    const ticket = ticketOn(page);
    await ticket.write('Reply', 'Delivered');
    await (way === 'the picker' ? ticket.status.click() : ticket.sendAnd('Send and resolve'));
    await requester.post(`/tickets/${id}/messages`, { body: 'Wrong headset' });
    await page.getByTestId('reply').waitFor();
    if (way === 'the picker') await page.getByRole('option', { name: 'Take and resolve' }).click();
    await page.getByTestId('outcome').getByRole('button', { name: /^Yes/ }).click();

    await expect(page.getByTestId('unseen-reply')).toContainText('Wrong headset');
    expect((await requester.get(`/tickets/${id}`)).status).toBe('open');
  });
}

test('a draft can be copied after a colleague has moved its ticket out of sight', async ({ page, apiAs, guard }) => {
  const dispatcher = await apiAs('dispatcher');
  const { id } = await report(await apiAs('requester'));
  guard.allowFailedRequests(`/api/tickets/${id}`);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, 'technician', `/tickets/${id}`);
  await ticketOn(page).write('Internal note', 'The socket is loose, not the lamp.');
  const [facilities] = (await (await apiAs('facilities')).get('/queues')).items;
  await dispatcher.post(`/tickets/${id}/status-changes`, { field: 'queue', to: facilities.id });

  await page.getByRole('button', { name: 'Copy your unsent draft' }).click();
  await expect.poll(() => page.evaluate('navigator.clipboard.readText()')).toBe('The socket is loose, not the lamp.');
});

test('details are edited, a duplicate is resolved and linked, and the history has it all', async ({ page, apiAs }) => {
  const requester = await apiAs('requester');
  const original = await report(requester, 'Ceiling speakers hum');
  const { id } = await report(requester, 'Noise');
  await signIn(page, 'technician', `/tickets/${id}`);
  const ticket = ticketOn(page);
  await ticket.pick('Priority', 'High');
  await ticket.menu('Edit details');
  await page.getByRole('textbox', { name: 'Subject' }).fill('Humming in Room 12');
  await page.getByRole('textbox', { name: 'Location' }).fill('Room 12');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByTestId('ticket-subject')).toHaveText('Humming in Room 12');

  await ticket.menu('Mark as duplicate');
  const search = page.getByRole('dialog').getByRole('searchbox');
  await expect(search).toBeFocused();
  await page.keyboard.type('ceiling speakers');
  await expect(search).toHaveValue('ceiling speakers');
  await page.getByRole('option', { name: original.subject }).click();
  await page.getByTestId('confirm').getByRole('button', { name: 'Mark as duplicate' }).click();
  await expect(page.getByRole('link', { name: `Duplicate of #${original.number}` })).toBeVisible();

  await ticket.tab('History');
  const history = page.getByTestId('history');
  for (const line of [
    'Priority Normal to High',
    'Location set to Room 12',
    'Assigned to Taylor Kim',
    'Open to Resolved',
  ]) {
    await expect(history).toContainText(line);
  }
  await expectAccessible(page);
});

test('a closed ticket is read-only and leads to a follow-up', async ({ page, apiAs }) => {
  const [{ id }] = (await (await apiAs('technician')).get('/tickets?status=closed&scope=worked')).items;
  await signIn(page, 'technician', `/tickets/${id}`);
  await expect(ticketOn(page).status).toContainText('Closed');
  await expect(ticketOn(page).composer).toHaveCount(0);
  await expect(
    page.getByTestId('ticket').getByRole('button', { name: /^Status|Start timer|More actions/ }),
  ).toHaveCount(0);
  await page.getByRole('button', { name: 'Open a follow-up' }).click();
  await expect(page).toHaveURL(`/tickets/new?followUpOf=${id}`);
});

test('a saved reply is added and used, and an admin removes it and the description', async ({ page, apiAs }) => {
  const { id } = await report(await apiAs('requester'));
  await signIn(page, 'admin', `/tickets/${id}`);
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  for (const name of ['Saved replies', 'Manage saved replies', 'New saved reply']) await button(name).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Loaner');
  await page.getByRole('dialog').getByRole('textbox', { name: 'Reply' }).fill('A loaner is ready, {name}.');
  await button('Save').click();
  await expect(page.getByRole('button', { name: 'Loaner' })).toBeVisible();
  await button('Close').click();
  await page.getByRole('option', { name: /^Loaner/ }).click();
  await expect(ticketOn(page).composer).toBeFocused();
  await page.keyboard.press('Control+Enter');
  await expect(page.getByTestId('reply')).toContainText('A loaner is ready, Marisol Ortiz.');

  for (const author of ['Alex Morgan', 'Marisol Ortiz']) {
    await button(`Message from ${author}`).click();
    await page.getByRole('menuitem', { name: 'Remove' }).click();
    await page.getByTestId('confirm').getByRole('button', { name: 'Remove' }).click();
  }
  await expect(page.getByTestId('reply')).toHaveCount(0);
  await expect(page.getByTestId('description')).toContainText('Opened this ticket.');
});

test('offline, a ticket that was never opened can still be worked from its row', async ({
  page,
  context,
  apiAs,
  guard,
}) => {
  guard.allowFailedRequests('/api/');
  const technician = await apiAs('technician');
  const { id, subject } = await report(await apiAs('requester'), 'Basement switch is dark');
  await page.setViewportSize(viewports.phone);
  await page.route(`**/api/tickets/${id}`, (route) => route.abort());
  await signIn(page, 'technician', '/tickets?view=unassigned');
  await page.getByText(subject).waitFor();
  await context.setOffline(true);
  await page.getByText(subject).click();
  await expect(page.getByTestId('not-saved')).toBeVisible();
  const ticket = ticketOn(page);
  await ticket.write('Internal note', 'Breaker had tripped');
  await ticket.sendAnd('Send and resolve');
  await expect(page.getByTestId('note')).toContainText('Pending send');
  await expect(ticket.status).toContainText('Resolved');

  await page.unrouteAll();
  await context.setOffline(false);
  await expect
    .poll(() => technician.get(`/tickets/${id}`))
    .toMatchObject({ status: 'resolved', assigneeName: 'Taylor Kim', messages: [{ internal: true }] });
});
