import { memoize } from 'es-toolkit/function';
import { Mutex } from 'es-toolkit/promise/mutex';
import type { Lock } from './types';

export function createLocalLock(): Lock {
  const mutexOf = memoize((_name: string) => new Mutex());
  return async (name, task) => {
    await mutexOf(name).acquire();
    try {
      return await task();
    } finally {
      mutexOf(name).release();
    }
  };
}

// Phones have one process and no Web Locks. Neither has a page served over plain HTTP.
const webLocks = typeof navigator === 'undefined' ? undefined : (navigator.locks as LockManager | undefined);

/** Holds across the tabs of a browser. */
export const withLock: Lock = webLocks ? async (name, task) => webLocks.request(name, task) : createLocalLock();
