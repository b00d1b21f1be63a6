import { expect, expectAccessible, signIn, test, viewports } from './support';

test.use({ viewport: viewports.phone });

test('acceptance 11: an acknowledged critical alert names its user and leaves the dashboard widget', async ({
  page,
  apiAs,
}) => {
  const title = 'Gym access points offline';
  await signIn(page, 'technician');
  const widget = page.getByTestId('widget-latest-alerts');
  await expect(widget).toContainText(title);

  await page.getByRole('button', { name: 'Operations, 2 open alerts' }).click();
  await expect(page.getByTestId('alert')).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('button', { name: `Acknowledge: ${title}` }).click();
  await expect(page.getByTestId('alert')).toHaveCount(1);

  const api = await apiAs('technician');
  expect((await api.get('/alerts')).items).toContainEqual(
    expect.objectContaining({ title, severity: 'critical', acknowledgedBy: api.user.id }),
  );
  await page.getByTestId('menu-Dashboard').click();
  await expect(widget).toContainText('Print server disk');
  await expect(widget).not.toContainText(title);
});

test('the health widget opens the services that it counted, and a stale one does not look well', async ({ page }) => {
  await signIn(page, 'requester');
  const widget = page.getByTestId('widget-service-health');
  await expect(widget).toContainText('3 of 7 services need attention');
  await expect(page.getByTestId('widget-latest-alerts')).toHaveCount(0);
  await widget.getByRole('link').click();
  await expect(page.getByTestId('service')).toContainText(['Outage', 'Degraded', 'Stale']);
  await expect(page.getByTestId('service')).toHaveCount(3);
  await expectAccessible(page);
});

test('an admin fills an empty board by hand and through a key, and revokes the key', async ({
  page,
  request,
  server,
}) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, 'admin@other.example', '/operations');
  const sheet = page.getByRole('dialog');
  await page.getByText('Add a service').click();
  await sheet.getByLabel('Service', { exact: true }).fill('Bells');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Raise an alert').click();
  await sheet.getByLabel('What is wrong?').fill('Bells ring late');
  await sheet.getByRole('button', { name: 'Raise an alert' }).click();
  await expect(page.getByTestId('alert')).toContainText('Bells ring late');

  await page.getByRole('button', { name: 'Monitoring keys' }).click();
  await page.getByRole('button', { name: 'Make a key' }).click();
  await sheet.getByLabel('Used by').fill('Uptime');
  await sheet.getByRole('button', { name: 'Make a key' }).click();
  const headers = { authorization: `Bearer ${await page.getByTestId('monitoring-secret').innerText()}` };
  await sheet.getByRole('button', { name: 'Done' }).click();
  const report = async () =>
    (
      await request.post(`${server.url}/api/monitoring/checks`, {
        headers,
        data: { service: 'Bells', state: 'outage' },
      })
    ).status();
  expect(await report()).toBe(204);

  await page.getByRole('button', { name: 'Revoke Uptime' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByText('No monitoring keys')).toBeVisible();
  expect(await report()).toBe(401);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('service')).toContainText('Outage');
});
