import { REQUEST_TYPES } from '@schooldesk/contract/requests/catalog';
import type { RequestListQuery } from '@schooldesk/contract/requests/inputs';
import { REQUEST_STATUSES, type RequestStatus } from '@schooldesk/contract/requests/rules';
import { intersection } from 'es-toolkit';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Reading } from '../../platform/change';
import { flag, type Tables } from '../../platform/database/tables';
import { isAskedToday, type RequestRights, visibleRequests } from './policy';
import type { RequestRow } from './schema';

/** A part of a list that one index gives without reading what the user cannot see. Parts may overlap. */
interface Source {
  /** The table of that index, if it is not `requests`. */
  table?: 'requestSeats' | 'requestDeciders' | 'requestQueues';
  index: string;
  where: Expression<SqlBool>;
  statuses?: readonly RequestStatus[];
}

export type RequestFilter = Pick<RequestListQuery, 'view' | 'type' | 'status' | 'carriedOut'>;

const eb = expressionBuilder<Tables, 'requests' | 'requestSeats' | 'requestQueues'>();

function throughTickets({ userId, worksAll, workedQueueIds }: RequestRights): Source[] {
  if (worksAll) {
    return [{ index: 'requestsByKind', where: eb.lit(true), statuses: ['approved', 'in_progress', 'fulfilled'] }];
  }
  const delegated = eb
    .selectFrom('tickets')
    .innerJoin('requests as whole', 'whole.id', 'tickets.requestId')
    .select('whole.linkedTicketId')
    .where('tickets.delegateId', '=', userId);
  const inQueue = (id: string): Source => ({
    table: 'requestQueues',
    index: 'requestQueuesByKind',
    where: eb('requestQueues.queueId', '=', id),
  });
  return [
    ...workedQueueIds.map(inQueue),
    { index: 'requestsByTicket', where: eb('requests.linkedTicketId', 'in', delegated) },
  ];
}

/** With these in the statement itself, one plan suits every user. */
const literals = (values: readonly string[]) => values.map((value) => sql.lit(value));

/** A literal, which a partial index needs. */
const hasOutcome = (carriedOut: boolean) => eb('requests.carriedOut', '=', sql.lit(flag(carriedOut)));

const throughSeats = (seats: string[], index: string, also: Expression<SqlBool> = eb.lit(true)): Source[] =>
  seats.map((seat) => ({ table: 'requestSeats', index, where: eb('requestSeats.seat', '=', seat).and(also) }));

function sourcesOf(rights: RequestRights, { view, carriedOut }: RequestFilter): Source[] {
  const { userId, decides, oversees: overseesAll } = rights;
  const seesOthers = decides || rights.worksAll || rights.workedQueueIds.length > 0;
  if (view === 'all' && carriedOut === false && seesOthers)
    return [{ index: 'requestsNotCarriedOut', where: eb.lit(true) }];
  const own = { index: 'requestsByRequesterAndKind', where: eb('requests.requesterId', '=', userId) };
  const awaiting: Source[] = decides
    ? [{ table: 'requestDeciders', index: 'requestDecidersByTime', where: isAskedToday(rights) }]
    : [];
  switch (view) {
    case 'mine':
      return [own];
    case 'awaiting':
      return awaiting;
    case 'decided': {
      const seats = overseesAll ? [userId] : rights.seats;
      const seated = throughSeats(seats, 'requestSeatsByKindAndDecision', eb('requestSeats.decidedAt', 'is not', null));
      const settled = { index: 'requestsByKindAndDecision', where: eb('requests.decidedAt', 'is not', null) };
      return overseesAll ? [settled, ...seated] : seated;
    }
    case 'all':
    case 'waiting':
      if (overseesAll) return [{ index: 'requestsByKind', where: eb.lit(true) }];
      return [own, ...awaiting, ...throughSeats(rights.seats, 'requestSeatsByKind'), ...throughTickets(rights)];
  }
}

/**
 * Queries that together hold the filter's requests, each with the columns of its index to sort by. Each names its types
 * and statuses even when it wants them all, so that one index serves every filter. SQLite is told that index;
 * PostgreSQL has its statistics.
 */
export function selectFromSources(
  { db, dialect }: Pick<Reading, 'db' | 'dialect'>,
  rights: RequestRights,
  filter: RequestFilter,
) {
  const { view, carriedOut, type: types = REQUEST_TYPES, status = REQUEST_STATUSES } = filter;
  const shown = eb.and([visibleRequests(rights), ...(carriedOut === undefined ? [] : [hasOutcome(carriedOut)])]);
  return sourcesOf(rights, filter).flatMap(
    ({ table = 'requests', index, where, statuses: held = REQUEST_STATUSES }) => {
      const onlyWaits = view === 'waiting' || table === 'requestDeciders';
      const statuses = intersection(onlyWaits ? intersection(held, ['submitted'] as const) : held, status);
      if (types.length === 0 || statuses.length === 0) return [];
      const column = (name: string) => sql.ref<string>(`${table}.${name}`);
      const hinted = sql<RequestRow>`(select * from ${sql.id(table)} indexed by ${sql.id(index)})`;
      const indexed = (dialect === 'sqlite' ? hinted : sql<RequestRow>`${sql.id(table)}`).as(table as 'requests');
      // With a join, SQLite would read all of each type and status instead of stopping when the page is full.
      const itsRequest = eb.selectFrom('requests').select('requests.id').where('requests.id', '=', column('requestId'));
      const query = db
        .selectFrom(indexed)
        .where(column('type'), 'in', literals(types))
        .$if(table !== 'requestDeciders', (rows) => rows.where(column('status'), 'in', literals(statuses)))
        .where(where)
        .where(table === 'requests' ? shown : eb(itsRequest.where(shown), 'is not', null));
      const id = column(table === 'requests' ? 'id' : 'requestId');
      return { query, id, time: column(view === 'decided' ? 'decidedAt' : 'createdAt') };
    },
  );
}
