import type { Page } from '@schooldesk/contract/api';
import { allows } from '@schooldesk/contract/permissions';
import type { RequestListQuery } from '@schooldesk/contract/requests/inputs';
import { DECIDES_REQUESTS } from '@schooldesk/contract/requests/rules';
import type { Deciders, ServiceRequest } from '@schooldesk/contract/requests/schemas';
import { orderBy, sumBy, uniqBy } from 'es-toolkit';
import { type InferResult, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Reading } from '../../platform/change';
import { unindexed } from '../../platform/database/unindexed';
import { readCursor, toPage } from '../../platform/paging';
import { type Approvers, decidingGroup, isDecider, loadApprovers } from './deciders';
import { parseRequest, visibleRequests } from './policy';
import { selectFromSources } from './sources';

const isSubmitted = sql<SqlBool>`requests.status = 'submitted'`;

export function selectRequests({ db, actor }: Reading, approvers: Approvers, ids: string[]) {
  return db
    .selectFrom('requests')
    .innerJoin('users as requester', 'requester.id', 'requests.requesterId')
    .leftJoin('users as approver', 'approver.id', 'requests.approverId')
    .selectAll('requests')
    .select([
      'requester.name as requesterName',
      'approver.name as approverName',
      sql<Deciders | null>`case when ${isSubmitted} then ${decidingGroup(approvers)} end`.as('waitingFor'),
      sql<number>`case when ${isSubmitted} and ${isDecider(approvers, actor)} then 1 else 0 end`.as('canDecide'),
    ])
    .where('requests.id', 'in', ids)
    .where(unindexed(visibleRequests(actor)));
}

export function toRequest(row: InferResult<ReturnType<typeof selectRequests>>[number]): ServiceRequest {
  return {
    ...parseRequest(row),
    canDecide: Boolean(row.canDecide),
    carriedOut: row.carriedOut === null ? null : Boolean(row.carriedOut),
    selfApproved: row.approverId === row.requesterId && row.status !== 'rejected',
  };
}

/** Which requests a user lists depends on who approves only if they may be among them. */
async function approversAround({ db, actor }: Reading): Promise<Approvers | undefined> {
  return allows(actor, DECIDES_REQUESTS) ? loadApprovers(db, actor.workspaceId) : undefined;
}

export async function listRequests(
  reading: Reading,
  { cursor, limit, ...filter }: RequestListQuery,
): Promise<Page<ServiceRequest>> {
  const time = filter.view === 'decided' ? 'decidedAt' : 'createdAt';
  const before = readCursor(cursor, z.tuple([z.string(), z.string()]));
  const isBefore = before ? sql<SqlBool>`(${sql.ref(time)}, id) < (${sql.join(before)})` : sql.lit(true);
  const approvers = await approversAround(reading);
  const parts = selectFromSources(reading, approvers ?? {}, filter).map((source) =>
    source
      .select(['id', 'status', sql.ref<string>(time).as('time')])
      .where(isBefore)
      .orderBy(time, 'desc')
      .orderBy('id', 'desc')
      .limit(sql.lit(limit + 1))
      .execute(),
  );
  const places = uniqBy((await Promise.all(parts)).flat(), ({ id }) => id);
  const page = toPage(orderBy(places, ['time', 'id'], ['desc']), limit, (place) => [place.time, place.id]);
  const ids = page.items.map(({ id }) => id);
  if (ids.length === 0) return { ...page, items: [] };
  const anyWaits = page.items.some(({ status }) => status === 'submitted');
  const deciding = approvers ?? (anyWaits ? await loadApprovers(reading.db, reading.actor.workspaceId) : {});
  const rows = await selectRequests(reading, deciding, ids).execute();
  return { ...page, items: orderBy(rows, [time, 'id'], ['desc']).map(toRequest) };
}

/** Counts exactly what the `awaiting` view lists. */
export async function countAwaiting(reading: Reading): Promise<number> {
  const approvers = (await approversAround(reading)) ?? {};
  const parts = selectFromSources(reading, approvers, { view: 'awaiting' }).map((source) =>
    source.select((eb) => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow(),
  );
  return sumBy(await Promise.all(parts), ({ count }) => count);
}
