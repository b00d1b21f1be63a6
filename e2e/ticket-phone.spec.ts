import { expect, expectAccessible, signIn, test, viewports } from './support';
import { report, ticketOn } from './ticket-page';

test.describe('on a phone', () => {
  test.use({ viewport: viewports.phone });

  test('from the list, a saved reply resolves a new ticket in five taps', async ({ page, apiAs }) => {
    const requester = await apiAs('requester');
    const { id, subject } = await report(requester, 'Speakers are silent');
    await signIn(page, 'technician', '/tickets?view=unassigned');

    const taps = [
      page.getByText(subject),
      page.getByRole('button', { name: 'Saved replies' }),
      page.getByRole('option', { name: 'All fixed' }),
      page.getByRole('button', { name: 'More ways to send' }),
      page.getByRole('option', { name: 'Send and resolve' }),
    ];
    for (const target of taps) await target.click();

    await expect(ticketOn(page).status).toContainText('Resolved');
    await expect
      .poll(() => requester.get(`/tickets/${id}`))
      .toMatchObject({
        status: 'resolved',
        assigneeName: 'Taylor Kim',
        messages: [{ body: expect.stringMatching(/^Hi Marisol, this is fixed/) }],
      });
  });

  test('a note stays private, and the requester sees and answers only the reply', async ({
    page,
    openPage,
    apiAs,
    baseURL,
  }) => {
    const { id } = await report(await apiAs('requester'));
    await signIn(page, 'technician', `/tickets/${id}`);
    const ticket = ticketOn(page);
    await ticket.note('may have been dropped on purpose');
    await expect(page.getByTestId('note')).toContainText('Internal note');
    await expect(ticket.status).toContainText('New');
    await expectAccessible(page);
    await ticket.write('Reply', 'Ready Friday, see https://help.example/lamps');
    await ticket.sendAnd('Send and set pending');
    await expect(page.getByTestId('reply').getByRole('link')).toHaveAttribute('href', 'https://help.example/lamps');

    const theirs = await openPage({ baseURL, viewport: viewports.phone });
    await signIn(theirs, 'requester', `/tickets/${id}`);
    await expect(ticketOn(theirs).status).toHaveText('Pending');
    await expect(theirs.getByTestId('reply')).toContainText('Ready Friday');
    await expect(theirs.getByText(/on purpose|Internal note/)).toHaveCount(0);
    await expectAccessible(theirs);
    await ticketOn(theirs).reply('Thank you');
    await expect(ticket.status).toContainText('Open');

    await page.getByRole('button', { name: 'Message from Taylor Kim' }).click();
    await page.getByRole('menuitem', { name: 'Make internal' }).click();
    await page.getByTestId('confirm').getByRole('button', { name: 'Make internal' }).click();
    await expect(theirs.getByTestId('reply')).toHaveText([/Thank you/]);
  });

  test('three presses, a lost answer and a restart make one message and one notification', async ({
    page,
    apiAs,
    guard,
  }) => {
    guard.allowFailedRequests('/messages');
    const requester = await apiAs('requester');
    const { id } = await report(requester);
    await signIn(page, 'technician', `/tickets/${id}`);
    await page.route('**/messages', async (route) => {
      await route.fetch();
      await route.abort();
    });
    const ticket = ticketOn(page);
    await ticket.write('Reply', 'On my way');
    await ticket.send.click({ clickCount: 3 });
    const messages = async () => (await requester.get(`/tickets/${id}`)).messages;
    await expect.poll(messages).toHaveLength(1);
    await expect(page.getByRole('alert').filter({ hasText: 'Write something' })).toHaveCount(0);

    await page.goto('/api/health');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    const resent = page.waitForResponse('**/messages');
    await page.goto(`/tickets/${id}`);
    expect((await resent).ok()).toBe(true);
    await expect(page.getByTestId('reply')).toHaveText([/On my way/]);
    await expect(ticket.composer).toHaveValue('');
    expect(await messages()).toHaveLength(1);
    const inbox = (await requester.get('/notifications')).items;
    expect(inbox.filter(({ recordId }) => recordId === id)).toHaveLength(1);
  });

  test('a long thread opens at its newest, and keeps its place as more is added at either end', async ({
    page,
    apiAs,
  }) => {
    const requester = await apiAs('requester');
    const { id } = await report(requester);
    const say = (body: string) => requester.post(`/tickets/${id}/messages`, { body });
    for (let count = 1; count <= 100; count++) await say(`Line ${count}.`);
    await signIn(page, 'technician', `/tickets/${id}`);
    await expect(page.getByText('Line 100.')).toBeInViewport();
    await expect(page.getByTestId('reply')).toHaveCount(30);

    // A click alone would scroll and press within one frame, before the page hears of the scroll.
    const showEarlier = page.getByRole('button', { name: 'Show earlier' });
    await showEarlier.scrollIntoViewIfNeeded();
    await expect(page.getByRole('button', { name: 'Newest' })).toBeVisible();
    await showEarlier.click();
    await expect(page.getByTestId('reply')).toHaveCount(90);
    await expect(page.getByText('Line 71.')).toBeInViewport();
    await say('One more.');
    await expect(page.getByRole('button', { name: 'New messages' })).toBeVisible();
    await expect(page.getByText('Line 71.')).toBeInViewport();
    await page.getByRole('button', { name: 'New messages' }).click();
    await expect(page.getByText('One more.')).toBeInViewport();
  });
});
