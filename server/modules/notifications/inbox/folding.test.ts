import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { ticketDesk } from '../../../testing/tickets';
import { removeOldItems } from './retention';

const { desk, insert, set, bring } = ticketDesk();

const DAY_MINUTES = 24 * 60;
const page = async (query = '', who = 'technician') => (await desk.as(who).get(`/notifications?${query}`)).body;
const titles = async (query, who) => (await page(query, who)).items.map(({ title }) => title);
const unread = async (who = 'technician') => (await desk.as(who).get('/notification-count')).body.unread;

async function report(count, fields = {}, minutesAgo = 0) {
  const tickets = [];
  while (tickets.length < count) tickets.push(await insert(fields, minutesAgo));
  return tickets;
}
const emptyInboxes = () => desk.platform.db.deleteFrom('notifications').execute();

test('a burst is one row that leads to its queue, and reading it reads its items alone', async () => {
  await emptyInboxes();
  const reported = await report(12);
  const urgent = await insert({ priority: 'urgent' });
  const [, burst] = (await page('fold=true&limit=5')).items;
  expect(await titles('fold=true&limit=5')).toEqual([
    `Urgent: New ticket #${urgent.number} in IT Support`,
    '12 new tickets in IT Support',
  ]);
  expect(burst.burst.queueId).toBe(desk.queueIds['IT Support']);
  expect(burst.burst.recordIds).toEqual(reported.map(({ id }) => id).reverse());
  expect(await titles()).toHaveLength(13);

  await insert();
  await desk.as('technician2').post('/notifications/read', { ids: burst.burst.ids });
  expect([await unread(), await unread('technician2')]).toEqual([14, 14]);
  await desk.as('technician').post('/notifications/read', { ids: burst.burst.ids });
  expect(await unread()).toBe(2);
  expect((await page('fold=true')).items.at(-1)).toMatchObject({ title: burst.title, read: true });
});

test('a burst follows its tickets as they move or turn urgent', async () => {
  await emptyInboxes();
  const [moved, raised] = await report(5);
  await set('dispatcher', moved.id, 'queue', desk.queueIds.Facilities);
  await set('dispatcher', raised.id, 'priority', 'urgent');
  expect(await titles('fold=true')).toEqual([
    '3 new tickets in IT Support',
    `Urgent: New ticket #${raised.number} in IT Support`,
  ]);
  await bring(raised.id, 'resolved');
  expect(await titles('fold=true')).toEqual(['4 new tickets in IT Support']);

  await set('dispatcher', moved.id, 'queue', desk.queueIds['IT Support']);
  expect(await titles('fold=true')).toEqual([
    `#${moved.number} was moved to IT Support`,
    '5 new tickets in IT Support',
  ]);
});

test('the count stops at 100, and finds a few items behind many that are out of sight', async () => {
  await emptyInboxes();
  await insert({ queueId: desk.queueIds.Facilities }, 60);
  const [{ id, ...item }] = await desk.platform.db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', desk.userIds.facilities)
    .execute();
  const copies = range(150).map((number) => ({ ...item, id: `${id}-${number}` }));
  await desk.platform.db.insertInto('notifications').values(copies).execute();
  await desk.platform.db
    .insertInto('notifications')
    .values(copies.map((copy) => ({ ...copy, id: `${copy.id}-t`, userId: desk.userIds.technician })))
    .execute();
  await report(2, {}, 120);
  expect([await unread('facilities'), await unread()]).toEqual([100, 2]);
});

test('read items go after 90 days, and the rest after a year', async () => {
  await emptyInboxes();
  const tickets = [];
  for (const days of [89, 91, 364, 366]) tickets.push(await insert({}, days * DAY_MINUTES));
  await desk.as('technician').post('/notifications/read', {});
  await desk.act('admin', 0, removeOldItems);
  const kept = async (who) => (await page('', who)).items.map(({ recordId }) => recordId);
  const ids = tickets.map(({ id }) => id);
  expect([await kept('technician'), await kept('technician2')]).toEqual([ids.slice(0, 1), ids.slice(0, 3)]);
});
