import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { transact } from '../../../platform/change';
import { ticketDesk } from '../../../testing/tickets';
import { joinOutage } from '../duplicates/meToo';
import { changeField } from '../fieldChanges';
import { addFollower } from '../followers/following';
import { postMessage } from '../messages';
import { readTicketRow } from '../store';
import { addStep } from '../steps/changes';
import { ringTicketAlarms, setOlderAlarms } from './ringing';

const { desk, insert, inbox } = ticketDesk();

// Each test starts on Monday 1 March at 09:00, in a school that is open from 08:00 to 16:00 UTC.
const march = (time) => new Date(`2027-03-${time.replace(' ', 'T')}Z`).toISOString();
const at = (time) => vi.setSystemTime(march(time));
beforeEach(async () => {
  at('01 09:00');
  await desk.platform.db.updateTable('workspaces').set({ timeZone: 'UTC' }).execute();
});
afterAll(() => vi.useRealTimers());

// These skip HTTP, since a session would not outlive the days that pass.
const set = ({ id }, field, to, who = 'technician', more = {}) =>
  desk.act(who, 0, (change) => changeField(change, id, { field, to, ...more }));
const say = ({ id }, who, internal = false) =>
  desk.act(who, 0, (change) => postMessage(change, id, { body: 'Hello', internal }));
const dueOf = async ({ id }) =>
  (await transact(desk.platform, desk.workspaceId, (change) => readTicketRow(change, id))).dueAt;
const run = (task) =>
  task.run(desk.platform, { workspaceId: desk.workspaceId, payload: {}, signal: new AbortController().signal });

async function taken(fields?) {
  const ticket = await insert(fields);
  await set(ticket, 'assignee', desk.userIds.technician);
  return ticket;
}

/** Who has heard such news of the ticket by that time, once for each hearing. */
async function heard(ticket, words, time) {
  at(time);
  await run(ringTicketAlarms);
  const names = [];
  for (const who of Object.keys(desk.userIds)) {
    for (const title of await inbox(who, ticket.id)) if (title.includes(words)) names.push(who);
  }
  return names.sort();
}

describe('a due date', () => {
  test('gains the school time of each wait, pending or resolved, unless it was chosen', async () => {
    const [ticket, chosen] = [await taken(), await taken({ dueAt: march('04 12:00') })];
    expect(await dueOf(ticket)).toBe(march('04 09:00'));
    for (const each of [ticket, chosen]) await set(each, 'status', 'pending');
    at('02 11:00');
    for (const each of [ticket, chosen]) await set(each, 'status', 'resolved');
    at('07 20:00');
    for (const each of [ticket, chosen]) await say(each, 'requester');
    expect([await dueOf(ticket), await dueOf(chosen)]).toEqual([march('10 16:00'), march('04 12:00')]);

    at('08 09:00');
    await set(ticket, 'status', 'pending');
    at('08 09:30');
    await set(ticket, 'status', 'open');
    expect(await dueOf(ticket)).toBe(march('11 08:30'));
    await set(ticket, 'priority', 'low');
    expect(await dueOf(ticket)).toBe(march('15 08:30'));
  });

  test('is never made past by a higher priority, nor later', async () => {
    const [fresh, old, nearlyDue, late] = [await taken(), await taken(), await taken(), await taken()];
    const raised = async (ticket, time) => {
      at(time);
      await set(ticket, 'priority', 'urgent');
      return dueOf(ticket);
    };
    expect(await raised(fresh, '01 09:00:20')).toBe(march('01 11:00'));
    expect(await raised(old, '02 15:00')).toBe(march('03 09:00'));
    expect(await raised(nearlyDue, '04 08:30')).toBe(march('04 09:00'));
    expect(await raised(late, '05 09:00')).toBe(march('04 09:00'));
  });
});

describe('an urgent ticket', () => {
  const UNTOUCHED = 'without a response';

  test('that nobody touches for 15 school minutes tells its queue and the dispatchers, once', async () => {
    at('05 15:50');
    const ticket = await insert({ priority: 'urgent' });
    await say(ticket, 'requester');
    await desk.act('requester', 0, (change) => addFollower(change, ticket.id, desk.userIds.requester2));
    expect(await heard(ticket, UNTOUCHED, '08 08:04')).toEqual([]);
    const everyone = ['admin', 'dispatcher', 'technician', 'technician2'];
    expect(await heard(ticket, UNTOUCHED, '08 08:06')).toEqual(everyone);
    expect(await heard(ticket, UNTOUCHED, '08 09:00')).toEqual(everyone);
  });

  test('is not touched by a rule, or by being raised for someone else', async () => {
    const routed = await insert({ priority: 'urgent', routed: { rule: 'All', assigneeId: desk.userIds.technician } });
    const raised = await taken();
    at('01 09:01');
    await set(raised, 'priority', 'urgent', 'dispatcher');
    for (const ticket of [routed, raised])
      expect(await heard(ticket, UNTOUCHED, '01 09:17')).toEqual(['admin', 'dispatcher', 'technician']);
  });

  test.each([
    ['taking it', (ticket) => set(ticket, 'assignee', desk.userIds.technician)],
    ['a note', (ticket) => say(ticket, 'technician', true)],
    ['a step', ({ id }) => desk.act('technician', 0, (change) => addStep(change, id, { label: 'Look' }))],
    ['a lower priority', (ticket) => set(ticket, 'priority', 'high')],
  ])('is touched by %s', async (_name, touch) => {
    const ticket = await insert({ priority: 'urgent' });
    await touch(ticket);
    expect(await heard(ticket, UNTOUCHED, '01 09:30')).toEqual([]);
  });
});

describe('falling overdue', () => {
  const ANSWERABLE = ['admin', 'dispatcher', 'technician'];

  test('tells the assignee and the dispatchers once, and again only for a new date that is missed', async () => {
    const ticket = await taken();
    expect(await heard(ticket, 'overdue', '04 08:59')).toEqual([]);
    expect(await heard(ticket, 'overdue', '04 10:00')).toEqual(ANSWERABLE);
    await set(ticket, 'status', 'resolved');
    at('05 10:00');
    await say(ticket, 'requester');
    expect(await heard(ticket, 'overdue', '05 11:00')).toEqual(ANSWERABLE);
    await set(ticket, 'dueAt', march('08 12:00'));
    expect(await heard(ticket, 'overdue', '08 13:00')).toHaveLength(6);
  });

  test('is not told of a ticket that is resolved, until it opens again past its chosen date', async () => {
    const ticket = await taken({ dueAt: march('02 12:00') });
    await set(ticket, 'status', 'resolved');
    expect(await heard(ticket, 'overdue', '03 09:00')).toEqual([]);
    await say(ticket, 'requester');
    expect(await heard(ticket, 'overdue', '03 09:01')).toEqual(ANSWERABLE);
  });
});

test('three school days of pending remind the requester, once', async () => {
  const [ticket, answered] = [await taken(), await taken()];
  at('05 15:00');
  for (const each of [ticket, answered]) await set(each, 'status', 'pending');
  await say(answered, 'requester');
  expect(await heard(ticket, 'Reminder', '10 14:59')).toEqual([]);
  expect(await heard(ticket, 'Reminder', '10 15:01')).toEqual(['requester']);
  expect(await heard(ticket, 'Reminder', '30 09:00')).toEqual(['requester']);
  expect(await heard(answered, 'Reminder', '30 09:00')).toEqual([]);
});

test('a duplicate neither escalates nor reminds', async () => {
  const [original, duplicate] = [await taken({ priority: 'urgent' }), await taken({ priority: 'urgent' })];
  await set(duplicate, 'status', 'pending');
  await set(duplicate, 'status', 'resolved', 'technician', { duplicateOfId: original.id });
  const before = await heard(duplicate, '#', '01 09:01');
  expect(await heard(duplicate, '#', '30 09:00')).toEqual(before);
});

test('thresholds passed before an import or an upgrade tell nobody, and those still ahead do', async () => {
  const imported = await insert({ priority: 'urgent' }, 7 * 24 * 60);
  const [early, late] = [await taken({ priority: 'high' }), await taken({ priority: 'low' })];
  await set(early, 'status', 'pending');
  expect([await heard(imported, 'overdue', '01 15:00'), await heard(imported, 'response', '01 15:00')]).toEqual([
    [],
    [],
  ]);
  await set(late, 'status', 'pending');

  await desk.platform.db.deleteFrom('ticketAlarms').execute();
  at('04 12:00');
  await run(setOlderAlarms);
  for (const words of ['overdue', 'Reminder']) {
    expect(await heard(early, words, '30 09:00')).toEqual([]);
    expect(await heard(late, words, '30 09:00')).not.toEqual([]);
  }
});

test('what a clock that was ahead rang or dated is taken back, and rings at its true time', async () => {
  const [ticket, waiting] = [await taken(), await taken()];
  await set(waiting, 'status', 'pending');
  expect(await heard(ticket, 'overdue', '29 09:00')).toHaveLength(3);
  const meanwhile = await insert({ priority: 'urgent' });

  expect(await heard(ticket, 'overdue', '01 10:00')).toEqual([]);
  expect(await heard(waiting, 'Reminder', '01 10:01')).toEqual([]);
  expect(await dueOf(meanwhile)).toBe(march('01 12:00'));
  expect(await heard(meanwhile, 'response', '01 10:16')).toHaveLength(4);
  expect(await heard(ticket, 'overdue', '04 09:01')).toHaveLength(3);
  expect(await heard(waiting, 'Reminder', '04 09:02')).toEqual(['requester']);
});

test('a “Me too” that opens after a long outage has all its time left', async () => {
  const original = await taken();
  await set(original, 'boardTitle', 'No Wi-Fi');
  const id = await desk.act('requester2', 0, (change) =>
    joinOutage(change, original.id, { subject: 'No Wi-Fi', description: '' }),
  );
  at('15 09:00');
  await set(original, 'status', 'resolved');
  await say({ id }, 'requester2');
  expect(await dueOf({ id })).toBe(march('18 09:00'));
});
