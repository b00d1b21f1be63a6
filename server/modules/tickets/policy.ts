import { allows } from '@schooldesk/contract/permissions';
import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { found, Problem } from '../../platform/problem';
import { workedQueues } from '../queues/policy';
import type { TicketRow } from './schema';

const eb = expressionBuilder<Tables, 'tickets'>();

function inWorkedQueueOrDelegated(actor: Actor): Expression<SqlBool> {
  const queues = workedQueues(actor);
  if (queues === 'all') return eb.lit(true);
  const delegated = eb('tickets.delegateId', '=', actor.id);
  return queues.length === 0 ? delegated : eb.or([eb('tickets.queueId', 'in', queues), delegated]);
}

/** Adds what holds for every ticket that a user may see to a `condition` that says why they may see it. */
export function among(actor: Actor, condition: Expression<SqlBool>): Expression<SqlBool> {
  return eb.and([
    eb.lit(allows(actor, USES_TICKETS)),
    eb('tickets.workspaceId', '=', actor.workspaceId),
    eb.or([eb('tickets.hiddenFromPersonId', 'is', null), eb('tickets.hiddenFromPersonId', '!=', actor.personId)]),
    condition,
  ]);
}

/** These two predicates guard every read, list, count, search and file of a ticket. */
export const workedTickets = (actor: Actor) => among(actor, inWorkedQueueOrDelegated(actor));
export const visibleTickets = (actor: Actor) =>
  among(actor, eb.or([inWorkedQueueOrDelegated(actor), eb('tickets.requesterId', '=', actor.id)]));

export const canWorkFlag = (actor: Actor) =>
  eb.case().when(inWorkedQueueOrDelegated(actor)).then(eb.lit(1)).else(eb.lit(0)).end();
export const canWorkColumn = (actor: Actor) => canWorkFlag(actor).as('canWork');

export type SeenTicket = TicketRow & { canWork: boolean };

export async function findVisibleTicket({ db, actor }: Reading, id: string): Promise<SeenTicket | undefined> {
  const row = await db
    .selectFrom('tickets')
    .selectAll()
    .select(canWorkColumn(actor))
    .where('id', '=', id)
    .where(visibleTickets(actor))
    .executeTakeFirst();
  return row && { ...row, canWork: Boolean(row.canWork) };
}

export function refuseIfClosed(ticket: TicketRow): void {
  if (ticket.status === 'closed')
    throw Problem.conflict('ticket_closed', 'This ticket is closed. Open a follow-up instead.');
}

/** The ticket, for a write that only those who work it may make. */
export async function ticketToWork(reading: Reading, id: string): Promise<SeenTicket> {
  const ticket = found(await findVisibleTicket(reading, id), 'Ticket');
  if (!ticket.canWork) throw Problem.forbidden();
  refuseIfClosed(ticket);
  return ticket;
}
