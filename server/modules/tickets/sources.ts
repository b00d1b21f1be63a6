import { compact } from 'es-toolkit';
import { expressionBuilder, sql } from 'kysely';
import type { Reading } from '../../platform/change';
import type { Dialect, Tables } from '../../platform/database/tables';
import {
  type Condition,
  type Criteria,
  criteriaOf,
  inScope,
  filterConditions,
  type TicketFilter,
  usersOfPerson,
} from './filter';
import { canWorkFlag, type TicketRights, visibleBecause } from './policy';
import type { TicketRow } from './schema';

type QueueIndex = 'Status' | 'Priority' | 'Assignee' | 'Due' | 'School' | 'Category';
type TicketIndex = `ticketsBy${QueueIndex | 'Location' | 'Requester' | 'Delegate' | 'Asset' | 'Person'}`;

/**
 * A part of a list that one index can give in order. "In my queues or asked by me" as one condition would make the
 * database read every ticket for someone who sees few, or sort every ticket for someone who sees many.
 */
export interface Source {
  /** Without one, its tickets are found by their numbers. */
  index?: TicketIndex;
  where: Condition;
  /** Its index is in order only within each queue and status. */
  byQueue?: boolean;
}

const eb = expressionBuilder<Tables, 'tickets'>();

export const queuesOf = (workspaceId: string) =>
  eb.selectFrom('queues').select('queues.id').where('queues.workspaceId', '=', workspaceId);

function queueIndex({ schoolId, categoryId, priorities, ...criteria }: Criteria): TicketIndex {
  if (schoolId) return 'ticketsBySchool';
  if (categoryId) return 'ticketsByCategory';
  if (criteria.assigneeId || criteria.unassigned) return 'ticketsByAssignee';
  if (criteria.sortsByDue) return 'ticketsByDue';
  return priorities || criteria.sortsByPriority ? 'ticketsByPriority' : 'ticketsByStatus';
}

export const worksAnyQueue = ({ worksAll, workedQueueIds }: TicketRights) => worksAll || workedQueueIds.length > 0;

function queueSource(criteria: Criteria): Source | undefined {
  const { queueId, worksAll, workedQueueIds, workspaceId } = criteria;
  if (!(queueId ? criteria.worksThatQueue : worksAnyQueue(criteria))) return undefined;
  const inQueues = eb('tickets.queueId', 'in', queueId ? [queueId] : worksAll ? queuesOf(workspaceId) : workedQueueIds);
  return { index: queueIndex(criteria), where: visibleBecause(criteria, inQueues), byQueue: true };
}

/** Sources that together hold the criteria's tickets, each ticket once. */
export function sourcesFor(criteria: Criteria): Source[] {
  const { userId, workedOnly, workedQueueIds, assetId, aboutId, quietRooms } = criteria;
  const source = (index: Source['index'], ...conditions: Condition[]) => ({
    index,
    where: eb.and([inScope(criteria), ...conditions]),
  });
  const numbers = eb.selectFrom('ticketFollowers').select('ticketFollowers.number').where('userId', '=', userId);
  const followed = (...conditions: Condition[]) =>
    source(undefined, eb('tickets.number', 'in', numbers), ...conditions);
  if (criteria.askedOnly) return [source('ticketsByRequester')];
  if (criteria.followedOnly) return [followed()];
  if (assetId) return [source('ticketsByAsset')];
  if (aboutId) {
    const notAbout = eb('tickets.personId', 'is distinct from', aboutId);
    return [
      source('ticketsByPerson', eb('tickets.personId', '=', aboutId)),
      source('ticketsByRequester', eb('tickets.requesterId', 'in', usersOfPerson(aboutId)), notAbout),
    ];
  }
  if (quietRooms?.length === 0) return [];
  if (quietRooms) return [source('ticketsByLocation', eb('tickets.location', 'in', quietRooms))];

  const inQueues = queueSource(criteria);
  if (criteria.worksAll || criteria.worksThatQueue) return compact([inQueues]);
  const elsewhere = workedQueueIds.length > 0 ? [eb('tickets.queueId', 'not in', workedQueueIds)] : [];
  // With `= 0`, PostgreSQL would expect so few rows that it sorts them all.
  const notWorked = eb(canWorkFlag(criteria), '!=', sql.lit(1));
  return compact([
    inQueues,
    source('ticketsByDelegate', eb('tickets.delegateId', '=', userId), ...elsewhere),
    !workedOnly && source('ticketsByRequester', eb('tickets.requesterId', '=', userId), notWorked),
    !workedOnly &&
      criteria.followsTickets &&
      followed(eb('tickets.requesterId', 'is distinct from', userId), notWorked),
  ]);
}

/**
 * SQLite does not know how large a queue is, so the query names the index. PostgreSQL chooses well from its statistics.
 */
export function ticketsThrough(dialect: Dialect, index?: TicketIndex | `active${'Ordinary' | 'Secret'}Tickets`) {
  const hinted = dialect === 'sqlite' && index && sql<TicketRow>`(select * from tickets indexed by ${sql.id(index)})`;
  return (hinted || sql<TicketRow>`tickets`).as('tickets');
}

export const selectFromSource = (
  { db, dialect }: Pick<Reading, 'db' | 'dialect'>,
  { index, where }: Source,
  criteria: Criteria,
) => db.selectFrom(ticketsThrough(dialect, index)).where(where).where(filterConditions(criteria));

/** A query on each of the filter's sources. */
export function selectFromSources(reading: Reading, filter: TicketFilter) {
  const criteria = criteriaOf(reading.actor, filter);
  return sourcesFor(criteria).map((source) => ({ source, tickets: selectFromSource(reading, source, criteria) }));
}
