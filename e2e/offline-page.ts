import { join } from 'node:path';
import type { Page } from '@playwright/test';
import Database from 'better-sqlite3';
import type { Api } from './support/api.ts';
import { demoPassword, expect } from './support/index.ts';
import type { DeskServer } from './support/server.ts';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const banner = (page: Page) => page.getByTestId('sync-banner').filter({ visible: true });
export const shownTicket = (page: Page) => page.getByTestId('ticket').filter({ visible: true });

/** An open ticket that the demo's technician holds. */
export async function ticketInHand(technician: Api, subject = 'Projector dead Rm 12') {
  const { id } = await technician.post('/tickets', { subject, kind: 'it' });
  const path = `/tickets/${id}`;
  await technician.post(`${path}/status-changes`, { field: 'assignee', to: technician.user.id });
  return {
    id: id as string,
    path,
    read: () => technician.get(path),
    messages: async () => (await technician.get(path)).messages.map(({ body }: { body: string }) => body),
  };
}

/** For a state that takes days, or a thousand writes, to come about. */
export function alterDatabase({ dataFolder }: DeskServer, statement: string, ...values: unknown[]) {
  const database = new Database(join(dataFolder, 'schooldesk.sqlite'));
  database.prepare(statement).run(...values);
  database.close();
}

export const closeTicket = (server: DeskServer, id: string) =>
  alterDatabase(server, "update tickets set status = 'closed' where id = ?", id);

export async function attachLampFile(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a file').click();
  await (await chooser).setFiles({ name: 'lamp.txt', mimeType: 'text/plain', buffer: Buffer.from('4,900 hours') });
  await expect(button(page, 'Remove lamp.txt')).toBeVisible();
}

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(banner(page)).toContainText('Offline – showing saved data');
}

export const goOnline = (page: Page) => page.context().setOffline(false);

export async function typeCredentials(page: Page, account: string) {
  await page.getByLabel('Email').fill(`${account}@demo.example`);
  await page.getByLabel('Password', { exact: true }).fill(demoPassword);
  await button(page, 'Sign in').click();
}

/** The keys of the answers that the browser has saved. */
export function savedKeys(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    // Opening it before the app has would create it without its store.
    if (!(await indexedDB.databases()).some(({ name }) => name === 'schooldesk-saved')) return '';
    const database = await result(indexedDB.open('schooldesk-saved'));
    const keys = await result(database.transaction('entries').objectStore('entries').getAllKeys());
    database.close();
    return keys.filter((key) => String(key).includes('/data/')).join('\n');
  });
}

export const workerInControl = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);
