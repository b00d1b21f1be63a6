import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { TOURS } from './accessibility-screens.ts';
import { authenticatorFrom, button, enterPassword, expectSignInScreen, field, openWorkspace } from './auth-page.ts';
import { expect, signIn, test, viewports } from './support';
import { breachesOn } from './support/accessibility.ts';
import { clippedContent, nextFrames, setTextScale } from './support/layout.ts';

const SIGNED_OUT_ROUTES = [
  'workspace',
  'sign-in',
  'sign-in/code',
  'sign-in/forgot',
  'sso/callback',
  'welcome',
  'setup',
];
const screenshotFolder = process.env.SCHOOLDESK_SCREENSHOTS;

function declaredRoutes(): string[] {
  const client = path.join(import.meta.dirname, '../client');
  const features = readdirSync(path.join(client, 'modules')).flatMap((name) =>
    ['feature.ts', 'startup.ts'].map((file) => path.join(client, 'modules', name, file)),
  );
  return [path.join(client, 'app/fullApp.ts'), ...features.filter((file) => existsSync(file))].flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/\bpath: '([^']*)'/g)].map(([, route = '']) => route),
  );
}

/** Checks what is on screen in each layout and colour scheme, without loading it again. */
async function inspect(page: Page, name: string) {
  const save = async (view: string) => {
    const file = `${name.replace(/\W+/g, '-')}.${view}.png`;
    if (screenshotFolder) await page.screenshot({ path: path.join(screenshotFolder, file) });
  };
  const show = async (viewport: keyof typeof viewports, colorScheme: 'light' | 'dark' = 'light') => {
    await page.setViewportSize(viewports[viewport]);
    await page.emulateMedia({ colorScheme });
    await nextFrames(page);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await save(viewport);
  };

  await show('desktop', 'dark');
  await expect(page.getByTestId(/^(error-state|not-found)/), name).toHaveCount(0);
  expect.soft(await breachesOn(page), `${name}, wide and dark`).toEqual([]);
  if (screenshotFolder) for (const viewport of ['landscape', 'tablet'] as const) await show(viewport);

  await show('smallPhone');
  expect.soft(await breachesOn(page), `${name}, narrow and light`).toEqual([]);
  expect.soft(await clippedContent(page), `${name}, 320 wide`).toEqual([]);

  await show('phone');
  await setTextScale(page, 2);
  await save('largeText');
  expect.soft(await clippedContent(page), `${name}, text at 200%`).toEqual([]);
  await setTextScale(page, 1);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.slow();

test.describe('signed in', () => {
  test('every screen of the route table is visited', () => {
    const visited = [...TOURS.flatMap(({ visits }) => visits.map(({ route }) => route)), ...SIGNED_OUT_ROUTES];
    expect(new Set(visited)).toEqual(new Set(declaredRoutes()));
  });

  for (const { name, account, visits } of TOURS) {
    test(
      `the screens of ${name} meet WCAG 2.2 AA, and fit a small phone and large text`,
      { tag: '@tour' },
      async ({ page, apiAs }) => {
        const api = await apiAs(account);
        for (const [index, { route, url = `/${route}`, sheets = [] }] of visits.entries()) {
          const address = typeof url === 'string' ? url : await url(api);
          const label = `${account} ${route || 'dashboard'} ${index}`;
          await (index === 0 ? signIn(page, account, address) : page.goto(address));
          await expect(page.getByRole('main').getByRole('heading').first()).toBeVisible();
          await inspect(page, label);

          for (const opener of sheets) {
            await page.getByRole('button', { name: opener, exact: true }).first().click();
            await expect(page.getByRole('dialog')).toBeVisible();
            await inspect(page, `${label} sheet ${opener}`);
            await expect(page.getByRole('dialog'), 'A sheet stays open as the window changes').toBeVisible();
            await page.keyboard.press('Escape');
          }
        }
      },
    );
  }
});

test('the screens on the way in meet WCAG 2.2 AA, and fit a small phone and large text', async ({ page, apiAs }) => {
  const admin = await apiAs('admin');
  const invited = await admin.post('/users', { name: 'Sam Lee', email: 'sam@demo.example', roles: ['requester'] });
  const { url } = await admin.post(`/users/${invited.id}/links`, {});
  await admin.put('/sign-in-policy', { localSignIn: true, requireSecondFactor: true, help: '' });

  await page.goto('/');
  await expect(field(page, 'Workspace address')).toBeVisible();
  await inspect(page, 'door workspace');
  await openWorkspace(page);
  await expectSignInScreen(page);
  await inspect(page, 'door sign-in');
  await enterPassword(page, 'requester@demo.example');
  await authenticatorFrom(page);
  await inspect(page, 'door sign-in/code');

  const smtp = { host: '127.0.0.1', port: 1, security: 'none' };
  await admin.put('/mail-settings', { address: 'help@demo.example', smtp });
  await page.goto('/sign-in/forgot');
  await expect(button(page, 'Email me a link')).toBeVisible();
  await inspect(page, 'door sign-in/forgot');

  await page.goto('/sso/callback?state=stale&code=unused');
  await expect(button(page, 'Back to sign in')).toBeVisible();
  await inspect(page, 'door sso/callback');
  await page.goto(`/welcome${new URL(url).hash}`);
  await expect(page.getByRole('textbox', { name: /password/i })).toBeVisible();
  await inspect(page, 'door welcome');
});

test.describe('a new server', () => {
  test.use({ serverKind: 'empty' });

  test('has a set-up screen that meets WCAG 2.2 AA, and fits a small phone and large text', async ({
    page,
    server,
  }) => {
    await page.goto(await server.setupLink());
    await expect(field(page, 'Your name')).toBeVisible();
    await inspect(page, 'door setup');
  });
});
