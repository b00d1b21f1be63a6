import { ACTIVE_STATUSES, isOverdue, PRIORITIES, STATUSES } from '@schooldesk/contract/tickets/rules';
import { TICKET_SORTS } from '@schooldesk/contract/tickets/views';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { delegateTicket } from './assignment';
import { rebuildTicketSearch } from './search/rebuild';
import { ticketDesk } from '../../testing/tickets';

const { desk, open, insert, read, set, say, list, finds, personOf } = ticketDesk({ seeded: true });

describe('lists', () => {
  const READERS = ['technician', 'facilities', 'dispatcher', 'requester', 'approver'];
  const visible = {};
  const names = new Map();
  let everything;

  beforeAll(async () => {
    for (const { id } of (await list('admin', { status: 'open' })).slice(0, 4)) await set('admin', id, 'dueAt', null);
    const delegated = await insert({ requesterId: desk.userIds.approver, personId: await personOf('approver') });
    await desk.act('admin', 0, (change) => delegateTicket(change, delegated, desk.userIds.approver));
    await insert({ hiddenFromPersonId: await personOf('technician'), personId: await personOf('requester2') });
    everything = await desk.platform.db.selectFrom('tickets').selectAll().execute();
    for (const path of ['/schools', '/categories']) {
      for (const { id, name } of (await desk.as('admin').get(path)).body.items) names.set(id, name);
    }
    for (const who of READERS) {
      const details = await Promise.all(everything.map(({ id }) => read(id, who)));
      visible[who] = details.filter(({ id }) => id);
    }
  });

  const ORDERS = {
    newest: [({ number }) => -number],
    priority: [({ priority }) => -PRIORITIES.indexOf(priority), ({ number }) => -number],
    oldest: ['number'],
    '-priority': [({ priority }) => PRIORITIES.indexOf(priority), ({ number }) => -number],
    status: [({ status }) => STATUSES.indexOf(status), ({ number }) => -number],
    '-status': [({ status }) => -STATUSES.indexOf(status), ({ number }) => -number],
    '-due': [({ dueAt }) => (dueAt ? -Date.parse(dueAt) : 0), ({ number }) => -number],
    due: [({ dueAt }) => dueAt ?? 'never', ({ dueAt, number }) => (dueAt ? number : -number)],
  };

  const words = ({ subject, description, location, requesterName, asset, person, messages, schoolId, categoryId }) =>
    [subject, description, location, requesterName, asset?.tag, asset?.name, person?.name]
      .concat(names.get(schoolId), names.get(categoryId))
      .concat(messages.map(({ body }) => body))
      .join(' ');
  const TESTS = {
    scope: (ticket, scope, who) => (scope === 'worked' ? ticket.canWork : ticket.requesterId === desk.userIds[who]),
    status: (ticket, statuses) => statuses.includes(ticket.status),
    priority: (ticket, priorities) => priorities.includes(ticket.priority),
    queueId: (ticket, id) => ticket.queueId === id,
    assigneeId: (ticket, id) => (ticket.assigneeId ?? 'none') === id,
    overdue: (ticket) => !ticket.originalStatus && isOverdue(ticket, Date.now()),
    location: (ticket, location) => ticket.location === location,
    assetId: (ticket, id) => ticket.assetId === id,
    personId: (ticket, id) => ticket.personId === id || ticket.requesterPersonId === id,
    q: (ticket, q) => new RegExp(`\\b${q}`, 'i').test(words(ticket)),
  };

  test('any mix of filters, sort and page size lists exactly the tickets that the reader can open, in order', async () => {
    const choices = {
      scope: fc.constantFrom('worked', 'asked'),
      status: fc.subarray(STATUSES, { minLength: 1 }),
      priority: fc.subarray(PRIORITIES, { minLength: 1 }),
      queueId: fc.constantFrom(...Object.values(desk.queueIds)),
      assigneeId: fc.constantFrom('none', desk.userIds.technician, desk.userIds.approver),
      overdue: fc.constant(true),
      location: fc.constantFrom('Room 12', 'Front office'),
      assetId: fc.constant(everything.find(({ assetId }) => assetId).assetId),
      personId: fc.constantFrom(await personOf('approver'), await personOf('requester2')),
      q: fc.constantFrom('th', 's', 'spare', 'lapt', 'room'),
    };
    const filters = fc
      .subarray(Object.keys(choices), { maxLength: 3 })
      .chain((names) => fc.record(Object.fromEntries(names.map((name) => [name, choices[name]]))));
    const cases = [fc.constantFrom(...READERS), filters, fc.constantFrom(...TICKET_SORTS), fc.constantFrom(3, 11, 50)];
    await fc.assert(
      fc.asyncProperty(...cases, async (who, filter, sort, limit) => {
        const asksOnly = filter.scope ? filter.scope === 'asked' : ['requester', 'approver'].includes(who);
        const asListed = visible[who].map((one) => ({
          ...one,
          status: (asksOnly && one.originalStatus) || one.status,
        }));
        const matching = asListed.filter((ticket) =>
          Object.entries(filter).every(([name, value]) => TESTS[name](ticket, value, who)),
        );
        const expected = sortBy(matching, ORDERS[filter.q ? 'newest' : sort]);
        const listed = await list(who, { ...filter, sort, limit });
        expect(listed.map(({ number }) => number)).toEqual(expected.map(({ number }) => number));
      }),
      { seed: 3, numRuns: 300 },
    );
  });

  test.each(READERS)('every count for %s is the length of its list', async (who) => {
    const { views, queues } = (await desk.as(who).get('/ticket-counts')).body;
    const status = ACTIVE_STATUSES.join();
    for (const [view, count] of Object.entries(views)) expect(await list(who, { view, status })).toHaveLength(count);
    for (const { id, count } of queues) expect(await list(who, { queueId: id, status })).toHaveLength(count);
  });

  test('a cursor that the list did not give out is refused', async () => {
    expect((await desk.as('technician').get('/tickets?cursor=MTI')).body.errors).toHaveProperty('cursor');
  });

  test('locations come from assets, staff and tickets, in natural order', async () => {
    await open({ location: 'Room 3 (Cafétéria)' });
    const suggest = async (who, q) => (await desk.as(who).get(`/ticket-locations?q=${q}`)).body.items;
    expect((await suggest('technician', 'room')).filter((name) => name.startsWith('Room')).slice(0, 3)).toEqual([
      'Room 3 (Cafétéria)',
      'Room 12',
      'Room 108',
    ]);
    expect(await suggest('requester2', 'cafeteria')).toEqual(['Cafeteria']);
  });

  test('requesters are found by name or email, with their location', async () => {
    const suggest = async (who, q) => (await desk.as(who).get(`/requesters?q=${encodeURIComponent(q)}`)).body.items;
    for (const q of ['ÓRTIZ mar', 'requester2@']) expect(await suggest('technician', q)).toHaveLength(1);
    expect(await suggest('technician', 'marisol')).toMatchObject([{ id: desk.userIds.requester, location: 'Room 12' }]);
    expect(await suggest('admin@other.example', 'marisol')).toEqual([]);
  });
});

describe('search', () => {
  let ticket;
  beforeAll(async () => {
    ticket = await open({ subject: 'Søren’s café kiosk', description: 'Tag Z-9917, in the Übungsraum. Проектор 教室' });
    await say('technician', ticket.id, 'José Núñez will\ncollect it');
  });

  test.each([
    'SOREN',
    'cafe kio',
    'z-9917',
    'ubungsraum',
    'jose nunez',
    'kiosk collect',
    'ПРОЕК',
    '教室',
    'ub',
    '"kiosk" (cafe)*',
    "kiosk' & !cafe:*",
  ])('finds %s', async (q) => expect(await finds('requester', q, ticket.id)).toBe(true));

  test.each(['kio cafe', 'kiosk OR zebra', 'iosk', '***', '%', 'NEAR(kiosk cafe)'])('does not find %s', async (q) =>
    expect(await finds('requester', q, ticket.id)).toBe(false),
  );

  test('a number gives that ticket first and once, and with # gives it alone', async () => {
    const { id, number } = ticket;
    await say('technician', id, `This is ${number}`);
    const mention = await open({ description: `Same as ${number}` });
    const ids = async (q) => (await list('technician', { q, limit: 1 })).map((found) => found.id);
    expect([await ids(`${number}`), await ids(`#${number}`)]).toEqual([[id, mention.id], [id]]);
    expect(await list('requester2', { q: `#${number}` })).toEqual([]);
  });

  test('a prefix with many completions still finds them all', async () => {
    const { id } = await open({
      description: Array.from(
        { length: 40 },
        (_, index) => `xylo${'n'.repeat(index % 8)}${'k'.repeat(index / 8)}`,
      ).join(' '),
    });
    const last = await open({ description: 'xylozzz' });
    expect((await list('technician', { q: 'xylo' })).map((found) => found.id)).toEqual([last.id, id]);
  });

  test('a huge thread and a word without end are indexed without an error', async () => {
    const { id } = await open({ description: 'y'.repeat(20_000) });
    for (let part = 0; part < 8; part++) {
      const body = Array.from({ length: 2500 }, (_, index) => `语${part}x${index}`).join(' ');
      expect((await say('technician', id, body)).status).toBe(201);
    }
    expect(await finds('technician', 'y'.repeat(200), id)).toBe(true);
  });

  test('each workspace finds only its own, before and after the index is rebuilt', async () => {
    const theirs = await open({ subject: 'Kiosk' }, 'admin@other.example');
    const results = async () => [
      await list('admin', { q: 'kiosk' }),
      await list('admin@other.example', { q: 'kiosk' }),
    ];
    expect(await results()).toMatchObject([[{ id: ticket.id }], [{ id: theirs.id }]]);
    await rebuildTicketSearch(desk.platform.db, desk.platform.dialect);
    expect(await results()).toMatchObject([[{ id: ticket.id }], [{ id: theirs.id }]]);
  });
});
