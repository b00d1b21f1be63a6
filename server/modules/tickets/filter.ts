import type { TicketListQuery } from '@schooldesk/contract/tickets/inputs';
import { ACTIVE_STATUSES, STATUSES } from '@schooldesk/contract/tickets/rules';
import { viewFilter } from '@schooldesk/contract/tickets/views';
import { isUndefined, omitBy, uniq } from 'es-toolkit';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../platform/actor';
import type { Tables } from '../../platform/database/tables';
import { visibleTickets, workedTickets } from './policy';

export type TicketFilter = Partial<Omit<TicketListQuery, 'cursor' | 'limit'>>;
export type Condition = Expression<SqlBool>;

const eb = expressionBuilder<Tables, 'tickets'>();

export function withView(actor: Actor, { view = 'all', ...given }: TicketFilter): TicketFilter {
  return { ...viewFilter(view, actor), ...omitBy(given, isUndefined) };
}

/** Whose tickets the filter is about. */
export const inScope = (actor: Actor, { scope }: TicketFilter) =>
  scope === 'worked' ? workedTickets(actor) : visibleTickets(actor);

export const usersOfPerson = (personId: string) =>
  eb.selectFrom('users').select('users.id').where('users.personId', '=', personId);

/** Whom a ticket is about is hidden from someone who only asked for it, so no filter may tell them. */
const isAbout = (actor: Actor, personId: string) =>
  eb.and([eb('tickets.personId', '=', personId), workedTickets(actor)]);

/** The filter's own conditions, which guard nothing. Statuses are always named, since the indexes go by them. */
export function narrowing(actor: Actor, filter: TicketFilter): Condition {
  const { queueId, status = STATUSES, priority, assigneeId, overdue, scope, assetId, personId, location } = filter;
  const conditions = [
    eb('tickets.status', 'in', uniq(status)),
    scope === 'asked' && eb('tickets.requesterId', '=', actor.id),
    queueId && eb('tickets.queueId', '=', queueId),
    priority && eb('tickets.priority', 'in', uniq(priority)),
    assigneeId &&
      (assigneeId === 'none' ? eb('tickets.assigneeId', 'is', null) : eb('tickets.assigneeId', '=', assigneeId)),
    overdue &&
      eb.and([eb('tickets.dueAt', '<', new Date().toISOString()), eb('tickets.status', 'in', ACTIVE_STATUSES)]),
    location && eb('tickets.location', '=', location),
    assetId && eb('tickets.assetId', '=', assetId),
    personId && eb.or([isAbout(actor, personId), eb('tickets.requesterId', 'in', usersOfPerson(personId))]),
  ];
  return eb.and(conditions.filter((condition) => typeof condition === 'object'));
}
