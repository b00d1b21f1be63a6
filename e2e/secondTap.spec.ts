import { expect, signIn, test, viewports } from './support';
import { tapTwice } from './support/taps.ts';

test.use({ viewport: viewports.phone, doubleTaps: true });

test('a double tap starts one timer, and acknowledges one alert, which Undo brings back', async ({ page, apiAs }) => {
  const api = await apiAs('technician');
  const { id } = await api.post('/tickets', { subject: 'Loose cable' });
  await signIn(page, 'technician', `/tickets/${id}`);
  const stop = page.getByRole('button', { name: 'Stop timer' });
  await tapTwice(page.getByRole('button', { name: 'Start timer' }), () => expect(stop).toBeVisible());
  await expect.poll(async () => (await api.get('/timer')).running?.ticketId).toBe(id);
  expect((await api.get(`/tickets/${id}`)).totalMinutes).toBe(0);

  await page.goto('/operations');
  const alerts = page.getByTestId('alert');
  await tapTwice(page.getByRole('button', { name: /^Acknowledge: / }).first(), () => expect(alerts).toHaveCount(1));
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(alerts).toHaveCount(2);
});

test('a double tap approves one request', async ({ page, apiAs }) => {
  await signIn(page, 'approver', '/requests');
  const approvals = page.getByRole('button', { name: /^Approve / });
  await expect(approvals).toHaveCount(2);
  await tapTwice(approvals.first(), () => expect(approvals).toHaveCount(1));
  await expect(page.getByRole('heading', { name: 'Requests' })).toBeVisible();
  expect(await (await apiAs('approver')).get('/request-counts')).toEqual({ awaiting: 2 });
});

test('a double tap leaves its sheet open, and removes one member', async ({ page }) => {
  await signIn(page, 'admin', '/administration/queues');
  const members = page.getByRole('dialog').getByRole('button', { name: /^Remove / });
  await tapTwice(page.getByRole('button', { name: /^IT Support/ }), () => expect(members.first()).toBeVisible());
  const count = await members.count();
  expect(count).toBeGreaterThan(1);
  await tapTwice(members.last(), () => expect(members).toHaveCount(count - 1));
  await expect(members).toHaveCount(count - 1);
});
