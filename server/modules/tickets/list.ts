import type { Page } from '@schooldesk/contract/api';
import type { TicketListQuery } from '@schooldesk/contract/tickets/inputs';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Actor } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { readCursor, toPage } from '../../platform/paging';
import { canWorkColumn, visibleTickets, workedTickets } from './policy';

export type TicketFilter = Omit<TicketListQuery, 'cursor' | 'limit'>;

const eb = expressionBuilder<Tables, 'tickets'>();

function matching(actor: Actor, filter: TicketFilter): Expression<SqlBool> {
  const { queueId, status, priority, assigneeId, overdue, scope, assetId, personId } = filter;
  const usersOfPerson = (id: string) => eb.selectFrom('users').select('users.id').where('users.personId', '=', id);
  const conditions = [
    scope === 'worked' ? workedTickets(actor) : visibleTickets(actor),
    scope === 'asked' && eb('tickets.requesterId', '=', actor.id),
    queueId && eb('tickets.queueId', '=', queueId),
    status && eb('tickets.status', 'in', status),
    priority && eb('tickets.priority', 'in', priority),
    assigneeId &&
      (assigneeId === 'none' ? eb('tickets.assigneeId', 'is', null) : eb('tickets.assigneeId', '=', assigneeId)),
    overdue &&
      eb.and([eb('tickets.dueAt', '<', new Date().toISOString()), eb('tickets.status', 'in', ACTIVE_STATUSES)]),
    assetId && eb('tickets.assetId', '=', assetId),
    personId &&
      eb.or([eb('tickets.personId', '=', personId), eb('tickets.requesterId', 'in', usersOfPerson(personId))]),
  ];
  return eb.and(conditions.filter((condition) => typeof condition === 'object'));
}

export function selectTickets({ db, actor }: Reading) {
  return db
    .selectFrom('tickets')
    .innerJoin('queues', 'queues.id', 'tickets.queueId')
    .leftJoin('users as assignee', 'assignee.id', 'tickets.assigneeId')
    .leftJoin('users as requester', 'requester.id', 'tickets.requesterId')
    .selectAll('tickets')
    .select(['queues.name as queueName', 'assignee.name as assigneeName', 'requester.name as requesterName'])
    .select(canWorkColumn(actor));
}

export function toTicket<Row extends { canWork: number; totalMinutes: number }>({ canWork, ...row }: Row) {
  return { ...row, canWork: Boolean(canWork), totalMinutes: canWork ? row.totalMinutes : 0 };
}

export async function listTickets(
  reading: Reading,
  { cursor, limit, ...filter }: TicketListQuery,
): Promise<Page<Ticket>> {
  const before = readCursor(cursor, z.int32());
  let query = selectTickets(reading).where(matching(reading.actor, filter));
  if (before !== undefined) query = query.where('tickets.number', '<', before);
  const rows = await query
    .orderBy('tickets.number', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(toTicket), limit, (ticket) => ticket.number);
}

/** Counts exactly what `listTickets` lists for the same filter. */
export async function countTickets({ db, actor }: Reading, filter: TicketFilter): Promise<number> {
  const { count } = await db
    .selectFrom('tickets')
    .select(eb.fn.countAll<number>().as('count'))
    .where(matching(actor, filter))
    .executeTakeFirstOrThrow();
  return count;
}
