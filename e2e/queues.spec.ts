import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test, viewports } from './support';
import { fillEmptyQueue, openPane, ticketRows } from './queue-page';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const choose = (page: Page, name: string | RegExp) => page.getByRole('option', { name }).click();

test.describe('on a phone', () => {
  test.use({ viewport: viewports.phone });

  test('acceptance 3: a ticket created in an empty queue appears there with status new', async ({ page }) => {
    await signIn(page, 'technician', '/tickets');
    await expect(ticketRows(page).nth(7)).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
    await page.getByTestId('screen-title').click();
    await choose(page, 'Summer Projects');
    await expect(page.getByText('No tickets in this queue.')).toBeVisible();

    await page.getByTestId('ticket-list').getByRole('button', { name: 'New ticket' }).click();
    await button(page, 'Create ticket').click();
    await expect(page.getByText('Say what is wrong.')).toBeVisible();
    await expect(page.getByLabel('Subject')).toBeFocused();
    await expectAccessible(page);
    await page.getByLabel('Subject').fill('Projector dead Rm 12');
    await page.getByRole('radio', { name: 'High' }).click();
    await button(page, 'Create ticket').click();
    await expect(page.getByTestId('ticket-subject')).toHaveText('Projector dead Rm 12');

    await button(page, 'Back').click();
    await expect(ticketRows(page)).toHaveText([/Projector dead Rm 12.*New.*#\d+.*High.*Unassigned/]);
  });

  test('a requester’s report survives a reload, goes to Facilities and shows in their list', async ({
    page,
    apiAs,
  }) => {
    await signIn(page, 'requester', '/tickets/new');
    await page.getByLabel('What is wrong?').fill('Radiator is leaking');
    await page.getByLabel('Where is it?').fill('Room 31');
    await page.getByRole('radio', { name: 'Facilities' }).click();
    await page.reload();
    await expect(page.getByLabel('What is wrong?')).toHaveValue('Radiator is leaking');
    await button(page, 'Send report').click();
    await expect(page.getByTestId('ticket-number')).toHaveText(/#\d+/);

    await button(page, 'Back').click();
    await expect(ticketRows(page).first()).toContainText('Radiator is leaking');
    const { items } = await (await apiAs('facilities')).get('/tickets?view=unassigned');
    expect(items[0]).toMatchObject({ subject: 'Radiator is leaking', location: 'Room 31', queueName: 'Facilities' });
  });

  test('a ticket made offline shows in its queue, and gets its number on reconnecting', async ({
    page,
    apiAs,
    guard,
  }) => {
    guard.allowFailedRequests('/api/', '/favicon.ico');
    const { path } = await fillEmptyQueue(await apiAs('technician'), ['Earlier one']);
    await signIn(page, 'technician', path);
    await expect(ticketRows(page)).toHaveCount(1);
    await button(page, 'New ticket').click();
    await expect(button(page, 'Queue: Summer Projects')).toBeVisible();
    await page.context().setOffline(true);
    await page.getByLabel('Subject').fill('Made in the basement');
    await button(page, 'Create ticket').click();
    await expect(page.getByTestId('ticket-subject')).toHaveText('Made in the basement');
    await button(page, 'Back').click();
    await expect(ticketRows(page)).toHaveText([/Made in the basement.*Not sent yet/, /Earlier one/]);

    await page.context().setOffline(false);
    await expect(ticketRows(page)).toHaveText([/Made in the basement.*#\d+/, /Earlier one/]);
  });
});

test.describe('on a wide screen', () => {
  test.use({ viewport: viewports.desktop });

  test('a new ticket takes its location from the asset, and shows what is open on it first', async ({
    page,
    apiAs,
  }) => {
    const api = await apiAs('technician');
    const [asset] = (await api.get('/search?q=A-1042')).assets;
    await api.post('/tickets', { subject: 'Lamp flickers', assetId: asset.id });
    await signIn(page, 'technician', `/tickets/new?assetId=${asset.id}`);
    await expect(page.getByTestId('open-on-asset')).toContainText('Lamp flickers');
    await expect(page.getByRole('textbox', { name: 'Location' })).toHaveValue(asset.location);

    await page.getByLabel('Subject').fill('Remote is missing');
    await button(page, 'Requester').click();
    await page.keyboard.type('marisol');
    await choose(page, /Marisol Ortiz/);
    await button(page, 'Create ticket').click();
    await expect(openPane(page).getByTestId('ticket-number')).toHaveText(/#\d+/);
    await expect(ticketRows(page).first()).toContainText('Remote is missing');
    const { items } = await api.get('/tickets?limit=1');
    expect(items[0]).toMatchObject({ assetId: asset.id, location: asset.location, requesterName: 'Marisol Ortiz' });
  });

  test('filters and search narrow the list, live in the URL, and are remembered without the search', async ({
    page,
    apiAs,
  }) => {
    const api = await apiAs('technician');
    const { queueId, path } = await fillEmptyQueue(api, ['Paint the gym', 'Label carts']);
    await api.post('/tickets', { queueId, subject: 'Rewire the café', priority: 'urgent', location: 'Annex' });
    await api.post('/tickets', { queueId, subject: 'Image laptops', priority: 'urgent' });
    await signIn(page, 'technician', path);

    await button(page, 'Priority').click();
    await choose(page, 'Urgent');
    await button(page, 'Done').click();
    await expect(ticketRows(page)).toHaveText([/Image laptops/, /Rewire/]);
    await button(page, 'Location').click();
    await choose(page, 'Annex');
    await expect(ticketRows(page)).toHaveText([/Rewire/]);
    await page.getByRole('searchbox').fill('paint');
    await button(page, 'Clear filters').click();
    await expect(ticketRows(page)).toHaveText([/Paint the gym/]);
    await page.reload();
    await expect(ticketRows(page)).toHaveText([/Paint the gym/]);

    await page.goto('/tickets');
    await expect(page).toHaveURL(path);
    await expect(ticketRows(page)).toHaveCount(4);
  });

  test('the table sorts by its headings, filters by school and part of a room, and Back undoes each', async ({
    page,
    apiAs,
  }) => {
    const api = await apiAs('admin');
    const { queueId, path } = await fillEmptyQueue(api);
    const north = await api.post('/schools', { name: 'North Campus' });
    const south = await api.post('/schools', { name: 'South Campus' });
    await api.post('/tickets', { queueId, subject: 'First', schoolId: north.id, location: 'Lab 12', priority: 'high' });
    await api.post('/tickets', { queueId, subject: 'Second', schoolId: north.id, location: 'Gym', priority: 'low' });
    await api.post('/tickets', { queueId, subject: 'Third', schoolId: south.id, location: 'Rm 12' });
    await signIn(page, 'dispatcher', path);
    await expect(ticketRows(page)).toHaveText([new RegExp(`Third.*${api.user.name}.*South Campus`), /Second/, /First/]);

    const priority = page.getByRole('columnheader', { name: /Priority/ });
    await priority.getByRole('button').click();
    await expect(ticketRows(page)).toHaveText([/First/, /Third/, /Second/]);
    await expect(priority).toHaveAttribute('aria-sort', 'descending');
    await page.keyboard.press('Enter');
    await expect(ticketRows(page)).toHaveText([/Second/, /Third/, /First/]);
    await expect(priority).toHaveAttribute('aria-sort', 'ascending');
    await expectAccessible(page);

    await button(page, 'Location').click();
    await page.keyboard.type('12');
    await choose(page, 'Any with “12”');
    await expect(ticketRows(page)).toHaveText([/Third/, /First/]);
    await button(page, 'School').click();
    await choose(page, 'North Campus');
    await expect(ticketRows(page)).toHaveText([/First/]);
    await expect(page).toHaveURL(new RegExp(`schoolId=${north.id}`));
    await page.goBack();
    await expect(ticketRows(page)).toHaveText([/Third/, /First/]);
  });

  test('a bulk action reports on each ticket', async ({ page, apiAs }) => {
    const api = await apiAs('dispatcher');
    const { ids, path } = await fillEmptyQueue(api, ['First', 'Second', 'Third', 'Left alone']);
    await api.post(`/tickets/${ids[2]}/status-changes`, { field: 'assignee', to: api.user.id });
    await api.post(`/tickets/${ids[2]}/status-changes`, { field: 'status', to: 'resolved' });
    await signIn(page, 'dispatcher', `${path}&status=any`);

    await ticketRows(page).first().click({ delay: 700 });
    await page.getByRole('checkbox', { name: /Second/ }).click();
    await page.getByRole('checkbox', { name: /Third/ }).click();
    await expect(page.getByRole('heading', { name: '3 selected' })).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Resolve').click();
    await page.getByTestId('confirm').getByRole('button', { name: 'Resolve' }).click();

    await expect(page.getByTestId('bulk-result')).toHaveText([
      /Third.*resolved already.*Skipped/,
      /First.*Done/,
      /Second.*Done/,
    ]);
    const statuses = await Promise.all(ids.map(async (id) => (await api.get(`/tickets/${id}`)).status));
    expect(statuses).toEqual(['resolved', 'resolved', 'resolved', 'new']);
  });

  test('a bulk resolve leaves a ticket whose requester wrote after it was selected, and shows the reply', async ({
    page,
    apiAs,
    guard,
  }) => {
    guard.allowFailedRequests('/status-changes');
    const [api, requester] = [await apiAs('dispatcher'), await apiAs('requester')];
    const { queueId, path } = await fillEmptyQueue(api);
    const { id } = await api.post('/tickets', { subject: 'Gym Wi-Fi', queueId, requesterId: requester.user.id });
    await signIn(page, 'dispatcher', path);
    await ticketRows(page).filter({ hasText: 'Gym Wi-Fi' }).click({ delay: 700 });
    await requester.post(`/tickets/${id}/messages`, { body: 'Still down' });
    await api.post(`/tickets/${id}/status-changes`, { field: 'subject', to: 'No Wi-Fi in the gym' });
    await page.getByRole('checkbox', { name: /No Wi-Fi in the gym/ }).waitFor();
    await button(page, 'Resolve').click();
    await page.getByTestId('confirm').getByRole('button', { name: 'Resolve' }).click();

    await expect(page.getByTestId('bulk-result')).toHaveText(/Marisol Ortiz replied first.*Still down/);
    expect((await api.get(`/tickets/${id}`)).status).toBe('open');
  });

  test('a bulk reply that no ticket could take is kept for the next try', async ({ page, apiAs }) => {
    const api = await apiAs('dispatcher');
    const { ids, path } = await fillEmptyQueue(api, ['Still open']);
    const replyToFirst = async () => {
      await ticketRows(page).first().click({ delay: 700 });
      await button(page, 'Reply').click();
    };
    await signIn(page, 'dispatcher', '/tickets?view=all&status=closed');
    await replyToFirst();
    await page.getByRole('textbox', { name: 'Reply' }).fill('The Wi-Fi is back, {name}.');
    await button(page, 'Send').click();
    await expect(page.getByTestId('bulk-result')).toContainText('Skipped');

    await page.goto(path);
    await replyToFirst();
    await button(page, 'Send').click();
    await expect(page.getByTestId('bulk-result')).toContainText('Done');
    const { messages } = await api.get(`/tickets/${ids[0]}`);
    expect(messages).toMatchObject([{ body: `The Wi-Fi is back, ${api.user.name}.` }]);
  });

  test('a jump to the end of the list loads the next page, and a refresh keeps the place and the open ticket', async ({
    page,
    apiAs,
  }) => {
    const api = await apiAs('dispatcher');
    await signIn(page, 'dispatcher', '/tickets?view=all');
    const { items } = await api.get('/tickets?limit=55');
    const deep = ticketRows(page).filter({ hasText: `#${items[54].number}` });
    const list = page.getByTestId('ticket-list');
    await expect(ticketRows(page).nth(20)).toBeAttached();
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(deep).toBeAttached();
    await deep.click();
    await expect(openPane(page).getByTestId('ticket-subject')).toHaveText(items[54].subject);
    await expect(deep).toBeInViewport();
    const scrolled = await list.evaluate((element) => element.scrollTop);
    const place = await deep.boundingBox();

    await api.post('/tickets', { subject: 'Arrived meanwhile' });
    await expect
      .poll(() => list.evaluate((element) => element.scrollTop), { timeout: 15_000 })
      .toBeGreaterThan(scrolled);
    expect(await deep.boundingBox()).toEqual(place);
    await expect(deep).toHaveAttribute('aria-current');
  });
});
