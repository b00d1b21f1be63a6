import { QueryObserver } from '@tanstack/react-query';
import { delay, range } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import { ApiError, OfflineError } from '@/common/api/errors';
import { memoryStore, quiet } from '@/testing/outbox/fakes';
import { queryKeyOf } from '../reading/keys';
import { Reader } from '../reading/reader';
import { SavedData } from '../reading/savedData';
import { Follower, REST_MS } from './follower';

afterEach(() => void vi.useRealTimers());

const ticket = (id) => queryKeyOf({ endpoint: 'GET /tickets/:id', params: { id } });
const list = (query) => queryKeyOf({ endpoint: 'GET /tickets', query, paged: true });
const COUNTS = queryKeyOf({ endpoint: 'GET /ticket-counts' });
const PERSON = queryKeyOf({ endpoint: 'GET /people/:id', params: { id: 'student' } });
const EVERYTHING = { topic: 'everything' };

/** An app that saved these answers in an earlier run. */
async function appThatSaved(keys) {
  const server = { tickets: new Map(['a', 'b'].map((id) => [id, { id, subject: `About ${id}` }])), down: false };
  const get = vi.fn(async ({ endpoint, params }) => {
    if (server.down) throw new OfflineError();
    if (endpoint === 'GET /tickets') return structuredClone({ items: [...server.tickets.values()], nextCursor: null });
    if (endpoint !== 'GET /tickets/:id') return { queues: [{ id: 'it' }] };
    if (!server.tickets.has(params.id)) throw new ApiError({ status: 404, code: 'not_found', detail: 'Not found' });
    return { ...server.tickets.get(params.id) };
  });
  const store = memoryStore();
  const budget = { total: 1e6, entry: 1e6 };
  const open = () =>
    new Reader(get, new SavedData({ store, budget, prefix: '', fits: () => true, allowed: () => true }));
  const earlier = open();
  for (const key of keys) await earlier.prefetch(key, { save: true });
  await delay(2).then(quiet);

  const reader = open();
  const follower = new Follower(reader, () => true);
  async function callsOf(act) {
    get.mockClear();
    act();
    await follower.screensSettled();
    await delay(5).then(quiet);
    return get.mock.calls.map(([{ endpoint, params, query }]) => params?.id ?? query?.view ?? endpoint);
  }
  return {
    server,
    reader,
    onDevice: () => [...store.entries.values()].join(),
    hear: (...updates) => callsOf(() => follower.follow({ cursor: 'next', updates })),
    start: (...updates) => callsOf(() => follower.follow({ cursor: 'next', updates }, true)),
    tick: () => callsOf(() => follower.refreshScreens([{ topic: 'clock' }])),
    async show(key) {
      const observer = new QueryObserver(reader.client, reader.optionsOf(key, true));
      observer.subscribe(() => {});
      await quiet();
      return { cover: () => observer.setOptions({ ...observer.options, enabled: false }) };
    },
  };
}

test('a change to one ticket fetches its copy and the list that shows it, and nothing else', async () => {
  const app = await appThatSaved([ticket('a'), ticket('b'), list({ view: 'all' })]);
  await app.show(list({ view: 'mine' }));
  await app.show(COUNTS);
  app.server.tickets.get('a').subject = 'Changed';
  expect(await app.hear({ topic: 'tickets', id: 'a' })).toEqual(['mine', 'a']);
  expect((await app.reader.saved.read(ticket('a'))).data.subject).toBe('Changed');
  expect(await app.hear({ topic: 'tickets', id: 'unheard-of' }, { topic: 'ticketLists' })).toEqual([]);
  expect(await app.reader.saved.readCursor()).toBe('next');
});

test('a withdrawn ticket leaves every copy and all memory, even if the connection is lost just then', async () => {
  const app = await appThatSaved([ticket('a'), ticket('b'), list({ view: 'all' })]);
  await app.show(list({ view: 'mine' }));
  await app.reader.prefetch(ticket('a'));
  (await app.show(list({ view: 'unassigned' }))).cover();
  app.server.down = true;
  expect(await app.hear({ topic: 'tickets', id: 'a', withdrawn: true })).toEqual(['mine']);
  const held = app.onDevice() + JSON.stringify(app.reader.client.getQueriesData({}));
  expect([held.includes('About a'), held.includes('About b')]).toEqual([false, true]);
});

test('when everything may have changed, each copy is checked, and a person is dropped without being opened', async () => {
  const app = await appThatSaved([ticket('a'), ticket('b'), list({ view: 'all' }), PERSON]);
  app.server.tickets.delete('a');
  expect((await app.start(EVERYTHING)).sort()).toEqual(['a', 'all', 'b']);
  expect(['About a', 'student', 'About b'].map((text) => app.onDevice().includes(text))).toEqual([false, false, true]);
});

test('what the screens fetched at the start is not fetched twice', async () => {
  const app = await appThatSaved([]);
  await app.show(ticket('a'));
  await app.reader.prefetch(ticket('b'), { save: true });
  expect(await app.start(EVERYTHING)).toEqual([]);
});

test('a copy whose fetch was lost is fetched after the next poll', async () => {
  const app = await appThatSaved([ticket('a')]);
  app.server.down = true;
  await app.hear({ topic: 'tickets', id: 'a' });
  app.server.down = false;
  expect([await app.hear(), await app.hear()]).toEqual([['a'], []]);
});

test('covered screens are fetched only as far as calls are left over', async () => {
  const app = await appThatSaved([]);
  await app.show(COUNTS);
  for (const location of range(9)) (await app.show(list({ location }))).cover();
  expect(await app.hear({ topic: 'ticketLists' }, { topic: 'ticketCounts' })).toHaveLength(5);
});

test('saved lists are renewed one at a time, after a rest, and only along with an update', async () => {
  const app = await appThatSaved([list({ view: 'all' }), list({ view: 'unassigned' })]);
  expect(await app.hear({ topic: 'ticketLists' })).toEqual([]);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + REST_MS });
  expect(await app.hear()).toEqual([]);
  expect(await app.hear({ topic: 'ticketLists' })).toHaveLength(1);
});

test('the clock outdates the Overdue list together with its count', async () => {
  const app = await appThatSaved([]);
  for (const key of [list({ view: 'overdue' }), list({ view: 'mine' }), COUNTS]) await app.show(key);
  expect(await app.tick()).toEqual(['overdue', 'GET /ticket-counts']);
});
