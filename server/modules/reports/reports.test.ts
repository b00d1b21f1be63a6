import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { createTicket } from '../tickets/create';
import { changeField } from '../tickets/fieldChanges';
import { logTime } from '../time/service';

const HOUR = 60;
const DAY = 24 * HOUR;

let desk;
let admin;

/** Opens a ticket some minutes ago, logs time on it and resolves it `hours` later. */
async function worked(fields, { ago, minutes, hours }) {
  const input = { description: '', priority: 'normal', ...fields };
  const id = await desk.act('requester', ago, (change) => createTicket(change, input));
  await desk.act('technician', ago - hours * HOUR, async (change) => {
    await changeField(change, id, { field: 'assignee', to: desk.userIds.technician });
    await logTime(change, id, { minutes });
    await changeField(change, id, { field: 'status', to: 'resolved' });
  });
  return id;
}

const save = async (measure, groupBy, period = 'month') =>
  (await admin.post('/reports', { name: 'Café "report"', definition: { measure, groupBy, period } })).body.id;
const run = async (...definition) => (await admin.post(`/reports/${await save(...definition)}/run`)).body.rows;

beforeAll(async () => {
  // On disk, SQLite runs reports in a process of their own.
  desk = await startTestServer({ onDisk: true });
  admin = desk.as('admin');
  await worked({ subject: '=1+1', location: 'Room 12' }, { ago: 2 * DAY, minutes: 30, hours: 2 });
  await worked({ subject: '-projector dead', location: 'room 12' }, { ago: 3 * DAY, minutes: 15, hours: 5 });
  const old = await worked({ subject: 'Long ago', priority: 'low' }, { ago: 60 * DAY, minutes: 100, hours: 48 });
  // These minutes arrive today, and count in none of the last 30 days.
  const startedAt = new Date(Date.now() - 59 * DAY * 60_000).toISOString();
  await desk.act('technician', 0, (change) => logTime(change, old, { minutes: 7, startedAt }));
  await desk.as('requester').post('/tickets', { subject: 'Leak', kind: 'facilities' });
  await desk
    .as('requester')
    .post('/requests', { type: 'facilities', formData: { location: 'Gym', issue: 'Bleacher' } });
  await desk.as('admin@other.example').post('/tickets', { subject: 'Not ours' });
});
afterAll(() => desk.close());

test('a workspace starts with six reports, which only those with the permission see', async () => {
  expect((await admin.get('/reports')).body.items).toHaveLength(6);
  expect((await desk.as('dispatcher').get('/reports')).status).toBe(403);
});

test.each([
  ['tickets', 'queue', 'month', { 'IT Support': 2, Facilities: 1 }],
  ['tickets', 'queue', 'all', { 'IT Support': 3, Facilities: 1 }],
  ['tickets', 'location', 'month', { 'Room 12': 2, 'No location': 1 }],
  ['tickets', 'assignee', 'month', { 'Taylor Kim': 2, Unassigned: 1 }],
  ['tickets', 'asset', 'month', {}],
  ['minutes', 'technician', 'month', { 'Taylor Kim': 45 }],
  ['hoursToResolve', 'priority', 'quarter', { Low: 48, Normal: 3.5 }],
  ['requests', 'type', 'week', { Facilities: 1 }],
])('%s by %s over the %s', async (measure, groupBy, period, expected) => {
  expect(await run(measure, groupBy, period)).toEqual(Object.entries(expected));
});

test('an export names tickets by number, and keeps figures as numbers', async () => {
  const { bytes, headers } = await admin.get(`/reports/${await save('minutes', 'ticket')}/csv`);
  expect(bytes.toString()).toBe('\uFEFF"Ticket","Minutes logged"\r\n"#1 =1+1",30\r\n"#2 -projector dead",15\r\n');
  expect(headers['content-disposition']).toMatch(/^attachment;/);
});

test('a report does not count a ticket that is hidden from its reader', async () => {
  const { personId } = (await admin.get('/me')).body.user;
  await desk.platform.db
    .updateTable('tickets')
    .set({ hiddenFromPersonId: personId })
    .where('subject', '=', '=1+1')
    .execute();
  expect(await run('minutes', 'ticket')).toEqual([['#2 -projector dead', 15]]);
});
