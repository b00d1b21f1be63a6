import { TOPICS } from '@schooldesk/contract/live/topics';
import type { Reader } from './reader';
import type { Counters, SavedEntry } from './savedData';

function isOutdated({ queryKey, counters }: SavedEntry, now: Counters): boolean {
  const topics = TOPICS.filter((topic) => topic === 'access' || queryKey.includes(topic));
  return !counters || topics.some((topic) => counters[topic] !== now[topic]);
}

/**
 * Fetches again, one at a time, the saved answers that may have changed. That renews them, and removes those that the
 * user may no longer see.
 */
export async function reviewSavedData(reader: Reader, proceed: () => boolean): Promise<void> {
  for (const entry of await reader.saved.entries()) {
    if (!proceed() || !reader.counters) return;
    if (isOutdated(entry, reader.counters) && !reader.find(entry.queryKey)?.isActive()) {
      await reader.prefetch(entry.queryKey, { save: true, force: true });
    }
  }
}
