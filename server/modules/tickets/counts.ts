import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import type { TicketCounts } from '@schooldesk/contract/tickets/schemas';
import { keyBy, sumBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Reading } from '../../platform/change';
import { precompiled } from '../../platform/database/precompiled';
import type { Db, Dialect } from '../../platform/database/tables';
import { listQueueNames } from '../queues';
import { type Criteria, criteriaOf, type TicketFilter, withView } from './filter';
import { resolveFilter } from './list';
import { visibleBecause } from './policy';
import { selectFromSource, type Source, sourcesFor, worksAnyQueue } from './sources';

const ACTIVE = { status: [...ACTIVE_STATUSES] };

const countOf = (db: Db, dialect: Dialect, source: Source, criteria: Criteria) =>
  selectFromSource({ db, dialect }, source, criteria).select((eb) => eb.fn.countAll<number>().as('count'));

const selectCount = precompiled(
  (db, { outsideQueues, ...criteria }: Criteria & { outsideQueues: boolean }, dialect: Dialect) => {
    const sources = sourcesFor(criteria).filter(({ byQueue }) => !(outsideQueues && byQueue));
    const counts = sources.map((source) => countOf(db, dialect, source, criteria));
    return sql<{ count: number }>`select ${sql.join([sql.lit(0), ...counts], sql` + `)} as count`;
  },
);

async function count({ db, dialect, actor }: Reading, filter: TicketFilter, { outsideQueues = false } = {}) {
  return (await selectCount(db, { ...criteriaOf(actor, filter), outsideQueues }, dialect))[0]!.count;
}

/** Counts exactly what `listTickets` lists for the same filter. */
export const countTickets = async (reading: Reading, given: Omit<TicketFilter, 'q'>) =>
  count(reading, await resolveFilter(reading, given));

/** Each active ticket is in one of three ranges of an index, so it is read once for both its queue and Overdue. */
const selectQueueCounts = precompiled((db, { now, ...criteria }: Criteria & { now: string }, dialect: Dialect) => {
  const where = visibleBecause(criteria, sql<SqlBool>`tickets."queueId" = queues.id`);
  const tickets = countOf(db, dialect, { index: 'ticketsByDue', where }, criteria);
  return db
    .selectFrom('queues')
    .select([
      'id',
      sql<number>`${tickets.where('dueAt', '<', now)}`.as('overdue'),
      sql<number>`${tickets.where('dueAt', '>=', now)} + ${tickets.where('dueAt', 'is', null)}`.as('others'),
    ])
    .where('workspaceId', '=', criteria.workspaceId)
    .$if(!criteria.worksAll, (queues) => queues.where('id', 'in', criteria.workedQueueIds));
});

async function countByQueue({ db, dialect, actor }: Reading) {
  const criteria = criteriaOf(actor, ACTIVE);
  if (!worksAnyQueue(criteria)) return { overdue: 0, queues: [] };
  const rows = await selectQueueCounts(db, { ...criteria, now: new Date().toISOString() }, dialect);
  const byId = keyBy(rows, ({ id }) => id);
  const queues = (await listQueueNames(db, actor.workspaceId)).flatMap((queue) => {
    const counts = byId[queue.id];
    return counts ? [{ ...queue, count: counts.overdue + counts.others }] : [];
  });
  return { overdue: sumBy(rows, ({ overdue }) => overdue), queues };
}

export async function readCounts(reading: Reading): Promise<TicketCounts> {
  const { actor } = reading;
  const { overdue, queues } = await countByQueue(reading);
  return {
    views: {
      mine: await countTickets(reading, { view: 'mine' }),
      unassigned: await countTickets(reading, { view: 'unassigned' }),
      overdue: overdue + (await count(reading, withView(actor, { view: 'overdue' }), { outsideQueues: true })),
      asked: await countTickets(reading, { view: 'asked', ...ACTIVE }),
    },
    follows: actor.followsTickets,
    queues,
  };
}
