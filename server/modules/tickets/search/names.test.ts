import { DEFAULT_ROLE_PERMISSIONS } from '@schooldesk/contract/permissions';
import { expect, test } from 'vitest';
import { TaskRunner } from '../../../platform/tasks/runner';
import { importsOf } from '../../../testing/imports';
import { ticketDesk } from '../../../testing/tickets';
import { updateTicketRow } from '../store';
import { reindexTickets } from './renames';

const { desk, open, insert, say, list, finds } = ticketDesk();

const add = async (table, fields) => (await desk.as('admin').post(`/${table}`, fields)).body.id;
const rename = async (route, fields) => expect((await desk.as('admin').patch(route, fields)).status).toBe(200);

async function foundBy(who, id, queries) {
  const found = [];
  for (const q of queries) if (await finds(who, q, id)) found.push(q);
  return found;
}

async function withPermissions(who, permissions, work) {
  const grant = (some) => desk.as('admin').put(`/roles/${who}`, { permissions: some });
  expect((await grant(permissions)).status).toBe(200);
  return work().finally(() => grant(DEFAULT_ROLE_PERMISSIONS[who]));
}

test.each([
  ['wifi', 'Wi-Fi drops'],
  ['Wi-Fi drops', 'wifi dropping'],
  ['printer offline', 'Two printers offline'],
  ['two printers offline', 'Two: printer offline'],
  ['printi', 'Printing fails'],
  ['001a2b', 'Block 00:1A:2B'],
  ['obriens pcs', 'Mr O’Brien’s PC'],
  ['cafeteria прин', 'Cafétéria: принтер'],
  ['"tray" & (jam:* | !', 'Tray jammed'],
])('%s finds %s', async (q, subject) => {
  expect(await finds('technician', q, (await open({ subject })).id)).toBe(true);
});

test.each([
  ['short', 1],
  ['long', 3000],
])('a %s thread is found by its names, each by those who may read it', async (kind, words) => {
  const assetId = await add('assets', { tag: `${kind}-7731`, name: 'Visualiser' });
  const personId = await add('people', { name: 'Ottilie Quayle', kind: 'student' });
  const { id, requesterId } = await insert({ assetId, personId, location: 'Annex B12' });
  await say('technician', id, 'log '.repeat(words));
  const { requesterName } = (await list('technician')).find((ticket) => ticket.requesterId === requesterId);
  const open = [requesterName.split(' ').at(-1), 'annex b-12'];
  const asset = [`${kind}7731`, 'visualisers cracked'];
  const all = [...open, ...asset, 'quayle', 'cracked otti'];

  expect(await foundBy('technician', id, all)).toEqual(all);
  expect(await foundBy('requester', id, all)).toEqual(open);
  expect(await foundBy('requester2', id, all)).toEqual([]);
  const asWorker = () => foundBy('technician', id, all);
  expect(await withPermissions('technician', ['tickets.work', 'people.read'], asWorker)).toEqual([...open, ...asset]);
  const readsAll = ['tickets.ask', 'assets.read', 'people.read', 'students.read'];
  expect(await withPermissions('requester', readsAll, () => foundBy('requester', id, all))).toEqual([
    ...open,
    ...asset,
  ]);
});

test.each([
  ['short', 1],
  ['long', 3000],
])('a %s thread is found by the names that its school and category have today', async (kind, words) => {
  const schoolId = await add('schools', { name: `St. Bede’s ${kind}` });
  const categoryId = await add('categories', { name: `Whiteboards ${kind}`, kind: 'it' });
  const { id } = await open({ schoolId, categoryId });
  await say('technician', id, 'log '.repeat(words));
  const [before, after] = [['bedes cracked', 'cracked whiteb', 'whiteboard bede'], ['hilltop panel']];
  expect(await foundBy('requester', id, [...before, ...after])).toEqual(before);
  expect(await foundBy('requester2', id, before)).toEqual([]);
  await rename(`/schools/${schoolId}`, { name: `Hilltop ${kind}` });
  await rename(`/categories/${categoryId}`, { name: `Panels ${kind}` });
  expect(await foundBy('requester', id, [...before, ...after])).toEqual(after);
});

test('follows a change of room, asset or person', async () => {
  const { id } = await insert({ location: 'Boathouse' });
  const assetId = await add('assets', { tag: 'K-5', name: 'Kiln' });
  const personId = await add('people', { name: 'Ysolde Marr', kind: 'staff' });
  for (const patch of [{ location: 'Pottery' }, { assetId }, { personId }])
    await desk.act('admin', 0, (change) => updateTicketRow(change, id, patch));
  expect(await foundBy('technician', id, ['boathouse', 'pottery', 'kiln', 'ysolde'])).toEqual([
    'pottery',
    'kiln',
    'ysolde',
  ]);
});

test('follows a renamed user, person or asset, also by an import', async () => {
  const assetId = await add('assets', { tag: 'OLD-1', name: 'Theremin' });
  const personId = await add('people', { name: 'Wren Oldham', kind: 'student', externalId: 'W1' });
  const { id } = await insert({ assetId, personId, requesterId: desk.userIds.requester2 });
  await rename(`/users/${desk.userIds.requester2}`, { name: 'Jo Zabriskie' });
  expect(await foundBy('technician', id, ['zabriskie'])).toEqual(['zabriskie']);
  await rename(`/people/${personId}`, { name: 'Wren Newcombe' });
  expect(await foundBy('technician', id, ['oldham', 'newcombe'])).toEqual(['newcombe']);
  await rename(`/assets/${assetId}`, { tag: 'FRESH-2' });
  expect(await foundBy('technician', id, ['old-1', 'fresh2'])).toEqual(['fresh2']);

  const importFile = importsOf(desk).run;
  await importFile('assets', 'Tag,Name\nFRESH-2,Ocarina\n');
  expect(await foundBy('technician', id, ['theremin', 'ocarina'])).toEqual(['ocarina']);
  await importFile('people', 'ID,Name,Kind\nW1,Wren Thirlby,student\n');
  expect(await foundBy('technician', id, ['newcombe', 'thirlby'])).toEqual(['thirlby']);
});

test('follows an employee who gets an account under another name', async () => {
  const email = 'peggy@demo.example';
  const requesterPersonId = await add('people', { name: 'Margaret Ashby', kind: 'staff', email });
  const { id } = await open({ requesterPersonId }, 'technician');
  expect(await foundBy('technician', id, ['ashby', 'peggy'])).toEqual(['ashby']);
  await add('users', { name: 'Peggy Voss', email, roles: ['requester'] });
  expect(await foundBy('technician', id, ['ashby', 'peggy'])).toEqual(['peggy']);
});

test('a worker who may not see students finds none by name, also after a record turns out to be one', async () => {
  const queueId = desk.queueIds.Facilities;
  const personId = await add('people', { name: 'Ines Valcourt', kind: 'staff' });
  const tickets = [await insert({ queueId, personId }), await open({ queueId, requesterPersonId: personId }, 'admin')];
  const found = async (who) => (await list(who, { q: 'valcou' })).map(({ id }) => id).reverse();
  await withPermissions('technician', DEFAULT_ROLE_PERMISSIONS.facilities, async () => {
    expect(await found('facilities')).toEqual(tickets.map(({ id }) => id));
    await rename(`/people/${personId}`, { kind: 'student' });
    expect(await found('facilities')).toEqual([]);
  });
  expect(await found('admin')).toEqual(tickets.map(({ id }) => id));
});

test('a rename indexes 50 tickets at once, and the rest soon after', async () => {
  const assetId = await add('assets', { tag: 'M-1', name: 'Mangle' });
  for (let made = 0; made < 53; made++) await insert({ assetId });
  await rename(`/assets/${assetId}`, { name: 'Wringer' });
  expect(await list('technician', { q: 'wringer' })).toHaveLength(50);
  await new TaskRunner(desk.platform, [reindexTickets], console).runDue();
  expect(await list('technician', { q: 'wringer' })).toHaveLength(53);
  expect(await list('technician', { q: 'mangle' })).toEqual([]);
});

test('an exact number finds its ticket from any view, for those who see it', async () => {
  const { id, number } = await open();
  const views = [{ view: 'mine' }, { view: 'asked' }, { queueId: desk.queueIds.Facilities, status: 'closed' }];
  for (const view of views) {
    for (const q of [`${number}`, `#${number}`]) {
      expect((await list('technician', { ...view, q }))[0].id).toBe(id);
      expect((await list('requester2', { ...view, q })).map((ticket) => ticket.id)).not.toContain(id);
    }
  }
});
