import { compact } from 'es-toolkit';
import { expressionBuilder, sql } from 'kysely';
import type { Actor } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { workedQueues, worksQueue } from '../queues';
import { type Condition, criteriaOf, inScope, filterConditions, type TicketFilter, usersOfPerson } from './filter';
import { canWorkFlag, visibleBecause } from './policy';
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

function queueIndex({ schoolId, categoryId, assigneeId, priority, sort = 'newest' }: TicketFilter): TicketIndex {
  if (schoolId) return 'ticketsBySchool';
  if (categoryId) return 'ticketsByCategory';
  if (assigneeId) return 'ticketsByAssignee';
  if (sort.endsWith('due')) return 'ticketsByDue';
  return priority || sort.endsWith('priority') ? 'ticketsByPriority' : 'ticketsByStatus';
}

export function queueSource(actor: Actor, filter: TicketFilter): Source | undefined {
  const { queueId } = filter;
  const worked = workedQueues(actor);
  if (queueId ? !worksQueue(actor, queueId) : worked.length === 0) return undefined;
  const queues = queueId ? [queueId] : worked;
  const inQueues = eb('tickets.queueId', 'in', queues === 'all' ? queuesOf(actor.workspaceId) : queues);
  return { index: queueIndex(filter), where: visibleBecause(actor, inQueues), byQueue: true };
}

/** Sources that together hold the filter's tickets, each ticket once. */
export function sourcesFor(actor: Actor, filter: TicketFilter): Source[] {
  const { scope, queueId, assetId, personId, quietRooms } = filter;
  const source = (index: Source['index'], ...conditions: Condition[]) => ({
    index,
    where: eb.and([inScope(criteriaOf(actor, filter)), ...conditions]),
  });
  const numbers = eb.selectFrom('ticketFollowers').select('ticketFollowers.number').where('userId', '=', actor.id);
  const followed = (...conditions: Condition[]) =>
    source(undefined, eb('tickets.number', 'in', numbers), ...conditions);
  if (scope === 'asked') return [source('ticketsByRequester')];
  if (scope === 'followed') return [followed()];
  if (assetId) return [source('ticketsByAsset')];
  if (personId) {
    const notAbout = eb('tickets.personId', 'is distinct from', personId);
    return [
      source('ticketsByPerson', eb('tickets.personId', '=', personId)),
      source('ticketsByRequester', eb('tickets.requesterId', 'in', usersOfPerson(personId)), notAbout),
    ];
  }
  if (quietRooms?.length === 0) return [];
  if (quietRooms) return [source('ticketsByLocation', eb('tickets.location', 'in', quietRooms))];

  const queues = workedQueues(actor);
  const inQueues = queueSource(actor, filter);
  if (queues === 'all' || (queueId && worksQueue(actor, queueId))) return compact([inQueues]);
  const elsewhere = queues.length > 0 ? [eb('tickets.queueId', 'not in', queues)] : [];
  // With `= 0`, PostgreSQL would expect so few rows that it sorts them all.
  const notWorked = eb(canWorkFlag(actor), '!=', sql.lit(1));
  return compact([
    inQueues,
    source('ticketsByDelegate', eb('tickets.delegateId', '=', actor.id), ...elsewhere),
    scope !== 'worked' && source('ticketsByRequester', eb('tickets.requesterId', '=', actor.id), notWorked),
    scope !== 'worked' &&
      actor.followsTickets &&
      followed(eb('tickets.requesterId', 'is distinct from', actor.id), notWorked),
  ]);
}

/**
 * SQLite does not know how large a queue is, so the query names the index. PostgreSQL chooses well from its statistics.
 */
export function selectFromSource({ db, dialect, actor }: Reading, { index, where }: Source, filter: TicketFilter) {
  const hinted = dialect === 'sqlite' && index && sql<TicketRow>`(select * from tickets indexed by ${sql.id(index)})`;
  return db
    .selectFrom((hinted || sql<TicketRow>`tickets`).as('tickets'))
    .where(where)
    .where(filterConditions(criteriaOf(actor, filter)));
}
