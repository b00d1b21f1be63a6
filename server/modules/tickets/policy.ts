import { allows } from '@schooldesk/contract/permissions';
import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { compact } from 'es-toolkit';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Actor } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import { keyed } from '../../platform/database/precompiled';
import type { Tables } from '../../platform/database/tables';
import { found, Problem } from '../../platform/problem';
import { notHiddenFrom, secrecyOf } from '../../platform/secrecy';
import { type Audience, toHoldersOf, toQueueWorkers, toUser } from '../../platform/updates';
import { workedQueues } from '../queues';
import type { TicketRow } from './schema';

const eb = expressionBuilder<Tables, 'tickets'>();

/** What the predicates need to know of a user, as plain values that a precompiled query can take. */
export const ticketRightsOf = (actor: Actor) => {
  const queues = workedQueues(actor);
  return {
    userId: actor.id,
    personId: actor.personId,
    workspaceId: actor.workspaceId,
    usesTickets: allows(actor, USES_TICKETS),
    worksAll: queues === 'all',
    workedQueueIds: queues === 'all' ? [] : queues,
  };
};
export type TicketRights = ReturnType<typeof ticketRightsOf>;
export type TicketViewer = Actor | TicketRights;

const toRights = (viewer: TicketViewer) => ('worksAll' in viewer ? viewer : ticketRightsOf(viewer));

function inWorkedQueueOrDelegated(viewer: TicketViewer): Expression<SqlBool> {
  const { worksAll, workedQueueIds, userId } = toRights(viewer);
  if (worksAll) return eb.lit(true);
  const delegated = eb('tickets.delegateId', '=', userId);
  return workedQueueIds.length === 0 ? delegated : eb.or([eb('tickets.queueId', 'in', workedQueueIds), delegated]);
}

/**
 * The tickets that a user sees for `condition`, such as having asked for them. Adds the checks of workspace, module and
 * confidentiality that always apply.
 */
export function visibleBecause(viewer: TicketViewer, condition: Expression<SqlBool>): Expression<SqlBool> {
  const { usesTickets, workspaceId, personId } = toRights(viewer);
  return eb.and([
    eb.lit(usesTickets),
    eb('tickets.workspaceId', '=', workspaceId),
    notHiddenFrom('tickets', personId),
    condition,
  ]);
}

export const followersOf = ({ followerIds }: Pick<TicketRow, 'followerIds'>) => followerIds?.split(' ') ?? [];

/** Reads the row alone, so it costs a list nothing. Ids are all of one length, so none is part of another. */
export const followedBy = (userId: string) =>
  sql<SqlBool>`replace(tickets."followerIds", ${userId}, '') != tickets."followerIds"`;

/** These two predicates guard every read, list, count, search and file of a ticket. */
export const workedTickets = (viewer: TicketViewer) => visibleBecause(viewer, inWorkedQueueOrDelegated(viewer));
export function visibleTickets(viewer: TicketViewer) {
  const { userId } = toRights(viewer);
  const reasons = [inWorkedQueueOrDelegated(viewer), eb('tickets.requesterId', '=', userId), followedBy(userId)];
  return visibleBecause(viewer, eb.or(reasons));
}

/** The same rule turned round, for telling open apps of a change: who sees this ticket, or who works it. */
export function whoSeesTicket(ticket: TicketRow, { workersOnly = false } = {}): Required<Audience> {
  const users = compact([ticket.delegateId, ...(workersOnly ? [] : [ticket.requesterId, ...followersOf(ticket)])]);
  return {
    to: [toHoldersOf('tickets.workAll'), toQueueWorkers(ticket.queueId), ...users.map(toUser)],
    ...secrecyOf(ticket),
  };
}

export const canWorkFlag = (viewer: TicketViewer) =>
  eb.case().when(inWorkedQueueOrDelegated(viewer)).then(eb.lit(1)).else(eb.lit(0)).end();
export const canWorkColumn = (viewer: TicketViewer) => canWorkFlag(viewer).as('canWork');

export type SeenTicket = TicketRow & { canWork: boolean };

const selectVisibleTicket = keyed((db, { id, ...rights }: TicketRights & { id: string }) =>
  db.selectFrom('tickets').selectAll().select(canWorkColumn(rights)).where('id', '=', id).where(visibleTickets(rights)),
);

export async function findVisibleTicket({ db, actor }: Reading, id: string): Promise<SeenTicket | undefined> {
  const [row] = await selectVisibleTicket(db, { id, ...ticketRightsOf(actor) });
  return row && { ...row, canWork: Boolean(row.canWork) };
}

export function refuseIfClosed(ticket: TicketRow): void {
  if (ticket.status === 'closed')
    throw Problem.conflict('ticket_closed', 'This ticket is closed. Open a follow-up instead.');
}

/** Guards a write that only those who work the ticket may make. */
export function requireWorkable(seen: SeenTicket | undefined): SeenTicket {
  const ticket = found(seen, 'Ticket');
  if (!ticket.canWork) throw Problem.forbidden();
  refuseIfClosed(ticket);
  return ticket;
}

export const ticketToWork = async (reading: Reading, id: string) =>
  requireWorkable(await findVisibleTicket(reading, id));
