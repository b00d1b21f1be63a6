import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { memoryStore } from '@/testing/outbox/fakes';
import { SavedData } from './savedData';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const settings = {
  prefix: 'me/',
  fits: () => true,
  budget: { total: 500, entry: 300 },
  allowed: () => true,
};
const open = (overrides = {}) => new SavedData({ store: memoryStore(), ...settings, ...overrides });
const held = async (saved) => (await saved.entries()).map(({ queryKey }) => queryKey[0]);

async function write(saved, name, { size = 150, used = true } = {}) {
  vi.advanceTimersByTime(1000);
  await saved.write([name], 'x'.repeat(size), { used });
}

test('over budget, what was looked at longest ago gives way, however lately it was renewed', async () => {
  const saved = open();
  await write(saved, 'a');
  await write(saved, 'b');
  await write(saved, 'a', { used: false });
  await write(saved, 'c');
  expect([await held(saved), await saved.read(['a'])]).toEqual([['c', 'b'], null]);
});

test('an answer that has grown too large takes its older copy with it', async () => {
  const saved = open();
  await write(saved, 'a');
  await write(saved, 'a', { size: 400 });
  expect(await saved.read(['a'])).toBeNull();
});

test('what nobody has opened for thirty days is removed', async () => {
  const saved = open();
  await write(saved, 'a');
  vi.advanceTimersByTime(31 * 86_400_000);
  expect(await held(saved)).toEqual([]);
});

test('an answer is shown only once its shape has been checked, and is dropped if that no longer fits', async () => {
  const store = memoryStore();
  await write(open({ store }), 'a');
  expect([await open({ store, fits: () => undefined }).read(['a']), store.entries.size]).toEqual([null, 2]);
  expect([await open({ store, fits: () => false }).read(['a']), store.entries.size]).toEqual([null, 0]);
});

test('browsing does not push out what was fetched ahead', async () => {
  const saved = open();
  saved.prefer([['mine']]);
  for (const name of ['mine', 'a', 'b', 'c']) await write(saved, name);
  expect(await held(saved)).toEqual(['mine', 'c']);
});

test('an answer that arrives after signing out is not saved', async () => {
  const store = memoryStore();
  await write(open({ store, allowed: () => false }), 'a');
  expect(store.entries.size).toBe(0);
});

test('what was wiped to make room is no longer listed', async () => {
  const store = memoryStore();
  const saved = open({ store });
  await write(saved, 'a');
  store.entries.clear();
  expect(await held(saved)).toEqual([]);
});
