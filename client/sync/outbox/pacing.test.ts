import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { lullIn, pacedCopyOf } from './pacing';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const queueOf = (length) => ({ items: Array(length).fill({}) });

test('a long queue that drains is drawn seldom, and its last state always', () => {
  const source = createStore(() => queueOf(200));
  const drawn = [];
  pacedCopyOf(source).subscribe(({ items }) => drawn.push(items.length));
  for (let length = 199; length >= 50; length--) source.setState(queueOf(length));
  vi.runAllTimers();
  expect(drawn).toEqual([199, 50]);
});

test('what the user has just written is drawn at once, however long the queue', () => {
  const source = createStore(() => queueOf(200));
  const copy = pacedCopyOf(source);
  for (const length of [199, 198, 199]) source.setState(queueOf(length));
  expect(copy.getState()).toBe(source.getState());
});

test('deliveries wait together for sending to pause', async () => {
  let sending = true;
  const lull = lullIn(() => sending);
  const done = vi.fn();
  void Promise.race([lull(), lull()]).then(done);
  await vi.advanceTimersByTimeAsync(1000);
  expect(done).not.toHaveBeenCalled();
  sending = false;
  await vi.advanceTimersByTimeAsync(50);
  expect(done).toHaveBeenCalled();
});
