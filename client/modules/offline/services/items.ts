import type { OutboxItem } from '@/sync';
import { isFieldChange, type TicketField } from '@/sync/outbox/fieldChanges';
import { dependsOn, isOutOfReach } from '@/sync/outbox/lanes';
import type { Refusal, ServerSide } from '@/sync/outbox/types';

type FieldItem = OutboxItem & { body: { field: TicketField; to: string | null; bulk?: boolean } };

export type Conflict = FieldItem & { refusal: Refusal & { serverSide: ServerSide } };

/** A change of a field whose value was picked. A typed one is the item's text. */
export const isChoice = (item: OutboxItem): item is FieldItem => isFieldChange(item) && item.body?.to !== item.text;

export function isConflict(item: OutboxItem): item is Conflict {
  return item.refusal?.code === 'conflict' && item.refusal.serverSide !== undefined;
}

export const isOnClosedTicket = (item: OutboxItem) => item.refusal?.code === 'ticket_closed';

/** Sending these again would only meet the same refusal. */
export const isHopeless = ({ refusal }: OutboxItem) =>
  ['ticket_closed', 'illegal_move', 'needs_outcome'].includes(refusal?.code ?? '');

/** Words, minutes or steps for a ticket that is out of their author's reach. */
export const isOnLostTicket = (item: OutboxItem) =>
  isOutOfReach(item) &&
  ['POST /tickets/:id/messages', 'POST /tickets/:id/time-entries', 'POST /tickets/:id/steps'].includes(item.endpoint);

/** "Take and resolve" is one choice, whose two changes have ids that differ only in their field. */
const resolvesAfter = (item: OutboxItem, take: OutboxItem) =>
  item.id !== take.id && item.id === take.id.replace(/:assignee$/, ':status');

/**
 * The items to discard with this one: changes to a record that it creates, its message's files, or the other half of
 * "Take and resolve".
 */
export function dependentsOf(item: OutboxItem, all: readonly OutboxItem[]): OutboxItem[] {
  return all.filter((other) => dependsOn(other, item) || resolvesAfter(other, item));
}
