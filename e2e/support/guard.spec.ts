import { createGuard } from './guard.ts';
import { expect, test } from './index.ts';

// These tests cause problems on purpose, so they watch a context of their own with a guard of their own.
test('the guard reports console errors, uncaught errors and requests that leave the server', async ({
  browser,
  server,
}) => {
  const guard = createGuard(server.url);
  const context = await browser.newContext();
  guard.watch(context);
  // Answered inside the browser, so nothing is really sent.
  await context.route('http://elsewhere.invalid/**', (route) => route.fulfill({ body: '' }));
  const page = await context.newPage();

  await page.setContent(`
    <img src="http://elsewhere.invalid/pixel.png" alt="">
    <script>console.error('logged'); throw new Error('thrown');</script>`);

  await expect
    .poll(() => guard.problems().sort())
    .toEqual([
      'A request left the server: http://elsewhere.invalid/pixel.png',
      'Console error: logged',
      expect.stringMatching(/^Uncaught error: .*thrown/),
    ]);
  await context.close();
});

test('the guard reports a refused request until the test declares it', async ({ browser, server }) => {
  const guard = createGuard(server.url);
  const context = await browser.newContext();
  guard.watch(context);
  const page = await context.newPage();
  await page.goto('/');

  await page.evaluate(async () => (await fetch('/api/me')).text());

  await expect.poll(() => guard.problems()).toEqual([expect.stringMatching(/401.*\/api\/me$/)]);
  guard.allowFailedRequests('/api/me');
  expect(guard.problems()).toEqual([]);
  await context.close();
});
