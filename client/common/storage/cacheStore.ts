import { deviceStore } from './deviceStore';

/** Where saved data lives. */
export const cacheStore = deviceStore;

/** In characters. Android gives AsyncStorage 6 MB in all and 2 MB a row, and unsent work needs its share. */
export const CACHE_BUDGET = { total: 3_000_000, entry: 900_000 };
