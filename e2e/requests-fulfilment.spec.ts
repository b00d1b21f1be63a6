import type { Page } from '@playwright/test';
import { button, field, fillChange, pickPerson, row, submit } from './request-page';
import { expect, expectAccessible, signIn, test, viewports } from './support';
import { ticketOn } from './ticket-page';

interface Journey {
  type: string;
  /** Finds its row among the demo's. */
  title: string;
  worker: 'technician' | 'facilities';
  fill(page: Page): Promise<void>;
  /** On the ticket, before and after resolving it. */
  work?(page: Page): Promise<void>;
  afterwards?(page: Page): Promise<void>;
  /** What the requester finds at the end. */
  shows: string;
}

const JOURNEYS: Journey[] = [
  {
    type: 'Equipment',
    title: 'Dell Latitude 5440',
    worker: 'technician',
    async fill(page) {
      await field(page, 'Item').fill('latit');
      await button(page, 'Dell Latitude 5440').click();
      await field(page, 'Reason').fill('For the student teacher');
    },
    async work(page) {
      await button(page, 'Hand out a spare').click();
      await page.getByRole('option', { name: /L-2102/ }).click();
      await button(page, 'Take back L-2102').click();
      await button(page, 'Hand out a spare').click();
      await page.getByRole('option', { name: /L-2101/ }).click();
      await expect(page.getByRole('group', { name: 'Handed out' })).toContainText('1 of 1');
    },
    shows: 'L-2101',
  },
  {
    type: 'Facilities',
    title: 'Band room',
    worker: 'facilities',
    async fill(page) {
      await field(page, 'Location').fill('Band room');
      await field(page, 'Work needed').fill('The door will not latch');
    },
    async work(page) {
      await page.getByRole('checkbox', { name: 'Inspect' }).click();
    },
    shows: '1 of 3 done',
  },
  {
    type: 'Employee change',
    title: 'Imani Brooks',
    worker: 'technician',
    async fill(page) {
      await fillChange(page, 'Hire');
      await field(page, 'Full name').fill('Imani Brooks');
      await button(page, 'Their account').click();
      await page.getByRole('option', { name: 'They have no account' }).click();
      await field(page, 'Role').fill('Librarian');
    },
    async afterwards(page) {
      await field(page, 'School ID').fill('E0300');
      await button(page, 'Create record').click();
    },
    shows: 'Record updated by Taylor Kim',
  },
  {
    type: 'Student change',
    title: 'José Núñez',
    worker: 'technician',
    async fill(page) {
      await fillChange(page, 'Graduation');
      await pickPerson(page, 'Student', 'jose nunez', /José Núñez/);
    },
    async work(page) {
      await button(page, 'Check in C-5001').click();
      await expect(page.getByText('Checked in')).toBeVisible();
      await expect(button(page, 'Mark as left')).toBeHidden();
    },
    async afterwards(page) {
      await button(page, 'Not now').click();
      await button(page, 'Mark as left').click();
    },
    shows: 'Record updated by Taylor Kim',
  },
];

for (const size of ['phone', 'desktop'] as const) {
  const viewport = viewports[size];
  for (const { type, title, worker, fill, work, afterwards, shows } of JOURNEYS) {
    test(`${type} runs from form to fulfilled on a ${size}`, async ({ openPage, apiAs }) => {
      test.slow();
      const requester = await openPage({ viewport });
      await signIn(requester, 'requester', '/requests/new');
      await button(requester, new RegExp(`^${type}`)).click();
      await fill(requester);
      const id = await submit(requester);

      const approver = await openPage({ viewport });
      await signIn(approver, 'approver');
      await approver.getByTestId('widget-pending-approvals').click();
      // A phone approves from the list, and a wide screen from the detail that j opens beside it.
      await expect(row(approver, title)).toBeVisible();
      if (size === 'desktop') await approver.keyboard.press('j');
      await button(approver, size === 'desktop' ? 'Approve' : new RegExp(`^Approve .*${title}`)).click();
      await expect(approver.getByText('Request approved')).toBeVisible();
      await expect(row(approver, title)).toBeHidden();
      await approver.close();

      const { linkedTicketId } = await (await apiAs(worker)).get(`/requests/${id}`);
      const page = await openPage({ viewport });
      await signIn(page, worker, `/tickets/${linkedTicketId}`);
      await ticketOn(page).reply('On it');
      await expect(page.getByTestId('request-work')).toContainText('In progress');
      await work?.(page);
      await ticketOn(page).pick('Status', 'Resolved');
      await button(page, 'Yes, it was done').click();
      await afterwards?.(page);

      await expect(requester.getByTestId('request-status')).toHaveText('Fulfilled');
      await expect(requester.getByText(shows)).toBeVisible();
      if (afterwards) await expectAccessible(requester);
    });
  }
}

test('a change that was not carried out says so on the request, and offers nothing for the record', async ({
  page,
  apiAs,
}) => {
  const { items } = await (await apiAs('requester')).get('/requests?status=in_progress');
  await signIn(page, 'technician', `/tickets/${items[0].linkedTicketId}`);
  await expect(button(page, /^Check in/)).toBeVisible();
  await expectAccessible(page);
  await ticketOn(page).pick('Status', 'Resolved');
  await button(page, 'Not carried out').click();
  await field(page, 'Why was it not carried out?').fill('The family is staying');
  await button(page, 'Resolve as not carried out').click();

  await button(page, /^Withdrawal · Hannah Novak.*Not carried out/).click();
  await expect(page.getByText('Not carried out: The family is staying')).toBeVisible();
  await expect(button(page, /^(Mark as left|Check in)/)).toBeHidden();
});

test("a departure's ticket shows what was said and attached, and then leads an admin to the account", async ({
  page,
  apiAs,
}) => {
  const [requester, leaver] = [await apiAs('requester'), await apiAs('requester2')];
  const formData = { changeKind: 'departure', personId: leaver.user.personId, effectiveDate: '2099-03-02' };
  const { id } = await requester.post('/requests', { type: 'employee_change', formData });
  const { linkedTicketId } = await (
    await apiAs('approver')
  ).post(`/requests/${id}/decision`, { decision: 'approved', note: 'Keep the mailbox' });
  await requester.post(`/requests/${id}/comments`, { body: 'Not before the meeting at three' });
  const file = { name: 'keys.txt', mimeType: 'text/plain', buffer: Buffer.from('Two keys') };
  await requester.request.post('/api/attachments', { multipart: { parentType: 'request', parentId: id, file } });

  await signIn(page, 'admin', `/tickets/${linkedTicketId}`);
  const work = page.getByTestId('request-work');
  await expect(work).toContainText('Confidential: Jordan Wu cannot see this.');
  await expect(work).toContainText('keys.txt');
  await expect(work.getByTestId('request-comment')).toContainText(['Keep the mailbox', 'Not before the meeting']);
  await ticketOn(page).pick('Status', 'Take and resolve');
  await button(page, 'Yes, it was done').click();
  await expect(page.getByRole('dialog')).toContainText('This is not due until Mar 2, 2099.');
  await expect(page.getByRole('dialog')).toContainText('Not checked in yet: L-');
  await button(page, 'Not now').click();
  await expect(work).toContainText('Jordan Wu leaves on Mar 2, 2099.');
  await button(page, 'Deactivate').click();
  await expect(page).toHaveURL(`/administration/users/${leaver.user.id}`);
});

test("the departure of a queue's only technician is worked by its approver, out of the technician's sight", async ({
  openPage,
  apiAs,
}) => {
  const [admin, requester, leaver] = [await apiAs('admin'), await apiAs('requester'), await apiAs('technician')];
  const queue = (await leaver.get('/queues')).items.find(({ name }: { name: string }) => name === 'IT Support');
  await admin.patch(`/queues/${queue.id}`, { memberIds: [leaver.user.id] });
  const lookRound = () => Promise.all(['/tickets', '/notifications'].map((path) => leaver.get(path)));
  const before = await lookRound();
  const formData = { changeKind: 'departure', personId: leaver.user.personId, effectiveDate: '2020-03-02' };
  const { id } = await requester.post('/requests', { type: 'employee_change', formData });

  const page = await openPage({ viewport: viewports.phone });
  await signIn(page, 'approver', `/requests/${id}`);
  await button(page, 'Approve').click();
  await button(page, /^Ticket #.*Priya Raman/).click();
  await ticketOn(page).note('Collected at the exit interview');
  await button(page, /^Check in/).click();
  await ticketOn(page).pick('Status', 'Resolved');
  await button(page, 'Yes, it was done').click();
  await button(page, 'Mark as left').click();
  await expect(page.getByText('Record updated', { exact: true })).toBeVisible();
  expect(await lookRound()).toEqual(before);
});
