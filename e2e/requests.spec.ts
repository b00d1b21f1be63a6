import { button, field, fillChange, pickPerson, row, submit } from './request-page';
import { expect, expectAccessible, signIn, test, viewports } from './support';

test.use({ viewport: viewports.phone });

test('acceptance 7: the approver finds a new student change, and cannot reject it without a note', async ({
  page,
  openPage,
}) => {
  await signIn(page, 'requester', '/requests');
  await button(page, 'New request').click();
  await button(page, /^Student change/).click();
  await button(page, 'Submit request').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose the kind of change.',
    'Choose the student.',
    'Choose the day that it takes effect.',
  ]);
  await fillChange(page, 'Withdrawal');
  await pickPerson(page, 'Student', 'maya', /Maya Patel.*004220/);
  await expectAccessible(page);
  await submit(page);

  const approver = await openPage({ viewport: viewports.phone });
  await signIn(approver, 'approver', '/requests');
  await expect(approver.getByRole('tab', { name: 'To decide 4' })).toHaveAttribute('aria-selected', 'true');
  await expectAccessible(approver);
  await row(approver, 'Maya Patel').getByText('Withdrawal').click();
  await expect(approver.getByText('Maya Patel · ID 004220')).toBeVisible();
  await button(approver, 'Reject').click();
  await field(approver, 'Reason for rejecting').fill('   ');
  await button(approver, 'Reject request').click();
  await expect(approver.getByRole('alert')).toContainText('Say why');
  await expect(approver.getByTestId('request-status')).toHaveText('Submitted');
  await expectAccessible(approver);

  await field(approver, 'Reason for rejecting').fill('That is the other Maya');
  await button(approver, 'Reject request').click();
  await expect(page.getByText('Rejected: That is the other Maya')).toBeVisible();

  await button(page, 'Copy and resubmit').click();
  await expect(page.getByLabel('Effective date')).toHaveValue('2099-03-02');
  await expect(button(page, 'Student: Maya Patel · ID 004220')).toBeVisible();
  await submit(page);
});

test('a draft survives a reload, and a request made offline is sent once with its comment and file', async ({
  page,
  context,
  guard,
  apiAs,
}) => {
  guard.allowFailedRequests('/api/', '/favicon.ico');
  await signIn(page, 'requester', '/requests/new?type=facilities');
  await field(page, 'Location').fill('gy');
  await button(page, 'Gym').click();
  await expect(page.getByText('You already have an open request like this: Gym.')).toBeVisible();
  await field(page, 'Work needed').fill('A bleacher is stuck');
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('attach-file').click();
  await (await chooser).setFiles({ name: 'plan.txt', mimeType: 'text/plain', buffer: Buffer.from('North wall') });
  await expect(page.getByText('plan.txt')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Work needed')).toHaveValue('A bleacher is stuck');

  await context.setOffline(true);
  await button(page, 'Submit request').click();
  await expect(page.getByTestId('request-status')).toHaveText('Pending send');
  await field(page, 'Add a comment').fill('It is the north one');
  await button(page, 'Send').click();
  await expect(page.getByTestId('request-comment')).toContainText('Pending send');

  await context.setOffline(false);
  await expect(page.getByText('Waiting for School Office')).toBeVisible();
  const requester = await apiAs('requester');
  const { items } = await requester.get('/requests');
  const made = items.filter(
    ({ formData }: { formData: { issue?: string } }) => formData.issue === 'A bleacher is stuck',
  );
  expect(made).toHaveLength(1);
  await expect
    .poll(() => requester.get(`/requests/${made[0].id}`))
    .toMatchObject({ comments: [{ body: 'It is the north one' }], attachments: [{ fileName: 'plan.txt' }] });
});

test('an approver who comes second is told who decided', async ({ page, apiAs, guard }) => {
  guard.allowFailedRequests('/decision');
  const colleague = await apiAs('approver2');
  await signIn(page, 'approver', '/requests');
  await page.route('**/decision', async (route) => {
    await colleague.post(new URL(route.request().url()).pathname.replace('/api', ''), {
      decision: 'rejected',
      note: 'The gym is booked',
    });
    await route.continue();
  });
  // It has comments, which the list does not show.
  await row(page, 'Gym').getByRole('button', { name: 'Read first' }).click();
  await button(page, 'Approve').click();
  await expect(page.getByText('Helen Okafor has already rejected this request.')).toBeVisible();
  await page.goto('/requests?view=decided');
  await expect(row(page, 'Gym')).toContainText('Rejected');
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`an effective date of 2027-03-01 is March 1 in ${timezoneId}`, async ({ openPage, apiAs }) => {
    const page = await openPage({ timezoneId });
    await signIn(page, 'requester', '/requests/new?type=student_change');
    await fillChange(page, 'Enrollment', '2020-03-01');
    await expect(page.getByText('This date is in the past.')).toBeVisible();
    await fillChange(page, 'Enrollment', '2027-03-01');
    await field(page, 'Full name').fill('Ana Rivera');
    const id = await submit(page);
    await expect(page.getByText('Mon, Mar 1, 2027')).toBeVisible();
    expect((await (await apiAs('approver')).get(`/requests/${id}`)).formData.effectiveDate).toBe('2027-03-01');
    await page.goto('/requests');
    await expect(row(page, 'Ana Rivera')).toContainText('Mar 1');
  });
}

test("an admin changes a type's queue and steps, and the next approval follows them", async ({ page, apiAs }) => {
  await signIn(page, 'admin', '/administration/requests');
  await button(page, /^Facilities/).click();
  await button(page, 'Fulfilling queue: Facilities').click();
  await page.getByRole('option', { name: 'Summer Projects' }).click();
  await field(page, 'Facilities: steps, one a line').fill('Get a quote\nBook the contractor');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Approved by School Office · Fulfilled in Summer Projects')).toBeVisible();

  const approver = await apiAs('approver');
  const { items } = await approver.get('/requests?view=awaiting&type=facilities');
  expect(await approver.post(`/requests/${items[0].id}/decision`, { decision: 'approved' })).toMatchObject({
    ticket: { queueName: 'Summer Projects' },
    steps: [{ label: 'Get a quote' }, { label: 'Book the contractor' }],
  });
});
