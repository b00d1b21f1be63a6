import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test, viewports } from './support';
import { fillEmptyQueue, openPane, pinnedPane, ticketRows } from './queue-page';

const SUBJECTS = ['Alpha', 'Bravo', 'Charlie', 'Delta'];

const subjectIn = (pane: Locator) => pane.getByTestId('ticket-subject');
const cursorRow = (page: Page) => ticketRows(page).and(page.locator('[aria-current]'));

async function press(page: Page, keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

test.use({ viewport: viewports.desktop });

for (const held of ['landscape', 'tablet'] as const) {
  test(`acceptance 10: two tickets show side by side, and j and k move the selection (${held})`, async ({
    page,
    apiAs,
  }) => {
    const { path } = await fillEmptyQueue(await apiAs('dispatcher'), SUBJECTS);
    await page.setViewportSize(viewports[held]);
    await signIn(page, 'dispatcher', path);
    await ticketRows(page).first().click();
    await page.getByRole('button', { name: 'Pin beside' }).click();

    await expect(subjectIn(pinnedPane(page))).toHaveText('Alpha');
    await expect(subjectIn(openPane(page))).toHaveText('Bravo');
    for (const pane of [openPane(page), pinnedPane(page)])
      await expect(pane.getByTestId('send')).toBeInViewport({ ratio: 1 });
    const [left, right] = [await openPane(page).boundingBox(), await pinnedPane(page).boundingBox()];
    expect(right?.y).toBe(left?.y);
    expect(right?.x).toBeGreaterThan((left?.x ?? 0) + (left?.width ?? 0));
    await expectAccessible(page);

    await press(page, ['j', 'j']);
    await expect(cursorRow(page)).toContainText('Delta');
    await expect(subjectIn(openPane(page))).toHaveText('Delta');
    await press(page, ['k']);
    await expect(cursorRow(page)).toContainText('Charlie');
    await expect(subjectIn(openPane(page))).toHaveText('Charlie');

    await page.reload();
    await expect(subjectIn(openPane(page))).toHaveText('Charlie');
    await expect(subjectIn(pinnedPane(page))).toHaveText('Alpha');
    if (held === 'tablet') await page.getByRole('button', { name: /Show the list/ }).click();
    await ticketRows(page).filter({ hasText: 'Bravo' }).click();
    await expect(subjectIn(openPane(page))).toHaveText('Bravo');
  });
}

test('a dispatcher sets priority and assignee in at most 8 keys, typed without waiting for anything', async ({
  page,
  apiAs,
  server,
}) => {
  const api = await apiAs('dispatcher');
  const { queueId, ids } = await fillEmptyQueue(api, SUBJECTS);
  await signIn(page, 'dispatcher', `/tickets?queueId=${queueId}&assigneeId=none`);
  await expect(ticketRows(page)).toHaveCount(4);
  await page.waitForLoadState('networkidle');
  await server.setFault('slow', '/api/tickets/');

  const byName = ['j', 'p', '1', 'a', 'r', 'o', 'Enter'];
  const byDigit = ['j', 'p', '2', 'a', '1'];
  expect([byName.length, byDigit.length]).toEqual([7, 5]);
  await press(page, [...byName, ...byDigit, 'j', 'n']);
  await page.keyboard.type('Ask about a spare');
  await press(page, ['Control+Enter']);
  await server.setFault('normal');

  const read = (index: number) => expect.poll(() => api.get(`/tickets/${ids[index]}`), { timeout: 15_000 });
  await read(0).toMatchObject({ priority: 'urgent', assigneeName: 'Robin Ames' });
  await read(1).toMatchObject({ priority: 'high', assigneeName: 'Dana Whitfield' });
  await read(2).toMatchObject({ priority: 'normal', messages: [{ body: 'Ask about a spare', internal: true }] });
});

test('when the open ticket leaves the list, j goes to the one that followed it', async ({ page, apiAs }) => {
  const { path } = await fillEmptyQueue(await apiAs('dispatcher'), SUBJECTS);
  await signIn(page, 'dispatcher', `${path}&assigneeId=none`);
  await expect(ticketRows(page)).toHaveCount(4);
  await press(page, ['j', 'j', 'a', '1']);
  await expect(ticketRows(page)).toHaveText([/Alpha/, /Charlie/, /Delta/]);
  await expect(subjectIn(openPane(page))).toHaveText('Bravo');
  await press(page, ['j']);
  await expect(subjectIn(openPane(page))).toHaveText('Charlie');
});

test('the next ticket opens as it is by then, and one that was left opens afresh', async ({ page, apiAs }) => {
  const colleague = await apiAs('admin');
  const { path, ids } = await fillEmptyQueue(colleague, SUBJECTS);
  await signIn(page, 'dispatcher', path);
  await expect(ticketRows(page)).toHaveCount(4);
  const fetchedAhead = page.waitForResponse(`**/api/tickets/${ids[1]}`);
  await press(page, ['j', 'Enter']);
  await fetchedAhead;
  await page.getByTestId('composer').fill('For Alpha only');
  await page.getByRole('tab', { name: 'History' }).click();
  await colleague.post(`/tickets/${ids[1]}/status-changes`, { field: 'subject', to: 'Bravo, renamed' });
  await expect(ticketRows(page).nth(1)).toContainText('Bravo, renamed');

  await press(page, ['j']);
  await expect(subjectIn(openPane(page))).toHaveText('Bravo, renamed');
  await expect(page.getByTestId('composer')).toHaveValue('');
  await press(page, ['k']);
  await expect(page.getByTestId('composer')).toHaveValue('For Alpha only');
});

test('keys act on the focused pane, rest while typing or under a sheet, and can be turned off', async ({
  page,
  apiAs,
}) => {
  const { path } = await fillEmptyQueue(await apiAs('dispatcher'), SUBJECTS);
  await signIn(page, 'dispatcher', path);
  await expect(ticketRows(page)).toHaveCount(4);

  await press(page, ['j', 'v', 'w', 'r']);
  await page.keyboard.type('jkap/?');
  await expect(pinnedPane(page).getByRole('textbox')).toHaveValue('jkap/?');
  await press(page, ['Escape', 'p', '4', 'w', 'p', '1']);
  await expect(pinnedPane(page).getByTestId('ticket-priority')).toContainText('Low');
  await expect(openPane(page).getByTestId('ticket-priority')).toContainText('Urgent');

  await press(page, ['x', 'j', 'x', 'p', '2']);
  await expect(page.getByTestId('bulk-result')).toHaveText([/Bravo.*Done/, /Charlie.*Done/]);
  await press(page, ['Enter', '/']);
  await page.keyboard.type('delta');
  await press(page, ['Enter']);
  await expect(ticketRows(page)).toHaveCount(1);
  await press(page, ['j']);
  await expect(subjectIn(openPane(page))).toHaveText('Delta');

  await press(page, ['?', 'c']);
  await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Use single-key shortcuts' }).click();
  await page.reload();
  await expect(subjectIn(openPane(page))).toHaveText('Delta');
  await press(page, ['c', 'p']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(/\/tickets\?/);
});

test('a list that is sorted by priority holds still while one works down it', async ({ page, apiAs }) => {
  const api = await apiAs('dispatcher');
  const { path } = await fillEmptyQueue(api, SUBJECTS);
  await signIn(page, 'dispatcher', `${path}&sort=priority`);
  await expect(ticketRows(page)).toHaveCount(4);
  const resorted = page.waitForResponse(/\/tickets\?.*sort=priority/);
  await press(page, ['j', 'p', '4']);
  await (await resorted).finished();
  await press(page, ['j', 'p', '2']);

  await expect(ticketRows(page)).toHaveText([/Low/, /High/, /Normal/, /Normal/]);
  await expect(ticketRows(page)).toHaveText(SUBJECTS.map((subject) => new RegExp(subject)));
  await page.getByRole('region', { name: 'Ticket list' }).getByRole('button', { name: 'List options' }).click();
  await page.getByText('Refresh').click();
  await expect(ticketRows(page)).toHaveText([/High/, /Normal/, /Normal/, /Low/]);
});

test('in the table the keys move and select without opening, and a closed ticket gives the table back', async ({
  page,
  apiAs,
}) => {
  const { path } = await fillEmptyQueue(await apiAs('dispatcher'), SUBJECTS);
  await signIn(page, 'dispatcher', `${path}&assigneeId=none`);
  await expect(ticketRows(page)).toHaveCount(4);
  await press(page, ['j', 'j', 'ArrowDown', 'k']);
  await expect(cursorRow(page)).toContainText('Bravo');
  await expect(cursorRow(page)).toBeFocused();
  await expect(openPane(page)).toBeHidden();

  await press(page, ['Enter']);
  await expect(subjectIn(openPane(page))).toHaveText('Bravo');
  await expect(page.getByRole('grid')).toBeHidden();
  await press(page, ['Escape']);
  await expect(page.getByRole('grid').locator('[aria-current]')).toContainText('Bravo');

  await press(page, ['x', 'j', 'x', 'a', '1']);
  await expect(page.getByTestId('bulk-result')).toHaveText([/Bravo.*Done/, /Charlie.*Done/]);
  await press(page, ['Enter']);
  await expect(ticketRows(page)).toHaveText([/Alpha/, /Delta/]);
  await press(page, ['k', 'v']);
  await expect(subjectIn(pinnedPane(page))).toHaveText('Alpha');
  await expect(subjectIn(openPane(page))).toHaveText('Delta');
});
