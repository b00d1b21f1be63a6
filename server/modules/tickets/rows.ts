import type { Db } from '../../platform/database/tables';
import { hiddenPeople, type Secrecy } from '../../platform/secrecy';
import { isOnLoan } from '../assets';
import { canWorkColumn, type TicketViewer } from './policy';

/** Selects tickets with the names of their queue and users. The caller must add the visibility predicate. */
export function selectTickets(db: Db, viewer: TicketViewer) {
  return db
    .selectFrom('tickets')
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
    .select(['assetId', 'tickets.personId', 'tickets.location', 'requestId', 'dueAt', 'totalMinutes', 'version'])
    .select(['tickets.schoolId', 'categoryId', 'tickets.createdAt', 'updatedAt', 'originalStatus', 'boardTitle'])
    .select(['aboutName', 'tickets.hiddenFromPersonId', 'tickets.alsoHiddenFrom'])
    .select((eb) => [
      // Subqueries, since PostgreSQL takes longer to plan the joins than to run them.
      eb
        .selectFrom('queues')
        .select('name')
        .whereRef('queues.id', '=', 'tickets.queueId')
        .$asScalar()
        .$notNull()
        .as('queueName'),
      eb.selectFrom('users').select('name').whereRef('users.id', '=', 'tickets.assigneeId').as('assigneeName'),
      eb.fn
        .coalesce(
          eb.selectFrom('users').select('name').whereRef('users.id', '=', 'tickets.requesterId'),
          'formerRequester',
        )
        .as('requesterName'),
      eb
        .selectFrom('custody')
        .select('custody.assetId')
        .whereRef('ticketId', '=', 'tickets.id')
        .where(isOnLoan)
        .limit(eb.lit(1))
        .as('loanerId'),
      canWorkColumn(viewer),
    ]);
}

/** Someone who only asked for a ticket learns neither the time spent on it nor whom staff linked to it. */
export function toTicket<Row extends Secrecy & { canWork: number; totalMinutes: number; personId: string | null }>(
  row: Row,
) {
  const hidden = row.canWork ? undefined : { totalMinutes: 0, personId: null, loanerId: null };
  const secret = row.canWork && row.hiddenFromPersonId ? { hiddenFrom: hiddenPeople(row) } : undefined;
  // In place, since copying fifty wide rows is a tenth of a page's time.
  return Object.assign(row, hidden, secret, { canWork: Boolean(row.canWork) }) as Omit<Row, 'canWork'> & {
    canWork: boolean;
  };
}
