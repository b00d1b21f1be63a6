import { readFile } from 'node:fs/promises';
import { button, expectSignedIn, goodPassword } from './auth-page.ts';
import { goOffline, goOnline } from './offline-page.ts';
import { expect, expectAccessible, signIn, test } from './support';

test('a ticket made offline for a teacher with no account is hers once she takes up a downloaded invitation', async ({
  page,
  openPage,
  apiAs,
  guard,
}) => {
  guard.allowFailedRequests('/api/', '/favicon.ico', '/assets/');
  const admin = await apiAs('admin');
  const person = await admin.post('/people', { name: 'Zora Quill', kind: 'staff', email: 'zora@demo.example' });

  await signIn(page, 'admin', '/tickets/new');
  await page.getByRole('textbox').first().fill('The smartboard is dark');
  await page.getByRole('button', { name: /^Requester/ }).click();
  await page.getByRole('dialog').getByLabel('Search').first().fill('quill');
  await expect(page.getByRole('option')).toHaveCount(1);
  await page.getByRole('option', { name: /^Zora Quill.*No account/ }).click();
  await goOffline(page);
  await button(page, 'Create ticket').click();
  await expect(page.getByTestId('ticket').filter({ visible: true })).toContainText('Zora Quill');
  await goOnline(page);
  await expect.poll(async () => (await admin.get(`/tickets?personId=${person.id}`)).items).toHaveLength(1);

  await page.goto('/administration/users');
  await button(page, 'Invite from the directory').click();
  await page.getByRole('button', { name: /^Select all/ }).click();
  await expect(page.getByRole('checkbox').first()).toBeChecked();
  await page.getByRole('button', { name: /^Invite \d+ people/ }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Download CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByText('Nobody to invite')).toBeVisible();

  const teacher = await openPage();
  await teacher.goto(/"zora@demo.example","(.+)"/.exec(csv)[1]);
  await teacher
    .getByLabel(/password/i)
    .first()
    .fill(goodPassword);
  await teacher.keyboard.press('Enter');
  await expectSignedIn(teacher);
  await teacher.goto('/tickets');
  await expect(teacher.getByText('The smartboard is dark')).toBeVisible();
});
