import { useSyncExternalStore } from 'react';

const TICK_MS = 30_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach((notify) => notify()), TICK_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

const coarseNow = () => Math.floor(Date.now() / TICK_MS) * TICK_MS;

/** The time, to within half a minute, for ages that have to keep up with the clock. One timer serves every caller. */
export function useMinute(): number {
  return useSyncExternalStore(subscribe, coarseNow);
}
