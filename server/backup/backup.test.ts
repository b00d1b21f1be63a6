import { mkdtempSync, readdirSync, readFileSync, rmSync, watch, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createApp, modules } from '../app';
import { primary, references } from '../platform/database/migrate';
import { openPlatform } from '../platform/platform';
import { startTestServer } from '../testing';
import { dumpFiles, dumpRecords, withoutListeners } from '../testing/dump';
import { runProgram, storageArguments } from '../testing/program';
import { makeTestStorage } from '../testing/storage';
import { writeBackup } from './backup';
import { restoreBackup } from './restore';

const AWKWARD_TEXT = 'Zebra line\none\r\ntwo\u2028three\u2029 "quoted" \\ 日本語 😀';

let desk;
let folder;
let archive;
beforeAll(async () => {
  desk = await startTestServer({ seeded: true, onDisk: true });
  await desk.as('technician').post('/tickets', { subject: 'Awkward text', description: AWKWARD_TEXT });
  folder = mkdtempSync(path.join(tmpdir(), 'schooldesk-backup-'));
  archive = path.join(folder, 'desk.tar.gz');
  await writeBackup(desk.platform.storage, archive);
});
afterAll(async () => {
  await desk.close();
  rmSync(folder, { recursive: true });
});

async function emptyPlace(options) {
  const place = await makeTestStorage({ onDisk: true, ...options });
  onTestFinished(() => place.remove());
  return place.storage;
}

async function restored(file, options, withModules = modules) {
  const storage = await emptyPlace(options);
  await restoreBackup(storage, file, withoutListeners(withModules));
  const platform = await openPlatform(storage, withModules);
  onTestFinished(() => platform.db.destroy());
  return platform;
}

test('a restored desk has the same records, files and key, and its search works', async () => {
  const copy = await restored(archive);
  expect(await dumpRecords(copy)).toEqual(await dumpRecords(desk.platform));
  expect(Object.keys(await dumpFiles(copy.filesDir))).not.toHaveLength(0);
  expect(await dumpFiles(copy.filesDir)).toEqual(await dumpFiles(desk.platform.filesDir));
  expect(copy.secret).toEqual(desk.platform.secret);

  const app = await createApp({ platform: copy, logLevel: 'error' });
  const payload = { address: 'demo.example', email: 'technician@demo.example', password: 'demo-password' };
  const { accessToken } = (await app.inject({ method: 'POST', url: '/api/auth/login', payload })).json();
  const get = async (url) => (await app.inject({ url, headers: { authorization: `Bearer ${accessToken}` } })).json();
  expect((await get('/api/tickets?q=zebra')).items).toMatchObject([{ description: AWKWARD_TEXT }]);
  expect((await get('/api/search?q=1042')).assets[0].tag).toBe('A-1042');
});

test('records survive a move to SQLite and back to the database under test', async () => {
  const onSqlite = await restored(archive, { adminUrl: '' });
  const second = path.join(folder, 'from-sqlite.tar.gz');
  await writeBackup(onSqlite.storage, second);
  expect(await dumpRecords(await restored(second))).toEqual(await dumpRecords(desk.platform));
});

test('a backup of an earlier format is migrated after its rows are in', async () => {
  const rename = ({ db }) => db.schema.alterTable('queues').renameColumn('name', 'title').execute();
  const later = await restored(archive, {}, [...modules, { migrations: { '9999_000_later': rename } }]);
  expect((await dumpRecords(later)).queues.map(({ title }) => title)).toContain('IT Support');

  const newer = path.join(folder, 'newer.tar.gz');
  await writeBackup(later.storage, newer);
  await expect(restoreBackup(await emptyPlace(), newer, modules)).rejects.toThrow('newer release');
});

const tangled = {
  migrations: {
    '9999_000_tangled': async ({ db, text }) => {
      await db.schema
        .createTable('rooms')
        .addColumn('id', text, primary)
        .addColumn('insideId', text, references('rooms.id'))
        .addColumn('queueId', text, references('queues.id'))
        .execute();
      await db.schema.alterTable('queues').addColumn('roomId', text, references('rooms.id')).execute();
      await db.insertInto('rooms').values({ id: 'office' }).execute();
    },
  },
};

test('rows restore whichever way they refer: to a newer table, in a circle, or to a later row', async () => {
  const source = await restored(archive, {}, [...modules, tangled]);
  const { id: queueId } = await source.db.selectFrom('queues').select('id').executeTakeFirst();
  // More than one insert holds, so that the first rooms go in long before the one that they are inside.
  const rooms = [...range(600).map((at) => ({ id: `room-${at}`, insideId: 'wing' })), { id: 'wing', queueId }];
  await source.db.insertInto('rooms').values(rooms).execute();
  await source.db.updateTable('queues').set({ roomId: 'wing' }).execute();
  const file = path.join(folder, 'tangled.tar.gz');
  await writeBackup(source.storage, file);

  const copy = await restored(file, {}, [...modules, tangled]);
  expect(await dumpRecords(copy)).toEqual(await dumpRecords(source));
  await expect(copy.db.updateTable('queues').set({ roomId: 'nowhere' }).execute()).rejects.toThrow(/foreign key/i);
});

test('a backup with a row that refers to nothing is refused', async () => {
  const source = await restored(archive, { adminUrl: '' });
  await sql`pragma foreign_keys = off`.execute(source.db);
  await source.db.updateTable('ticketMessages').set({ authorId: 'nobody' }).execute();
  const file = path.join(folder, 'dangling.tar.gz');
  await writeBackup(source.storage, file);
  await expect(restoreBackup(await emptyPlace(), file, modules)).rejects.toThrow(
    /Nothing was restored.*ticketMessages/,
  );
});

test('a place that is in use is refused and left alone', async () => {
  const before = await dumpRecords(desk.platform);
  await expect(restoreBackup(desk.platform.storage, archive, modules)).rejects.toThrow('in use');
  const { databaseUrl, dataDir } = desk.platform.storage;
  const sameDatabase = { dataDir: databaseUrl ? (await emptyPlace()).dataDir : dataDir, databaseUrl };
  await expect(restoreBackup(sameDatabase, archive, modules)).rejects.toThrow('in use');
  expect(await dumpRecords(desk.platform)).toEqual(before);
});

test.each([
  ['cut in half', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['missing its last bytes', (bytes) => bytes.subarray(0, -4)],
  ['altered', (bytes) => bytes.map((byte, at) => (at === bytes.length >> 1 ? byte ^ 1 : byte))],
  ['something else', () => Buffer.from('Tag,Name\n')],
])('an archive that is %s is refused, and the place can still be restored into', async (_name, damage) => {
  const damaged = path.join(folder, 'damaged.tar.gz');
  writeFileSync(damaged, damage(readFileSync(archive)));
  const storage = await emptyPlace();
  await expect(restoreBackup(storage, damaged, modules)).rejects.toThrow('damaged');
  expect(readdirSync(storage.dataDir)).toEqual([]);
  await restoreBackup(storage, archive, modules);
});

test('a backup made amid writes is consistent', async () => {
  const technician = desk.as('technician');
  const { id } = (await technician.post('/tickets', { subject: 'Busy' })).body;
  const file = path.join(folder, 'busy.tar.gz');
  let done = false;
  const backingUp = writeBackup(desk.platform.storage, file).finally(() => (done = true));
  for (let count = 0; !done && count < 500; count++)
    await technician.post(`/tickets/${id}/time-entries`, { minutes: 1 });
  await backingUp;
  const { tickets, timeEntries } = await dumpRecords(await restored(file));
  expect(tickets.find((ticket) => ticket.id === id).totalMinutes).toBe(
    timeEntries.filter(({ ticketId }) => ticketId === id).length,
  );
});

test('a backup replaces an earlier archive and nothing else', async () => {
  const { storage, secret } = desk.platform;
  const key = path.join(storage.dataDir, 'secret.key');
  for (const taken of [key, folder]) await expect(writeBackup(storage, taken)).rejects.toThrow('is not an archive');
  expect(readFileSync(key)).toEqual(secret);
  await expect(writeBackup(storage, path.join(folder, 'absent/desk.tar.gz'))).rejects.toThrow('there is no folder');

  const earlier = readFileSync(archive);
  await writeBackup(storage, archive);
  expect(readFileSync(archive).equals(earlier)).toBe(false);
});

test('an interrupted backup leaves no copy of the records behind', { timeout: 120_000 }, async () => {
  const { storage } = desk.platform;
  const program = runProgram(['backup', path.join(folder, 'cut.tar.gz'), ...storageArguments(storage)]);
  const copies = () =>
    [storage.dataDir, folder].flatMap((place) => readdirSync(place)).filter((name) => name.includes('backup-'));
  const watcher = watch(storage.dataDir, (_event, name) => {
    if (!name.startsWith('backup-')) return;
    watcher.close();
    void program.stop('SIGINT');
  });
  await program.ended;
  expect(program.child.killed).toBe(true);
  expect(copies()).toEqual([]);
});
