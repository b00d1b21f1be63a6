import type { TicketField } from '@/sync/outbox/fieldChanges';
import type { OutboxItem } from '@/sync';
import { dependsOn, laneOf } from '@/sync/outbox/lanes';
import type { Refusal, ServerSide } from '@/sync/outbox/types';

export type Conflict = OutboxItem & {
  body: { field: TicketField; to: string | null; bulk?: boolean };
  refusal: Refusal & { serverSide: ServerSide };
};

export function isConflict(item: OutboxItem): item is Conflict {
  return item.refusal?.code === 'conflict' && item.refusal.serverSide !== undefined;
}

export const isOnClosedTicket = (item: OutboxItem) => item.refusal?.code === 'ticket_closed';

/** The parked item that keeps this one from going, if there is one. */
export function holderOf(item: OutboxItem, all: readonly OutboxItem[]): OutboxItem | undefined {
  const lanes = [item, ...all.filter((other) => dependsOn(item, other))].map(laneOf);
  return all.find((other) => other.state === 'parked' && other.id !== item.id && lanes.includes(laneOf(other)));
}

/** What has nowhere to go without this item: the changes to a record that it creates, or the files of its message. */
export function dependentsOf(item: OutboxItem, all: readonly OutboxItem[]): OutboxItem[] {
  return all.filter((other) => dependsOn(other, item));
}
