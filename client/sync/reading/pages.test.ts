import { QueryObserver } from '@tanstack/react-query';
import { delay, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { memoryStore, quiet } from '@/testing/outbox/fakes';
import { queryKeyOf } from './keys';
import { Reader } from './reader';
import { SavedData } from './savedData';

const PAGE = 50;
const SCREEN = 12;
const key = queryKeyOf({ endpoint: 'GET /tickets', paged: true });

/** A list that has been scrolled to its end, over a server that pages by rank. */
async function scrolledList(length: number) {
  const server = new Map(range(length).map((rank) => [`t${rank}`, { id: `t${rank}`, rank, subject: 'Projector' }]));
  const listed = () => sortBy([...server.values()], ['rank']);
  const get = vi.fn(async ({ query }) => {
    const rest = listed().filter(({ rank }) => !query?.cursor || rank > Number(query.cursor));
    const items = structuredClone(rest.slice(0, PAGE));
    return { items, nextCursor: rest.length > PAGE ? String(items.at(-1).rank) : null };
  });
  const store = memoryStore();
  const budget = { total: 1e6, entry: 1e6 };
  const saved = new SavedData({ store, budget, prefix: '', fits: () => true, allowed: () => true });
  const saves = vi.spyOn(saved, 'write');
  const reader = new Reader(get, saved);
  const observer = new QueryObserver(reader.client, reader.optionsOf(key, true));
  observer.subscribe(() => {});
  await quiet();
  const loadAll = async () => {
    while (observer.getCurrentResult().data.pages.at(-1).nextCursor) await reader.listOf(key).fetchNextPage();
  };
  await loadAll();

  async function requestsOf(act: () => unknown) {
    get.mockClear();
    await act();
    await delay(1).then(quiet);
    return get.mock.calls.length;
  }
  return {
    server,
    listed,
    reader,
    saves,
    loadAll,
    data: () => observer.getCurrentResult().data,
    rows: () => observer.getCurrentResult().data.pages.flatMap(({ items }) => items),
    scrollTo: (row: number) => requestsOf(() => reader.listOf(key).show({ first: row, last: row + SCREEN })),
    refresh: () => requestsOf(() => observer.refetch()),
  };
}

test.each([1000, 10_000])('a list of %i rows is saved four times, and refreshed in two requests', async (length) => {
  const list = await scrolledList(length);
  expect(list.saves).toHaveBeenCalledTimes(4);
  const row = length - 300;
  expect(await list.scrollTo(row)).toBe(0);
  for (const ticket of list.server.values()) ticket.subject = 'Changed';

  expect(await list.refresh()).toBe(2);
  const subjects = () => [0, 400, row].map((index) => list.rows()[index].subject);
  expect(subjects()).toEqual(['Projector', 'Projector', 'Changed']);
  expect(await list.scrollTo(400)).toBe(2);
  expect(subjects()).toEqual(['Projector', 'Changed', 'Changed']);
  expect(list.rows()).toHaveLength(length);
});

test('a list that does not say what it shows is refreshed whole', async () => {
  expect(await (await scrolledList(500)).refresh()).toBe(10);
});

test('a new first row leaves every other row the object it was, and no change leaves the list as it was', async () => {
  const list = await scrolledList(1000);
  await list.scrollTo(0);
  const before = list.rows();
  list.server.set('new', { id: 'new', rank: -1, subject: 'Door sticks' });
  await list.refresh();
  expect(list.rows().filter((row, index) => row !== before[index - 1])).toEqual([list.server.get('new')]);
  expect(list.rows()).toHaveLength(1001);

  const data = list.data();
  await list.refresh();
  expect(list.data()).toBe(data);
});

test('a change of access takes a lost record out of a page that is far from the screen', async () => {
  const list = await scrolledList(1000);
  await list.scrollTo(0);
  list.server.delete('t700');
  list.reader.listOf(key).refreshWholeNextTime();
  await list.refresh();
  expect(list.rows()).toEqual(list.listed());
});

test('however records come, go and move, the screen shows a stretch of the server’s list and no row twice', async () => {
  const step = fc.record({
    change: fc.constantFrom('add', 'remove', 'move'),
    at: fc.nat(799),
    count: fc.constantFrom(1, 3, 70),
    to: fc.nat(799),
    scroll: fc.nat(799),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
    const list = await scrolledList(800);
    let made = 0;
    const expectTrueAt = (row: number) => {
      const shown = list.rows().slice(row, row + SCREEN);
      const start = list.listed().findIndex(({ id }) => id === shown[0]?.id);
      expect(shown).toEqual(list.listed().slice(start, start + shown.length));
      expect(new Set(list.rows().map(({ id }) => id)).size).toBe(list.rows().length);
    };
    let row = 0;
    await list.scrollTo(row);
    for (const { change, at, count, to, scroll } of steps) {
      for (const ticket of list.listed().slice(at, at + count)) {
        const id = change === 'add' ? `made${made}` : ticket.id;
        if (change === 'remove') list.server.delete(id);
        else list.server.set(id, { ...ticket, id, rank: to + ++made / 1000 });
      }
      await list.refresh();
      expectTrueAt(row);
      await list.scrollTo((row = scroll));
      expectTrueAt(row);
    }
    for (row = 0; row < list.rows().length; row += PAGE) await list.scrollTo(row);
    await list.loadAll();
    expect(list.rows()).toEqual(list.listed());
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a page asked for during a refresh comes after it, and only once', async () => {
  const list = await scrolledList(100);
  for (const rank of range(100, 300)) list.server.set(`t${rank}`, { id: `t${rank}`, rank, subject: 'New' });
  const pages = list.reader.listOf(key);
  await Promise.all([list.refresh(), pages.fetchNextPage(), pages.fetchNextPage()]);
  expect(list.rows()).toEqual(list.listed().slice(0, 3 * PAGE));
});
