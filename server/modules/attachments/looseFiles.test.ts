import { afterEach, beforeEach, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';
import { contentPath, writePart } from './disk';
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

it('sweeps crashed uploads and removed files, on two servers at once, and nothing else', async () => {
  const requester = desk.as('requester');
  const parentId = await openTicket(desk);
  const kept = (await upload(requester, { parentId })).body;
  const removed = (await upload(requester, { parentId }, { bytes: await plainPicture(8, 8).png().toBuffer() })).body;
  await requester.delete(`/attachments/${removed.id}`);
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
