import { uniqBy } from 'es-toolkit';
import { isFieldChange } from './fieldChanges';
import type { Hold, StoredItem, UnreadableItem } from './types';

/** An upload has a lane of its own, so that it delays nothing. */
export const laneOf = (item: StoredItem) => (item.file ? `upload:${item.id}` : item.lane);

export const isOutOfReach = ({ refusal }: StoredItem) => refusal?.status === 403 || refusal?.status === 404;

/** Whether `item` belongs to the record or message that `other` creates. */
export function dependsOn(item: StoredItem, other: StoredItem): boolean {
  const made = other.body?.id;
  return item.id !== other.id && made !== undefined && (made === item.lane || made === item.body?.messageId);
}

const overwrites = (item: StoredItem) => isFieldChange(item) || item.endpoint === 'DELETE /tickets/:id/steps/:stepId';

/**
 * Leaves out changes of a field, and removals of a step, that were refused because their ticket has gone out of reach.
 * It still takes words and minutes, so these hold nothing up.
 */
const inLine = (items: readonly StoredItem[]) => items.filter((item) => !(overwrites(item) && isOutOfReach(item)));

/** The items that may be sent now: the head of each lane, unless it is parked or waits for its record or message. */
export function sendable(items: readonly StoredItem[], unreadable: readonly UnreadableItem[]): StoredItem[] {
  return uniqBy(inLine(items), laneOf).filter(
    (head) =>
      !head.refusal &&
      !unreadable.some(({ lane }) => lane === laneOf(head)) &&
      !(head.file && items.some((other) => dependsOn(head, other))),
  );
}

/** What holds each waiting item up, by its id. `limits` has the reason for each endpoint that the server holds back. */
export function holdsOf(items: readonly StoredItem[], limits: ReadonlyMap<string, string>): Map<string, Hold> {
  const holds = new Map<string, Hold>();
  const ofLane = new Map<unknown, Hold>();
  const ofMade = new Map<unknown, Hold>();
  for (const { id, lane, endpoint, body, file, label, refusal } of inLine(items)) {
    const ahead = file ? (ofMade.get(lane) ?? ofMade.get(body?.messageId)) : ofLane.get(lane);
    const limit = limits.get(endpoint);
    const hold = ahead ?? (refusal ? { reason: refusal.detail, behind: label } : limit && { reason: limit });
    if (!hold) continue;
    if (!refusal) holds.set(id, hold);
    if (file) continue;
    ofLane.set(lane, hold);
    if (body?.id) ofMade.set(body.id, hold);
  }
  return holds;
}
