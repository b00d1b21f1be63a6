import { describe, expect, test } from 'vitest';
import { createAsset } from '../assets/service';
import { endOfSchoolDay } from './dueDates';
import { ticketDesk } from '../../testing/tickets';

const { desk, open, insert, read, set, say, bring, finds, inbox } = ticketDesk();
const taken = async (who) => bring((await open({}, who)).id, 'open');

describe('edits', () => {
  test('each is a line of history, with names where the values are ids', async () => {
    const { id } = await open({ location: 'Room 3' });
    const assetId = await desk.act('admin', 0, (change) => createAsset(change, { tag: 'A-7', name: 'Projector' }));
    await set('technician', id, 'subject', 'Flickering lamp');
    await set('technician', id, 'location', ' ');
    await set('technician', id, 'asset', assetId);
    await set('technician', id, 'dueAt', '2030-01-01T13:00:00+01:00');
    await set('technician', id, 'queue', desk.queueIds['Summer Projects']);
    expect((await read(id)).statusChanges).toMatchObject([
      { field: 'subject', from: 'Cracked screen', to: 'Flickering lamp', byName: 'Taylor Kim' },
      { field: 'location', from: 'Room 3', to: null },
      { field: 'asset', fromName: null, toName: 'A-7' },
      { field: 'dueAt', to: '2030-01-01T12:00:00.000Z' },
      { field: 'queue', fromName: 'IT Support', toName: 'Summer Projects' },
    ]);
    expect([await finds('technician', 'flicker', id), await finds('technician', 'cracked', id)]).toEqual([true, false]);
  });

  test('an assignee must work the queue', async () => {
    const { id } = await open();
    for (const to of [desk.userIds.facilities, desk.userIds.requester, 'nobody']) {
      expect((await set('dispatcher', id, 'assignee', to)).body.errors).toHaveProperty('to');
    }
  });

  test('a move keeps an assignee who works the new queue, and otherwise hands the ticket and its notes over', async () => {
    const { id, number } = await taken();
    await say('technician', id, 'Bracket is bent', true);
    expect((await set('technician', id, 'queue', desk.queueIds['Summer Projects'])).body.assigneeName).toBe(
      'Taylor Kim',
    );
    expect((await set('technician', id, 'queue', desk.queueIds.Facilities)).status).toBe(204);
    expect(await read(id, 'facilities')).toMatchObject({ assigneeId: null, status: 'open' });
    expect([await finds('facilities', 'bracket', id), await finds('technician', 'bracket', id)]).toEqual([true, false]);
    expect(await inbox('facilities', id)).toEqual([`#${number} was moved to Facilities`]);
  });
});

test("a follow-up takes over a closed ticket's queue, requester and place, and is linked to it", async () => {
  const { id } = await open({ queueId: desk.queueIds['Summer Projects'], location: 'Room 9' });
  await bring(id, 'closed');
  expect(await open({ followUpOfId: id }, 'technician')).toMatchObject({
    queueName: 'Summer Projects',
    requesterId: desk.userIds.requester,
    location: 'Room 9',
    links: [{ kind: 'followUpOf', id }],
  });
  expect((await read(id, 'requester')).links).toMatchObject([{ kind: 'followUp' }]);
  expect((await open({ followUpOfId: id }, 'requester2')).errors).toHaveProperty('followUpOfId');
});

test("a follow-up whose requester was cleared is its author's own, and the earlier requester cannot see it", async () => {
  const { id } = await open();
  const followUp = await open({ followUpOfId: id, requesterId: null }, 'technician');
  expect(followUp.requesterId).toBe(desk.userIds.technician);
  expect((await read(id, 'requester')).links).toEqual([]);
});

test('a description is by whoever opened the ticket, also when they did so for someone else', async () => {
  const { id } = await open({ requesterId: desk.userIds.requester }, 'technician');
  expect(await read(id, 'requester')).toMatchObject({ requesterName: 'Marisol Ortiz', openedByName: 'Taylor Kim' });
});

describe('notifications', () => {
  test('a new ticket is announced to those who work its queue', async () => {
    const { id, number } = await open();
    const told = [];
    for (const who of Object.keys(desk.userIds)) if ((await inbox(who, id)).length > 0) told.push(who);
    expect(told.sort()).toEqual(['admin', 'dispatcher', 'technician', 'technician2']);
    expect(await inbox('technician', id)).toEqual([`New ticket #${number} in IT Support`]);
  });

  test('assignments, replies, notes and moves reach the people concerned, but not their author', async () => {
    const { id, number } = await open();
    await set('dispatcher', id, 'assignee', desk.userIds.technician);
    await say('dispatcher', id, 'A note', true);
    await say('technician', id, 'A reply');
    await say('requester', id, 'An answer');
    await set('technician', id, 'status', 'resolved');
    expect((await inbox('technician', id)).slice(1)).toEqual([
      `#${number} was assigned to you`,
      `Dana Whitfield added a note to #${number}`,
      `Marisol Ortiz replied on #${number}`,
    ]);
    expect(await inbox('requester', id)).toEqual([
      `Taylor Kim replied on #${number}`,
      `Taylor Kim set #${number} to resolved`,
    ]);
  });

  test("a requester's reply on a ticket that nobody has reaches the queue", async () => {
    const { id, number } = await open();
    await say('requester', id, 'It is smoking now');
    expect(await inbox('technician2', id)).toContain(`Marisol Ortiz replied on #${number}`);
  });
});

describe('due dates', () => {
  // The clocks in New York go forward on the Sunday after this Friday.
  const FRIDAY_AT_THREE = '2026-03-06T20:00:00Z';

  async function fridayTicket(fields) {
    await desk.platform.db.updateTable('workspaces').set({ timeZone: 'America/New_York' }).execute();
    return insert(fields, (Date.now() - Date.parse(FRIDAY_AT_THREE)) / 60_000);
  }
  const toTheHour = ({ dueAt }) => dueAt.slice(0, 13);

  test('follow the priority in school hours until someone sets one', async () => {
    const ticket = await fridayTicket({ priority: 'urgent' });
    expect(toTheHour(ticket)).toBe('2026-03-09T13');
    expect(toTheHour((await set('technician', ticket.id, 'priority', 'high')).body)).toBe('2026-03-09T19');
    await set('technician', ticket.id, 'dueAt', null);
    expect((await set('technician', ticket.id, 'priority', 'low')).body.dueAt).toBeNull();
  });

  test("use the workspace's hours and closed days", async () => {
    await desk
      .as('admin')
      .put('/ticket-settings', { opensAt: '07:00', closesAt: '15:30', closedDates: ['2026-03-09'] });
    expect(toTheHour(await fridayTicket({ priority: 'urgent' }))).toBe('2026-03-10T12');
    expect(await desk.act('admin', 0, (change) => endOfSchoolDay(change, '2026-03-09'))).toBe(
      '2026-03-09T19:30:00.000Z',
    );
  });

  test('settings without any school time are refused', async () => {
    for (const settings of [{ schoolDays: [] }, { opensAt: '16:00', closesAt: '08:00' }]) {
      expect((await desk.as('admin').put('/ticket-settings', settings)).status).toBe(400);
    }
  });
});

test("saved replies are shared by the workspace's staff", async () => {
  const titles = async (who) => (await desk.as(who).get('/saved-replies')).body.items.map(({ title }) => title);
  const { body: saved } = await desk.as('technician').post('/saved-replies', { title: 'On my way', body: 'Hi {name}' });
  await desk.as('technician').post('/saved-replies', { title: 'all fixed', body: 'Done' });
  await desk.as('facilities').put(`/saved-replies/${saved.id}`, { title: 'Coming', body: 'Hi {name}' });
  expect([await titles('dispatcher'), await titles('admin@other.example')]).toEqual([['all fixed', 'Coming'], []]);
  await desk.as('dispatcher').delete(`/saved-replies/${saved.id}`);
  expect(await titles('technician')).toEqual(['all fixed']);
});
