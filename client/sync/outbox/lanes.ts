import { uniqBy } from 'es-toolkit';
import type { StoredItem, UnreadableItem } from './types';

/** An upload has a lane of its own, so that it delays nothing. */
export const laneOf = (item: StoredItem) => (item.file ? `upload:${item.id}` : item.lane);

/** Whether `item` belongs to the record or message that `other` creates. */
export function dependsOn(item: StoredItem, other: StoredItem): boolean {
  const made = other.body?.id;
  return item.id !== other.id && made !== undefined && (made === item.lane || made === item.body?.messageId);
}

/** The items that may be sent now: the head of each lane, unless it is parked or waits for its record or message. */
export function sendable(items: readonly StoredItem[], unreadable: readonly UnreadableItem[]): StoredItem[] {
  return uniqBy(items, laneOf).filter(
    (head) =>
      !head.refusal &&
      !unreadable.some(({ lane }) => lane === laneOf(head)) &&
      !(head.file && items.some((other) => dependsOn(head, other))),
  );
}
