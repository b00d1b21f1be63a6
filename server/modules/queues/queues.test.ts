import { MODULES } from '@schooldesk/contract/permissions';
import { expect, test } from 'vitest';
import { ticketDesk } from '../../testing/tickets';

const { desk, open, read, set, say, inbox, auditOf } = ticketDesk();
const admin = () => desk.as('admin');
const names = async (who, path) => (await desk.as(who).get(path)).body.items.map(({ name }) => name);

async function queueWithTicket(name, who) {
  const { body: queue } = await admin().post('/queues', { name, kind: 'other', memberIds: [desk.userIds[who]] });
  const ticket = await open({ queueId: queue.id });
  await set(who, ticket.id, 'assignee', desk.userIds[who]);
  return { queue, ticket };
}

test('each user gets the queues that they work, and the names of all', async () => {
  expect(await names('facilities', '/queues')).toEqual(['Facilities']);
  expect(await names('requester', '/queues')).toEqual([]);
  expect(await names('facilities', '/queue-names')).toEqual(['IT Support', 'Facilities', 'Summer Projects']);
});

test('without a queue, a ticket goes to the first of its kind, else to dispatch, else to the first', async () => {
  expect((await open({ kind: 'facilities' })).queueName).toBe('Facilities');
  expect((await open()).queueName).toBe('IT Support');
  await admin().post('/queues', { name: 'Front desk', kind: 'dispatch' });
  expect((await open()).queueName).toBe('Front desk');
});

test('an edit changes only what it names, and is audited', async () => {
  const { queue, ticket } = await queueWithTicket('Phones', 'technician');
  expect((await admin().patch(`/queues/${queue.id}`, { name: 'Telephony' })).body).toEqual({
    ...queue,
    name: 'Telephony',
  });
  expect(await read(ticket.id)).toMatchObject({ queueName: 'Telephony', assigneeName: 'Taylor Kim' });
  expect(await auditOf(queue.id)).toEqual(['queue.created', 'queue.changed']);
});

test("a taken name and another workspace's users are refused", async () => {
  expect((await admin().post('/queues', { name: 'it support', kind: 'it' })).body.errors).toHaveProperty('name');
  const abroad = { name: 'Phones', kind: 'it', memberIds: [desk.userIds.technician] };
  expect((await desk.as('admin@other.example').post('/queues', abroad)).body.errors).toHaveProperty('memberIds');
});

test("a member's active tickets go back to the queue when they leave it, and they hear no more of any", async () => {
  const { queue, ticket } = await queueWithTicket('Audio', 'technician');
  const resolved = await open({ queueId: queue.id });
  const elsewhere = await open({ kind: 'it' });
  for (const { id } of [resolved, elsewhere]) await set('technician', id, 'assignee', desk.userIds.technician);
  await set('technician', resolved.id, 'status', 'resolved');
  const heard = await inbox('technician', resolved.id);

  await admin().patch(`/queues/${queue.id}`, { memberIds: [desk.userIds.technician2] });
  expect(await read(ticket.id)).toMatchObject({ assigneeId: null, status: 'open' });
  expect(await inbox('technician2', ticket.id)).toEqual([`#${ticket.number} is back in its queue`]);
  for (const { id } of [resolved, elsewhere]) expect((await read(id)).assigneeName).toBe('Taylor Kim');

  await say('dispatcher', resolved.id, 'A note', true);
  await say('requester', resolved.id, 'It is back');
  expect(await read(resolved.id)).toMatchObject({ assigneeId: null, status: 'open' });
  expect(await inbox('technician', resolved.id)).toEqual(heard);
});

test("a deactivated user's tickets go back to their queue", async () => {
  const { ticket } = await queueWithTicket('Grounds', 'facilities');
  await admin().patch(`/users/${desk.userIds.facilities}`, { active: false });
  expect((await read(ticket.id)).assigneeId).toBeNull();
});

test('assignments survive while the tickets module is off', async () => {
  const { queue, ticket } = await queueWithTicket('Labs', 'technician');
  const enable = (modules) =>
    desk.platform.db
      .updateTable('workspaces')
      .set({ enabledModules: JSON.stringify(modules) })
      .execute();
  await enable([]);
  await admin().patch(`/queues/${queue.id}`, { memberIds: queue.memberIds });
  await enable(MODULES);
  expect((await read(ticket.id)).assigneeName).toBe('Taylor Kim');
});

test('a queue retires once nothing is worked in it or sent to it, and its closed tickets stay', async () => {
  const { queue, ticket } = await queueWithTicket('Summer', 'technician');
  const retire = async () => (await admin().delete(`/queues/${queue.id}`)).status;
  const fulfilIn = (queueId) => admin().patch('/request-workflows/equipment', { queueId });
  expect(await retire()).toBe(409);
  await desk.platform.db.updateTable('tickets').set({ status: 'closed' }).where('id', '=', ticket.id).execute();
  await fulfilIn(queue.id);
  expect(await retire()).toBe(409);
  await fulfilIn((await open()).queueId);
  expect([await retire(), await retire()]).toEqual([204, 404]);

  expect(await names('admin', '/queue-names')).not.toContain('Summer');
  expect((await desk.as('technician').get(`/tickets/${ticket.id}`)).body.queueName).toBe('Summer');
  expect((await admin().post('/tickets', { subject: 'Late', queueId: queue.id })).body.errors).toHaveProperty(
    'queueId',
  );
  const late = (await admin().post('/tickets', { subject: 'Again', followUpOfId: ticket.id })).body;
  expect(late.queueName).toBe('Front desk');
  const move = { field: 'queue', to: queue.id };
  expect((await admin().post(`/tickets/${late.id}/status-changes`, move)).status).toBe(400);
});

test('the last queue stays', async () => {
  const other = desk.as('admin@other.example');
  const codes = [];
  for (const { id } of (await other.get('/all-queues')).body.items)
    codes.push((await other.delete(`/queues/${id}`)).status);
  expect(codes).toEqual([204, 409]);
});
