import type { Page } from '@playwright/test';
import { button, enterPassword, expectSignInScreen, field } from './auth-page.ts';
import { goOffline, savedKeys, workerInControl } from './offline-page.ts';
import { expect, signIn, test, viewports } from './support';

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

test('an unsaved article survives an ended session, overwrites no later change unseen, and goes when discarded', async ({
  page,
  apiAs,
  guard,
}) => {
  guard.allowFailedRequests('/api/');
  const colleague = await apiAs('admin');
  const { id } = await colleague.post('/articles', { title: 'Laminator care', bodyMarkdown: 'Old' });
  await signIn(page, 'admin', `/knowledge/${id}/edit`);
  await field(page, 'Text').fill('Wait for the green light');
  await colleague.delete(`/users/${colleague.user.id}/sessions`);
  await expectSignInScreen(page);
  await colleague.patch(`/articles/${id}`, { bodyMarkdown: 'Written meanwhile' });

  await enterPassword(page, 'admin@demo.example');
  await expect(field(page, 'Text')).toHaveValue('Wait for the green light');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Written meanwhile');
  await button(page, 'Replace it with mine').click();
  await expect(page.getByText('Article saved')).toBeVisible();
  expect((await colleague.get(`/articles/${id}`)).bodyMarkdown).toBe('Wait for the green light');

  await page.goto('/knowledge');
  await button(page, 'New article').click();
  await field(page, 'Title').fill('Second thoughts');
  await shown(page, 'back').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Title')).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/article:'))))
    .toEqual([]);
});

test.describe('on a phone', () => {
  test.use({ viewport: viewports.phone, serviceWorkers: 'allow' });

  test('each module has Operations one tap away, and can be read after a restart offline', async ({
    page,
    apiAs,
    guard,
  }) => {
    test.slow();
    guard.allowFailedRequests('/api/', '/favicon.ico');
    const admin = await apiAs('admin');
    const [article] = (await admin.get('/articles')).items;
    const [report] = (await admin.get('/reports')).items;
    const screens = [
      { path: '/knowledge', content: 'article-row', source: '/articles', main: true },
      { path: `/knowledge/${article.id}`, content: 'article', source: article.id },
      { path: '/licenses', content: 'license', source: '/licenses', main: true },
      { path: `/reports/${report.id}`, content: 'report-chart', source: '/result' },
      { path: '/notifications', content: 'notification', source: '/notifications', main: true },
      { path: '/operations', content: 'alert', source: '/alerts', main: true },
    ];
    await signIn(page, 'admin', '/settings');
    await shown(page, 'pulse').click();
    await expect(page).toHaveURL(/\/operations/);
    await workerInControl(page);
    for (const { path, content, source, main } of screens) {
      await page.goto(path);
      await expect(shown(page, content).first()).toBeVisible();
      for (const shortcut of ['pulse', 'bell']) await expect(shown(page, shortcut)).toHaveCount(main ? 1 : 0);
      await expect.poll(() => savedKeys(page)).toContain(source);
    }

    await goOffline(page);
    for (const { path, content } of screens) {
      await page.goto(path);
      await expect(shown(page, content).first()).toBeVisible();
      await expect(shown(page, 'sync-banner')).toContainText('Offline – showing saved data');
    }
  });
});

test('a new workspace offers its admin a create button in each empty module, and hides those that are off', async ({
  page,
}) => {
  await signIn(page, 'admin@other.example', '/knowledge');
  await expect(page.getByText('No articles yet')).toBeVisible();
  await expect(button(page, 'New article')).toHaveCount(2);
  await expect(page.getByRole('navigation', { name: 'Main menu' })).not.toContainText(/Licenses|Reports/);
  await page.goto('/operations');
  for (const name of [/^Raise/, /^Add.*service/]) await expect(page.getByRole('button', { name })).toHaveCount(2);
});

test("editing a license keeps a colleague's change to another of its fields", async ({ page, apiAs }) => {
  const colleague = await apiAs('admin');
  const [{ id, product }] = (await colleague.get('/licenses')).items;
  await signIn(page, 'admin', '/licenses');
  await page.getByText(product).click();
  await field(page, 'Product').fill('Screen casting');
  await colleague.patch(`/licenses/${id}`, { seatsUsed: 7 });
  await button(page, 'Save').click();
  await expect(
    shown(page, 'license')
      .filter({ hasText: 'Screen casting' })
      .getByText(/^7 of /),
  ).toBeVisible();
});
