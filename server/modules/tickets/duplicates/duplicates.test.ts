import { expect, test } from 'vitest';
import { byDesk } from '../../../platform/change';
import { ticketDesk } from '../../../testing/tickets';
import { closeDueTickets } from '../closing';

const { desk, open, insert, read, set, say, bring, list, finds, inbox, personOf } = ticketDesk();

const attach = (id, duplicateOfId, who = 'technician') => set(who, id, 'status', 'resolved', { duplicateOfId });
const share = (id, body, who = 'technician', more = {}) =>
  desk.as(who).post(`/tickets/${id}/messages`, { body, toDuplicates: true, ...more });
const lists = async (who, query, { id }) => (await list(who, query)).some((ticket) => ticket.id === id);
const bodies = async ({ id }, who) => (await read(id, who)).messages.map(({ body }) => body);
const closeInDays = (days) => desk.act('admin', -days * 24 * 60, (change) => closeDueTickets(byDesk(change)));

/** Marisol's ticket, which Robin works, and Jordan's, which Taylor has attached to it. */
async function outage() {
  const original = await open({ subject: 'Aardvark down' });
  await set('technician2', original.id, 'assignee', desk.userIds.technician2);
  const copy = await open({ subject: 'Zebra offline' }, 'requester2');
  return { original, copy, answer: (await attach(copy.id, original.id)).body };
}

test('a new report is taken and attached, leaves the working lists, and stays open for its requester', async () => {
  const { original, copy, answer } = await outage();
  expect(answer).toMatchObject({
    status: 'resolved',
    originalStatus: 'open',
    assigneeName: 'Taylor Kim',
    links: [{ kind: 'duplicateOf', id: original.id }],
  });
  expect(await read(original.id)).toMatchObject({ duplicateCount: 1, links: [{ kind: 'duplicate', id: copy.id }] });
  const status = 'new,open,pending';
  for (const query of [{ view: 'mine' }, { status }]) expect(await lists('technician', query, copy)).toBe(false);
  for (const query of [{ view: 'mine' }, { status }, { scope: 'asked', status, q: 'zebra' }, { sort: 'status' }])
    expect(await lists('requester2', query, copy)).toBe(true);
  expect((await desk.as('requester2').get('/ticket-counts')).body.views).toMatchObject({ mine: 1, asked: 1 });

  await set('technician', original.id, 'status', 'pending');
  expect((await read(copy.id, 'requester2')).originalStatus).toBe('pending');
  await set('technician2', original.id, 'status', 'resolved');
  expect(await lists('requester2', { view: 'mine' }, copy)).toBe(false);
  expect((await inbox('requester2', copy.id)).toSorted()).toEqual([
    `#${copy.number} was already reported. You will hear when it is fixed`,
    `Robin Ames set #${copy.number} to resolved`,
  ]);
  expect(await inbox('technician', copy.id)).toEqual([`New ticket #${copy.number} in IT Support`]);

  await say('requester2', copy.id, 'Still broken here');
  expect(await read(copy.id)).toMatchObject({ status: 'open', isDuplicate: false, links: [] });
});

test('a duplicate leads to its original, brings its own duplicates, and never makes a circle', async () => {
  const { original, copy } = await outage();
  const [third, earlier] = [await open(), await open()];
  expect((await attach(third.id, copy.id)).body.links).toMatchObject([{ id: original.id }]);
  for (const { id } of [original, copy, await open({ kind: 'facilities' })])
    expect((await attach(original.id, id)).body.errors).toHaveProperty('duplicateOfId');
  await attach(original.id, earlier.id);
  expect((await read(earlier.id)).duplicateCount).toBe(3);
  expect(await read(copy.id)).toMatchObject({ originalStatus: 'new', links: [{ id: earlier.id }] });
  expect(await inbox('requester2', copy.id)).toHaveLength(1);
});

test('a duplicate closes with its original and no sooner, and one of a closed ticket is plainly resolved', async () => {
  const { original, copy } = await outage();
  await closeInDays(30);
  expect((await read(copy.id)).status).toBe('resolved');
  await set('technician', original.id, 'status', 'resolved');
  await closeInDays(8);
  expect((await read(copy.id)).status).toBe('closed');
  const late = await open();
  expect((await attach(late.id, original.id)).body).toMatchObject({ status: 'resolved', originalStatus: null });
  expect(await inbox('requester', late.id)).toEqual([`Taylor Kim set #${late.number} to resolved`]);
});

test('a shared reply is each requester’s own, and tells none of them of another', async () => {
  const { original, copy } = await outage();
  await share(original.id, 'Hi {name}, the switch is on its way', 'technician2');
  await say('technician2', original.id, 'Only for you');
  await say('requester', original.id, 'Thanks');
  expect((await bodies(original, 'requester'))[0]).toBe('Hi Marisol Ortiz, the switch is on its way');
  expect(await bodies(copy, 'requester2')).toEqual(['Hi Jordan Wu, the switch is on its way']);
  expect(await inbox('requester2', copy.id)).toContain(`Robin Ames replied on #${copy.number}`);
  expect(await inbox('technician', copy.id)).toHaveLength(1);
  const seenBy = async (who, { id }) => JSON.stringify(await read(id, who));
  expect(await seenBy('requester2', copy)).not.toMatch(new RegExp(`${original.id}|Marisol|Aardvark`));
  expect(await seenBy('requester', original)).not.toMatch(new RegExp(`${copy.id}|Jordan|Zebra`));
  expect((await share(original.id, 'Me', 'requester')).status).toBe(403);
  expect((await share(original.id, 'Note', 'technician', { internal: true })).status).toBe(400);
});

test('a duplicate’s progress names nobody whose reply moved the original, and its followers hear as its requester', async () => {
  const { original, copy } = await outage();
  await desk.as('requester').put(`/tickets/${original.id}/followers/${desk.userIds.approver2}`);
  await desk.as('requester2').put(`/tickets/${copy.id}/followers/${desk.userIds.approver}`);
  for (const who of ['requester', 'approver2']) {
    await set('technician2', original.id, 'status', 'pending');
    await say(who, original.id, 'Still down');
  }
  await share(original.id, 'Fixed');
  const others = new RegExp(`Marisol|Helen|Still down|${desk.userIds.requester}|${desk.userIds.approver2}`);
  for (const who of ['requester2', 'approver']) {
    expect(JSON.stringify(await read(copy.id, who))).not.toMatch(others);
    expect(await inbox(who, copy.id)).toContain(`Taylor Kim replied on #${copy.number}`);
  }
  expect(JSON.stringify(await read(original.id, 'approver2'))).not.toMatch(/Jordan|Priya|Zebra/);

  await set('technician', copy.id, 'requester', desk.userIds.approver);
  await share(original.id, 'Hi {name}');
  expect(await bodies(copy, 'approver')).toEqual(['Fixed', 'Hi Priya Raman']);
  expect((await desk.as('requester2').get(`/tickets/${copy.id}`)).status).toBe(404);
  expect((await share(copy.id, 'To nobody else')).body.sharedId).toBeNull();
});

test('a confidential duplicate leaves no trace on an original that the employee concerned works', async () => {
  const original = await bring((await open()).id, 'open');
  const secret = await insert({ hiddenFromPersonId: await personOf('technician') });
  await attach(secret.id, original.id, 'admin');
  await say('requester', secret.id, 'Any news?');
  expect((await share(original.id, 'On it')).body.sharedId).toBeNull();
  expect(await read(original.id, 'technician')).toMatchObject({ duplicateCount: 0, links: [] });
  expect((await inbox('technician', original.id)).join()).not.toContain('duplicate');
});

test('a shared reply is taken back everywhere, from any copy, even after a detachment', async () => {
  const { original, copy } = await outage();
  const first = (await share(original.id, 'The password is quokka')).body;
  await share(original.id, 'Or else wombat');
  await desk.as('requester2').post(`/tickets/${copy.id}/detach`);
  await desk.as('technician').post(`/tickets/${original.id}/messages/${first.id}/make-internal`);
  expect(await bodies(copy, 'requester2')).toEqual(['Or else wombat']);
  await desk.as('admin').delete(`/tickets/${copy.id}/messages/${(await read(copy.id)).messages[1].id}`);
  expect([await bodies(copy, 'requester2'), await bodies(original, 'requester')]).toEqual([[], []]);
  for (const word of ['quokka', 'wombat']) expect(await finds('requester2', word, copy.id)).toBe(false);
  expect(await inbox('requester2', copy.id)).toHaveLength(1);
});

test('a reply on a duplicate reaches whoever works the original, and only detaching reopens it', async () => {
  const { original, copy } = await outage();
  await say('requester2', copy.id, 'The library too');
  expect(await read(copy.id)).toMatchObject({ status: 'resolved', originalStatus: 'open' });
  expect(await inbox('technician2', copy.id)).toContain(`Jordan Wu replied on #${copy.number}`);
  expect(await bodies(original, 'requester')).toEqual([]);

  const elsewhere = await open({ kind: 'facilities' }, 'requester2');
  await attach(elsewhere.id, original.id, 'dispatcher');
  await say('requester2', elsewhere.id, 'And the hall');
  expect(await inbox('dispatcher', elsewhere.id)).toContain(`Jordan Wu replied on #${elsewhere.number}`);
  expect(await inbox('technician2', original.id)).toContain(
    `A duplicate of #${original.number} in another queue has a reply`,
  );

  const detach = (who, { id }) => desk.as(who).post(`/tickets/${id}/detach`);
  expect((await detach('requester', copy)).status).toBe(404);
  expect((await detach('requester2', copy)).body).toMatchObject({ status: 'open', originalStatus: null });
  expect(await inbox('technician', copy.id)).toContain(`Jordan Wu set #${copy.number} to open`);
  expect((await detach('requester', await bring((await open()).id, 'resolved'))).body.status).toBe('resolved');
});

test('the board shows a typed title alone, and “Me too” files one quiet duplicate a person', async () => {
  const { id } = await open({ subject: 'Aardvark down', description: 'Ask Marisol' });
  const board = async (who) => (await desk.as(who).get('/outages')).body.items;
  const meToo = () => open({ subject: 'No Wi-Fi', outageId: id }, 'requester2');
  expect((await set('requester', id, 'boardTitle', 'Mine')).status).toBe(403);
  await set('technician', id, 'boardTitle', 'No Wi-Fi');
  expect(await board('requester2')).toEqual([{ id, title: 'No Wi-Fi', since: expect.any(String), ticketId: null }]);
  expect(await board('admin@other.example')).toEqual([]);

  const copy = await meToo();
  expect(copy).toMatchObject({ status: 'resolved', originalStatus: 'new', subject: 'No Wi-Fi', description: '' });
  expect(await inbox('technician', copy.id)).toEqual([]);
  expect([(await meToo()).id, (await board('requester2'))[0].ticketId]).toEqual([copy.id, copy.id]);

  await bring(id, 'resolved');
  expect(await board('requester2')).toEqual([]);
  expect(await meToo()).toMatchObject({ status: 'new', isDuplicate: false });
  const secret = await insert({ hiddenFromPersonId: await personOf('requester2') });
  const formData = { item: 'Headset', quantity: 1, reason: 'Tutoring' };
  const request = (await desk.as('requester').post('/requests', { type: 'equipment', formData })).body;
  const approved = await desk.as('admin').post(`/requests/${request.id}/decision`, { decision: 'approved' });
  const { linkedTicketId } = approved.body;
  for (const unfitId of [id, secret.id, linkedTicketId, (await open({ followUpOfId: linkedTicketId })).id])
    expect((await set('technician', unfitId, 'boardTitle', 'Down')).body.errors).toHaveProperty('to');
});
