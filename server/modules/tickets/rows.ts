import type { Db } from '../../platform/database/tables';
import { canWorkColumn, type TicketViewer } from './policy';

/** Selects tickets with the names of their queue and users. The caller must add the visibility predicate. */
export function selectTickets(db: Db, viewer: TicketViewer) {
  return db
    .selectFrom('tickets')
    .leftJoin('queues', 'queues.id', 'tickets.queueId')
    .leftJoin('users as assignee', 'assignee.id', 'tickets.assigneeId')
    .leftJoin('users as requester', 'requester.id', 'tickets.requesterId')
    .select([
      'tickets.id',
      'number',
      'queueId',
      'subject',
      'description',
      'priority',
      'status',
      'assigneeId',
      'requesterId',
    ])
    .select(['assetId', 'tickets.personId', 'location', 'requestId', 'dueAt', 'totalMinutes', 'version'])
    .select(['tickets.schoolId', 'categoryId', 'tickets.createdAt', 'updatedAt'])
    .select((eb) => eb.ref('queues.name').$notNull().as('queueName'))
    .select(['assignee.name as assigneeName', 'requester.name as requesterName', canWorkColumn(viewer)]);
}

/** Someone who only asked for a ticket learns neither the time spent on it nor whom staff linked to it. */
export function toTicket<Row extends { canWork: number; totalMinutes: number; personId: string | null }>(row: Row) {
  const hidden = row.canWork ? undefined : { totalMinutes: 0, personId: null };
  return { ...row, ...hidden, canWork: Boolean(row.canWork) } as Omit<Row, 'canWork'> & { canWork: boolean };
}
