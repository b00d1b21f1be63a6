import type { RequestPart } from '@schooldesk/contract/requests/schemas';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { sql, type SqlBool } from 'kysely';
import type { Change, Reading } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { listAttachments } from '../attachments';
import { findVisibleTicket, listMessages, listSteps } from '../tickets';
import { outcomesOf } from './outcomes';
import { followsAllWork, type StoredRequest } from './policy';

// An approved request has a part, which is a ticket, in each queue that has work to do for it.

/** In the workflow's order. */
export const selectParts = (db: Db, requestId: string) =>
  db.selectFrom('tickets').where('tickets.requestId', '=', requestId).orderBy('tickets.number');

/** A pending ticket may wait for a delivery instead, so the last word must be someone else's. */
export const asksRequester = sql<SqlBool>`(tickets.status = 'pending' and tickets."requesterId" != (
  select "authorId" from "ticketMessages" where "ticketId" = tickets.id and internal = 0
  order by "ticketMessages"."createdAt" desc limit 1))`;

export const selectNamedParts = (db: Db, requestId: string) =>
  selectParts(db, requestId)
    .innerJoin('queues', 'queues.id', 'tickets.queueId')
    .leftJoin('users', 'users.id', 'tickets.assigneeId')
    .select(['tickets.id', 'tickets.number', 'tickets.status', 'queues.name as queueName'])
    .select(['users.name as assigneeName', sql<number>`case when ${asksRequester} then 1 else 0 end`.as('asks')]);

/** The requester and the approvers follow every part, and a queue only its own. What was said on one takes its ticket. */
export async function listParts(reading: Reading, request: StoredRequest): Promise<RequestPart[]> {
  const { db, actor } = reading;
  if (!request.linkedTicketId) return [];
  const itself = db.selectFrom('requests').select('id').where('id', '=', request.id);
  const followsAll = await itself.where(followsAllWork(actor)).executeTakeFirst();
  const outcomes = outcomesOf(request);
  const parts = [];
  for (const { asks, ...ticket } of await selectNamedParts(db, request.id).execute()) {
    const { id, status } = ticket;
    const seen = await findVisibleTicket(reading, id);
    if (!seen && !followsAll) continue;
    parts.push({
      ...ticket,
      canOpen: seen !== undefined,
      canWork: seen?.canWork === true && status !== 'closed',
      awaitsAnswer: asks === 1,
      outcome: (!ACTIVE_STATUSES.includes(status) && outcomes[id]) || null,
      steps: await listSteps(db, id),
      replies: seen ? await listMessages(db, { id, canWork: false }) : [],
      attachments: seen ? await listAttachments(db, { type: 'ticket', id, withInternal: false }) : [],
    });
  }
  return parts;
}

/** After one of its tickets is opened or moved. */
export async function noteQueues({ db }: Change, requestId: string): Promise<void> {
  await db.deleteFrom('requestQueues').where('requestId', '=', requestId).execute();
  const held = db
    .selectFrom('tickets')
    .innerJoin('requests', 'requests.id', 'tickets.requestId')
    .select(['requests.id', 'tickets.queueId', 'requests.type', 'requests.status', 'requests.createdAt'])
    .distinct()
    .where('tickets.requestId', '=', requestId);
  await db
    .insertInto('requestQueues')
    .columns(['requestId', 'queueId', 'type', 'status', 'createdAt'])
    .expression(held)
    .execute();
}
