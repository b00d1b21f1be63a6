import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { tasks } from '../../app';
import { TaskRunner } from '../../platform/tasks/runner';
import { startTestServer, type TestServer } from '../../testing';
import { contentPath, writePart } from './disk';
import { ERASE_DELAY_MS } from './erasing';
import { LOOSE_FOR_MS, sweepLooseFiles } from './looseFiles';
import { reserveStorage } from './store';
import { filesOnDisk, openTicket, plainPicture, upload } from '../../testing/uploads';

let desk: TestServer;
beforeEach(async () => {
  desk = await startTestServer();
});
afterEach(() => desk.close());

const writeBytes = (key: string) => writePart(contentPath(desk.platform.filesDir, key), [Buffer.from('bytes')]);

async function startUpload() {
  const key = await reserveStorage(desk.platform);
  await writeBytes(key);
  return key;
}

it('sweeps crashed uploads, on two servers at once, and nothing else', async () => {
  const requester = desk.as('requester');
  const parentId = await openTicket(desk);
  const kept = (await upload(requester, { parentId })).body;
  await startUpload();
  const since = new Date(Date.now() - LOOSE_FOR_MS - 1000).toISOString();
  await desk.platform.db.updateTable('looseFiles').set({ since }).execute();
  const running = await startUpload();
  await writeBytes('of-another-database');

  await Promise.all([sweepLooseFiles.run(desk.platform), sweepLooseFiles.run(desk.platform)]);

  expect(filesOnDisk(desk)).toEqual([kept.storageKey, `${running}.part`, 'of-another-database.part'].sort());
  expect(await desk.platform.db.selectFrom('looseFiles').select('storageKey').execute()).toEqual([
    { storageKey: running },
  ]);
});

it('erases a removed picture and its thumbnail once no backup can need them', async () => {
  const requester = desk.as('requester');
  const bytes = await plainPicture(8, 8).png().toBuffer();
  const removed = (await upload(requester, { parentId: await openTicket(desk) }, { bytes })).body;
  await requester.delete(`/attachments/${removed.id}`);
  const runner = new TaskRunner(desk.platform, tasks, console);

  await runner.runDue();
  expect(filesOnDisk(desk)).toHaveLength(2);

  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime(Date.now() + ERASE_DELAY_MS);
  await runner.runDue();
  expect(filesOnDisk(desk)).toEqual([]);
});
