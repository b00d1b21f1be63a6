import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';

let desk;
let technician;
beforeAll(async () => {
  desk = await startTestServer();
  technician = desk.as('technician');
});
afterAll(() => desk.close());

const freshKey = () => ({ 'idempotency-key': randomUUID() });
const newTicket = async () => (await desk.as('requester').post('/tickets', { subject: 'Projector dead Rm 12' })).body;
const messagesOf = async (id) => (await desk.as('admin').get(`/tickets/${id}`)).body.messages;
const patchTicket = (id, fields) => desk.platform.db.updateTable('tickets').set(fields).where('id', '=', id).execute();

test('copies of one write, even at once, are applied once and all get the first answer', async () => {
  const { id } = await newTicket();
  const key = freshKey();
  const answers = await Promise.all(
    [1, 2, 3].map(() => technician.post(`/tickets/${id}/messages`, { body: 'On my way' }, key)),
  );
  expect(answers.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  expect(await messagesOf(id)).toHaveLength(1);
});

test('the same key with another body is refused', async () => {
  const { id } = await newTicket();
  const key = freshKey();
  await technician.post(`/tickets/${id}/messages`, { body: 'One' }, key);
  const second = await technician.post(`/tickets/${id}/messages`, { body: 'Two' }, key);
  expect(second).toMatchObject({ status: 400, body: { code: 'key_reused' } });
});

test('a repeat still succeeds after the ticket has closed', async () => {
  const { id } = await newTicket();
  const key = freshKey();
  await technician.post(`/tickets/${id}/messages`, { body: 'Done' }, key);
  await patchTicket(id, { status: 'closed' });
  expect((await technician.post(`/tickets/${id}/messages`, { body: 'Done' }, key)).status).toBe(201);
});

test('a repeat succeeds without the record once its author has lost sight of it', async () => {
  const { id } = await newTicket();
  const key = freshKey();
  await technician.post(`/tickets/${id}/messages`, { body: 'Private', internal: true }, key);
  await patchTicket(id, { queueId: desk.queueIds.Facilities });
  const repeat = await technician.post(`/tickets/${id}/messages`, { body: 'Private', internal: true }, key);
  expect(repeat).toMatchObject({ status: 204, body: undefined });
});

test('a refused key stays refused after the write has become legal', async () => {
  const { id } = await newTicket();
  const key = freshKey();
  const resolve = () => technician.post(`/tickets/${id}/status-changes`, { field: 'status', to: 'resolved' }, key);
  expect(await resolve()).toMatchObject({ status: 409, body: { code: 'illegal_move', current: { status: 'new' } } });
  await technician.post(`/tickets/${id}/messages`, { body: 'Looking' });
  expect(await resolve()).toMatchObject({ status: 409, body: { current: { status: 'open' } } });
});

test('a client-made id makes a create repeatable, without a key or under a new one', async () => {
  const ticket = { id: randomUUID(), subject: 'Bell timer is late' };
  const answers = [
    await technician.post('/tickets', ticket),
    await technician.post('/tickets', ticket),
    await technician.post('/tickets', ticket, freshKey()),
  ];
  expect(answers.map(({ status, body }) => [status, body.number])).toEqual(
    Array(3).fill([201, answers[0].body.number]),
  );
});

test("an id that belongs to someone else's record is refused without showing it", async () => {
  const { id } = await newTicket();
  const answer = await desk.as('admin@other.example').post('/tickets', { id, subject: 'Mine now' });
  expect(answer).toMatchObject({ status: 409, body: { code: 'already_exists' } });
  expect(answer.body.current).toBeUndefined();
});
