import { allows } from '@schooldesk/contract/permissions';
import type { TicketListQuery } from '@schooldesk/contract/tickets/inputs';
import { ACTIVE_STATUSES, STATUSES, WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { viewFilter } from '@schooldesk/contract/tickets/views';
import { isUndefined, omitBy, uniq } from 'es-toolkit';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../platform/actor';
import type { Tables } from '../../platform/database/tables';
import { worksQueue } from '../queues';
import { followedBy, ticketRightsOf, type TicketViewer, visibleTickets, workedTickets } from './policy';
import { roomPattern, roomsLike } from './rooms';

export type TicketFilter = Partial<Omit<TicketListQuery, 'cursor' | 'limit'>> & {
  /** The rooms that `location` matches, once they are known to hold few tickets. */
  quietRooms?: string[];
};
export type Condition = Expression<SqlBool>;

const eb = expressionBuilder<Tables, 'tickets'>();

export function withView(actor: Actor, { view = 'all', ...given }: TicketFilter): TicketFilter {
  return { ...viewFilter(view, actor), ...omitBy(given, isUndefined) };
}

export const usersOfPerson = (personId: string) =>
  eb.selectFrom('users').select('users.id').where('users.personId', '=', personId);

/** Matches only tickets that the user works, since a requester must not learn whom staff linked to a ticket. */
const isAbout = (viewer: TicketViewer, personId: string) =>
  eb.and([eb('tickets.personId', '=', personId), workedTickets(viewer)]);

/** Where people follow what they asked for, a duplicate is listed under its active original's status. */
export function listsByOriginal(actor: Actor, { scope, status }: TicketFilter): boolean {
  return Boolean(status) && (scope ? scope !== 'worked' : !allows(actor, WORKS_TICKETS));
}

/** A filter as one user means it at this moment, in a form that a precompiled query can take. */
export function criteriaOf(actor: Actor, filter: TicketFilter) {
  const { queueId, status = STATUSES, priority, assigneeId, overdue, scope, assetId, personId, location } = filter;
  return {
    workedOnly: scope === 'worked',
    askedOnly: scope === 'asked',
    followedOnly: scope === 'followed',
    statuses: uniq(status),
    byOriginal: listsByOriginal(actor, filter),
    priorities: priority && uniq(priority),
    unassigned: assigneeId === 'none',
    assigneeId: assigneeId === 'none' ? undefined : assigneeId,
    dueBefore: overdue ? new Date().toISOString() : undefined,
    aboutId: personId,
    queueId,
    assetId,
    schoolId: filter.schoolId,
    categoryId: filter.categoryId,
    roomPattern: location && roomPattern(location),
    quietRooms: filter.quietRooms,
    worksThatQueue: queueId ? worksQueue(actor, queueId) : undefined,
    followsTickets: actor.followsTickets,
    sortsByDue: filter.sort?.endsWith('due'),
    sortsByPriority: filter.sort?.endsWith('priority'),
    ...ticketRightsOf(actor),
  };
}
export type Criteria = ReturnType<typeof criteriaOf>;

/** Whose tickets the filter is about. */
export const inScope = (criteria: Criteria) =>
  criteria.workedOnly ? workedTickets(criteria) : visibleTickets(criteria);

/** The filter's conditions, without any access check. It always lists statuses, because the indexes need them. */
export function filterConditions(criteria: Criteria): Condition {
  const { queueId, statuses, priorities, assigneeId, dueBefore, assetId, aboutId, schoolId, categoryId } = criteria;
  const conditions = [
    eb(
      criteria.byOriginal ? eb.fn.coalesce('tickets.originalStatus', 'tickets.status') : 'tickets.status',
      'in',
      statuses,
    ),
    criteria.askedOnly && eb('tickets.requesterId', '=', criteria.userId),
    criteria.followedOnly && followedBy(criteria.userId),
    queueId && eb('tickets.queueId', '=', queueId),
    priorities && eb('tickets.priority', 'in', priorities),
    criteria.unassigned && eb('tickets.assigneeId', 'is', null),
    assigneeId && eb('tickets.assigneeId', '=', assigneeId),
    dueBefore && eb.and([eb('tickets.dueAt', '<', dueBefore), eb('tickets.status', 'in', ACTIVE_STATUSES)]),
    schoolId && eb('tickets.schoolId', '=', schoolId),
    categoryId && eb('tickets.categoryId', '=', categoryId),
    criteria.roomPattern && eb('tickets.location', 'in', roomsLike(criteria.workspaceId, criteria.roomPattern)),
    assetId && eb('tickets.assetId', '=', assetId),
    aboutId && eb.or([isAbout(criteria, aboutId), eb('tickets.requesterId', 'in', usersOfPerson(aboutId))]),
  ];
  return eb.and(conditions.filter((condition) => typeof condition === 'object'));
}
