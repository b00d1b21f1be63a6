import { deviceStore } from '../storage/deviceStore';

const KEY = 'schooldesk/lastTouch';

/** The time of the latest touch, so that idle time runs on while the app is closed. */
export const touchStore = {
  read: () => deviceStore.get(KEY),
  write: (instant: string) => deviceStore.set(KEY, instant),
};
