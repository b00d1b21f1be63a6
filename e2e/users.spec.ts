import { button, enterPassword, expectSignedIn, expectSignInScreen, field, goodPassword } from './auth-page.ts';
import { expect, expectAccessible, signIn, test, viewports } from './support';

test('an invited user chooses a password from the link, and is signed out when deactivated', async ({
  page,
  openPage,
  guard,
}) => {
  guard.allowFailedRequests('/api/');
  await signIn(page, 'admin', '/administration/users');
  await button(page, 'Invite').click();
  await field(page, 'Name').fill('Nadia Brightwater');
  await field(page, 'Email').fill('technician@demo.example');
  await field(page, 'Email').press('Enter');
  await expect(page.getByText('Taylor Kim has this email already.')).toBeVisible();
  await field(page, 'Email').fill('nadia@demo.example');
  await field(page, 'Email').press('Enter');
  const link = await page.getByTestId('account-link').innerText();
  await expectAccessible(page);
  await button(page, 'Done').click();

  const nadia = await openPage({ viewport: viewports.phone });
  await nadia.goto(link);
  await expect(nadia.getByRole('heading', { name: 'Welcome, Nadia Brightwater' })).toBeVisible();
  await expectAccessible(nadia);
  await field(nadia, 'New password').fill(goodPassword);
  await button(nadia, 'Save and sign in').click();
  await expectSignedIn(nadia);
  await nadia.goto(link);
  await expect(nadia.getByText('This link has been used or has expired')).toBeVisible();
  await button(nadia, 'Go to the dashboard').click();

  await page.getByRole('searchbox').fill('bright');
  await expect(page.getByTestId('user-row')).toHaveCount(1);
  await page.getByTestId('user-row').click();
  await page.getByRole('button', { name: /Deactivate$/ }).click();
  await page.getByTestId('confirm').getByRole('button', { name: 'Deactivate' }).click();
  await expectSignInScreen(nadia);
  await enterPassword(nadia, 'nadia@demo.example', goodPassword);
  await expect(nadia.getByRole('alert')).toContainText('do not match');
  await expectAccessible(page);

  await page.getByRole('button', { name: /See their activity/ }).click();
  for (const entry of ['Invited Nadia Brightwater', 'Accepted their invitation', 'Deactivated Nadia Brightwater']) {
    await expect(page.getByTestId('audit-entry').filter({ hasText: entry })).toBeVisible();
  }
  await expectAccessible(page);
});

test("navigation follows a change to a role and to a user's roles, without a reload", async ({
  page,
  openPage,
  guard,
}) => {
  guard.allowFailedRequests('/api/roles/admin');
  const teacher = await openPage();
  const { id } = await signIn(teacher, 'requester');
  await expectSignedIn(teacher);
  const lookup = teacher.getByRole('navigation', { name: 'Main menu' }).getByText('Lookup');
  await expect(lookup).toBeHidden();

  await signIn(page, 'admin', '/administration/roles');
  await page.getByRole('switch', { name: 'Look up assets' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(lookup).toBeVisible();

  await button(page, 'Admin').click();
  await page.getByRole('switch', { name: 'Administer the workspace' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('That would leave no admin who can sign in')).toBeVisible();
  await button(page, 'Use the defaults').click();

  await page.goto(`/administration/users/${id}`);
  await button(page, 'Edit').click();
  await button(page, 'Roles: Requester').click();
  await page.getByRole('option', { name: /^Approver/ }).click();
  await page.getByRole('option', { name: /^Requester/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(lookup).toBeHidden();
});

test('an admin makes a team, and is told why passwords cannot be turned off yet', async ({ page, guard }) => {
  guard.allowFailedRequests('/api/sign-in-policy');
  await page.setViewportSize(viewports.phone);
  await signIn(page, 'admin@other.example', '/administration/teams');
  await button(page, 'New team').click();
  await field(page, 'Name').fill('Registrar');
  await button(page, 'Add a member').click();
  await page.getByRole('option', { name: /Olive Hart/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Registrar.*Olive Hart/ })).toBeVisible();

  await page.goto('/administration/sign-in');
  await page.getByRole('switch', { name: 'Allow sign-in with a password' }).click();
  await button(page, 'Save').click();
  await page.getByTestId('confirm').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('form-error')).toContainText('an admin has signed in with it');
  await expectAccessible(page);
});

test('a link opened while signed in leads in as its holder, be that the same user or another', async ({
  page,
  apiAs,
}) => {
  const [admin, teacher] = [await apiAs('admin'), await apiAs('requester')];
  const links = [
    await admin.post(`/users/${admin.user.id}/links`),
    await admin.post(`/users/${teacher.user.id}/links`),
  ];
  const administration = page.getByRole('navigation', { name: 'Main menu' }).getByText('Administration');
  await signIn(page, 'admin');

  for (const [index, { url }] of links.entries()) {
    await page.goto(url);
    await field(page, 'New password').fill(goodPassword);
    await expect(page.getByText('Continuing signs Alex Morgan out')).toHaveCount(index);
    await button(page, 'Save and sign in').click();
    await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
    await expect(administration).toHaveCount(1 - index);
    expect(page.url()).not.toContain('#');
  }
});
