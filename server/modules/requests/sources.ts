import { allows } from '@schooldesk/contract/permissions';
import { REQUEST_TYPES } from '@schooldesk/contract/requests/catalog';
import type { RequestListQuery } from '@schooldesk/contract/requests/inputs';
import { DECIDES_REQUESTS, REQUEST_STATUSES } from '@schooldesk/contract/requests/rules';
import { intersection } from 'es-toolkit';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { type Actor, can, seatsOf } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { workedQueues } from '../queues';
import { isAskedToday, visibleRequests } from './policy';
import type { RequestRow } from './schema';

/** A part of a list that one index gives without reading what the user cannot see. Parts may overlap. */
interface Source {
  /** The table of that index, if it is not `requests`. */
  table?: 'requestSeats' | 'requestDeciders';
  index: string;
  where: Expression<SqlBool>;
}

export type RequestFilter = Pick<RequestListQuery, 'view' | 'type' | 'status'>;

const eb = expressionBuilder<Tables, 'requests' | 'requestSeats'>();

function throughTickets(actor: Actor): Source[] {
  const worked = workedQueues(actor);
  const queues = eb.selectFrom('queues').select('queues.id').where('queues.workspaceId', '=', actor.workspaceId);
  const inQueues = () => eb('requests.ticketQueueId', 'in', worked === 'all' ? queues : worked);
  const delegated = eb.selectFrom('tickets').select('tickets.id').where('tickets.delegateId', '=', actor.id);
  return [
    ...(worked.length > 0 ? [{ index: 'requestsByQueue', where: inQueues() }] : []),
    { index: 'requestsByTicket', where: eb('requests.linkedTicketId', 'in', delegated) },
  ];
}

const throughSeats = (seats: string[], index: string, also: Expression<SqlBool> = eb.lit(true)): Source[] =>
  seats.map((seat) => ({ table: 'requestSeats', index, where: eb('requestSeats.seat', '=', seat).and(also) }));

function sourcesOf(actor: Actor, view: RequestFilter['view']): Source[] {
  const overseesAll = can(actor, 'requests.oversee');
  const own = { index: 'requestsByRequesterAndKind', where: eb('requests.requesterId', '=', actor.id) };
  const awaiting: Source[] = allows(actor, DECIDES_REQUESTS)
    ? [{ table: 'requestDeciders', index: 'requestDecidersByTime', where: isAskedToday(actor) }]
    : [];
  switch (view) {
    case 'mine':
      return [own];
    case 'awaiting':
      return awaiting;
    case 'decided': {
      const seats = overseesAll ? [actor.id] : seatsOf(actor);
      const seated = throughSeats(seats, 'requestSeatsByKindAndDecision', eb('requestSeats.decidedAt', 'is not', null));
      const settled = { index: 'requestsByKindAndDecision', where: eb('requests.decidedAt', 'is not', null) };
      return overseesAll ? [settled, ...seated] : seated;
    }
    case 'all':
    case 'waiting':
      if (overseesAll) return [{ index: 'requestsByKind', where: eb.lit(true) }];
      return [own, ...awaiting, ...throughSeats(seatsOf(actor), 'requestSeatsByKind'), ...throughTickets(actor)];
  }
}

/**
 * Queries that together hold the filter's requests, each with the columns of its index to sort by. Each names its types
 * and statuses even when it wants them all, so that one index serves every filter. SQLite is told that index;
 * PostgreSQL has its statistics.
 */
export function selectFromSources({ db, dialect, actor }: Reading, filter: RequestFilter) {
  const { view, type: types = REQUEST_TYPES, status = REQUEST_STATUSES } = filter;
  return sourcesOf(actor, view).flatMap(({ table = 'requests', index, where }) => {
    const onlyWaits = view === 'waiting' || table === 'requestDeciders';
    const statuses = intersection(onlyWaits ? (['submitted'] as const) : REQUEST_STATUSES, status);
    if (types.length === 0 || statuses.length === 0) return [];
    const column = (name: string) => sql.ref<string>(`${table}.${name}`);
    const hinted = sql<RequestRow>`(select * from ${sql.id(table)} indexed by ${sql.id(index)})`;
    const indexed = (dialect === 'sqlite' ? hinted : sql<RequestRow>`${sql.id(table)}`).as(table as 'requests');
    // A cross join keeps SQLite from starting at `requests`.
    const query = db
      .selectFrom(indexed)
      .$if(table !== 'requests', (rows) => rows.crossJoin('requests').where('requests.id', '=', column('requestId')))
      .where(column('type'), 'in', types)
      .$if(table !== 'requestDeciders', (rows) => rows.where(column('status'), 'in', statuses))
      .where(where)
      .where(visibleRequests(actor));
    const id = column(table === 'requests' ? 'id' : 'requestId');
    return { query, id, time: column(view === 'decided' ? 'decidedAt' : 'createdAt') };
  });
}
