import { afterAll, beforeAll, expect, test } from 'vitest';
import { startRequestDesk } from './testing';

let desk, it, facilities;
const WORKFLOW = '/request-workflows/employee_change';

beforeAll(async () => {
  desk = await startRequestDesk();
  const { items } = await desk.get('admin', '/queues');
  [it, facilities] = ['it', 'facilities'].map((kind) => items.find((queue) => queue.kind === kind).id);
  const otherWork = [
    { queueId: facilities, kinds: ['hire'], steps: ['Cut keys'] },
    { queueId: facilities, kinds: ['departure'], steps: ['Collect keys'] },
  ];
  await desk.administer(WORKFLOW, { otherWork });
});
afterAll(() => desk.close());

const read = (id, who = 'requester') => desk.get(who, `/requests/${id}`);
async function approved(request) {
  const { id, tickets } = await desk.approve((await desk.submit(request)).id);
  return { id, first: tickets[0].id, second: tickets[1]?.id };
}
const reply = (who, ticketId, body, internal = false) =>
  desk.post(who, `/tickets/${ticketId}/messages`, { body, internal });

test('each queue gets its own ticket, and the request is fulfilled when all are resolved', async () => {
  const { id, first, second } = await approved(desk.hire());
  const partsFor = async (who) => (await read(id, who)).tickets.map((part) => part.id);
  for (const who of ['requester', 'approver']) expect(await partsFor(who)).toEqual([first, second]);
  expect(await partsFor('technician')).toEqual([first]);
  const theirs = await read(id, 'facilities');
  expect(JSON.stringify(theirs)).not.toContain(first);
  expect(theirs).toMatchObject({ linkedTicketId: second, steps: [{ label: 'Cut keys' }], canWork: true });
  expect(await desk.listed('facilities', 'all')).toContain(id);
  const tick = async (who) =>
    (await desk.as(who).put(`/requests/${id}/steps/${theirs.steps[0].id}`, { done: true })).status;
  expect([await tick('technician'), await tick('facilities')]).toEqual([404, 200]);

  await desk.take(second, 'facilities');
  await desk.take(first);
  await desk.resolve(first);
  expect(await read(id, 'technician')).toMatchObject({
    status: 'in_progress',
    carriedOut: null,
    canChangeRecord: true,
  });
  await desk.resolve(second, { carriedOut: false, note: 'No blanks left' }, 'facilities');
  const outcome = { carriedOut: false, partlyCarriedOut: true, outcomeNote: 'Facilities: No blanks left' };
  expect(await read(id)).toMatchObject({ status: 'fulfilled', ...outcome });
  const forIt = [await read(id, 'technician'), await desk.get('technician', '/requests?view=all')];
  expect(JSON.stringify(forIt)).not.toContain('No blanks left');
  expect((await read(id, 'facilities')).tickets[0].outcome.note).toBe('No blanks left');
  for (const who of ['requester', 'facilities', 'approver', 'admin']) {
    expect(await desk.listed(who, 'all&carriedOut=false')).toEqual([id]);
    expect(await desk.listed(who, 'all&status=fulfilled&carriedOut=true')).toEqual([]);
  }

  await desk.setTicket('facilities', second, { field: 'status', to: 'open' });
  await desk.resolve(second, undefined, 'facilities');
  expect(await read(id)).toMatchObject({ carriedOut: true, partlyCarriedOut: false, outcomeNote: null });
  await desk.setTicket('admin', second, { field: 'queue', to: it });
  expect(await desk.listed('facilities', 'all')).not.toContain(id);
});

test("a kind opens only its own work, and a leaver's secrecy covers every ticket", async () => {
  const personId = await desk.personIdOf('facilities');
  const leave = await desk.departureOf('facilities');
  expect((await approved({ ...leave, formData: { ...leave.formData, changeKind: 'leave' } })).second).toBeUndefined();
  const { id, second } = await approved(leave);
  for (const path of [`/requests/${id}`, `/tickets/${second}`]) {
    expect((await desk.as('facilities').get(path)).status).toBe(404);
  }
  expect(await desk.get('admin', `/tickets/${second}`)).toMatchObject({
    hiddenFrom: [personId],
    assigneeId: desk.userIds.approver,
    steps: [{ label: 'Collect keys' }],
  });
  expect((await desk.get('requester', `/tickets/${second}`)).hiddenFrom).toBeUndefined();
});

test('the request shows replies to those who may open their ticket, and an answer reaches the one that asked', async () => {
  const { id, first, second } = await approved(desk.hire());
  await reply('technician', first, 'The password is Tulip7. Wired or wireless?');
  await reply('technician', first, 'Out of docks', true);
  await desk.setTicket('technician', first, { field: 'status', to: 'pending' });
  await reply('facilities', second, 'Which door?');
  const asked = await read(id);
  expect(asked).toMatchObject({ awaitsAnswer: true, tickets: [{ awaitsAnswer: true }, { awaitsAnswer: false }] });
  expect(asked.tickets.map(({ replies }) => replies.length)).toEqual([1, 1]);

  const say = (who, comment) => desk.as(who).post(`/requests/${id}/comments`, comment);
  const statusOfFirst = async () => (await read(id)).tickets[0].status;
  await say('requester', { body: 'Thanks for approving', ticketId: null });
  await say('approver', { body: 'You are welcome' });
  expect(await statusOfFirst()).toBe('pending');
  expect((await say('approver', { body: 'Hello', ticketId: first })).status).toBe(400);
  expect((await say('requester', { body: 'Wired. Tulip7 works.', ticketId: first })).status).toBe(201);
  expect(await statusOfFirst()).toBe('open');
  for (const who of ['approver', 'facilities']) expect(JSON.stringify(await read(id, who))).not.toContain('Tulip7');

  await desk.setTicket('facilities', second, { field: 'status', to: 'pending' });
  await say('requester', { body: 'The east door' });
  const { status, messages } = await desk.get('facilities', `/tickets/${second}`);
  expect([status, messages.at(-1).body]).toEqual(['open', 'The east door']);
  expect((await read(id)).awaitsAnswer).toBe(false);
});

test('a request goes to five queues at most, once each, and such a queue cannot be retired', async () => {
  const extra = [];
  for (const name of ['A', 'B', 'C', 'D', 'E'])
    extra.push({ queueId: (await desk.post('admin', '/queues', { name, kind: 'other' })).id });
  const save = async (body) => (await desk.as('admin').patch('/request-workflows/equipment', body)).status;
  for (const otherWork of [extra, [{ queueId: it }], [{ queueId: 'none' }], [{ ...extra[0], kinds: ['hire'] }]]) {
    expect(await save({ otherWork })).toBe(400);
  }
  expect(await save({ otherWork: extra.slice(0, 4) })).toBe(200);
  expect(await save(extra[0])).toBe(400);
  const retire = async ({ queueId }) => (await desk.as('admin').delete(`/queues/${queueId}`)).status;
  expect(await retire(extra[0])).toBe(409);
  expect(await retire(extra[4])).toBeLessThan(300);
});
