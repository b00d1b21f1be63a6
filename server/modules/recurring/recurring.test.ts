import { afterEach, expect, test, vi } from 'vitest';
import { ticketDesk } from '../../testing/tickets';
import { todayOf } from '../workspaces';
import { openRecurringTickets } from './opening';
import { readRecurring } from './queries';
import { addRecurring, editRecurring } from './service';

const { desk, list, read, inbox } = ticketDesk();
afterEach(() => vi.useRealTimers());

const monthly = (subject, startsOn) => ({
  subject,
  startsOn,
  queueId: desk.queueIds.Facilities,
  every: { count: 1, unit: 'month' },
});
const PATH = '/recurring-tickets';

test('one that starts today opens at once, with its steps, and no edit opens a second that day', async () => {
  const [dispatcher, today] = [desk.as('dispatcher'), await todayOf(desk.platform.db, desk.workspaceId)];
  const asset = (await desk.as('admin').post('/assets', { tag: 'B-1', name: 'Boiler', schoolId: desk.schoolIds.high }))
    .body;
  const { status, body } = await dispatcher.post(PATH, {
    ...monthly('Boiler', today),
    assetId: asset.id,
    steps: ['Drain'],
  });
  expect([status, body.nextOn > today, body.asset.tag]).toEqual([201, true, 'B-1']);
  for (const edit of [{ paused: true }, { paused: false }, { every: { count: 1, unit: 'day' } }]) {
    expect((await dispatcher.patch(`${PATH}/${body.id}`, edit)).body).toMatchObject({ ...edit, steps: ['Drain'] });
  }
  expect((await dispatcher.get(PATH)).body.items).toMatchObject([{ id: body.id, queueName: 'Facilities' }]);
  expect((await dispatcher.delete(`${PATH}/${body.id}`)).status).toBe(204);

  const [ticket, ...others] = await list('facilities');
  expect(others).toEqual([]);
  expect(await read(ticket.id)).toMatchObject({
    subject: 'Boiler',
    status: 'new',
    requesterId: null,
    assetId: asset.id,
    schoolId: desk.schoolIds.high,
    steps: [{ label: 'Drain', done: false }],
  });
  expect(await inbox('facilities', ticket.id)).toEqual([`New ticket #${ticket.number} in Facilities`]);
});

test('only admins and dispatchers set one up, from their own records, and it holds on to its queue', async () => {
  const admin = desk.as('admin');
  const queueId = (await admin.post('/queues', { name: 'Grounds', kind: 'other' })).body.id;
  const fields = { ...monthly('Mow', '2999-01-01'), queueId, paused: true };
  const path = `${PATH}/${(await admin.post(PATH, fields)).body.id}`;
  const answers = async (who) => {
    const user = desk.as(who);
    const calls = [user.get(PATH), user.post(PATH, fields), user.patch(path, { paused: false }), user.delete(path)];
    return (await Promise.all(calls)).map(({ status }) => status);
  };
  expect(await answers('technician')).toEqual([403, 403, 403, 403]);
  expect(await answers('admin@other.example')).toEqual([200, 400, 404, 404]);
  expect((await desk.as('admin@other.example').get(PATH)).body.items).toEqual([]);
  for (const bad of [
    { assetId: 'x' },
    { schoolId: 'x' },
    { startsOn: '2027-02-30' },
    { every: { count: 0, unit: 'day' } },
  ]) {
    expect((await admin.post(PATH, { ...fields, ...bad })).status, JSON.stringify(bad)).toBe(400);
  }

  expect((await admin.delete(`/queues/${queueId}`)).body.detail).toContain('“Mow”');
  await admin.delete(path);
  expect((await admin.delete(`/queues/${queueId}`)).status).toBe(204);
});

test("it opens once a period in the workspace's time zone, through downtime, a pause and a wrong clock", async () => {
  const { db } = desk.platform;
  await db.updateTable('workspaces').set({ timeZone: 'America/Los_Angeles' }).execute();
  vi.setSystemTime('2031-01-15T12:00Z');
  const id = await desk.act('admin', 0, (change) => addRecurring(change, monthly('Filters', '2031-01-31')));
  const setPaused = (paused) => desk.act('admin', 0, (change) => editRecurring(change, id, { paused }));
  const attempt = { workspaceId: desk.workspaceId, payload: {}, signal: new AbortController().signal };

  /** How many it has opened, and its next date, once three servers have looked at the same moment. */
  async function after(instant) {
    vi.setSystemTime(instant);
    await Promise.all([1, 2, 3].map(() => openRecurringTickets.run(desk.platform, attempt)));
    const opened = await db.selectFrom('tickets').select('id').where('subject', '=', 'Filters').execute();
    return [opened.length, (await desk.act('admin', 0, (change) => readRecurring(change, id))).nextOn];
  }

  expect(await after('2031-01-31T07:59Z')).toEqual([0, '2031-01-31']);
  expect(await after('2031-01-31T08:01Z')).toEqual([1, '2031-02-28']);
  expect(await after('2031-06-10T12:00Z')).toEqual([2, '2031-06-30']);
  await setPaused(true);
  expect(await after('2031-08-10T12:00Z')).toEqual([2, null]);
  await setPaused(false);
  expect(await after('2031-08-10T12:05Z')).toEqual([2, '2031-08-31']);
  expect(await after('2035-01-01T12:00Z')).toEqual([3, '2035-01-31']);
  expect(await after('2031-08-11T12:00Z')).toEqual([3, '2031-08-31']);
  await setPaused(true);
  vi.setSystemTime('2035-01-01T12:00Z');
  await setPaused(false);
  expect(await after('2031-08-12T12:00Z')).toEqual([3, '2031-08-31']);
  await db.updateTable('workspaces').set({ enabledModules: '[]' }).execute();
  expect(await after('2031-09-01T12:00Z')).toEqual([3, '2031-08-31']);
});
