import { randomUUID } from 'node:crypto';
import { isEqual } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { CAST } from '../../../server/demo/cast';
import { EQUIPMENT, startRequestDesk } from '../../../server/modules/requests/testing';
import { isOutdated } from './outdatedBy';

// Holds three things together: the SQL that says who sees a record, who the server tells of a write, and the app's
// table of what an update outdates. A new way to see a record, or a new write, joins by a step in a story below.

const LISTS = [
  ...['mine', 'asked', 'all', 'unassigned'].map((view) => ({ endpoint: 'GET /tickets', query: { view } })),
  ...['mine', 'awaiting', 'all'].map((view) => ({ endpoint: 'GET /requests', query: { view } })),
  ...['ticket-counts', 'request-counts', 'notification-count', 'notifications', 'timer', 'queues', 'articles'].map(
    (path) => ({ endpoint: `GET /${path}` }),
  ),
];
const USERS = Object.keys(CAST).filter((who) => who !== 'technician2');

let desk;
beforeAll(async () => void (desk = await startRequestDesk()));
afterAll(() => desk.close());

/** Gives `step`, which makes a write and compares what each user can read with what their poll says. */
async function watch(records, more = []) {
  const details = Object.entries(records).map(([kind, id]) => ({ endpoint: `GET /${kind}/:id`, params: { id } }));
  const reads = [...details, ...LISTS, ...more];
  async function look(who, since = '') {
    const poll = (await desk.as(who).get(`/updates?since=${since}`)).body;
    const answers = [];
    for (const { endpoint, params, query } of reads) {
      const { status, body } = await desk
        .as(who)
        .get(`${endpoint.slice(4).replace(':id', params?.id)}?${new URLSearchParams(query)}`);
      answers.push(status === 200 ? body : undefined);
    }
    return { ...poll, answers };
  }
  const seen = new Map();
  for (const who of USERS) seen.set(who, await look(who));

  return async function step(name, write) {
    const answer = await write();
    expect(answer?.status, name).not.toBeOneOf([400, 403, 404, 409]);
    for (const [who, before] of seen) {
      const now = await look(who, before.cursor);
      seen.set(who, now);
      const about = `${name}, for ${who}`;
      const changed = reads.filter((_, at) => !isEqual(before.answers[at], now.answers[at]));
      const missed = changed.filter((read) => {
        const lostSight = now.updates.some(({ withdrawn }) => withdrawn) && !now.answers[reads.indexOf(read)];
        return !lostSight && !isOutdated(now.updates, read, before.answers[reads.indexOf(read)]);
      });
      expect(missed, about).toEqual([]);
      if (changed.length === 0) expect([now.cursor, now.updates], about).toEqual([before.cursor, []]);
      details.forEach(({ params: { id } }, at) => {
        const told = now.updates.filter((update) => update.id === id).map(({ withdrawn }) => Boolean(withdrawn));
        if (!now.answers[at]) expect(told, about).toEqual(before.answers[at] ? [true] : []);
      });
    }
    return answer;
  };
}

test('through a ticket’s life, everyone hears of what they can see and of nothing else', async () => {
  const id = randomUUID();
  const step = await watch({ tickets: id });
  const post = (who, path, body) => () => desk.post(who, `/tickets/${id}/${path}`, body);
  const set = (who, field, to) => post(who, 'status-changes', { field, to });

  await step('opening', () => desk.post('requester', '/tickets', { id, subject: 'Cracked screen' }));
  const note = await step('a note', post('technician', 'messages', { body: 'Dropped', internal: true }));
  await step('removing it', () => desk.as('admin').delete(`/tickets/${id}/messages/${note.id}`));
  await step('taking it', set('technician', 'assignee', desk.userIds.technician));
  const reply = await step('a reply', post('technician', 'messages', { body: 'On my way', internal: false }));
  await step('making that internal', post('technician', `messages/${reply.id}/make-internal`));
  const follower = `/tickets/${id}/followers/${desk.userIds.approver}`;
  await step('adding a follower', () => desk.as('requester').put(follower));
  await step('the follower’s reply', post('approver', 'messages', { body: 'Mine too' }));
  await step('no longer following', () => desk.as('approver').delete(follower));
  await step('another requester', set('technician', 'requester', desk.userIds.requester2));
  await step('logging time', post('technician', 'time-entries', { minutes: 5 }));
  await step('adding a step', post('technician', 'steps', { label: 'Order the glass' }));
  await step('starting a timer', post('technician', 'timer', {}));
  await step('a move', set('dispatcher', 'queue', desk.queueIds.Facilities));
  await step('reading the inbox', () => desk.post('facilities', '/notifications/read', {}));
  await step('resolving', set('facilities', 'status', 'resolved'));
}, 60_000);

test('a ticket follows its duplicate and its asset, and a queue’s list its own tickets', async () => {
  const [id, twin, assetId] = [randomUUID(), randomUUID(), randomUUID()];
  const { Facilities } = desk.queueIds;
  await desk.post('admin', '/assets', { id: assetId, tag: 'AGREE-1', name: 'Laptop' });
  await desk.post('admin', '/tickets', { id, subject: 'No sound', assetId });
  await desk.post('requester', '/tickets', { id: twin, subject: 'Silent' });
  const step = await watch({ tickets: id }, [
    { endpoint: 'GET /tickets', query: { queueId: Facilities } },
    { endpoint: 'GET /assets/:id', params: { id: assetId } },
    { endpoint: 'GET /outages' },
  ]);
  const set = (change) => () => desk.post('admin', `/tickets/${twin}/status-changes`, change);

  await step('renaming the asset', () => desk.administer(`/assets/${assetId}`, { name: 'Tablet' }));
  await step('taking its twin', set({ field: 'assignee', to: desk.userIds.admin }));
  await step('marking a duplicate', set({ field: 'status', to: 'resolved', duplicateOfId: id }));
  await step('moving that', set({ field: 'queue', to: Facilities }));
  await step(
    'moving it back',
    set({ field: 'queue', to: (await desk.as('admin').get(`/tickets/${id}`)).body.queueId }),
  );
  const onOriginal = (path, body) => () => desk.post('admin', `/tickets/${id}/${path}`, body);
  await step('posting the outage', onOriginal('status-changes', { field: 'boardTitle', to: 'No sound' }));
  await step('me too', () => desk.post('requester2', '/tickets', { subject: 'No sound', outageId: id }));
  await step('a shared reply', onOriginal('messages', { body: 'Soon', toDuplicates: true }));
  await step('detaching it', () => desk.post('requester', `/tickets/${twin}/detach`));
  await step('resolving the original', onOriginal('status-changes', { field: 'status', to: 'resolved' }));
}, 60_000);

test('a change in another queue outdates neither a queue’s list nor an open ticket', () => {
  const news = [
    { topic: 'tickets', id: 'other' },
    { topic: 'ticketLists', id: 'facilities' },
  ];
  expect(isOutdated(news, { endpoint: 'GET /tickets', query: { queueId: 'it' } }, { items: [] })).toBe(false);
  expect(isOutdated(news, { endpoint: 'GET /tickets/:id', params: { id: 'mine' } }, { id: 'mine' })).toBe(false);
});

test('the same holds for a request, also when it is kept from someone who works its queue', async () => {
  for (const form of [EQUIPMENT, await desk.departureOf('technician')]) {
    const id = randomUUID();
    const step = await watch({ requests: id });
    await step('submitting', () => desk.submit({ ...form, id }).then(() => undefined));
    await step('a comment', () => desk.post('requester', `/requests/${id}/comments`, { body: 'Soon, please' }));
    const { linkedTicketId } = await step('approving', () => desk.approve(id));
    const to = desk.queueIds.Facilities;
    await step('a step', () => desk.post('dispatcher', `/tickets/${linkedTicketId}/steps`, { label: 'Label it' }));
    await step('moving its ticket', () => desk.setTicket('dispatcher', linkedTicketId, { field: 'queue', to }));
    await step('taking that', () => desk.take(linkedTicketId, 'facilities'));
    const reply = () => desk.post('facilities', `/tickets/${linkedTicketId}/messages`, { body: 'Which room?' });
    await step('a reply', reply);
    await step('waiting', () => desk.setTicket('facilities', linkedTicketId, { field: 'status', to: 'pending' }));
    await step('the answer', () => desk.post('requester', `/requests/${id}/comments`, { body: '12' }));
  }
}, 60_000);

test('and for an article, which only editors see as a draft', async () => {
  const id = randomUUID();
  const step = await watch({ articles: id });
  const draft = { id, title: 'Wi-Fi', bodyMarkdown: 'Join Staff.', tags: [], published: false };
  await step('a draft', () => desk.post('admin', '/articles', draft));
  for (const published of [true, false])
    await step('publishing', () => desk.administer(`/articles/${id}`, { published }));
}, 60_000);
