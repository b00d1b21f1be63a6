import { MODULES } from '@schooldesk/contract/permissions';
import { chunk, range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../testing';
import { openTicket } from '../../../testing/uploads';
import { inRole, tell } from '../news';

let desk;
beforeAll(async () => {
  desk = await startTestServer({ seeded: true });
});
afterAll(() => desk.close());

/** The whole inbox, read in small pages. The badge has to agree with it every time. */
async function inboxOf(who) {
  const items = [];
  let cursor = '';
  do {
    const { body } = await desk.as(who).get(`/notifications?limit=20&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  expect((await desk.as(who).get('/notification-count')).body.unread).toBe(items.filter(({ read }) => !read).length);
  return items;
}
const about = async (who, id) => (await inboxOf(who)).filter(({ recordId }) => recordId === id);
const kindsOf = async (who) => [...new Set((await inboxOf(who)).map(({ kind }) => kind))].sort();
const enable = (modules) =>
  desk.platform.db
    .updateTable('workspaces')
    .set({ enabledModules: JSON.stringify(modules) })
    .execute();

test('an event reaches others but not its author, and only its owner marks it read', async () => {
  const id = await openTicket(desk);
  expect(await about('requester', id)).toEqual([]);
  const [item] = await about('technician', id);
  expect(item).toMatchObject({ kind: 'ticket', subject: 'Cracked screen', read: false });
  expect((await desk.as('admin').post(`/notifications/${item.id}/read`)).status).toBe(404);
  expect((await desk.as('technician').post(`/notifications/${item.id}/read`)).body).toEqual({ ...item, read: true });
  expect(await about('technician2', id)).toMatchObject([{ read: false }]);
});

test('an item shows nothing of a record of another kind that has the same id', async () => {
  const [request] = (await desk.as('approver').get('/requests?view=awaiting')).body.items;
  await desk.as('admin').post('/tickets', { id: request.id, subject: 'Borrowed id', description: '', kind: 'it' });
  expect(await about('technician2', request.id)).toMatchObject([{ kind: 'ticket', subject: 'Borrowed id' }]);

  const id = await openTicket(desk);
  await desk.as('admin').post('/alerts', { id, severity: 'info', title: 'Borrowed id' });
  expect(await about('facilities', id)).toMatchObject([{ kind: 'alert', subject: null }]);
});

test("a requester's inbox and count tell of a reply and not of a note", async () => {
  const id = await openTicket(desk);
  const write = (body, internal) => desk.as('technician').post(`/tickets/${id}/messages`, { body, internal });
  await write('may have been dropped on purpose', true);
  expect(await about('requester', id)).toEqual([]);
  await write('Ready Friday', false);
  expect(await about('requester', id)).toHaveLength(1);
});

test('marking all read leaves what arrived later, and what belongs to others', async () => {
  const [{ createdAt: until }] = await inboxOf('technician');
  const id = await openTicket(desk);
  await desk.as('technician').post('/notifications/read', { until });
  expect((await inboxOf('technician')).filter(({ read }) => !read)).toMatchObject([{ recordId: id }]);
  expect((await inboxOf('technician2')).filter(({ read }) => !read).length).toBeGreaterThan(1);
});

test('an item leaves the inbox and the count when its ticket moves out of sight', async () => {
  const id = await openTicket(desk);
  const [item] = await about('technician', id);
  await desk.as('dispatcher').post(`/tickets/${id}/status-changes`, { field: 'queue', to: desk.queueIds.Facilities });
  expect(await about('technician', id)).toEqual([]);
  expect((await desk.as('technician').post(`/notifications/${item.id}/read`)).status).toBe(404);
});

test('an approver who leaves the team no longer sees its requests in the inbox', async () => {
  const formData = { item: 'Headphones', quantity: 4, reason: 'Listening tests' };
  const { id } = (await desk.as('requester').post('/requests', { type: 'equipment', formData })).body;
  expect(await about('approver2', id)).toMatchObject([{ subject: '4 × Headphones' }]);
  await desk.platform.db.deleteFrom('teamMembers').where('userId', '=', desk.userIds.approver2).execute();
  expect(await about('approver2', id)).toEqual([]);
});

test('what an approver was told is tied to the type, so that an index passes over it once they leave', async () => {
  const formData = { item: 'Cables', quantity: 2, reason: 'Spares' };
  const { id } = (await desk.as('requester').post('/requests', { type: 'equipment', formData })).body;
  await desk.as('requester').post(`/requests/${id}/comments`, { body: 'Soon, please' });
  await desk.as('approver').post(`/requests/${id}/comments`, { body: 'Which kind?' });
  const scopesOf = async (who) => {
    const items = desk.platform.db.selectFrom('notifications').select('scope').where('recordId', '=', id);
    return (await items.where('userId', '=', desk.userIds[who]).execute()).map(({ scope }) => scope);
  };
  expect([await scopesOf('approver'), await scopesOf('requester')]).toEqual([['equipment', 'equipment'], ['request']]);
  expect(await about('approver', id)).toHaveLength(2);
});

test.each([
  ['tickets', 'technician', 'ticket'],
  ['operations', 'technician', 'alert'],
  ['requests', 'approver', 'request'],
])('turning off %s takes its items out of the inbox', async (module, who, kind) => {
  await enable(MODULES);
  expect(await kindsOf(who)).toContain(kind);
  await enable(MODULES.filter((name) => name !== module));
  expect(await kindsOf(who)).not.toContain(kind);
});

test('one event can reach ten thousand users', async () => {
  const { db } = desk.platform;
  const user = await db.selectFrom('users').selectAll().where('id', '=', desk.userIds.requester).executeTakeFirst();
  const person = await db.selectFrom('people').selectAll().where('id', '=', user.personId).executeTakeFirst();
  const ids = range(10_000).map((number) => `teacher-${number}`);
  for (const some of chunk(ids, 1000)) {
    const people = some.map((id) => ({ ...person, id, searchText: '' }));
    const users = some.map((id) => ({ ...user, id, personId: id, email: `${id}@demo.example` }));
    await db.insertInto('people').values(people).execute();
    await db.insertInto('users').values(users).execute();
  }
  const news = { kind: 'alert', recordId: 'outage', type: 'sentence', details: { text: 'No power' } };
  await desk.act('admin', 0, (change) => tell(change, news, inRole('alertReader', ...ids)));
  const told = await db.selectFrom('notifications').select('userId').where('recordId', '=', 'outage').execute();
  expect(told).toHaveLength(ids.length);
});
