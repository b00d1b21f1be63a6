import { SHARED_IDLE_MS } from '@schooldesk/contract/auth/rules';
import { attemptAsync } from 'es-toolkit/util';
import { touchStore } from './touchStore';

let lastTouch = 0;

/** A clock that was set back must not buy time. */
export const timeSince = (instant: number) => Math.abs(Date.now() - instant);

const store = () => attemptAsync(() => touchStore.write(String(lastTouch)));

export async function startIdleClock(): Promise<void> {
  lastTouch = Date.now();
  await store();
}

/**
 * A touch after the idle limit is ignored: timers stop while a device sleeps, so it could be the next person waking it.
 */
export function noteTouch(): void {
  if (timeSince(lastTouch) < SHARED_IDLE_MS) lastTouch = Date.now();
}

/** The time of the latest touch in any tab. It also stores this tab's latest touch for the others to read. */
export async function readLastTouch(): Promise<number> {
  const stored = Number(await touchStore.read()) || 0;
  if (stored < lastTouch) await store();
  else lastTouch = stored;
  return lastTouch;
}
