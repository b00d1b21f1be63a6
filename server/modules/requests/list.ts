import type { Page } from '@schooldesk/contract/api';
import { allows } from '@schooldesk/contract/permissions';
import type { RequestListQuery } from '@schooldesk/contract/requests/inputs';
import { DECIDES_REQUESTS } from '@schooldesk/contract/requests/rules';
import type { ServiceRequest } from '@schooldesk/contract/requests/schemas';
import { orderBy, sortBy, uniqBy } from 'es-toolkit';
import { type InferResult, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Reading } from '../../platform/change';
import { unindexed } from '../../platform/database/unindexed';
import { readCursor, toPage } from '../../platform/paging';
import { isPartlyCarriedOut } from './outcomes';
import { asksRequester } from './parts';
import { awaitsActor, isAskedToday, parseRequest, visibleRequests } from './policy';
import { selectFromSources } from './sources';
import { stagesOf } from './stages';

export function selectRequests({ db, actor }: Reading, ids: string[]) {
  const awaits = allows(actor, DECIDES_REQUESTS) ? awaitsActor(actor) : sql<null>`null`;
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
      eb
        .selectFrom('requestComments')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('requestComments.requestId', '=', 'requests.id')
        .as('commentCount'),
      eb
        .selectFrom('tickets')
        .select('tickets.id')
        .whereRef('tickets.requestId', '=', 'requests.id')
        .where(unindexed(sql<SqlBool>`tickets."requesterId" = ${actor.id} and ${asksRequester}`))
        .limit(sql.lit(1))
        .as('askingTicketId'),
    ])
    .where('requests.id', 'in', ids)
    .where(unindexed(visibleRequests(actor)));
}

export function toRequest(row: InferResult<ReturnType<typeof selectRequests>>[number]): ServiceRequest {
  const approverIds = [row.approverId, ...stagesOf(row).map(({ approvedById }) => approvedById)];
  return {
    ...parseRequest(row),
    canDecide: row.awaitedId !== null,
    requesterActive: row.requesterActive === 1,
    commentCount: row.commentCount ?? 0,
    carriedOut: row.carriedOut === null ? null : Boolean(row.carriedOut),
    partlyCarriedOut: isPartlyCarriedOut(row),
    awaitsAnswer: row.askingTicketId !== null,
    selfApproved: approverIds.includes(row.requesterId) && row.status !== 'rejected',
  };
}

export async function listRequests(
  reading: Reading,
  { cursor, limit, ...filter }: RequestListQuery,
): Promise<Page<ServiceRequest>> {
  const [order, beyond] = filter.view === 'waiting' ? (['asc', sql`>`] as const) : (['desc', sql`<`] as const);
  const last = readCursor(cursor, z.tuple([z.string(), z.string()]));
  const parts = selectFromSources(reading, filter).map(({ query, id, time }) =>
    query
      .select([id.as('id'), time.as('time')])
      .where(last ? sql<SqlBool>`(${time}, ${id}) ${beyond} (${sql.join(last)})` : sql.lit(true))
      .orderBy(time, order)
      .orderBy(id, order)
      .limit(sql.lit(limit + 1))
      .execute(),
  );
  const places = uniqBy((await Promise.all(parts)).flat(), ({ id }) => id);
  const page = toPage(orderBy(places, ['time', 'id'], [order]), limit, (place) => [place.time, place.id]);
  const ids = page.items.map(({ id }) => id);
  if (ids.length === 0) return { ...page, items: [] };
  const rows = await selectRequests(reading, ids).execute();
  return { ...page, items: sortBy(rows, [({ id }) => ids.indexOf(id)]).map(toRequest) };
}

/** Counts what the `awaiting` view lists, since nobody is asked to decide what is hidden from them. */
export async function countAwaiting({ db, actor }: Reading): Promise<number> {
  if (!allows(actor, DECIDES_REQUESTS)) return 0;
  const asked = db.selectFrom('requestDeciders').where(isAskedToday(actor));
  return (await asked.select((eb) => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
}
