import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { isOnline, setOnline } from '@/common/api/connection';
import { ApiError, OfflineError } from '@/common/api/errors';
import { Live, POLL_MS } from './live';

beforeEach(() => {
  vi.useFakeTimers();
  setOnline(true);
});
afterEach(() => void vi.useRealTimers());

const NOTHING = { cursor: 'c', updates: [] };

async function start(fetchUpdates, foreground = true) {
  const firsts = [];
  const onAnswer = (_, isFirst) => firsts.push(isFirst);
  new Live({ fetchUpdates, savedCursor: async () => 'saved', inForeground: () => foreground, onAnswer }).start();
  await vi.advanceTimersByTimeAsync(0);
  return firsts;
}

test('polling goes on from the saved cursor, and then from the last answer', async () => {
  const poll = vi.fn().mockResolvedValueOnce({ cursor: 'b', updates: [] }).mockResolvedValue(NOTHING);
  const firsts = await start(poll);
  await vi.advanceTimersByTimeAsync(2 * POLL_MS.foreground);
  expect(poll.mock.calls.map(([since]) => since)).toEqual(['saved', 'b', 'c']);
  expect(firsts).toEqual([true, false, false]);
});

test('Wi-Fi that leads nowhere counts as offline, and recovery needs no help', async () => {
  await start(
    vi
      .fn()
      .mockReturnValueOnce(new Promise(() => {}))
      .mockResolvedValue({}),
  );
  await vi.advanceTimersByTimeAsync(POLL_MS.timeout);
  expect(isOnline()).toBe(false);
  await vi.advanceTimersByTimeAsync(POLL_MS.offline);
  expect(isOnline()).toBe(true);
});

test('a server that answers with an error is not offline', async () => {
  await start(() => Promise.reject(new ApiError({ status: 503, code: 'busy', detail: 'Busy' })));
  expect(isOnline()).toBe(true);
});

test('an answer that comes after a failed start is not the first, since screens may show saved data by then', async () => {
  const firsts = await start(vi.fn().mockRejectedValueOnce(new OfflineError()).mockResolvedValue(NOTHING));
  await vi.advanceTimersByTimeAsync(POLL_MS.offline);
  expect(firsts).toEqual([false]);
});

test('a background tab polls once a minute', async () => {
  const changes = await start(async () => ({}), false);
  await vi.advanceTimersByTimeAsync(119_000);
  expect(changes).toHaveLength(2);
});
