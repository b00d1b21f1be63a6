import { attempt } from 'es-toolkit/util';
import type { KeyValueStore } from './types';

/** A value that this app stored, or null when it is absent or damaged. */
export async function readJson<Value>(store: KeyValueStore, key: string): Promise<Value | null> {
  const text = await store.get(key);
  return text === null ? null : attempt(() => JSON.parse(text) as Value)[1];
}
