import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { uniq } from 'es-toolkit';
import { extract } from 'tar';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApp, modules } from '../app';
import { DEMO_ADDRESS, DEMO_PASSWORD } from '../demo/cast';
import { migrationsOf, openPlatform } from '../platform/platform';
import { dumpFiles, dumpRecords } from '../testing/dump';
import { makeTestStorage } from '../testing/storage';
import { ARCHIVE, tableFile } from './manifest';
import { restoreBackup } from './restore';

const FORMATS = fileURLToPath(new URL('formats', import.meta.url));
const archives = readdirSync(FORMATS).filter((name) => name.endsWith('.tar.gz'));

test('each format before the newest has an archive', () => {
  const formats = uniq(Object.keys(migrationsOf(modules)).map((name) => name.split('_')[0]));
  const released = formats.toSorted().slice(0, -1);
  expect(archives).toEqual(expect.arrayContaining(released.map((format) => `${format}.tar.gz`)));
});

describe.each(archives)('%s', { timeout: 60_000 }, (name) => {
  let place, unpacked, manifest, platform, restored, app, accessToken;
  beforeAll(async () => {
    const file = path.join(FORMATS, name);
    unpacked = mkdtempSync(path.join(tmpdir(), 'schooldesk-format-'));
    await extract({ file, cwd: unpacked });
    place = await makeTestStorage({ onDisk: true });
    manifest = await restoreBackup(place.storage, file, modules);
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
    rmSync(unpacked, { recursive: true });
  });

  const archived = (table) =>
    readFileSync(tableFile(unpacked, table), 'utf8')
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line));

  async function get(route) {
    const response = await app.inject({ url: `/api${route}`, headers: { authorization: `Bearer ${accessToken}` } });
    expect(response.statusCode, route).toBe(200);
    return response;
  }

  // A later format may add columns. One that moves or rewrites a value says so here.
  test('keeps every row, every file byte and the key', async () => {
    for (const table of Object.keys(manifest.rowCounts)) {
      const rows = archived(table);
      // Notifications' titles became news, which their own upgrade test reads back.
      const columns = Object.keys(rows[0] ?? {}).filter((column) => `${table}.${column}` !== 'notifications.title');
      const values = (some) => some.map((row) => JSON.stringify(columns.map((column) => row[column]))).sort();
      expect(values(restored[table]), table).toEqual(values(rows));
    }
    expect(await dumpFiles(platform.filesDir)).toEqual(await dumpFiles(path.join(unpacked, ARCHIVE.files)));
    expect(platform.secret).toEqual(readFileSync(path.join(unpacked, ARCHIVE.secret)));
  });

  test.each(['tickets', 'requests', 'articles', 'assets', 'people'])('opens each of its %s', async (table) => {
    const { id: workspaceId } = archived('workspaces').find(({ address }) => address === DEMO_ADDRESS);
    const rows = archived(table).filter((row) => row.workspaceId === workspaceId);
    expect(rows).not.toHaveLength(0);
    for (const { id } of rows) expect((await get(`/${table}/${id}`)).json().id).toBe(id);
  });

  test('serves each attachment', async () => {
    expect(archived('attachments')).not.toHaveLength(0);
    for (const { id, sizeBytes } of archived('attachments')) {
      expect((await get(`/attachments/${id}/content`)).rawPayload).toHaveLength(sizeBytes);
    }
  });

  test('can be searched', async () => {
    expect((await get('/search?q=1042')).json().assets[0].tag).toBe('A-1042');
    expect((await get('/search?q=jose+nunez')).json().people[0].name).toBe('José Núñez');
    expect((await get('/tickets?q=projector')).json().items).not.toHaveLength(0);
  });
});
