import { afterAll, beforeAll, expect, test } from 'vitest';
import { transact } from '../../platform/change';
import { newId } from '../../platform/ids';
import { noteBackup } from '../../platform/lastBackup';
import { startTestServer } from '../../testing';
import { createWorkspaceWithAdmin } from '../auth';

let desk;
beforeAll(async () => (desk = await startTestServer({ onDisk: true, publicUrl: 'https://maple.example' })));
afterAll(() => desk.close());

const stepsOf = async (who) => (await desk.as(who).get('/setup-checklist')).body.items;

test('the demo has none', async () => {
  for (const who of ['admin', 'admin@other.example']) expect(await stepsOf(who)).toEqual([]);
});

test("a new workspace's steps tick themselves off one by one, and can be dismissed", async () => {
  const email = 'head@maple.example';
  const founding = { address: 'maple.example', displayName: 'Maple', timeZone: 'UTC', name: 'Head', email };
  await transact(desk.platform, newId(), (change) => createWorkspaceWithAdmin(change, founding));
  const admin = desk.as(email);
  const queueId = (await admin.get('/all-queues')).body.items[0].id;
  const technician = { name: 'Tess', email: 'tess@maple.example', roles: ['technician'], queueIds: [queueId] };
  const smtp = { host: 'smtp.maple.example', port: 587, security: 'starttls' };
  const actions = {
    schools: () => admin.post('/schools', { name: 'North' }),
    queues: () => admin.post('/users', technician),
    people: () => admin.post('/people', { name: 'Ada', kind: 'staff' }),
    mail: () => admin.put('/mail-settings', { address: 'help@maple.example', smtp }),
    routing: () => admin.put('/routing-rules', { items: [{ kind: 'it', queueId }] }),
    backup: () => noteBackup(desk.platform.storage.dataDir, new Date().toISOString()),
  };
  const left = Object.keys(actions);
  for (const act of Object.values(actions)) {
    const undone = (await stepsOf(email)).filter(({ done }) => !done).map(({ key }) => key);
    expect(undone.toSorted()).toEqual(left.toSorted());
    await act();
    left.shift();
  }
  expect((await stepsOf(email)).map(({ done }) => done)).toEqual(Array(6).fill(true));
  await admin.delete('/setup-checklist');
  expect(await stepsOf(email)).toEqual([]);
});
