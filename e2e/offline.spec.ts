import {
  attachLampFile,
  banner,
  button,
  goOffline,
  goOnline,
  savedKeys,
  ticketInHand,
  typeCredentials,
} from './offline-page.ts';
import { expect, expectAccessible, signIn, test, viewports } from './support/index.ts';
import { ticketOn } from './ticket-page.ts';

test.use({ viewport: viewports.phone });
test.beforeEach(({ guard }) => guard.allowFailedRequests('/api/', '/favicon.ico', '/assets/'));

test('acceptance 6: a note written offline shows as pending, and the server gets one copy on reconnect', async ({
  page,
  apiAs,
}) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  await signIn(page, 'technician', ticket.path);
  await ticketOn(page).composer.waitFor();
  await goOffline(page);

  await ticketOn(page).note('Lamp is at 4,900 hours.');
  await expect(page.getByTestId('note')).toContainText('Pending send');
  await expect(banner(page)).toContainText('1 unsent');
  await expectAccessible(page);
  expect(await ticket.messages()).toEqual([]);

  await page.evaluate(() => {
    const counts = new Set<number>();
    const count = () =>
      document.body.setAttribute(
        'data-notes',
        [...counts.add(document.querySelectorAll('[data-testid=note]').length)].join(),
      );
    new MutationObserver(count).observe(document.getElementById('root')!, { childList: true, subtree: true });
  });
  await goOnline(page);
  await expect(page.getByTestId('note')).not.toContainText('Pending send');
  await expect(banner(page)).toBeHidden();
  await expect(page.locator('body'), 'The note neither blinks nor doubles').toHaveAttribute('data-notes', '1');
  expect((await ticket.read()).messages).toMatchObject([{ body: 'Lamp is at 4,900 hours.', internal: true }]);
});

test('a conflict shows both versions with who changed what, and the user reapplies or keeps', async ({
  page,
  apiAs,
}) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  const colleague = await apiAs('technician2');
  await signIn(page, 'technician', ticket.path);
  await ticketOn(page).composer.waitFor();
  await goOffline(page);
  await ticketOn(page).pick('Status', 'Resolved');
  await ticketOn(page).pick('Priority', 'Low');
  await ticketOn(page).reply('Ready Friday');
  await colleague.post(`${ticket.path}/status-changes`, { field: 'status', to: 'pending' });
  await colleague.post(`${ticket.path}/status-changes`, { field: 'priority', to: 'urgent' });
  await goOnline(page);

  await expect(page.getByTestId('conflict-server')).toContainText(`Pending${colleague.user.name}`);
  await expect(page.getByTestId('conflict-yours')).toContainText('ResolvedYou');
  await expect(ticketOn(page).status).toContainText('Pending');
  await expectAccessible(page);
  expect(await ticket.messages()).toEqual([]);
  await button(page, 'Reapply my change').click();
  await expect(page.getByTestId('conflict-server')).toContainText('Urgent');
  await button(page, 'Keep the server version').click();

  await expect
    .poll(ticket.read)
    .toMatchObject({ status: 'resolved', priority: 'urgent', messages: [{ body: 'Ready Friday' }] });
  await expect(banner(page)).toBeHidden();
});

test('a colleague’s reassignment appears while the user types, and disturbs neither text nor cursor', async ({
  page,
  apiAs,
}) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  const colleague = await apiAs('technician2');
  await signIn(page, 'technician', ticket.path);
  const { write, composer, sendAnd } = ticketOn(page);
  await write('Reply', 'The lamp replaced.');
  await attachLampFile(page);
  await composer.evaluate((field: HTMLTextAreaElement) => (field.focus(), field.setSelectionRange(9, 9)));

  await colleague.post(`${ticket.path}/status-changes`, { field: 'assignee', to: colleague.user.id });
  await expect(button(page, `Assignee: ${colleague.user.name}`)).toBeVisible();
  await page.keyboard.type('is ');
  await sendAnd('Send and resolve');

  await expect.poll(ticket.read).toMatchObject({
    status: 'resolved',
    assigneeId: colleague.user.id,
    messages: [{ body: 'The lamp is replaced.' }],
    attachments: [{ fileName: 'lamp.txt' }],
  });
});

test('two tabs share what is unsent, and the server gets each note once and in order', async ({
  page,
  context,
  apiAs,
}) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  await signIn(page, 'technician', ticket.path);
  const second = await context.newPage();
  await second.goto(ticket.path);
  await ticketOn(second).composer.waitFor();
  await goOffline(second);

  for (const [tab, other, text] of [
    [page, second, 'One'],
    [second, page, 'Two'],
    [page, second, 'Three'],
  ] as const) {
    await ticketOn(tab).note(text);
    await expect(other.getByTestId('note').last()).toContainText(text);
    await expect(ticketOn(other).composer).toHaveValue('');
  }
  await goOnline(page);

  for (const tab of [page, second]) {
    await expect(tab.getByText('Pending send')).toHaveCount(0);
    await expect(tab.getByTestId('note')).toHaveCount(3);
  }
  expect(await ticket.messages()).toEqual(['One', 'Two', 'Three']);
});

test('the next user of a device neither sees nor sends a note, and it goes once when its author returns', async ({
  page,
  apiAs,
}) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  await signIn(page, 'technician', '/tickets?view=mine');
  await page.getByTestId('ticket-row').filter({ hasText: 'Projector dead Rm 12' }).first().click();
  await expect.poll(() => savedKeys(page)).toContain(ticket.id);
  await goOffline(page);
  await ticketOn(page).note('May have been dropped');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByText('Settings', { exact: true }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByTestId('confirm')).toContainText('is sent when you sign in here again');
  await page.getByTestId('confirm').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => savedKeys(page)).toBe('');

  await goOnline(page);
  await typeCredentials(page, 'technician2');
  await expect(page.getByTestId('widget-my-open'), 'They start on their own dashboard').toBeVisible();
  await page.goto('/unsent');
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  await page.goto(ticket.path);
  await expect(ticketOn(page).composer).toHaveValue('');
  await expect(page.getByText('May have been dropped')).toHaveCount(0);
  expect(await ticket.messages()).toEqual([]);

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  const author = (await apiAs('technician')).user.id;
  await typeCredentials(page, 'technician');
  await expect.poll(ticket.read).toMatchObject({ messages: [{ body: 'May have been dropped', authorId: author }] });
});

test('signing out says that a draft stays on the device, and only its author gets it back', async ({ page, apiAs }) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  await signIn(page, 'technician', ticket.path);
  await ticketOn(page).write('Internal note', 'Half a thought');

  for (const [account, draft] of [
    ['technician2', ''],
    ['technician', 'Half a thought'],
  ] as const) {
    await page.goto('/settings');
    await button(page, 'Sign out').click();
    if (account === 'technician2') {
      await expect(page.getByTestId('confirm')).toContainText('Your drafts stay on it');
      await page.getByTestId('confirm').getByRole('button', { name: 'Sign out' }).click();
    }
    await typeCredentials(page, account);
    await page.getByTestId('widget-my-open').waitFor();
    await page.goto(ticket.path);
    await expect(ticketOn(page).composer).toHaveValue(draft);
  }
});

test('on a full device a note fails in plain sight with its text intact, and goes once there is room', async ({
  page,
  apiAs,
}) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  await signIn(page, 'technician', ticket.path);
  await ticketOn(page).composer.waitFor();
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        continue;
      }
    }
  });

  await ticketOn(page).note('One spare in the east closet');
  await expect(page.getByText('This device is out of storage. Your text is still here').first()).toBeVisible();
  await expect(ticketOn(page).composer).toHaveValue('One spare in the east closet');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await ticketOn(page).send.click();
  await expect.poll(ticket.messages).toEqual(['One spare in the east closet']);
});

test('Wi-Fi that answers nothing, or only a portal’s page, counts as offline until it works again', async ({
  page,
  apiAs,
}) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  await signIn(page, 'technician', ticket.path);
  await ticketOn(page).composer.waitFor();
  await page.route('**/api/**', () => {});
  await ticketOn(page).note('Written in the basement');
  await expect(banner(page)).toContainText('Offline – showing saved data');

  await page.route('**/api/**', (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }));
  await page.waitForResponse('**/api/updates*');
  await expect(banner(page)).toContainText('Offline – showing saved data1 unsent');

  await page.route('**/api/**', (route) => route.continue());
  await expect.poll(ticket.messages).toEqual(['Written in the basement']);
  await expect(banner(page)).toBeHidden();
});

test('on a signal that loses some requests, a sent note stays in sight and a colleague’s still arrives', async ({
  page,
  apiAs,
}) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  await signIn(page, 'technician', ticket.path);
  await expect.poll(() => savedKeys(page)).toContain(ticket.id);
  await page.route(`**/api${ticket.path}`, (route) => route.abort());
  await ticketOn(page).note('Mine');
  await expect.poll(ticket.messages).toEqual(['Mine']);
  await (await apiAs('technician2')).post(`${ticket.path}/messages`, { body: 'Theirs', internal: true });
  for (let polls = 0; polls < 5; polls++) await page.waitForResponse('**/api/updates*');
  await expect(page.getByTestId('note')).toContainText(['Mine']);

  await page.unrouteAll();
  await expect(page.getByTestId('note')).toContainText(['Mine', 'Theirs']);
});
