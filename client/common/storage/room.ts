import { cacheStore } from './cacheStore';
import { deviceStore } from './deviceStore';
import type { KeyValueStore } from './types';

export const SAVED_DATA_PREFIX = 'schooldesk/saved/';

/** The device has no room, even without saved data. Nothing was stored. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';
}

/** Removes what can be fetched again, of every account but the one named. Unsent work and drafts stay. */
export async function wipeSavedData(exceptScope?: string): Promise<void> {
  const keys = await cacheStore.keys(SAVED_DATA_PREFIX);
  await cacheStore.remove(keys.filter((key) => !exceptScope || !key.startsWith(`${SAVED_DATA_PREFIX}${exceptScope}/`)));
}

/**
 * Runs a write that must not be lost. If it fails, saved data is deleted to make room and the write is retried once.
 */
export async function withRoom<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch {
    try {
      await wipeSavedData();
      return await write();
    } catch (cause) {
      throw new StorageFullError('The device is out of storage.', { cause });
    }
  }
}

/** The device store, for what the user wrote. */
export const durableStore: KeyValueStore = {
  ...deviceStore,
  set: (key, value) => withRoom(() => deviceStore.set(key, value)),
};
