import {
  authenticatorFrom,
  button,
  enterPassword,
  expectSignedIn,
  expectSignInScreen,
  field,
  goodPassword,
  openWorkspace,
} from './auth-page.ts';
import { demoPassword, expect, expectAccessible, signIn, test, viewports } from './support';

test.describe('on a phone', () => {
  test.use({ viewport: viewports.phone });

  test('acceptance 1: an unknown address says "Workspace not found" and stays on the entry screen', async ({
    page,
    guard,
    server,
  }) => {
    guard.allowFailedRequests('/api/workspace-config');
    await page.goto('/');
    await openWorkspace(page, 'nowhere.example');
    await expect(page.getByRole('alert')).toHaveText('Workspace not found');
    await expect(field(page, 'Workspace address')).toHaveValue('nowhere.example');
    await expectAccessible(page);

    await openWorkspace(page, 'my school');
    await expect(page.getByRole('alert')).toContainText('Enter an address such as');
    await server.setFault('unreachable');
    await openWorkspace(page);
    await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  });

  test('a pasted address, a wrong password and then the right one lead in, and a reload stays in', async ({
    page,
    guard,
  }) => {
    guard.allowFailedRequests('/api/auth/login');
    await page.goto('/');
    await openWorkspace(page, ' HTTPS://Other.Example/tickets ');
    await button(page, 'Switch workspace').click();
    await expect(page.getByRole('button', { name: /^Other Academy/ })).toBeVisible();
    await page.getByRole('button', { name: /^Demo District/ }).click();

    await enterPassword(page, 'Technician@demo.example', 'not this one');
    await expect(page.getByRole('alert')).toContainText('That email and password do not match.');
    await expectAccessible(page);
    await enterPassword(page, 'Technician@demo.example');
    await expectSignedIn(page);
    await page.reload();
    await expectSignedIn(page);
  });

  test('an authenticator that the workspace requires is set up on the way in', async ({ page, apiAs }) => {
    const admin = await apiAs('admin');
    await admin.put('/sign-in-policy', {
      localSignIn: true,
      requireSecondFactor: true,
      help: 'Call the office on 4410.',
    });
    await page.goto('/');
    await openWorkspace(page);
    await button(page, 'Forgot password?').click();
    await expect(page.getByText('Call the office on 4410.')).toBeVisible();
    await button(page, 'Done').click();

    await page.getByRole('button', { name: /^Teacher,/ }).click();
    const app = await authenticatorFrom(page);
    await expectAccessible(page);
    await field(page, 'Six-digit code').fill(app.generate());
    await button(page, 'Verify').click();
    await expect(page.getByTestId('recovery-code')).toHaveCount(10);
    await button(page, 'I have saved them').click();
    await expectSignedIn(page);
  });
});

test.describe('a new server', () => {
  test.use({ serverKind: 'empty', timezoneId: 'Pacific/Auckland' });

  test('is set up once, from the link that it prints, and keeps it over a restart', async ({
    page,
    server,
    guard,
    openPage,
  }) => {
    guard.allowFailedRequests('/api/setup');
    const link = await server.setupLink();
    await page.goto('/');
    await expect(page.getByText('This server is not set up yet')).toBeVisible();
    await page.goto(link);
    await field(page, 'School or district name').fill('Maple Street');
    await page.reload();

    await field(page, 'School or district name').fill('Maple Street');
    await field(page, 'Workspace address').fill('127.0.0.1');
    await expect(button(page, 'Time zone: Pacific/Auckland')).toBeVisible();
    await field(page, 'Your name').fill('Ada Reyes');
    await enterPassword(page, 'ada@maple.example', 'password1234');
    await expect(page.getByRole('alert')).toContainText('too easy to guess');
    await expectAccessible(page);
    await enterPassword(page, 'ada@maple.example', goodPassword);
    await expectSignedIn(page);
    expect(page.url()).not.toContain('#');

    await page.close();
    await server.restart();
    const colleague = await openPage();
    await colleague.goto(link);
    await expect(colleague.getByText('This server has been set up already')).toBeVisible();
    await button(colleague, 'Go to sign-in').click();
    await expect(field(colleague, 'Workspace address')).toHaveValue('127.0.0.1');
    await button(colleague, 'Continue').click();
    await enterPassword(colleague, 'ada@maple.example', goodPassword);
    await expectSignedIn(colleague);
  });
});

test('an authenticator added under Security is asked for at the next sign-in, where a recovery code also works', async ({
  page,
  openPage,
  guard,
}) => {
  guard.allowFailedRequests('/api/auth/second-factor');
  await signIn(page, 'technician', '/settings/security');
  await page.getByRole('button', { name: /^Authenticator app/ }).click();
  await field(page, 'Current password').fill(demoPassword);
  await button(page, 'Continue').click();
  const used = (await authenticatorFrom(page)).generate();
  await field(page, 'Six-digit code').fill(used);
  // A stray click comes while the codes are on their way, and another once they are shown.
  await page.route('**/api/**', async (route) => {
    if (route.request().postData()?.includes(used)) await page.mouse.click(5, 5);
    await route.fallback();
  });
  await button(page, 'Verify').click();
  const recoveryCode = await page.getByTestId('recovery-code').first().innerText();
  await page.mouse.click(5, 5);
  await button(page, 'Go back to the codes').click();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await button(page, 'I have saved them').click();
  await expect(page.getByText('10 codes left')).toBeVisible();
  await expectAccessible(page);

  const laptop = await openPage();
  await laptop.goto('/settings/security');
  await openWorkspace(laptop);
  await enterPassword(laptop, 'technician@demo.example');
  await field(laptop, 'Six-digit code').fill(used);
  await button(laptop, 'Verify').click();
  await expect(laptop.getByRole('alert')).toContainText('not right, or has been used');
  await button(laptop, 'Use a recovery code').click();
  await field(laptop, 'Recovery code').fill(recoveryCode);
  await button(laptop, 'Verify').click();
  await expect(laptop.getByText('9 codes left')).toBeVisible();
});

test('changing the password signs the other devices out, and a mistyped one signs nobody out', async ({
  page,
  openPage,
  guard,
}) => {
  guard.allowFailedRequests('/api/');
  const phone = await openPage();
  await signIn(phone, 'requester');
  await signIn(page, 'requester', '/settings/security');
  await page.getByRole('button', { name: /^Change password/ }).click();
  await field(page, 'Current password').fill('not this one');
  await field(page, 'New password').fill(goodPassword);
  await field(page, 'New password').press('Enter');
  await expect(page.getByText('That is not your current password.')).toBeVisible();
  await field(page, 'Current password').fill(demoPassword);
  await field(page, 'New password').press('Enter');

  await expect(page.getByTestId('session')).toHaveCount(1);
  await expectSignInScreen(phone);
  await enterPassword(phone, 'requester@demo.example', goodPassword);
  await expectSignedIn(phone);
});
