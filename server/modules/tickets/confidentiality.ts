import { compact, uniq } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import type { Change } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { unindexed } from '../../platform/database/unindexed';
import { type Secrecy } from '../../platform/secrecy';
import { handBackTickets } from './assignment';
import type { TicketRow } from './schema';
import { updateTicketRow } from './store';

/** Changes who may work the tickets, and takes them from any assignee who no longer may. */
async function restrict(
  change: Change,
  tickets: TicketRow[],
  patch: Partial<Pick<TicketRow, keyof Secrecy | 'delegateId'>>,
): Promise<void> {
  for (const { id } of tickets) await updateTicketRow(change, id, patch);
  for (const userId of uniq(compact(tickets.map(({ assigneeId }) => assigneeId))))
    await handBackTickets(change, { userId });
}

/** The tickets, their follow-ups, the follow-ups of those, and so on. */
async function withFollowUps(change: Change, tickets: TicketRow[]): Promise<TicketRow[]> {
  if (tickets.length === 0) return [];
  const ids = tickets.map(({ id }) => id);
  const followUps = await change.db.selectFrom('tickets').selectAll().where('followUpOfId', 'in', ids).execute();
  return [...tickets, ...(await withFollowUps(change, followUps))];
}

/** Sets whom a ticket is about, and from whom it and its follow-ups are hidden. Gives the ids of all of them. */
export async function tieTicketToPerson(
  change: Change,
  ticketId: string,
  { personId, ...secrecy }: Pick<TicketRow, 'personId' | keyof Secrecy>,
): Promise<string[]> {
  await updateTicketRow(change, ticketId, { personId });
  const first = await change.db.selectFrom('tickets').selectAll().where('id', '=', ticketId).execute();
  const tickets = await withFollowUps(change, first);
  await restrict(change, tickets, secrecy);
  return tickets.map(({ id }) => id);
}

/** Takes back the tickets that were delegated to anyone but these users. */
export async function revokeDelegationsExcept(
  change: Change,
  userIds: SelectQueryBuilder<Tables, 'users', { id: string }>,
): Promise<void> {
  const revoked = await change.db
    .selectFrom('tickets')
    .selectAll()
    .where((eb) => unindexed(eb('workspaceId', '=', change.workspaceId)))
    .where('delegateId', 'is not', null)
    .where('delegateId', 'not in', userIds)
    .execute();
  await restrict(change, revoked, { delegateId: null });
}
