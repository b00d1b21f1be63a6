import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { keyBy, sumBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Reading } from '../../../platform/change';
import { keyed } from '../../../platform/database/precompiled';
import type { Dialect } from '../../../platform/database/tables';
import { listQueueNames } from '../../queues';
import { type TicketRights, ticketRightsOf, workedTickets } from '../policy';
import { ticketsThrough, worksAnyQueue } from '../sources';

/** Literals, which a partial index needs. */
const IS_ACTIVE = sql<SqlBool>`tickets.status in (${sql.join(ACTIVE_STATUSES.map((status) => sql.lit(status)))})`;

/**
 * Whoever works a queue sees all its ordinary tickets, so those are counted from a narrow index alone. The three ranges
 * of due dates read each ticket once, for both its queue and Overdue.
 */
const selectCounts = keyed((db, { now, ...rights }: TicketRights & { now: string }, dialect: Dialect) => {
  const activeIn = (index: Parameters<typeof ticketsThrough>[1]) =>
    db
      .selectFrom(ticketsThrough(dialect, index))
      .select((eb) => eb.fn.countAll().as('count'))
      .where(sql<SqlBool>`tickets."queueId" = queues.id`)
      .where(IS_ACTIVE);
  const ordinary = activeIn('activeOrdinaryTickets').where('hiddenFromPersonId', 'is', null);
  const secret = activeIn('activeSecretTickets')
    .where('hiddenFromPersonId', 'is not', null)
    .where(workedTickets(rights));
  const due = (operator: '<' | '>=' | 'is', value: string | null) =>
    sql<number>`${ordinary.where('dueAt', operator, value)} + ${secret.where('dueAt', operator, value)}`;
  return db
    .selectFrom('queues')
    .select(['id', due('<', now).as('overdue'), sql<number>`${due('>=', now)} + ${due('is', null)}`.as('others')])
    .where('workspaceId', '=', rights.workspaceId)
    .$if(!rights.worksAll, (queues) => queues.where('id', 'in', rights.workedQueueIds));
});

/** The active tickets of each queue that the user works, and how many of them all are overdue. */
export async function countByQueue({ db, dialect, actor }: Reading) {
  const rights = ticketRightsOf(actor);
  if (!rights.usesTickets || !worksAnyQueue(rights)) return { overdue: 0, queues: [] };
  const rows = await selectCounts(db, { now: new Date().toISOString(), ...rights }, dialect);
  const byId = keyBy(rows, ({ id }) => id);
  const queues = (await listQueueNames(db, actor.workspaceId)).flatMap((queue) => {
    const counts = byId[queue.id];
    return counts ? [{ ...queue, count: counts.overdue + counts.others }] : [];
  });
  return { overdue: sumBy(rows, ({ overdue }) => overdue), queues };
}
