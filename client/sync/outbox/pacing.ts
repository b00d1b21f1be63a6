import { delay, throttle } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OutboxState } from './types';

const LONG_QUEUE = 10;
const REDRAW_MS = 1000;
const LULL_MS = { step: 40, longest: 3000 };

/** What screens watch. Drawing after each delivery of a long queue would take longer than sending it. */
export function pacedCopyOf(source: StoreApi<OutboxState>): StoreApi<OutboxState> {
  const copy = createStore(() => source.getState());
  const update = () => copy.setState(source.getState(), true);
  const updateLater = throttle(update, REDRAW_MS);
  source.subscribe(({ items }, before) => {
    const draining = items.length > LONG_QUEUE && items.length <= before.items.length;
    if (draining) updateLater();
    else update();
  });
  return copy;
}

/** Gives a function that resolves when sending pauses, so that a run of deliveries shares one refetch. */
export function lullIn(isSending: () => boolean): () => Promise<void> {
  let lull: Promise<void> | undefined;
  async function wait() {
    const started = performance.now();
    do await delay(LULL_MS.step);
    while (isSending() && performance.now() - started < LULL_MS.longest);
    lull = undefined;
  }
  return () => (lull ??= wait());
}
