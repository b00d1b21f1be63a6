import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { audit } from './service';

let desk;
beforeAll(async () => {
  desk = await startTestServer();
  await desk.as('admin').patch(`/users/${desk.userIds.dispatcher}`, { roles: ['admin'] });
  const { personId } = (await desk.as('admin').get('/me')).body.user;
  await desk.act('approver', 10, async (change) => {
    for (const summary of ['one', 'two', 'three']) await audit(change, { action: 'request.decided', summary });
    await audit(change, { action: 'request.decided', summary: 'about the admin', hiddenFromPersonId: personId });
  });
});
afterAll(() => desk.close());

async function readAll(who) {
  const summaries = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await desk.as(who).get(`/audit?limit=2&userId=${desk.userIds.approver}&cursor=${cursor}`);
    summaries.push(...body.items.map(({ summary }) => summary));
    cursor = body.nextCursor;
  }
  return summaries;
}

test('the log pages newest first, through entries of the same instant', async () => {
  expect(await readAll('dispatcher')).toEqual(['about the admin', 'three', 'two', 'one']);
});

test('an admin does not see an entry that is hidden from them', async () => {
  expect(await readAll('admin')).toEqual(['three', 'two', 'one']);
});

test("another workspace's admin sees none of it", async () => {
  expect(await readAll('admin@other.example')).toEqual([]);
});
