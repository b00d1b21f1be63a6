import { DEFAULT_ROLE_PERMISSIONS } from '@schooldesk/contract/permissions';
import { todayIn } from '@schooldesk/contract/workspaces/calendar';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EQUIPMENT, FACILITIES, startRequestDesk } from '../requests/testing';
import { insertTicket } from '../tickets';
import { ROWS_A_TURN } from './lists/slices';

let desk;
beforeAll(async () => void (desk = await startRequestDesk()));
afterAll(() => desk.close());

const text = async (who, path) => String((await desk.as(who).get(`/exports/${path}`)).bytes);
const rows = async (who, path) => Papa.parse(await text(who, path), { header: true, skipEmptyLines: true }).data;
const column = async (who, path, heading) => (await rows(who, path)).map((row) => row[heading]);

async function hideStudentsFrom(role) {
  const permissions = JSON.stringify(DEFAULT_ROLE_PERMISSIONS[role].filter((name) => name !== 'students.read'));
  await desk.db.updateTable('roles').set({ permissions }).where('name', '=', role).execute();
}

test('tickets follow the filters of their list, and are only those that the reader works', async () => {
  const pupil = await desk.person('004218');
  const open = (subject, more, who = 'requester') => desk.post(who, '/tickets', { subject, ...more });
  await open('=1+1', { description: 'One, "two"\nthree' });
  await open('-projector dead', { priority: 'high' }, 'admin');
  await open('Leak', { kind: 'facilities' }, 'technician');
  const lock = await open('Lock', { kind: 'facilities', personId: pupil.id }, 'admin');
  await desk.approve((await desk.submit(await desk.departureOf('admin'))).id);

  expect(await column('admin', 'tickets?sort=oldest', 'Subject')).toEqual([
    "'=1+1",
    "'-projector dead",
    'Leak',
    'Lock',
  ]);
  expect(await column('technician', 'tickets', 'Queue')).toEqual(Array(3).fill('IT Support'));
  expect(await column('technician', 'tickets?view=asked', 'Subject')).toEqual([]);
  expect(await column('technician', 'tickets?priority=high', 'Subject')).toEqual(["'-projector dead"]);
  expect(await text('technician', 'tickets?q=three')).toMatch(/\r\n1,"'=1\+1","New",.*,0,,"One, ""two""\nthree"\r\n$/);
  expect(await column('admin', `tickets?personId=${pupil.id}`, 'About')).toEqual([pupil.name]);
  await hideStudentsFrom('dispatcher');
  expect(await column('dispatcher', `tickets?q=%23${lock.number}`, 'About')).toEqual(['']);
  expect((await desk.as('requester').get('/exports/tickets')).status).toBe(403);
  expect((await desk.as('admin').get('/exports/tickets?status=lost')).status).toBe(400);
});

test('a list longer than a slice has each ticket once', async () => {
  const ticket = { description: '', priority: 'low', queueId: desk.queueIds.Facilities, subject: 'Bulb' };
  await desk.act('requester', 0, async (change) => {
    for (let count = 0; count <= ROWS_A_TURN; count++) await insertTicket(change, ticket);
  });
  const numbers = await column('admin', 'tickets?priority=low&sort=due', 'Number');
  expect([numbers.length, new Set(numbers).size]).toEqual([ROWS_A_TURN + 1, ROWS_A_TURN + 1]);
});

test('requests are those that the reader sees in that view', async () => {
  await desk.submit({ ...EQUIPMENT, formData: { ...EQUIPMENT.formData, cost: 450.5 } });
  await desk.submit(FACILITIES, 'technician');
  expect(await column('admin', 'requests?view=all', 'Type')).toEqual(['Facilities', 'Equipment']);
  expect(await column('facilities', 'requests?view=all', 'Type')).toEqual([]);
  expect(await text('requester', 'requests?type=equipment')).toMatch(/"Submitted",.*,450\.5,"USD","Item: Chromebook\n/);
});

test("students who hold a device come school by school, by the student's school", async () => {
  const school = async (name) => (await desk.post('admin', '/schools', { name })).id;
  const [zane, adams] = [await school('Zane'), await school('Adams')];
  await desk.db.updateTable('assets').set({ assignedPersonId: null }).execute();
  for (const [tag, name, kind, schoolId] of [
    ['T-1', 'Ada', 'student', zane],
    ['T-2', 'Cy', 'student', adams],
    ['T-3', 'Bo', 'student', adams],
    ['T-4', 'Di', 'staff', adams],
  ]) {
    const person = await desk.post('admin', '/people', { name, kind, schoolId, externalId: `id-${name}` });
    const asset = await desk.post('admin', '/assets', { tag, name: 'Chromebook', schoolId: zane });
    await desk.post('admin', `/assets/${asset.id}/assign`, { personId: person.id });
    if (name === 'Cy') await desk.administer(`/people/${person.id}`, { active: false });
  }
  const held = await rows('admin', 'assets?heldBy=student');
  expect(held.map((row) => `${row["Holder's school"]} ${row["Holder's name"]}`)).toEqual([
    'Adams Bo',
    'Adams Cy',
    'Zane Ada',
  ]);
  expect(await column('admin', `assets?heldBy=student&schoolId=${adams}`, 'Asset tag')).toEqual(['T-3', 'T-2']);
  expect(await column('admin', 'assets?heldBy=left', 'Holder has left')).toEqual(['Yes']);
  await hideStudentsFrom('dispatcher');
  const listed = async (who) => (await desk.get(who, '/assets?heldBy=student')).items.map(({ tag }) => tag);
  expect([await listed('technician'), await listed('dispatcher')]).toEqual([['T-1', 'T-2', 'T-3'], []]);
  expect((await desk.as('dispatcher').get('/exports/assets?heldBy=student')).status).toBe(403);
});

test('the log says who exported what and whose record was opened, and is filtered and exported', async () => {
  const pupil = await desk.person('004218');
  await desk.get('technician', `/people/${pupil.id}`);
  await text('dispatcher', `tickets?q=${pupil.name}`);
  const summaries = async (query) => (await desk.get('admin', `/audit?${query}`)).items.map(({ summary }) => summary);
  expect((await summaries(`kind=exports&userId=${desk.userIds.dispatcher}`))[0]).toBe('Exported tickets (filters: q)');

  const opening = { Who: 'Taylor Kim', 'Whose record': pupil.name, 'Their school ID': '004218' };
  expect(await rows('admin', `audit?personId=${pupil.id}`)).toMatchObject([opening]);
  expect(await rows('admin', `audit?kind=opened&userId=${desk.userIds.technician}`)).toMatchObject([opening]);
  const { timeZone } = await desk.db.selectFrom('workspaces').selectAll().executeTakeFirstOrThrow();
  expect(await summaries(`personId=${pupil.id}&from=2020-01-01&to=${todayIn(timeZone)}`)).toHaveLength(1);
  expect([await summaries('to=2020-01-01'), await summaries('from=2999-01-01')]).toEqual([[], []]);
  expect((await desk.as('admin').get('/audit?from=2021-01-01&to=2020-01-01')).status).toBe(400);
  expect((await desk.as('dispatcher').get('/exports/audit')).status).toBe(403);

  await hideStudentsFrom('admin');
  expect(await text('admin', 'audit')).not.toContain(pupil.name);
  expect(await text('admin', 'assets?status=in_use')).not.toMatch(/Ada\b/);
  expect((await desk.as('admin').get(`/people/${pupil.id}/export`)).status).toBe(404);
});
