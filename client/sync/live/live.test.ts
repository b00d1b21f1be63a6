import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { isOnline, setOnline } from '@/common/api/connection';
import { ApiError, OfflineError } from '@/common/api/errors';
import { Live, POLL_MS } from './live';

beforeEach(() => {
  vi.useFakeTimers();
  setOnline(true);
});
afterEach(() => void vi.useRealTimers());

async function start(fetchCounters, foreground = true) {
  const changes = [];
  new Live({ fetchCounters, inForeground: () => foreground, onCounters: (_, moved) => changes.push(moved) }).start();
  await vi.advanceTimersByTimeAsync(0);
  return changes;
}

test('only the topics whose counters moved are reported', async () => {
  const counters = vi.fn().mockResolvedValueOnce({ tickets: 1, assets: 4 });
  const changes = await start(counters.mockResolvedValue({ tickets: 2, assets: 4, requests: 1 }));
  await vi.advanceTimersByTimeAsync(2 * POLL_MS.foreground);
  expect(changes).toEqual([[], ['tickets', 'requests'], []]);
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

test('after a start without counters, everything counts as changed', async () => {
  const changes = await start(vi.fn().mockRejectedValueOnce(new OfflineError()).mockResolvedValue({}));
  await vi.advanceTimersByTimeAsync(POLL_MS.offline);
  expect(changes[0]).toEqual(expect.arrayContaining(['access', 'tickets', 'operations']));
});

test('a background tab polls once a minute', async () => {
  const changes = await start(async () => ({}), false);
  await vi.advanceTimersByTimeAsync(119_000);
  expect(changes).toHaveLength(2);
});
