import { QueryObserver } from '@tanstack/react-query';
import { afterEach, expect, test, vi } from 'vitest';
import { ApiError, OfflineError } from '@/common/api/errors';
import { memoryStore, quiet } from '@/testing/outbox/fakes';
import { queryKeyOf } from './keys';
import { Reader, RETRY_MS } from './reader';
import { reviewSavedData } from './review';
import { SavedData } from './savedData';

const key = queryKeyOf('tickets', { endpoint: 'GET /tickets/:id', params: { id: 'a' } });
const offline = () => Promise.reject(new OfflineError());
const gone = () => Promise.reject(new ApiError({ status: 404, code: 'not_found', detail: 'Ticket not found' }));
const busy = () => Promise.reject(new ApiError({ status: 503, code: 'busy', detail: 'Busy' }));

afterEach(() => void vi.useRealTimers());

const review = (reader, grants = 'all') => reviewSavedData(reader, grants, () => true).then(quiet);

function open(get, store = memoryStore()) {
  const budget = { total: 1e6, entry: 1e6 };
  const reader = new Reader(
    get,
    new SavedData({ store, budget, prefix: 'me/', fits: () => true, grants: () => 'all', allowed: () => true }),
  );
  reader.counters = { tickets: 1 };
  return reader;
}

async function watch(reader, { save = true } = {}) {
  const observer = new QueryObserver(reader.client, reader.optionsOf(key, save));
  observer.subscribe(() => {});
  await quiet();
  return () => observer.getCurrentResult();
}

async function deviceThatSaw(data, options) {
  const store = memoryStore();
  await watch(
    open(async () => data, store),
    options,
  );
  return store;
}

test('after a restart the saved copy shows, whether the server fails or never answers', async () => {
  const store = await deviceThatSaw('saved');
  expect((await watch(open(offline, store)))().data).toBe('saved');
  expect((await watch(open(() => new Promise(() => {}), store)))().data).toBe('saved');
});

test('nothing is saved unless a query asks for it', async () => {
  expect((await deviceThatSaw('a roster', { save: false })).entries.size).toBe(0);
});

test('a record that is refused leaves the screen and the device', async () => {
  const store = await deviceThatSaw('saved');
  const result = await watch(open(gone, store));
  expect([result().data, result().error.status, store.entries.size]).toEqual([undefined, 404, 0]);
});

test('a change of access removes a lost record that is not on screen', async () => {
  const store = await deviceThatSaw('saved');
  const reader = open(gone, store);
  await review(reader);
  expect(store.entries.size).toBe(2);
  reader.counters = { tickets: 1, access: 1 };
  await review(reader);
  expect([reader.client.getQueryData(key), store.entries.size]).toEqual([undefined, 0]);
});

test.each([
  ['one of the user’s own tickets', [key], 20_000],
  ['another ticket', [], 300_000],
])('everyday changes renew %s only after a rest', async (_, preferred, restMs) => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const reader = open(async () => 'newer', await deviceThatSaw('saved'));
  reader.saved.prefer(preferred);
  reader.counters = { tickets: 2 };
  const held = [];
  for (const ms of [restMs - 1, 1]) {
    vi.advanceTimersByTime(ms);
    await review(reader);
    held.push((await reader.saved.read(key)).data);
  }
  expect(held).toEqual(['saved', 'newer']);
});

test('a saved person is never fetched unasked, and goes when the user’s own permissions change', async () => {
  const person = queryKeyOf([], { endpoint: 'GET /people/:id', params: { id: 'a' } });
  const get = vi.fn().mockResolvedValue('a student');
  const reader = open(get);
  await reader.prefetch(person, { save: true });
  await quiet();
  reader.counters = { access: 9 };
  await review(reader);
  expect((await reader.saved.read(person)).data).toBe('a student');
  await review(reader, 'fewer');
  expect([await reader.saved.read(person), reader.client.getQueryData(person)]).toEqual([null, undefined]);
  expect(get).toHaveBeenCalledTimes(1);
});

test('a burst of changes during a slow fetch is followed by one more fetch', async () => {
  const answers = [];
  const reader = open(() => new Promise((resolve) => answers.push(resolve)));
  const result = await watch(reader);
  const refreshed = Promise.all([reader.refresh(['tickets']), reader.refresh(['tickets']), reader.refresh('all')]);
  await reader.refresh(['requests']);
  answers[0]('stale');
  await vi.waitFor(() => expect(answers).toHaveLength(2));
  answers[1]('fresh');
  await refreshed;
  expect([result().data, answers.length]).toEqual(['fresh', 2]);
});

test('a delivery renews the saved copy of its record, even one that was not opened since the app started', async () => {
  const reader = open(async () => 'after', await deviceThatSaw('before'));
  await reader.refreshRecord(['tickets'], 'a');
  await quiet();
  expect((await reader.saved.read(key)).data).toBe('after');
});

test.each([
  ['lost', offline, 'after', 3],
  ['answered with a 503', busy, 'after', 3],
  ['refused', gone, undefined, 2],
])('a refetch that is %s is tried again only if that can help, and not at once', async (_, fail, data, fetches) => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const get = vi.fn().mockResolvedValueOnce('before').mockImplementationOnce(fail).mockResolvedValue('after');
  const reader = open(get);
  const result = await watch(reader);
  await reader.refresh(['tickets']);
  await reader.retryLostFetches();
  expect(get).toHaveBeenCalledTimes(2);
  for (let poll = 0; poll < 2; poll++) {
    vi.advanceTimersByTime(RETRY_MS);
    await reader.retryLostFetches();
  }
  expect([result().data, get.mock.calls.length]).toEqual([data, fetches]);
});

test('a delivery learns that the fetch of its record was lost, though the record is not on screen', async () => {
  const get = vi.fn().mockImplementationOnce(offline).mockResolvedValue('after');
  const reader = open(get, await deviceThatSaw('before'));
  expect(await reader.refreshRecord(['tickets'], 'a')).toBe(false);
  expect(await reader.refreshRecord(['tickets'], 'a')).toBe(true);
});
