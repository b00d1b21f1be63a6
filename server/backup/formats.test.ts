import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { difference, mapValues, uniq } from 'es-toolkit';
import { extract } from 'tar';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApp, modules } from '../app';
import { DEMO_ADDRESS, DEMO_PASSWORD } from '../demo/cast';
import { connect, dataLayout, migrationsOf, openPlatform } from '../platform/platform';
import { dumpFiles, dumpRecords, withoutListeners } from '../testing/dump';
import { makeReleasedDesk } from '../testing/releasedDesk';
import { makeTestStorage } from '../testing/storage';
import { ARCHIVE, tableFile } from './manifest';
import { restoreBackup } from './restore';

const FORMATS = fileURLToPath(new URL('formats', import.meta.url));
const archives = readdirSync(FORMATS).filter((name) => /^\d+\.tar\.gz$/.test(name));

test('each format before the newest has an archive', () => {
  const formats = uniq(Object.keys(migrationsOf(modules)).map((name) => name.split('_')[0]));
  const released = formats.toSorted().slice(0, -1);
  expect(archives).toEqual(expect.arrayContaining(released.map((format) => `${format}.tar.gz`)));
});

async function fromBackup(name) {
  const file = path.join(FORMATS, name);
  const unpacked = mkdtempSync(path.join(tmpdir(), 'schooldesk-format-'));
  await extract({ file, cwd: unpacked });
  const place = await makeTestStorage({ onDisk: true });
  const { rowCounts } = await restoreBackup(place.storage, file, withoutListeners(modules));
  const lines = (table) => readFileSync(tableFile(unpacked, table), 'utf8').split('\n').filter(Boolean);
  const records = mapValues(rowCounts, (_count, table) => lines(table).map((line) => JSON.parse(line)));
  const files = await dumpFiles(path.join(unpacked, ARCHIVE.files));
  const secret = readFileSync(path.join(unpacked, ARCHIVE.secret));
  rmSync(unpacked, { recursive: true });
  return { place, records, files, secret };
}

async function fromDatabase() {
  const place = await makeReleasedDesk();
  const connection = connect(place.storage);
  const records = await dumpRecords(connection).finally(() => connection.db.destroy());
  const layout = dataLayout(place.storage.dataDir);
  return { place, records, files: await dumpFiles(layout.files), secret: readFileSync(layout.secret) };
}

const sources = [
  ...archives.map((name) => [`the backup ${name}`, () => fromBackup(name)]),
  ['a database of format 0001', fromDatabase],
];

/** Tables that held no one's records. */
const DROPPED = ['jobRuns'];
/**
 * Notifications' titles became news, which their own upgrade test reads back. Articles' words gained stems.
 * A request's steps moved to its ticket.
 */
const REWRITTEN = ['notifications.title', 'articles.titleWords', 'articles.allWords', 'requestSteps.requestId'];
const RENAMED = { statusChanges: 'ticketHistory', requestSteps: 'ticketSteps' };

describe.each(sources)('%s', { timeout: 60_000 }, (name, load) => {
  const firstRelease = name.includes('0001');
  let place, before, platform, restored, app, accessToken;
  beforeAll(async () => {
    ({ place, ...before } = await load());
    platform = await openPlatform(place.storage, modules);
    restored = await dumpRecords(platform);
    app = await createApp({ platform, logLevel: 'error' });
    const payload = { address: DEMO_ADDRESS, email: `admin@${DEMO_ADDRESS}`, password: DEMO_PASSWORD };
    ({ accessToken } = (await app.inject({ method: 'POST', url: '/api/auth/login', payload })).json());
  }, 60_000);
  afterAll(async () => {
    await app?.close();
    await platform?.db.destroy();
    await place.remove();
  });

  const archived = (table) => before.records[table];

  async function get(route) {
    const response = await app.inject({ url: `/api${route}`, headers: { authorization: `Bearer ${accessToken}` } });
    expect(response.statusCode, route).toBe(200);
    return response;
  }

  // A later format may add columns and rows. One that moves or rewrites a value says so here.
  test('keeps every row, every file byte and the key', async () => {
    for (const table of difference(Object.keys(before.records), DROPPED)) {
      const rows = archived(table);
      const columns = Object.keys(rows[0] ?? {}).filter((column) => !REWRITTEN.includes(`${table}.${column}`));
      const values = (some) => some.map((row) => JSON.stringify(columns.map((column) => row[column])));
      expect(difference(values(rows), values(restored[RENAMED[table] ?? table])), table).toEqual([]);
    }
    expect(await dumpFiles(platform.filesDir)).toEqual(before.files);
    expect(platform.secret).toEqual(before.secret);
  });

  test.each(['tickets', 'requests', 'articles', 'assets', 'people'])('opens each of its %s', async (table) => {
    const { id: workspaceId } = archived('workspaces').find(({ address }) => address === DEMO_ADDRESS);
    const rows = archived(table).filter((row) => row.workspaceId === workspaceId);
    expect(rows).not.toHaveLength(0);
    for (const { id } of rows) expect((await get(`/${table}/${id}`)).json().id).toBe(id);
  });

  test.runIf(firstRelease)("shows a request's steps, in order, on the request and on its ticket", async () => {
    expect(archived('requestSteps')).not.toHaveLength(0);
    for (const { id, linkedTicketId } of archived('requests').filter((request) => request.linkedTicketId)) {
      const ids = archived('requestSteps').flatMap((step) => (step.requestId === id ? step.id : []));
      for (const route of [`/requests/${id}`, `/tickets/${linkedTicketId}`]) {
        expect((await get(route)).json().steps.map((step) => step.id)).toEqual(ids.toSorted());
      }
    }
  });

  test('serves each attachment', async () => {
    expect(archived('attachments')).not.toHaveLength(0);
    for (const { id, sizeBytes } of archived('attachments')) {
      expect((await get(`/attachments/${id}/content`)).rawPayload).toHaveLength(sizeBytes);
    }
  });

  test('has custody for those who hold an asset', async () => {
    const { id, assignedPersonId } = archived('assets').find(({ tag }) => tag === 'C-5002');
    const { items } = (await get(`/assets/${id}/custody`)).json();
    expect(items).toMatchObject([{ personId: assignedPersonId, to: null }]);
  });

  test('has the facilities role', async () => {
    const { permissions } = (await get('/roles')).json().items.find(({ name }) => name === 'facilities');
    expect(permissions).toContain('tickets.work');
    expect(permissions).not.toContain('students.read');
  });

  test.runIf(firstRelease)('shows no set-up checklist', async () => {
    expect((await get('/setup-checklist')).json().items).toEqual([]);
  });

  test('can be searched', async () => {
    expect((await get('/search?q=1042')).json().assets[0].tag).toBe('A-1042');
    expect((await get('/search?q=jose+nunez')).json().people[0].name).toBe('José Núñez');
    for (const route of ['/tickets?q=projectors', '/articles?q=projectors']) {
      expect((await get(route)).json().items, route).not.toHaveLength(0);
    }
  });
});
