import type { Page } from '@schooldesk/contract/api';
import { allows } from '@schooldesk/contract/permissions';
import type { RequestListQuery } from '@schooldesk/contract/requests/inputs';
import { DECIDES_REQUESTS } from '@schooldesk/contract/requests/rules';
import type { ServiceRequest } from '@schooldesk/contract/requests/schemas';
import { orderBy, sortBy, uniqBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Reading } from '../../platform/change';
import { keyed } from '../../platform/database/precompiled';
import type { Dialect } from '../../platform/database/tables';
import { unindexed } from '../../platform/database/unindexed';
import { readCursor, toPage } from '../../platform/paging';
import { isPartlyCarriedOut, readsOutcomeNote } from './outcomes';
import { asksRequester } from './parts';
import {
  awaitsActor,
  followsAllWork,
  isAskedToday,
  parseRequest,
  type RequestRights,
  requestRightsOf,
  visibleRequests,
} from './policy';
import { type RequestFilter, selectFromSources } from './sources';
import { stagesOf } from './stages';

const selectRequests = keyed((db, { ids, ...rights }: RequestRights & { ids: string[] }) => {
  const awaits = rights.decides ? awaitsActor(rights) : sql<null>`null`;
  return db
    .selectFrom('requests')
    .innerJoin('users as requester', 'requester.id', 'requests.requesterId')
    .leftJoin('users as approver', 'approver.id', 'requests.approverId')
    .leftJoin('teams', 'teams.id', 'requests.stageTeamId')
    .selectAll('requests')
    .select((eb) => [
      'requester.name as requesterName',
      'requester.active as requesterActive',
      'approver.name as approverName',
      'teams.name as approvingTeamName',
      sql<string | null>`${awaits}`.as('awaitedId'),
      sql<number>`case when ${followsAllWork(rights)} then 1 else 0 end`.as('followsAll'),
      eb
        .selectFrom('requestComments')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('requestComments.requestId', '=', 'requests.id')
        .as('commentCount'),
      eb
        .selectFrom('tickets')
        .select('tickets.id')
        .whereRef('tickets.requestId', '=', 'requests.id')
        .where(unindexed(sql<SqlBool>`tickets."requesterId" = ${rights.userId} and ${asksRequester}`))
        .limit(sql.lit(1))
        .as('askingTicketId'),
    ])
    .where('requests.id', 'in', ids)
    .where(unindexed(visibleRequests(rights)));
});

/** Those of the requests that the user may see, in no order. */
export const loadRequests = ({ db, actor }: Reading, ids: string[]) =>
  selectRequests(db, { ...requestRightsOf(actor), ids });

export function toRequest(row: Awaited<ReturnType<typeof loadRequests>>[number]): ServiceRequest {
  const approverIds = [row.approverId, ...stagesOf(row).map(({ approvedById }) => approvedById)];
  return {
    ...parseRequest(row),
    canDecide: row.awaitedId !== null,
    requesterActive: row.requesterActive === 1,
    commentCount: row.commentCount ?? 0,
    carriedOut: row.carriedOut === null ? null : Boolean(row.carriedOut),
    partlyCarriedOut: isPartlyCarriedOut(row),
    outcomeNote: readsOutcomeNote(row) ? row.outcomeNote : null,
    awaitsAnswer: row.askingTicketId !== null,
    selfApproved: approverIds.includes(row.requesterId) && row.status !== 'rejected',
  };
}

type Place = { id: string; time: string };

const orderOf = ({ view }: RequestFilter) => (view === 'waiting' ? 'asc' : 'desc');

/** The start of each source, after the place `last`. */
const selectPlaces = keyed(
  (
    db,
    { last, ...rights }: RequestRights & { last?: string[] },
    { dialect, take, ...filter }: RequestFilter & { dialect: Dialect; take: number },
  ) => {
    const order = orderOf(filter);
    const beyond = order === 'asc' ? sql`>` : sql`<`;
    const starts = selectFromSources({ db, dialect }, rights, filter).map(({ query, id, time }) =>
      query
        .select([id.as('id'), time.as('time')])
        .where(last ? sql<SqlBool>`(${time}, ${id}) ${beyond} (${sql.join(last)})` : sql.lit(true))
        .orderBy(time, order)
        .orderBy(id, order)
        .limit(sql.lit(take)),
    );
    const parts = starts.map((start) => sql` union all select id, time from ${start} as start`);
    return sql<Place>`select '' as id, '' as time where false ${sql.join(parts, sql``)}`;
  },
);

export async function listRequests(
  reading: Reading,
  { cursor, limit, ...filter }: RequestListQuery,
): Promise<Page<ServiceRequest>> {
  const { db, dialect, actor } = reading;
  const last = readCursor(cursor, z.tuple([z.string(), z.string()]));
  const starts = await selectPlaces(db, { ...requestRightsOf(actor), last }, { ...filter, dialect, take: limit + 1 });
  const places = orderBy(
    uniqBy(starts, ({ id }) => id),
    ['time', 'id'],
    [orderOf(filter)],
  );
  const page = toPage(places, limit, (place) => [place.time, place.id]);
  const ids = page.items.map(({ id }) => id);
  if (ids.length === 0) return { ...page, items: [] };
  const rows = await loadRequests(reading, ids);
  return { ...page, items: sortBy(rows, [({ id }) => ids.indexOf(id)]).map(toRequest) };
}

/** Counts what the `awaiting` view lists, since nobody is asked to decide what is hidden from them. */
export async function countAwaiting({ db, actor }: Reading): Promise<number> {
  if (!allows(actor, DECIDES_REQUESTS)) return 0;
  const asked = db.selectFrom('requestDeciders').where(isAskedToday(actor));
  return (await asked.select((eb) => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
}
