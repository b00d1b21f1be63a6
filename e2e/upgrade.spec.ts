import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { banner, button } from './offline-page.ts';
import { callApi, credentialsOf } from './support/accounts.ts';
import { expect, test, viewports } from './support/index.ts';
import { ticketOn } from './ticket-page.ts';

test.use({ viewport: viewports.phone, serverKind: 'released' });

interface BrowserStorage {
  localStorage: Record<string, string>;
  databases: { name: string; store: string; entries: { key: string; text?: string; bytes?: number[] }[] }[];
}

/** Puts back what the release stored. Its keys name the server, whose port is another each time. */
async function loadStorage(page: Page, dataFolder: string, origin: string) {
  const stored = readFileSync(path.join(dataFolder, 'browser.json'), 'utf8');
  const storage: BrowserStorage = JSON.parse(
    stored.replaceAll(/http%3A%2F%2F127\.0\.0\.1%3A\d+/g, encodeURIComponent(origin)),
  );
  await page.goto('/api/health');
  await page.evaluate(async (held) => {
    for (const [key, value] of Object.entries(held.localStorage)) localStorage.setItem(key, value);
    for (const { name, store, entries } of held.databases) {
      const opening = indexedDB.open(name);
      opening.onupgradeneeded = () => {
        const table = opening.result.createObjectStore(store);
        for (const { key, text, bytes = [] } of entries) table.put(text ?? new Uint8Array(bytes).buffer, key);
      };
      await new Promise((resolve) => (opening.onsuccess = resolve));
      opening.result.close();
    }
  }, storage);
}

test('unsent changes, drafts and files that release 0.1.0 left in a browser all arrive', async ({
  page,
  server,
  apiAs,
  guard,
}) => {
  guard.allowFailedRequests('/api/', '/favicon.ico');
  const technician = await apiAs('technician');
  const find = async (words: string) => {
    const { items } = await technician.get(`/tickets?q=${words}`);
    return items.length === 1 ? technician.get(`/tickets/${items[0].id}`) : items;
  };
  const firstFileOf = async (words: string) =>
    (await technician.request.get(`/api/attachments/${(await find(words)).attachments[0].id}/content`)).text();
  const drafted = await find('Whiteboard drifts');
  await loadStorage(page, server.dataFolder, server.url);
  // The cookie of that day has expired since.
  await callApi(page.request, 'POST', '/auth/login', { ...credentialsOf('technician'), cookie: true });

  await server.setFault('unreachable');
  await page.goto(`/tickets/${drafted.id}`);
  await expect(banner(page)).toContainText('7 unsent');
  await server.setFault('normal');
  await page.reload();

  await expect
    .poll(() => find('Switch down in the basement'))
    .toMatchObject({
      messages: [{ body: 'Power supply is dead', internal: true }],
      attachments: [{ fileName: 'rack.jpg', width: 64 }],
    });
  await expect
    .poll(() => find('lamp is on its way'))
    .toMatchObject({
      subject: 'Projector dead Rm 12',
      priority: 'high',
      messages: [{ body: 'A new lamp is on its way', internal: false }],
      timeEntries: [{ minutes: 15 }],
      attachments: [{ fileName: 'lamp.txt' }],
    });
  expect(await firstFileOf('lamp is on its way')).toBe('4,900 hours');

  await expect(ticketOn(page).composer).toHaveValue('Half a thought');
  await expect(button(page, 'Remove drift.txt')).toBeVisible();
  await ticketOn(page).send.click();
  await expect
    .poll(() => find('Whiteboard drifts'))
    .toMatchObject({
      messages: [{ body: 'Sent before the upgrade' }, { body: 'Half a thought', internal: true }],
      attachments: [{ fileName: 'drift.txt', internal: true }],
    });
  expect(await firstFileOf('Whiteboard drifts')).toBe('3 cm to the left');

  await page.goto('/tickets/new');
  await expect(page.getByLabel('Subject')).toHaveValue('Bell rings late in the');
});
