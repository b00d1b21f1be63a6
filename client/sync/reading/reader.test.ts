import { QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { ApiError, OfflineError } from '@/common/api/errors';
import { memoryStore, quiet } from '@/testing/outbox/fakes';
import { queryKeyOf } from './keys';
import { Reader } from './reader';
import { reviewSavedData } from './review';
import { SavedData } from './savedData';

const key = queryKeyOf('tickets', { endpoint: 'GET /tickets/:id', params: { id: 'a' } });
const offline = () => Promise.reject(new OfflineError());
const gone = () => Promise.reject(new ApiError({ status: 404, code: 'not_found', detail: 'Ticket not found' }));

function open(get, store = memoryStore()) {
  const budget = { total: 1e6, entry: 1e6 };
  const reader = new Reader(get, new SavedData({ store, budget, prefix: 'me/', release: '1', allowed: () => true }));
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

test.each([
  ['its topic', { tickets: 2 }],
  ['access', { tickets: 1, access: 1 }],
])('a review removes a lost record that is not on screen once %s has changed', async (_, counters) => {
  const store = await deviceThatSaw('saved');
  const reader = open(gone, store);
  await reviewSavedData(reader, () => true);
  expect(await reader.peek(key)).toBe('saved');
  reader.counters = counters;
  await reviewSavedData(reader, () => true);
  expect([await reader.peek(key), store.entries.size]).toEqual([undefined, 0]);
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

test('a delivery renews the saved copy of its record although no screen shows it', async () => {
  const get = vi.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
  const reader = open(get);
  await reader.prefetch(key, { save: true });
  await reader.refresh(['tickets'], 'a');
  await quiet();
  expect((await reader.saved.read(key)).data).toBe('after');
});
