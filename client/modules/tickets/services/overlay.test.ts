import { expect, test } from 'vitest';
import { ticketWith } from '@/testing/tickets';
import { overlayDetail, overlayTicket, unsentTicket } from './overlay';

const me = { id: 'taylor', name: 'Taylor Kim' };
const write = (endpoint, body, more = {}) => ({
  id: body.id ?? `${body.field}:${body.to}`,
  lane: 'ticket',
  state: 'waiting',
  createdAt: '2027-01-04T15:00:00.000Z',
  endpoint,
  body,
  ...more,
});
const message = (body, more) => write('POST /tickets/:id/messages', { id: 'message', body: 'Hello', ...body }, more);
const change = (field, to, more) => write('POST /tickets/:id/status-changes', { field, to }, more);
const time = (id, minutes, more) => write('POST /tickets/:id/time-entries', { id, minutes }, more);
const take = change('assignee', me.id, { shown: { toName: me.name } });

test('a ticket without pending writes of its own is the very same object', () => {
  const ticket = ticketWith();
  expect(overlayTicket(ticket, [change('priority', 'high', { lane: 'another' })], me)).toBe(ticket);
  expect(overlayDetail(ticket, [message({}, { lane: 'another' })], me)).toBe(ticket);
});

test.each([
  ['a staff reply opens a new ticket', { status: 'new' }, [message()], 'open'],
  ['a note leaves it new', { status: 'new' }, [message({ internal: true })], 'new'],
  ['taking it opens it', { status: 'new' }, [take], 'open'],
  ['take and resolve resolves it', { status: 'new' }, [take, change('status', 'resolved')], 'resolved'],
  ['a move that the server would refuse is not shown', { status: 'new' }, [change('status', 'resolved')], 'new'],
  ['a staff reply leaves it pending', { status: 'pending' }, [message()], 'pending'],
  ["a requester's reply reopens it", { status: 'resolved', canWork: false }, [message()], 'open'],
  [
    'so does that of a worker who asked',
    { status: 'pending', requesterId: me.id, assigneeId: 'robin' },
    [message()],
    'open',
  ],
  ['nothing moves a closed ticket', { status: 'closed' }, [take, change('status', 'open')], 'closed'],
])('%s, in the row and the detail alike', (_, fields, pending, status) => {
  expect(overlayTicket(ticketWith(fields), pending, me)).toMatchObject({ status, waiting: true });
  expect(overlayDetail(ticketWith(fields), pending, me)).toMatchObject({ status, waiting: true });
});

test('the last of several changes to a field wins, and the version stays the one that the user saw', () => {
  const shown = overlayDetail(ticketWith(), [change('priority', 'high'), change('priority', 'low')], me);
  expect(shown).toMatchObject({ priority: 'low', version: 3 });
  expect(shown.statusChanges.map(({ from, to }) => [from, to])).toEqual([
    ['normal', 'high'],
    ['high', 'low'],
  ]);
});

test('assignee, queue and asset show the names that their items carry', () => {
  const pending = [
    take,
    change('queue', 'facilities', { shown: { toName: 'Facilities' } }),
    change('asset', 'projector', { shown: { toName: 'A-1042', assetName: 'Projector' } }),
  ];
  expect(overlayDetail(ticketWith(), pending, me)).toMatchObject({
    assigneeName: 'Taylor Kim',
    queueName: 'Facilities',
    asset: { id: 'projector', tag: 'A-1042', name: 'Projector' },
  });
});

test('what the server holds already is neither shown twice nor counted twice', () => {
  const ticket = ticketWith({ messages: [{ id: 'message' }], timeEntries: [{ id: 'first' }], totalMinutes: 10 });
  const shown = overlayDetail(ticket, [message(), time('first', 10), time('second', 5)], me);
  expect(shown.messages).toHaveLength(1);
  expect(shown.timeEntries).toMatchObject([{ id: 'first' }, { id: 'second', userName: me.name, waiting: true }]);
  expect(shown.totalMinutes).toBe(15);
});

test('a delivered message stays in place until fresh data has it, but no longer reads as pending', () => {
  const shown = overlayDetail(ticketWith(), [message({ internal: true }, { state: 'sent' })], me);
  expect(shown.messages).toMatchObject([{ body: 'Hello', internal: true, authorId: me.id, waiting: false }]);
  expect(shown.waiting).toBeUndefined();
});

test('a ticket that was never sent can be noted, timed, taken and resolved', () => {
  const body = { id: 'ticket', subject: 'Basement switch', queueId: 'it', priority: 'high' };
  const create = write('POST /tickets', body, { shown: { queueName: 'IT Support' } });
  const pending = [create, message({ internal: true }), time('entry', 20), take, change('status', 'resolved')];
  expect(overlayDetail(unsentTicket(create, me, true), pending, me)).toMatchObject({
    number: 0,
    version: 0,
    subject: 'Basement switch',
    queueName: 'IT Support',
    requesterName: me.name,
    priority: 'high',
    status: 'resolved',
    assigneeId: me.id,
    totalMinutes: 20,
    messages: [{ internal: true, waiting: true }],
  });
});
