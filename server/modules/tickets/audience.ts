import { compact, uniq } from 'es-toolkit';
import type { Change } from '../../platform/change';
import { notify } from '../notifications/notify';
import { loadActor, usersWith } from '../users';
import { findVisibleTicket } from './policy';
import type { TicketRow } from './schema';

/** The ticket as another user finds it today: undefined when they are deactivated or may not see it. */
export async function ticketSeenBy(change: Change, userId: string, ticketId: string) {
  const actor = await loadActor(change.db, userId);
  return actor && findVisibleTicket({ ...change, actor }, ticketId);
}

/** The active users who work a queue's tickets, less the person from whom this one is hidden. */
export async function workersOf(
  { db, workspaceId }: Change,
  { queueId, hiddenFromPersonId }: Pick<TicketRow, 'queueId' | 'hiddenFromPersonId'>,
): Promise<string[]> {
  const members = db.selectFrom('queueMembers').select('userId').where('queueId', '=', queueId);
  const workers = await usersWith(db, workspaceId, 'tickets.work')
    .select(['id', 'personId'])
    .where('id', 'in', members)
    .union(usersWith(db, workspaceId, 'tickets.workAll').select(['id', 'personId']))
    .execute();
  return workers.filter(({ personId }) => personId !== hiddenFromPersonId).map(({ id }) => id);
}

// A subject is free text and may name a student, so titles go by the number.
const notice = (ticket: TicketRow, title: string) => ({ kind: 'ticket' as const, recordId: ticket.id, title });

export async function tellQueue(change: Change, ticket: TicketRow, title: string): Promise<void> {
  await notify(change, [...(await workersOf(change, ticket)), ticket.delegateId], notice(ticket, title));
}

/** Tells those of the users who can still see the ticket, or with `internal` still work it. */
export async function tellUsers(
  change: Change,
  ticket: TicketRow,
  userIds: (string | null)[],
  { title, internal = false }: { title: string; internal?: boolean },
): Promise<void> {
  const allowed = [];
  for (const userId of uniq(compact(userIds)).filter((id) => id !== change.actor?.id)) {
    const seen = await ticketSeenBy(change, userId, ticket.id);
    if (seen && (seen.canWork || !internal)) allowed.push(userId);
  }
  await notify(change, allowed, notice(ticket, title));
}
