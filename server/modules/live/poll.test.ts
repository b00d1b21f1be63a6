import { describe, expect, test } from 'vitest';
import { ticketDesk } from '../../testing/tickets';
import { trimLog } from './log';

const { desk, open, say } = ticketDesk();
const EVERYTHING = [{ topic: 'everything' }];

const poll = async (who, since = '') => (await desk.as(who).get(`/updates?since=${since}`)).body;
const cursorOf = async (who) => (await poll(who)).cursor;
const lastPosition = async () =>
  (await desk.platform.db.selectFrom('updateLog').select('position').orderBy('position', 'desc').executeTakeFirst())
    .position;

test('a note leaves its requester’s answer as it was, also for a new cursor', async () => {
  const { id } = await open();
  const [asker, worker] = [await cursorOf('requester'), await cursorOf('technician')];
  await say('technician', id, 'Probably dropped', true);
  expect(await poll('requester', asker)).toEqual({ cursor: asker, updates: [] });
  expect(await cursorOf('requester')).toBe(asker);
  expect((await poll('technician', worker)).updates).toEqual([{ topic: 'tickets', id }]);
});

test('two devices with one cursor both hear, and each update comes once', async () => {
  const { id } = await open();
  const cursor = await cursorOf('technician');
  for (const body of ['One', 'Two']) await say('technician', id, body, true);
  const first = await poll('technician', cursor);
  expect(first.updates).toEqual([{ topic: 'tickets', id }]);
  expect(await poll('technician', cursor)).toEqual(first);
  expect((await poll('technician', first.cursor)).updates).toEqual([]);
});

test('a cursor that has just been used opens nothing to an ended session or to someone else', async () => {
  const { accessToken, sessionId } = await desk.signIn('technician');
  const get = (since = '') => desk.visitor.get(`/updates?since=${since}`, { authorization: `Bearer ${accessToken}` });
  const { cursor } = (await get()).body;
  await open();
  expect((await poll('requester', cursor)).updates).toEqual(EVERYTHING);
  expect((await poll('admin@other.example', cursor)).updates).toEqual(EVERYTHING);
  await desk.platform.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  expect((await get(cursor)).status).toBe(401);
});

test('polls that arrive together each get their own answer, and an ended session none', async () => {
  const { accessToken, sessionId } = await desk.signIn('technician');
  const early = await cursorOf('technician');
  const { id } = await open();
  const [late, asker] = [await cursorOf('technician'), await cursorOf('requester')];
  await say('technician', id, 'Probably dropped', true);
  await desk.platform.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  const [fromEarly, fromLate, ofAsker, ended] = await Promise.all([
    poll('technician', early),
    poll('technician', late),
    poll('requester', asker),
    desk.visitor.get(`/updates?since=${late}`, { authorization: `Bearer ${accessToken}` }),
  ]);
  expect(fromEarly.updates).toContainEqual({ topic: 'ticketCounts' });
  expect([fromLate.updates, ofAsker.updates, ended.status]).toEqual([[{ topic: 'tickets', id }], [], 401]);
});

test('a change of rights outdates everything for that user alone', async () => {
  const [asker, approver] = [await cursorOf('requester'), await cursorOf('approver')];
  await desk.as('admin').patch(`/users/${desk.userIds.approver}`, { roles: ['requester'] });
  expect(await poll('requester', asker)).toEqual({ cursor: asker, updates: [] });
  const demoted = await poll('approver', approver);
  expect(demoted.updates).toEqual(EVERYTHING);
  await desk.as('admin').patch(`/users/${desk.userIds.approver}`, { active: false });
  expect((await desk.as('approver').get(`/updates?since=${demoted.cursor}`)).status).toBe(401);
});

describe('everything may have changed', () => {
  test('after a restore, even once the log has grown past the cursor again', async () => {
    const backedUpAt = await lastPosition();
    await open();
    const cursor = await cursorOf('requester');
    await desk.platform.db.deleteFrom('updateLog').where('position', '>', backedUpAt).execute();
    for (const subject of ['One', 'Two']) await open({ subject });
    expect((await poll('requester', cursor)).updates).toEqual(EVERYTHING);
  });

  test('for an app that was away for more writes than the log keeps, but not for one that kept polling', async () => {
    const away = await cursorOf('technician');
    const present = await cursorOf('requester');
    const { workspaceId } = desk;
    const position = (await lastPosition()) + 6000;
    await desk.platform.db
      .insertInto('updateLog')
      .values({ id: 'late', workspaceId, position, touches: '[]' })
      .execute();
    const { cursor, updates } = await poll('requester', present);
    await desk.act('admin', 0, trimLog);
    expect([updates, (await poll('requester', cursor)).updates]).toEqual([[], []]);
    expect((await poll('technician', away)).updates).toEqual(EVERYTHING);
  });
});
