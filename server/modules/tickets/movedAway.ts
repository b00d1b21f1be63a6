import { expressionBuilder } from 'kysely';
import type { UserChange } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { workedQueues } from '../queues';
import { findVisibleTicket, requireWorkable, type SeenTicket, visibleBecause } from './policy';

/** A device keeps its copy of a ticket for 30 days, and may not hear of a move in all that time. */
const UNNOTICED_FOR_MS = 30 * 24 * 3_600_000;

/**
 * A ticket that left a queue that its author worked, then and now, while their write waited on a device. It still takes
 * their words, minutes and files. No read may use this, so the write is answered without a body.
 */
async function findMovedAway({ db, actor, now, writtenAt }: UserChange, id: string): Promise<SeenTicket | undefined> {
  const queues = workedQueues(actor);
  if (!writtenAt || queues === 'all' || queues.length === 0) return undefined;
  const eb = expressionBuilder<Tables, 'tickets'>();
  const moves = eb
    .selectFrom('ticketHistory')
    .innerJoin('queueMembers', 'queueMembers.queueId', 'ticketHistory.from')
    .select('ticketHistory.id')
    .where('ticketId', '=', id)
    .where('field', '=', 'queue')
    .where('queueMembers.userId', '=', actor.id)
    .where((eb) => eb('joinedAt', 'is', null).or('joinedAt', '<=', eb.ref('at')))
    .where('at', '>', new Date(Date.parse(now) - UNNOTICED_FOR_MS).toISOString());
  const row = await db
    .selectFrom('tickets')
    .selectAll()
    .where('id', '=', id)
    .where('status', '!=', 'closed')
    .where(visibleBecause(actor, eb.exists(moves)))
    .executeTakeFirst();
  return row && { ...row, canWork: true };
}

/** The ticket that a message, minutes or a file goes to. `internal` says that only a worker may add it. */
export async function findTicketToAddTo(change: UserChange, id: string, { internal = false } = {}) {
  const seen = await findVisibleTicket(change, id);
  if (seen && (seen.canWork || !internal)) return seen;
  return (await findMovedAway(change, id)) ?? seen;
}

export const ticketToTime = async (change: UserChange, id: string) =>
  requireWorkable(await findTicketToAddTo(change, id, { internal: true }));
