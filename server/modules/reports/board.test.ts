import { groupingsOf, MEASURES } from '@schooldesk/contract/reports/rules';
import { beforeAll, expect, test } from 'vitest';
import { ticketDesk } from '../../testing/tickets';

const { desk, insert, say, set } = ticketDesk();
const AUTUMN = { period: 'range', from: '2025-09-01', to: '2025-12-31' };
const save = (definition) => desk.as('admin').post('/reports', { name: 'Board', definition });
async function run(measure, groupBy, period = AUTUMN) {
  const { id } = (await save({ measure, groupBy, ...period })).body;
  return (await desk.as('admin').post(`/reports/${id}/run`)).body.rows;
}

const inChicago = (time) => new Date(`${time}${time < '2025-11-02' ? '-05:00' : '-06:00'}`).toISOString();
const update = (table, id, row) => desk.platform.db.updateTable(table).set(row).where('id', '=', id).execute();
const dated = async (answer, at) => update('ticketMessages', (await answer).body.id, { createdAt: inChicago(at) });

beforeAll(async () => {
  await update('workspaces', desk.workspaceId, { timeZone: 'America/Chicago' });
  const schoolId = (await desk.as('admin').post('/schools', { name: '=Lincoln' })).body.id;
  const categoryId = (await desk.as('admin').post('/categories', { name: 'Screens', kind: 'it' })).body.id;
  const [friday, late, waited, duplicate, before] = await Promise.all(
    [1, 2, 3, 4, 5].map(async () => (await insert()).id),
  );

  await dated(say('requester', friday, 'Anyone?'), '2025-09-05T15:10');
  await dated(say('technician', friday, 'Dropped?', true), '2025-09-05T15:20');
  await dated(say('technician', friday, 'Coming'), '2025-09-08T09:00');
  await dated(say('technician', friday, 'Done'), '2025-09-09T09:00');
  await dated(say('technician', late, 'Coming'), '2025-10-01T13:00');
  await set('technician', waited, 'assignee', desk.userIds.technician);
  for (const status of ['pending', 'resolved']) await set('technician', waited, 'status', status);
  const moves = desk.platform.db.updateTable('ticketHistory').where('ticketId', '=', waited);
  await moves
    .set({ at: inChicago('2025-12-01T12:00') })
    .where('to', '!=', 'resolved')
    .execute();

  const place = (id, times, more) => {
    const [createdAt, dueAt = null, resolvedAt = null] = times.map(inChicago);
    return update('tickets', id, { createdAt, dueAt, resolvedAt, schoolId: null, ...more });
  };
  await place(friday, ['2025-09-05T15:00', '2025-09-10T15:00', '2025-09-10T15:00'], { schoolId, categoryId });
  await place(late, ['2025-09-30T23:30', '2025-10-03T16:00', '2025-10-06T09:00'], { schoolId });
  await place(waited, ['2025-12-01T00:00', '2025-12-03T16:00', '2025-12-15T09:00']);
  await place(duplicate, ['2025-12-31T23:59', '2025-12-03T16:00', '2025-12-31T23:59'], { duplicateOfId: waited });
  await place(before, ['2025-08-31T23:59']);
});

test.each([
  ['tickets', 'month', { 'September 2025': 2, 'October 2025': 0, 'November 2025': 0, 'December 2025': 2 }],
  ['tickets', 'school', { '=Lincoln': 2, 'No school': 2 }],
  ['tickets', 'category', { 'No category': 3, Screens: 1 }],
  ['onTime', 'school', { 'No school': 100, '=Lincoln': 50 }],
  ['onTime', 'month', { 'September 2025': 100, 'October 2025': 0, 'December 2025': 100 }],
  ['hoursToFirstReply', 'category', { 'No category': 5, Screens: 2 }],
  ['hoursToFirstReply', 'month', { 'September 2025': 3.5 }],
])("%s by %s, in the school's own days and hours", async (measure, groupBy, expected) => {
  expect(await run(measure, groupBy)).toEqual(Object.entries(expected));
});

test('every grouping that a measure offers runs, and no other can be saved', async () => {
  for (const measure of Object.keys(MEASURES)) {
    for (const groupBy of groupingsOf(measure))
      expect(await run(measure, groupBy, { period: 'all' }), `${measure} by ${groupBy}`).toBeInstanceOf(Array);
  }
  const { body } = await save({ measure: 'requests', groupBy: 'queue', period: 'all' });
  expect(Object.keys(body.errors)).toEqual(['definition.groupBy']);
});

test('a range needs both days in order, and they go with it', async () => {
  const definition = { measure: 'tickets', groupBy: 'school', ...AUTUMN };
  const refused = async (change) => Object.keys((await save({ ...definition, ...change })).body.errors);
  expect(await refused({ from: null })).toEqual(['definition.from']);
  expect(await refused({ to: '2025-08-31' })).toEqual(['definition.to']);
  expect(await refused({ period: 'all' })).toEqual(['definition.period']);

  const { id } = (await save({ ...definition, to: '9999-12-31' })).body;
  expect(String((await desk.as('admin').get(`/reports/${id}/csv`)).bytes)).toContain(`"'=Lincoln",2`);
  const allTime = { measure: 'tickets', groupBy: 'queue', period: 'all' };
  expect((await desk.as('admin').put(`/reports/${id}`, { name: 'All', definition: allTime })).body.definition).toEqual(
    allTime,
  );
  expect((await desk.as('admin').post(`/reports/${id}/run`)).body.rows).toEqual([['IT Support', 5]]);
});

test('first replies leave out tickets that are hidden from the reader', async () => {
  const { personId } = (await desk.as('admin').get('/me')).body.user;
  await desk.platform.db.updateTable('tickets').set({ hiddenFromPersonId: personId }).execute();
  expect(await run('hoursToFirstReply', 'queue')).toEqual([]);
});
