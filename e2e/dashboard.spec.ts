import { expect, expectAccessible, signIn, test, viewports } from './support';
import { ticketRows } from './queue-page';

test('acceptance 12: a widget whose source fails shows an error card in its slot, and the others render', async ({
  page,
  server,
  guard,
}) => {
  guard.allowFailedRequests('/api/widgets/overdue');
  await server.setFault('refusing', '/api/widgets/overdue');
  await signIn(page, 'technician');

  const overdue = page.getByTestId('widget-overdue');
  await expect(overdue).toContainText('This could not be loaded.');
  await expect(overdue.getByTestId('widget-value')).toHaveCount(0);
  for (const key of ['my-open', 'unassigned']) {
    await expect(page.getByTestId(`widget-${key}`).getByTestId('widget-value')).toHaveText(/^\d+$/);
    await expect(page.getByTestId(`widget-${key}`)).toContainText('Updated just now');
  }
  await expect(page.getByTestId('widget-latest-alerts')).toContainText('Gym access points offline');
  await expect(page.getByTestId('widget-service-health')).toContainText('Updated just now');
  await expectAccessible(page);

  await server.setFault('normal');
  await overdue.getByRole('button', { name: 'Try again' }).click();
  await expect(overdue.getByTestId('widget-value')).toHaveText(/^\d+$/);
});

test.describe('without changes', () => {
  test.use({ viewport: { ...viewports.phone, height: 2400 } });

  test('each ticket tile opens exactly the tickets that it counted, whatever was filtered before', async ({ page }) => {
    await signIn(page, 'technician', '/tickets?view=all&priority=low&q=printer');
    for (const key of ['my-open', 'unassigned', 'overdue']) {
      await page.getByTestId('menu-Dashboard').click();
      const figure = page.getByTestId(`widget-${key}`).getByTestId('widget-value');
      const counted = Number(await figure.innerText());
      expect(counted).toBeGreaterThan(0);
      await figure.click();
      await expect(ticketRows(page)).toHaveCount(counted);
    }
  });

  test('the approvals tile opens exactly the requests that it counted, whatever was shown before', async ({ page }) => {
    await signIn(page, 'approver', '/requests?view=decided');
    await page.getByTestId('menu-Dashboard').click();
    const figure = page.getByTestId('widget-pending-approvals').getByTestId('widget-value');
    const counted = Number(await figure.innerText());
    expect(counted).toBeGreaterThan(0);
    await figure.click();
    await expect(page).toHaveURL(/view=awaiting/);
    await expect(page.getByTestId('request-row').filter({ visible: true })).toHaveCount(counted);
  });

  test('Refresh asks for all six widgets again', async ({ page }) => {
    await signIn(page, 'admin');
    await expect(page.getByText(/^Updated /)).toHaveCount(7);
    const asked = new Set<string>();
    page.on('request', (request) => request.url().includes('/api/widgets/') && asked.add(request.url()));
    await page.getByRole('button', { name: 'Refresh' }).click();
    await expect.poll(() => asked.size).toBe(6);
  });

  test('a mouse reaches every category of a report in a low window', async ({ page }) => {
    await page.setViewportSize({ width: 1366, height: 650 });
    await signIn(page, 'requester', '/tickets/new');
    await expect(page.getByRole('button', { name: 'Software' })).toBeInViewport({ ratio: 1 });
  });

  test('a requester sees only their own widgets, under a way to report a problem', async ({ page }) => {
    await signIn(page, 'requester');
    const door = await page.getByRole('button', { name: 'Report a problem' }).boundingBox();
    expect(door!.y).toBeLessThan((await page.getByTestId('widget-my-open').boundingBox())!.y);
    await expect(page.getByTestId(/widget-(unassigned|overdue|pending-approvals)/)).toHaveCount(0);
  });
});

test.describe('on a short phone', () => {
  test.use({ viewport: { width: 360, height: 640 }, serviceWorkers: 'block' });

  test('a technician sees what is up next without scrolling', async ({ page }) => {
    await signIn(page, 'technician');
    await expect(page.getByTestId('widget-up-next').getByRole('button').nth(1)).toBeInViewport({ ratio: 1 });
  });

  test('a teacher reports from her home in one screen, offline too', async ({ page, apiAs, guard }) => {
    guard.allowFailedRequests('/api/', '/favicon.ico');
    // One notice fits beside the offline strip. A second makes the form scroll.
    const admin = await apiAs('admin');
    const [known] = (await admin.get('/outages')).items;
    await admin.post(`/tickets/${known.id}/status-changes`, { field: 'boardTitle', to: null });
    const ahead = ['me/report-defaults', 'me/school', 'categories', 'services', 'outages', 'articles', 'queue-names'];
    await Promise.all([...ahead.map((path) => page.waitForResponse(`**/api/${path}*`)), signIn(page, 'requester')]);
    const button = (name: string | RegExp) => page.getByRole('button', { name });
    await button('Report a problem').waitFor();
    await page.context().setOffline(true);
    await button('Report a problem').click();

    await expect(page.getByTestId('outage')).toContainText('Campus Wi-Fi is down. No signal in the gym.');
    const stopped = page.getByRole('switch', { name: 'This is stopping my class' });
    await expect(stopped).toBeInViewport({ ratio: 1 });
    const room = await page.getByLabel('Where is it?').inputValue();
    expect(room).not.toBe('');
    await page.getByLabel('What is wrong?').fill('My laptop will not join the wifi');
    await expect(page.getByRole('group', { name: 'Articles that may help' })).toContainText('Wi-Fi');
    await button('Network').click();
    await button(/^Laptop/).click();
    await stopped.click();
    await expectAccessible(page);
    await button('Send report').click();
    await page.context().setOffline(false);
    await expect(page.getByTestId('ticket-number')).toHaveText(/#\d+/);

    const [sent] = (await admin.get('/tickets?limit=1')).items;
    const chosen = expect.any(String);
    expect(sent).toMatchObject({ priority: 'high', location: room, assetId: chosen, categoryId: chosen });
  });
});
