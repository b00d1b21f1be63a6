import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startTestServer } from '../testing';
import { filesOnDisk, openTicket, upload } from '../testing/uploads';

let desk;
let ticketId;
beforeEach(async () => {
  desk = await startTestServer();
  ticketId = await openTicket(desk);
});
afterEach(() => desk.close());

const setUsed = (limit, count) =>
  desk.platform.db.updateTable('throttles').set({ count }).where('key', 'like', `${limit}:%`).execute();
const report = (who, key?) => desk.as(who).post('/tickets', { subject: 'No sound' }, key && { 'idempotency-key': key });
const reply = () => desk.as('requester').post(`/tickets/${ticketId}/messages`, { body: 'Still so.' });

it("refuses a user's 1,001st ticket or request of an hour, and neither their reply nor anyone else", async () => {
  await setUsed('newRecordsAnHour', 999);
  expect((await report('requester', 'last')).status).toBe(201);
  expect(await report('requester')).toMatchObject({ status: 429, body: { code: 'user_limit' } });
  const request = { type: 'facilities', formData: { location: 'Gym', issue: 'Chairs' } };
  expect((await desk.as('requester').post('/requests', request)).status).toBe(429);
  const others = [await report('requester', 'last'), await reply(), await report('requester2')];
  expect(others.map(({ status }) => status)).toEqual([201, 201, 201]);
});

it('takes a refused write under the same key once an admin raises the limit', async () => {
  await setUsed('newRecordsAnHour', 1000);
  expect((await report('requester', 'queued')).status).toBe(429);
  expect((await desk.as('requester').patch('/user-limits', { newRecordsAnHour: 1001 })).status).toBe(403);
  expect((await desk.as('admin').patch('/user-limits', { newRecordsAnHour: 5 })).status).toBe(400);
  await desk.as('admin').patch('/user-limits', { newRecordsAnHour: 1001 });
  expect([(await report('requester', 'queued')).status, (await report('requester')).status]).toEqual([201, 429]);
});

it('starts afresh after the hour', async () => {
  await reply();
  await setUsed('repliesAnHour', 100_000);
  expect((await reply()).body.detail).toMatch(/100,000 replies an hour. It lifts in 60 minutes/);
  await desk.platform.db.updateTable('throttles').set({ resetAt: new Date().toISOString() }).execute();
  expect((await reply()).status).toBe(201);
});

it('keeps no bytes of a file past the 2 GB of a day', async () => {
  const send = () => upload(desk.as('requester'), { parentId: ticketId });
  await send();
  await setUsed('fileGigabytesADay', 2 * 2 ** 20 - 100);
  expect([(await send()).status, (await send()).status]).toEqual([201, 429]);
  await vi.waitFor(() => expect(filesOnDisk(desk)).toHaveLength(2));
});
