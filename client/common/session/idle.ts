import { SHARED_IDLE_MS } from '@schooldesk/contract/auth/rules';
import { attemptAsync } from 'es-toolkit/util';
import { deviceStore } from '../storage/deviceStore';

/** Stored, so that a touch in one tab counts in all of them and idle time runs on while the app is closed. */
const LAST_TOUCH_KEY = 'schooldesk/lastTouch';

let lastTouch = 0;

/** A clock that was set back must not buy time. */
export const timeSince = (instant: number) => Math.abs(Date.now() - instant);

const store = () => attemptAsync(() => deviceStore.set(LAST_TOUCH_KEY, String(lastTouch)));

export async function startIdleClock(): Promise<void> {
  lastTouch = Date.now();
  await store();
}

/** Timers stop while a device sleeps, so the touch that wakes it can be the next person's. That one does not count. */
export function noteTouch(): void {
  if (timeSince(lastTouch) < SHARED_IDLE_MS) lastTouch = Date.now();
}

/** The time of the latest touch in any tab. It also shares this tab's. */
export async function readLastTouch(): Promise<number> {
  const stored = Number(await deviceStore.get(LAST_TOUCH_KEY)) || 0;
  if (stored < lastTouch) await store();
  else lastTouch = stored;
  return lastTouch;
}
