import { expect, expectAccessible, signIn, test, viewports } from './support';

test('a loaner is out in two taps, and resolving asks about it or about a repair', async ({ page, apiAs }) => {
  const api = await apiAs('technician');
  const assetTagged = async (tag: string) => (await api.get(`/search?q=${tag}`)).assets[0];
  const ticket = await api.post('/tickets', { subject: 'Cracked', assetId: (await assetTagged('C-5001')).id });
  await page.setViewportSize(viewports.phone);
  await signIn(page, 'technician', `/tickets/${ticket.id}`);

  await page.getByRole('link', { name: 'Lend a spare' }).click();
  await page.getByRole('option', { name: /C-5101/ }).click();
  await expect(page.getByRole('link', { name: 'Loaner C-5101' })).toBeVisible();
  expect(await assetTagged('C-5101')).toMatchObject({ onLoan: true, assignedPersonName: 'José Núñez' });

  await page.getByTestId('ticket-status').click();
  await page.getByRole('option', { name: /resolve/ }).click();
  await expect(page.getByRole('menu', { name: 'Loaner C-5101 is still out' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('menuitem', { name: /Swap back/ }).click();
  await expect.poll(() => api.get(`/tickets/${ticket.id}`)).toMatchObject({ status: 'resolved', loanerId: null });
  expect(await assetTagged('C-5001')).toMatchObject({ status: 'in_use' });

  const again = await api.post('/tickets', { subject: 'No sound', assetId: ticket.assetId });
  await api.post(`/assets/${ticket.assetId}/return`, {});
  await Promise.all([page.waitForResponse(`**/api/assets/${ticket.assetId}`), page.goto(`/tickets/${again.id}`)]);
  await page.getByTestId('ticket-status').click();
  await page.getByRole('option', { name: /resolve/ }).click();
  await page.getByRole('menuitem', { name: /Back in use/ }).click();
  await expect.poll(() => assetTagged('C-5001')).toMatchObject({ status: 'in_use', assignedPersonName: 'José Núñez' });
});
