import { QueryObserver } from '@tanstack/react-query';
import { afterEach, expect, test, vi } from 'vitest';
import { ApiError, OfflineError } from '@/common/api/errors';
import { memoryStore, quiet } from '@/testing/outbox/fakes';
import { queryKeyOf } from './keys';
import { Reader, RETRY_MS } from './reader';
import { SavedData } from './savedData';

const key = queryKeyOf({ endpoint: 'GET /tickets/:id', params: { id: 'a' } });
const offline = () => Promise.reject(new OfflineError());
const gone = () => Promise.reject(new ApiError({ status: 404, code: 'not_found', detail: 'Ticket not found' }));
const busy = () => Promise.reject(new ApiError({ status: 503, code: 'busy', detail: 'Busy' }));

afterEach(() => void vi.useRealTimers());

function open(get, store = memoryStore()) {
  const budget = { total: 1e6, entry: 1e6 };
  return new Reader(get, new SavedData({ store, budget, prefix: 'me/', fits: () => true, allowed: () => true }));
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

test('the asset index names its saved copy, which stays when the server sends nothing new', async () => {
  const indexKey = queryKeyOf({ endpoint: 'GET /asset-index' });
  const store = memoryStore();
  const [first, second] = ['"1"', '"2"'].map((etag) => ({ rows: [], complete: true, etag }));
  const steps = [];
  for (const answer of [first, undefined, second]) {
    const get = vi.fn(async () => answer);
    const reader = open(get, store);
    await reader.prefetch(indexKey, { save: true, force: true });
    await quiet();
    steps.push([get.mock.calls[0][0].etag, (await reader.saved.read(indexKey)).data]);
  }
  expect(steps).toEqual([
    [undefined, first],
    ['"1"', first],
    ['"1"', second],
  ]);
});

test('a record that is refused leaves the screen and the device', async () => {
  const store = await deviceThatSaw('saved');
  const result = await watch(open(gone, store));
  expect([result().data, result().error.status, store.entries.size]).toEqual([undefined, 404, 0]);
});

test('a burst of changes during a slow fetch is followed by one more fetch', async () => {
  const answers = [];
  const reader = open(() => new Promise((resolve) => answers.push(resolve)));
  const result = await watch(reader);
  const refreshed = Promise.all([1, 2, 3].map(() => reader.refreshScreens()));
  await reader.queriesSoon(() => false);
  answers[0]('stale');
  await vi.waitFor(() => expect(answers).toHaveLength(2));
  answers[1]('fresh');
  await refreshed;
  expect([result().data, answers.length]).toEqual(['fresh', 2]);
});

test('a delivery renews the saved copy of its record, even one that was not opened since the app started', async () => {
  const reader = open(async () => 'after', await deviceThatSaw('before'));
  await reader.settleRecord('a');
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
  await reader.refreshScreens();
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
  expect(await reader.settleRecord('a')).toBe(false);
  expect(await reader.settleRecord('a')).toBe(true);
});
