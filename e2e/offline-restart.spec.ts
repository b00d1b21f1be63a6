import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import {
  banner,
  button,
  goOffline,
  savedKeys,
  shownTicket,
  ticketInHand,
  typeCredentials,
  workerInControl,
} from './offline-page.ts';
import { expect, signIn, test, viewports } from './support/index.ts';
import { ticketOn } from './ticket-page.ts';

test.use({ viewport: viewports.phone, serviceWorkers: 'allow' });
test.beforeEach(({ guard }) => guard.allowFailedRequests('/api/', '/favicon.ico'));

test('a ticket made and worked offline survives closing the browser and an expired session', async ({
  playwright,
  launchOptions,
  server,
  apiAs,
  guard,
}, testInfo) => {
  const technician = await apiAs('technician');
  async function openBrowser() {
    const context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), launchOptions);
    guard.watch(context);
    return context.newPage();
  }
  let page = await openBrowser();
  try {
    await signIn(page, 'technician', '/tickets/new');
    await workerInControl(page);
    await expect.poll(() => savedKeys(page)).toContain('GET /queues');
    await server.stop();
    await expect(banner(page)).toContainText('Offline');

    await page.getByLabel('Subject').fill('Switch down in the basement');
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /Photos|Choose photos/ }).click();
    const buffer = await sharp({ create: { width: 640, height: 480, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer();
    await (await chooser).setFiles({ name: 'rack.jpg', mimeType: 'image/jpeg', buffer });
    await button(page, 'Remove rack.jpg').waitFor();
    await button(page, 'Create ticket').click();
    await ticketOn(page).note('Power supply is dead');
    await ticketOn(page).logTime(15);
    await ticketOn(page).pick('Status', 'Take and resolve');
    await expect(banner(page)).toContainText('6 unsent');
    const path = new URL(page.url()).pathname;
    await page.context().close();

    page = await openBrowser();
    await page.goto(path);
    await expect(banner(page)).toContainText('Offline – showing saved data6 unsent');
    await expect(shownTicket(page).getByTestId('note')).toContainText('Pending send');
    await expect(ticketOn(page).status).toContainText('Resolved');
    await expect(button(page, 'Cancel upload of rack.jpg')).toBeVisible();

    await goOffline(page);
    await server.start();
    await technician.delete('/me/sessions');
    await page.context().setOffline(false);
    await expect(page.getByText('Your session has ended')).toBeVisible();
    await typeCredentials(page, 'technician');

    await expect
      .poll(() => technician.get(path).catch(() => undefined))
      .toMatchObject({
        subject: 'Switch down in the basement',
        status: 'resolved',
        assigneeId: technician.user.id,
        messages: [{ body: 'Power supply is dead', internal: true }],
        timeEntries: [{ minutes: 15 }],
        attachments: [{ fileName: 'rack.jpg' }],
        statusChanges: [{ field: 'assignee' }, { to: 'open' }, { to: 'resolved' }],
      });
    const { createdAt, messages, timeEntries, statusChanges } = await technician.get(path);
    const times = [
      createdAt,
      messages[0].createdAt,
      timeEntries[0].createdAt,
      statusChanges[0].at,
      statusChanges[2].at,
    ];
    expect(times).toEqual([...times].sort());
    expect((await technician.get('/tickets?q=Switch down in the basement')).items).toHaveLength(1);
  } finally {
    await page.context().close();
  }
});

test('the installed app starts without its server, on saved data, and says what it never saved', async ({
  page,
  apiAs,
  server,
}) => {
  const technician = await apiAs('technician');
  const neverOpened = await ticketInHand(technician);
  await technician.post(`${neverOpened.path}/messages`, { body: 'Fetched ahead', internal: true });
  await signIn(page, 'technician');
  const count = page.getByTestId('widget-my-open').getByTestId('widget-value');
  await expect(count).toHaveText(/\d/);
  const open = await count.innerText();
  await workerInControl(page);
  await expect.poll(() => savedKeys(page)).toContain(neverOpened.id);

  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const cached = await page.evaluate(async () => {
    const held = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return held.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached).toContain('/index.html');
  expect(cached.filter((path) => path.startsWith('/api'))).toEqual([]);

  await server.stop();
  await page.reload();
  await expect(banner(page)).toContainText('Offline – showing saved data');
  await expect(count).toHaveText(open);
  await page.goto('/tickets?view=mine');
  await page.getByTestId('ticket-row').filter({ hasText: 'Projector dead Rm 12' }).first().click();
  await expect(page.getByTestId('note')).toContainText('Fetched ahead');
  await page.goto('/tickets?view=all');
  await expect(page.getByText('Not available offline')).toBeVisible();
});

/** Stands between the browser and the server, and can pass the same files off as a newer release. */
async function startReleaseProxy(target: string) {
  const state = { upgraded: false, passesMessages: false };
  const proxy = createServer((incoming, outgoing) => {
    if (incoming.url?.endsWith('/messages') && !state.passesMessages) return void outgoing.writeHead(502).end();
    const rewrites = state.upgraded && /^\/(sw\.js|index\.html)/.test(incoming.url ?? '');
    const { method, headers } = incoming;
    const onward = request(target + incoming.url, { method, headers: rewrites ? {} : headers }, (answer) => {
      if (!rewrites) return void answer.pipe(outgoing.writeHead(answer.statusCode ?? 502, answer.headers));
      void text(answer).then((body) =>
        outgoing
          .writeHead(200, { 'content-type': answer.headers['content-type'] })
          .end(body.replace('<html', '<html data-release="next"').replace(/(index\.html",revision:")/, '$1next')),
      );
    });
    incoming.pipe(onward.on('error', () => outgoing.destroy()));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const close = () => proxy.close().closeAllConnections();
  return { state, close, url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}` };
}

test('a new release takes over without losing a draft or an unsent note', async ({ browser, server, apiAs }) => {
  const ticket = await ticketInHand(await apiAs('technician'));
  const proxy = await startReleaseProxy(server.url);
  const page = await browser.newPage({ baseURL: proxy.url });
  try {
    await signIn(page, 'technician', ticket.path);
    await workerInControl(page);
    await ticketOn(page).note('Unsent at the upgrade');
    await ticketOn(page).write('Internal note', 'Half a thought');
    await expect(page.getByTestId('note')).toContainText('Pending send');

    proxy.state.upgraded = true;
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await button(page, 'Reload').click();

    await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
    await expect(ticketOn(page).composer).toHaveValue('Half a thought');
    await expect(page.getByTestId('note')).toContainText('Pending send');
    proxy.state.passesMessages = true;
    await expect.poll(ticket.messages).toEqual(['Unsent at the upgrade']);
  } finally {
    await page.close();
    proxy.close();
  }
});
