import { TOPICS, type Topic } from '@schooldesk/contract/live/topics';
import type { Reader } from './reader';
import type { Counters, SavedEntry } from './savedData';

/** These move all day, and take nothing out of anyone's sight unless `access` moves too. */
export const BUSY_TOPICS: readonly Topic[] = ['tickets', 'timer', 'notifications', 'operations'];
const REST_MS = { preferred: 20_000, other: 5 * 60_000 };

function isDue({ queryKey, counters, fetchedAt }: SavedEntry, now: Counters, restMs: number): boolean {
  const moved = TOPICS.filter(
    (topic) => (topic === 'access' || queryKey.includes(topic)) && counters?.[topic] !== now[topic],
  );
  const rested = Math.abs(Date.now() - fetchedAt) >= restMs;
  return moved.some((topic) => rested || !BUSY_TOPICS.includes(topic));
}

/**
 * Fetches again, one at a time, the saved answers that may have changed. That renews them, and removes those that the
 * user may no longer see.
 */
export async function reviewSavedData(reader: Reader, grants: string, proceed: () => boolean): Promise<void> {
  for (const entry of await reader.saved.entries()) {
    const { queryKey } = entry;
    if (!proceed() || !reader.counters) return;
    if (reader.find(queryKey)?.isActive()) continue;
    // An answer without a topic is never fetched unasked: for a student, that would be logged as opening the record.
    if (queryKey.length === 1) {
      if (entry.grants !== grants) await reader.forget(queryKey);
    } else if (isDue(entry, reader.counters, REST_MS[reader.saved.isPreferred(queryKey) ? 'preferred' : 'other'])) {
      await reader.prefetch(queryKey, { save: true, force: true });
    }
  }
}
