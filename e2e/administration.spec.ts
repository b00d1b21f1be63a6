import { expect, expectAccessible, signIn, test } from './support';

test('acceptance 9: a user without the license permission has no Licenses entry', async ({ page, openPage }) => {
  await signIn(page, 'technician', '/');
  const menu = page.getByRole('navigation', { name: 'Main menu' });
  await expect(menu.getByText('Tickets')).toBeVisible();
  await expect(menu.getByText('Licenses')).toHaveCount(0);
  await page.goto('/licenses');
  await expect(page.getByText('There is nothing here')).toBeVisible();

  const admin = await openPage();
  await signIn(admin, 'admin', '/');
  await admin.getByRole('navigation', { name: 'Main menu' }).getByText('Licenses').click();
  const license = (product) => admin.getByTestId('license').filter({ hasText: product });
  await expect(license('Reading assessment suite')).toContainText('Expiring soon');
  await expect(license('Design studio apps')).toContainText('Over allocation');
  await expect(license('Classroom screen sharing')).toContainText('Expired');
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a license that expires on March 1 shows March 1', async ({ page }) => {
      await signIn(page, 'admin', '/licenses');
      await page.getByRole('button', { name: 'Add a license' }).click();
      await page.getByLabel('Product').fill('Typing tutor');
      await page.getByLabel('Seats bought').fill('30');
      await page.getByLabel('Expiry date').fill('2037-03-01');
      await page.getByRole('button', { name: 'Save' }).click();
      await expect(page.getByTestId('license').filter({ hasText: 'Typing tutor' })).toContainText(
        'Expires Mar 1, 2037',
      );
    });
  });
}

test('an admin renames the workspace, turns a module off, staffs a queue and sets the hours', async ({
  page,
  apiAs,
}) => {
  const save = () => page.getByRole('button', { name: 'Save' }).click();
  const menu = page.getByRole('navigation', { name: 'Main menu' });
  await signIn(page, 'admin', '/administration');

  await page.getByTestId('menu-WorkspaceSettings').click();
  await page.getByLabel('School or district name').fill('Lakeside Schools');
  await page.getByRole('switch', { name: 'Licenses' }).click();
  await save();
  await expect(menu.getByText('Licenses')).toHaveCount(0);
  await expect(page.getByText('Lakeside Schools').first()).toBeVisible();

  await page.goto('/administration/queues');
  await page.getByRole('button', { name: 'Add a queue' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Theater');
  await page.getByRole('button', { name: 'Add a member' }).click();
  await page.getByRole('option', { name: /Frank Delgado/ }).click();
  await save();
  await expect(page.getByRole('button', { name: /Theater/ })).toContainText('Frank Delgado');

  await page.goto('/administration/hours');
  await page.getByLabel('Closes at').fill('15:30');
  await page.getByRole('button', { name: 'Add closed days' }).click();
  await page.getByLabel('First closed day').fill('2037-12-30');
  await page.getByLabel('Last closed day').fill('2038-01-01');
  await page.getByRole('dialog').getByRole('button', { name: 'Add closed days' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Remove Dec 30, 2037 to Jan 1, 2038' })).toBeVisible();
  await expectAccessible(page);
  await save();
  await expect(page.getByText('Saved')).toBeVisible();
  expect(await (await apiAs('admin')).get('/ticket-settings')).toMatchObject({
    closesAt: '15:30',
    closedDates: ['2037-12-30', '2037-12-31', '2038-01-01'],
  });
});
