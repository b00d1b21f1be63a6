import type { Page } from '@schooldesk/contract/api';
import type { RequestListQuery } from '@schooldesk/contract/requests/inputs';
import type { RequestView } from '@schooldesk/contract/requests/rules';
import type { Deciders, ServiceRequest } from '@schooldesk/contract/requests/schemas';
import { type Expression, expressionBuilder, type InferResult, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Reading } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { readCursor, toPage } from '../../platform/paging';
import { decidingGroup, isDecider } from './deciders';
import { overseenRequests, parseRequest, visibleRequests } from './policy';

const eb = expressionBuilder<Tables, 'requests'>();
const isSubmitted = eb('requests.status', '=', 'submitted');

function inView({ db, actor }: Reading, view: RequestView): Expression<SqlBool> {
  switch (view) {
    case 'mine':
      return eb('requests.requesterId', '=', actor.id);
    case 'awaiting':
      return eb.and([isSubmitted, isDecider(db, actor.workspaceId, actor.id)]);
    case 'decided':
      return eb.and([eb('requests.decidedAt', 'is not', null), overseenRequests(actor)]);
    case 'all':
      return eb.lit(true);
  }
}

export function selectRequests(reading: Reading) {
  const { db, actor } = reading;
  return db
    .selectFrom('requests')
    .innerJoin('users as requester', 'requester.id', 'requests.requesterId')
    .leftJoin('users as approver', 'approver.id', 'requests.approverId')
    .selectAll('requests')
    .select([
      'requester.name as requesterName',
      'approver.name as approverName',
      sql<Deciders | null>`case when ${isSubmitted} then ${decidingGroup(db, actor.workspaceId)} end`.as('waitingFor'),
      sql<number>`case when ${inView(reading, 'awaiting')} then 1 else 0 end`.as('canDecide'),
    ])
    .where(visibleRequests(actor));
}

export function toRequest(row: InferResult<ReturnType<typeof selectRequests>>[number]): ServiceRequest {
  return {
    ...parseRequest(row),
    canDecide: Boolean(row.canDecide),
    carriedOut: row.carriedOut === null ? null : Boolean(row.carriedOut),
    selfApproved: row.approverId === row.requesterId && row.status !== 'rejected',
  };
}

export async function listRequests(reading: Reading, wanted: RequestListQuery): Promise<Page<ServiceRequest>> {
  const { view, type, status, cursor, limit } = wanted;
  const time = view === 'decided' ? 'decidedAt' : 'createdAt';
  const before = readCursor(cursor, z.tuple([z.string(), z.string()]));
  let query = selectRequests(reading).where(inView(reading, view));
  if (type) query = query.where('requests.type', 'in', type);
  if (status) query = query.where('requests.status', 'in', status);
  if (before) query = query.where(sql<SqlBool>`(${sql.ref(`requests.${time}`)}, requests.id) < (${sql.join(before)})`);
  const rows = await query
    .orderBy(`requests.${time}`, 'desc')
    .orderBy('requests.id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(toRequest), limit, (request) => [request[time], request.id]);
}

/** Counts exactly what the `awaiting` view lists. */
export async function countAwaiting(reading: Reading): Promise<number> {
  const { count } = await reading.db
    .selectFrom('requests')
    .select(eb.fn.countAll<number>().as('count'))
    .where(visibleRequests(reading.actor))
    .where(inView(reading, 'awaiting'))
    .executeTakeFirstOrThrow();
  return count;
}
