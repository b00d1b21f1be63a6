import type { NewTicket } from '@schooldesk/contract/tickets/inputs';
import { PRIORITIES, type Priority } from '@schooldesk/contract/tickets/rules';
import type { Change } from '../../platform/change';
import { chooseQueue } from '../queues';
import { routeTicket } from '../routing';
import type { placeTicket } from './placing';
import type { TicketRow } from './schema';

/** What a routing rule did, for the new ticket's history. */
export interface Routed {
  rule: string;
  assigneeId: string | null;
}

const highestOf = (...given: (Priority | null | undefined)[]) =>
  PRIORITIES.findLast((priority) => given.includes(priority)) ?? 'normal';

/** The rules decide, unless the caller names a queue or the ticket follows another. */
export async function chooseDestination(
  change: Change,
  input: NewTicket,
  place: Awaited<ReturnType<typeof placeTicket>>,
  earlier?: TicketRow,
): Promise<{ queueId: string; priority: Priority; routed?: Routed }> {
  if (input.queueId || earlier) {
    const { kind } = place;
    const queue = await chooseQueue(change, {
      queueId: input.queueId,
      earlierId: kind ? null : earlier?.queueId,
      kind,
    });
    return { queueId: queue.id, priority: highestOf(input.priority) };
  }
  const { queueId, priority, rule, assigneeId } = await routeTicket(change, place);
  return { queueId, priority: highestOf(input.priority, priority), routed: rule ? { rule, assigneeId } : undefined };
}
