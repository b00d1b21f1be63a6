import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApp, modules } from '../app';
import { openPlatform } from '../platform/platform';
import { startTestServer } from '../testing';
import { dumpFiles } from '../testing/dump';
import { makeTestStorage } from '../testing/storage';
import { openTicket, upload } from '../testing/uploads';
import { writeBackup } from './backup';
import { restoreBackup } from './restore';

let desk, place, platform, app, before;
const call = (url, payload?, token?, method = payload ? 'POST' : 'GET') =>
  app.inject({
    method,
    url: `/api${url}`,
    payload,
    headers: token && { authorization: `Bearer ${token}` },
  });
const credentials = { address: 'demo.example', email: 'admin@demo.example', password: 'demo-password' };
const signIn = async () => (await call('/auth/login', credentials)).json().accessToken;

beforeAll(async () => {
  desk = await startTestServer({ onDisk: true });
  const { storage, filesDir } = desk.platform;
  await upload(desk.as('requester'), { parentId: await openTicket(desk) });
  const link = (await desk.as('admin').post(`/users/${desk.userIds.requester}/links`)).body;
  before = { session: await desk.signIn('technician'), link, files: await dumpFiles(filesDir) };
  before.ticket = (await desk.as('requester').post('/tickets', { subject: 'Kept' })).body;
  const article = { title: 'Wi-Fi', bodyMarkdown: 'Join Staff.', tags: [], published: true };
  before.article = (await desk.as('admin').post('/articles', article)).body;
  mkdirSync(path.join(filesDir, 'zz'));
  writeFileSync(path.join(filesDir, 'zz/stored-just-after-the-snapshot'), 'bytes');
  const archive = path.join(storage.dataDir, 'desk.tar.gz');
  await writeBackup(storage, archive);
  before.lostNumber = (await desk.as('requester').post('/tickets', { subject: 'Lost' })).body.number;

  place = await makeTestStorage({ onDisk: true });
  await restoreBackup(place.storage, archive, modules);
  platform = await openPlatform(place.storage, modules);
  app = await createApp({ platform, logLevel: 'error' });
});
afterAll(async () => {
  await platform.db.destroy();
  await Promise.all([desk.close(), place.remove()]);
});

test('no session or link from before works', async () => {
  expect((await call('/me', undefined, before.session.accessToken)).statusCode).toBe(401);
  expect((await call('/auth/refresh', { refreshToken: before.session.refreshToken })).statusCode).toBe(401);
  expect(before.link.url).toContain('#');
  expect(await platform.db.selectFrom('oneTimeTokens').selectAll().execute()).toEqual([]);
});

test('admins are told what to redo, and numbering skips those that were lost', async () => {
  const accessToken = await signIn();
  expect((await call('/alerts', undefined, accessToken)).json().items[0].title).toMatch(/restored to .* deactivations/);
  const file = async () => (await call('/tickets', { subject: 'New' }, accessToken)).json().number;
  const first = await file();
  expect(first).toBeGreaterThanOrEqual(before.lostNumber + 1000);
  expect(await file()).toBe(first + 1);
});

test('a lost version conflicts however often the ticket is changed, and the restored one does not', async () => {
  const token = await signIn();
  const { id, version } = before.ticket;
  const change = async (body) => (await call(`/tickets/${id}/status-changes`, body, token)).statusCode;
  const queued = { field: 'priority', to: 'low' };
  for (const to of ['Room 1', 'Room 2', 'Room 3', 'Room 4']) {
    expect(await change({ ...queued, seenVersion: version + 2 })).toBe(409);
    expect(await change({ field: 'location', to })).toBe(200);
  }
  expect(await change({ ...queued, seenVersion: 1_000_000 })).toBe(409);
  expect(await change({ field: 'location', to: 'Gym', seenVersion: version })).toBe(409);
  expect(await change({ ...queued, seenVersion: version })).toBe(200);
});

test("an article's lost version conflicts after a later edit", async () => {
  const token = await signIn();
  const { id, version } = before.article;
  const edit = async (body) => (await call(`/articles/${id}`, body, token, 'PATCH')).statusCode;
  expect(await edit({ title: 'Wireless' })).toBe(200);
  expect(await edit({ title: 'From a draft', seenVersion: version + 1 })).toBe(409);
});

test('a file that no record holds is left out', async () => {
  expect(await dumpFiles(platform.filesDir)).toEqual(before.files);
});
