import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { KeyValueStore } from './types';

const database = createStore('schooldesk-saved', 'entries');

/** Saved data lives in IndexedDB, because localStorage fills at 5 MB and would then block unsent work. */
export const cacheStore: KeyValueStore = {
  get: async (key) => (await get<string>(key, database)) ?? null,
  set: (key, value) => set(key, value, database),
  remove: (names) => delMany([...names], database),
  keys: async (prefix) => (await keys<string>(database)).filter((key) => key.startsWith(prefix)),
};

/** In characters. */
export const CACHE_BUDGET = { total: 25_000_000, entry: 8_000_000 };
