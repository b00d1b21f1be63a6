import { randomUUID } from 'node:crypto';
import { ticketEndpoints } from '@schooldesk/contract/tickets/endpoints';
import { queueEndpoints } from '@schooldesk/contract/queues/endpoints';
import { timeEndpoints } from '@schooldesk/contract/time/endpoints';
import { expect, test } from 'vitest';
import { ticketDesk } from '../../testing/tickets';

const { desk, open, say, bring, read } = ticketDesk();

// The ticket is in IT Support. `requester` asked for it; `technician` wrote its reply and its time entry.
const CALLERS = [
  'technician',
  'technician2',
  'dispatcher',
  'admin',
  'requester',
  'requester2',
  'approver',
  'facilities',
  'admin@other.example',
];

const anyone = (ok) => CALLERS.map(() => ok);
const readers = (ok) => [ok, ok, ok, ok, ok, 404, 404, 404, 404];
const workers = (ok) => [ok, ok, ok, ok, 403, 404, 404, 404, 404];
const author = (ok) => [ok, 403, 403, 403, 403, 404, 404, 404, 404];
const staff = (ok, abroad = ok) => [ok, ok, ok, ok, 403, 403, 403, ok, abroad];
const admins = (ok, abroad = ok) => [403, 403, 403, ok, 403, 403, 403, 403, abroad];

const change = (field, to) => ['POST /tickets/:id/status-changes', workers(200), { field, to }];

const TABLE = [
  ['GET /tickets', anyone(200)],
  ['POST /tickets', anyone(201), { subject: 'Loose cable' }],
  ['GET /tickets/:id', readers(200)],
  ['POST /tickets/:id/messages', readers(201), { body: 'A reply' }],
  ['POST /tickets/:id/messages', workers(201), { body: 'A note', internal: true }],
  ['POST /tickets/:id/messages/:messageId/make-internal', author(200)],
  ['DELETE /tickets/:id/messages/:messageId', admins(200, 404)],
  ['POST /tickets/:id/detach', readers(200)],
  ['GET /outages', anyone(200)],
  ['GET /colleagues', anyone(200)],
  ['PUT /tickets/:id/followers/:userId', readers(200)],
  ['DELETE /tickets/:id/followers/:userId', readers(200)],
  change('status', 'pending'),
  change('priority', 'high'),
  change('assignee', null),
  change('subject', 'Shattered screen'),
  change('asset', null),
  change('location', 'Room 3'),
  change('dueAt', '2030-01-01T12:00:00Z'),
  ['POST /tickets/:id/status-changes', workers(200), () => ({ field: 'queue', to: desk.queueIds['Summer Projects'] })],
  ['POST /tickets/:id/time-entries', workers(201), { minutes: 5 }],
  ['PATCH /tickets/:id/time-entries/:entryId', author(200), { minutes: 6 }],
  ['DELETE /tickets/:id/time-entries/:entryId', author(204)],
  ['POST /tickets/:id/steps', workers(201), { label: 'Order the part' }],
  ['PUT /tickets/:id/steps/:stepId', workers(200), { done: true }],
  ['DELETE /tickets/:id/steps/:stepId', workers(200)],
  ['POST /tickets/:id/timer', workers(200), {}],
  ['GET /timer', anyone(200)],
  ['DELETE /timer/:id', anyone(200)],
  ['GET /me/report-defaults', anyone(200)],
  ['GET /ticket-counts', anyone(200)],
  ['GET /ticket-locations', anyone(200)],
  ['GET /requesters', staff(200)],
  ['GET /saved-replies', staff(200)],
  ['POST /saved-replies', staff(201), { title: 'Thanks', body: 'Thank you' }],
  ['PUT /saved-replies/:id', staff(200, 404), { title: 'Thanks', body: 'Thank you' }],
  ['DELETE /saved-replies/:id', staff(204, 404)],
  ['GET /ticket-settings', admins(200)],
  ['PUT /ticket-settings', admins(200), {}],
  ['GET /queues', anyone(200)],
  ['GET /queue-names', anyone(200)],
  ['GET /all-queues', admins(200)],
  ['POST /queues', admins(201), () => ({ name: randomUUID(), kind: 'other' })],
  ['PATCH /queues/:id', admins(200, 404), { kind: 'it' }],
  ['DELETE /queues/:id', admins(204, 404)],
];

async function fillPath(path, status = 'open') {
  const technician = desk.as('technician');
  if (path.startsWith('/queues/')) {
    return `/queues/${(await desk.as('admin').post('/queues', { name: randomUUID(), kind: 'other' })).body.id}`;
  }
  if (path.startsWith('/timer/')) return `/timer/${randomUUID()}`;
  if (path.startsWith('/saved-replies/')) {
    return `/saved-replies/${(await technician.post('/saved-replies', { title: 'Hi', body: 'Hello' })).body.id}`;
  }
  if (!path.includes(':id')) return path;
  const { id } = await open();
  const message = await say('technician', id, 'Looking into it');
  const entry = await technician.post(`/tickets/${id}/time-entries`, { minutes: 5 });
  if (path.includes(':stepId')) {
    const { steps } = (await technician.post(`/tickets/${id}/steps`, { label: 'Test it' })).body;
    path = path.replace(':stepId', steps[0].id);
  }
  path = path.replace(':userId', desk.userIds.approver);
  if (status !== 'open') await bring(id, status);
  return path.replace(':id', id).replace(':messageId', message.body.id).replace(':entryId', entry.body.id);
}

const payloadOf = (body) => (typeof body === 'function' ? body() : body);

test('the table covers every ticket, time and queue route', () => {
  const keys = Object.keys({ ...ticketEndpoints, ...timeEndpoints, ...queueEndpoints });
  expect(new Set(TABLE.map(([key]) => key))).toEqual(new Set(keys));
});

test.each(TABLE)('%s answers each role as the table says (%#)', async (key, expected, body = undefined) => {
  const [method, path] = key.split(' ');
  const answers = [];
  for (const who of CALLERS)
    answers.push((await desk.as(who).send(method, await fillPath(path), payloadOf(body))).status);
  expect(answers).toEqual(expected);
});

// Taking a follower off only takes a right away, so it is allowed on a closed ticket.
test.each(TABLE.filter(([key]) => key.includes('/tickets/:id/') && !/^DELETE.*followers/.test(key)))(
  '%s leaves a closed ticket as it is (%#)',
  async (key, expected, body = undefined) => {
    const [method, template] = key.split(' ');
    const path = await fillPath(template, 'closed');
    const id = path.split('/')[2];
    const before = await read(id);
    const who = CALLERS[expected.findIndex((status) => status < 300)];
    const answer = await desk.as(who).send(method, path, payloadOf(body));
    expect(answer).toMatchObject({ status: 409, body: { code: 'ticket_closed', current: { id, status: 'closed' } } });
    expect(answer.body.current).toEqual((await desk.as(who).get(`/tickets/${id}`)).body);
    expect(await read(id)).toEqual(before);
  },
);

test('only someone who works the queue may name another requester, and only an active one of this workspace', async () => {
  const asking = (who, requesterId) => desk.as(who).post('/tickets', { subject: 'Loose cable', requesterId });
  expect((await asking('requester', desk.userIds.requester2)).status).toBe(403);
  expect((await asking('facilities', desk.userIds.requester2)).status).toBe(403);
  expect((await asking('technician', desk.userIds.requester2)).body.requesterName).toBe('Jordan Wu');
  expect((await asking('admin@other.example', desk.userIds.requester2)).body.errors).toHaveProperty('requesterId');
});
