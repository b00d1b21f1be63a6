import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

let desk, admin, ids, it, facilities;
const made = async (path, body) => (await admin.post(path, body)).body.id;
beforeAll(async () => {
  desk = await startTestServer();
  admin = desk.as('admin');
  ({ 'IT Support': it, Facilities: facilities } = desk.queueIds);
  ids = {
    ...desk.userIds,
    north: await made('/schools', { name: 'North' }),
    south: await made('/schools', { name: 'South' }),
    robots: await made('/categories', { name: 'Robots', kind: 'it' }),
    gutters: await made('/categories', { name: 'Gutters', kind: 'facilities' }),
  };
});
afterAll(() => desk.close());

const setRules = (...items) => admin.put('/routing-rules', { items });
const report = async (fields = {}, who = 'requester') =>
  (await desk.as(who).post('/tickets', { subject: 'Broken', ...fields })).body;
const away = (who, body, by = who) => desk.as(by).put(`/users/${ids[who]}/away`, { until: '2999-01-01', ...body });
const newsOf = async (who, { id }) =>
  (await desk.as(who).get('/notifications')).body.items.filter(({ recordId }) => recordId === id);

describe('a new ticket', () => {
  beforeAll(() =>
    setRules(
      { schoolId: ids.north, categoryId: ids.robots, queueId: it, assigneeId: ids.technician2, priority: 'high' },
      { schoolId: ids.north, kind: 'it', queueId: desk.queueIds['Summer Projects'], priority: 'low' },
      { categoryId: ids.gutters, queueId: facilities, assigneeId: ids.technician },
    ),
  );
  beforeEach(async () => {
    for (const who of ['technician', 'technician2']) await admin.delete(`/users/${ids[who]}/away`);
  });
  const robots = (fields?) => report({ schoolId: ids.north, categoryId: ids.robots, ...fields });

  test('follows the first rule that holds, opens with its assignee, and tells its workers which', async () => {
    const ticket = await robots();
    expect(ticket).toMatchObject({ queueId: it, assigneeId: ids.technician2, status: 'open', priority: 'high' });
    const { statusChanges } = (await admin.get(`/tickets/${ticket.id}`)).body;
    expect(statusChanges[0]).toMatchObject({ field: 'queue', rule: '1 (North, Robots)', byId: null });
    expect(ticket.statusChanges[0]).toMatchObject({ field: 'queue', toName: 'IT Support', rule: null });
    expect(
      [await newsOf('technician2', ticket), await newsOf('technician', ticket)].map((news) => news.length),
    ).toEqual([1, 0]);
  });

  test('has the higher of a given priority and the rule’s, and the rule’s when none is given', async () => {
    const low = { schoolId: ids.north, kind: 'it' };
    const tickets = [await robots({ priority: 'urgent' }), await robots({ priority: 'low' }), await report(low)];
    expect(tickets.map(({ priority }) => priority)).toEqual(['urgent', 'high', 'low']);
  });

  test('goes by its kind when no rule holds, as the trial says', async () => {
    const facts = { schoolId: ids.south, categoryId: ids.robots };
    expect(await report(facts)).toMatchObject({ queueId: it, assigneeId: null, priority: 'normal', statusChanges: [] });
    const trial = async (query) => (await admin.get(`/routing-trial?${new URLSearchParams(query)}`)).body;
    expect(await trial(facts)).toMatchObject({ ruleNumber: null, queueId: it });
    expect(await trial({ ...facts, schoolId: ids.north })).toMatchObject({
      ruleNumber: 1,
      assigneeId: ids.technician2,
    });
  });

  test('of no kind, as a mail is, follows the rules for the first queue’s kind unless a dispatch queue takes it', async () => {
    expect((await report({ schoolId: ids.north })).queueId).toBe(desk.queueIds['Summer Projects']);
    const frontDesk = await made('/queues', { name: 'Front desk', kind: 'dispatch' });
    expect((await admin.get(`/routing-trial?schoolId=${ids.north}`)).body.queueId).toBe(frontDesk);
    await admin.delete(`/queues/${frontDesk}`);
  });

  test('skips the rules when it names its queue or follows another', async () => {
    const named = await robots({ queueId: facilities });
    for (const ticket of [named, await robots({ followUpOfId: named.id })]) {
      expect(ticket).toMatchObject({ queueId: facilities, assigneeId: null, priority: 'normal' });
    }
  });

  test('stays unassigned by a rule whose assignee cannot work it, which is flagged', async () => {
    await away('technician', { coverId: ids.facilities });
    expect(await report({ categoryId: ids.gutters })).toMatchObject({
      queueId: facilities,
      assigneeId: null,
      status: 'new',
    });
    expect((await admin.get('/routing-rules')).body.items.map((rule) => rule.assigneeUnable)).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('goes to the cover of someone away, and to nobody when the cover is away too', async () => {
    await away('technician2', { coverId: ids.technician });
    expect((await robots()).assigneeId).toBe(ids.technician);
    await away('technician', { coverId: ids.dispatcher }, 'admin');
    expect((await robots()).assigneeId).toBeNull();
    await desk.platform.db.updateTable('absences').set({ until: '2020-01-01' }).execute();
    expect((await robots()).assigneeId).toBe(ids.technician2);
  });

  test('is handed over on request: to the cover who can work it, or else to its queue', async () => {
    const ticket = await robots();
    const holder = async () => (await admin.get(`/tickets/${ticket.id}`)).body.assigneeId;
    await away('technician2', { coverId: ids.technician });
    expect(await holder()).toBe(ids.technician2);
    await away('technician2', { coverId: ids.technician, handOver: true });
    expect(await holder()).toBe(ids.technician);
    await away('technician', { coverId: ids.facilities, handOver: true });
    expect(await holder()).toBeNull();
  });

  test('keeps its queue from being retired', async () => {
    await setRules({ queueId: await made('/queues', { name: 'Annex', kind: 'it' }) });
    const [{ queueId }] = (await admin.get('/routing-rules')).body.items;
    expect((await admin.delete(`/queues/${queueId}`)).body.detail).toMatch(/rule 1/);
  });
});

test('bad rules are refused by their place, and change nothing', async () => {
  const { body: before } = await setRules({ queueId: it });
  const foreign = (await desk.as('admin@other.example').post('/schools', { name: 'Elsewhere' })).body.id;
  const retired = await made('/categories', { name: 'Faxes', kind: 'it' });
  await admin.patch(`/categories/${retired}`, { retired: true });
  const bad = {
    schoolId: { schoolId: foreign },
    categoryId: { categoryId: retired },
    assigneeId: { assigneeId: (await desk.as('admin@other.example').get('/me')).body.user.id },
    kind: { categoryId: ids.robots, kind: 'facilities' },
  };
  for (const [field, rule] of Object.entries(bad)) {
    expect(Object.keys((await setRules({ queueId: it }, { queueId: it, ...rule })).body.errors)).toEqual([
      `items.1.${field}`,
    ]);
  }
  expect((await admin.get('/routing-rules')).body).toEqual(before);
});

test('a table that changed since it was read is a conflict, and 500 rules fit', async () => {
  const { version } = (await setRules({ queueId: it })).body;
  const full = {
    schoolId: ids.north,
    categoryId: ids.robots,
    kind: 'it',
    queueId: it,
    assigneeId: ids.technician,
    priority: 'low',
  };
  const many = await setRules(...Array.from({ length: 500 }, () => ({ ...full, id: crypto.randomUUID() })));
  expect(many.body.items).toHaveLength(500);
  expect((await admin.put('/routing-rules', { items: [], seenVersion: version })).status).toBe(409);
});

test('an absence is set by its user or an admin, for today or later, and hidden from teachers', async () => {
  const refused = [
    await away('technician', {}, 'dispatcher'),
    await away('technician', { until: '2020-01-01' }),
    await away('technician', { coverId: ids.technician }),
  ];
  expect(refused.map(({ status }) => status)).toEqual([403, 400, 400]);
  await away('technician', {});
  const seenBy = async (who) => (await desk.as(who).get('/absences')).body.items.map(({ userId }) => userId);
  expect([await seenBy('facilities'), await seenBy('requester')]).toEqual([
    expect.arrayContaining([ids.technician]),
    [],
  ]);
});
