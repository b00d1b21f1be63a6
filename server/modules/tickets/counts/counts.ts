import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import type { TicketCounts } from '@schooldesk/contract/tickets/schemas';
import { sql } from 'kysely';
import type { Reading } from '../../../platform/change';
import { precompiled } from '../../../platform/database/precompiled';
import type { Dialect } from '../../../platform/database/tables';
import { type Criteria, criteriaOf, type TicketFilter, withView } from '../filter';
import { resolveFilter } from '../list';
import { selectFromSource, sourcesFor } from '../sources';
import { countByQueue } from './byQueue';

const ACTIVE = { status: [...ACTIVE_STATUSES] };

const selectCount = precompiled(
  (db, { outsideQueues, ...criteria }: Criteria & { outsideQueues: boolean }, dialect: Dialect) => {
    const sources = sourcesFor(criteria).filter(({ byQueue }) => !(outsideQueues && byQueue));
    const counts = sources.map((source) =>
      selectFromSource({ db, dialect }, source, criteria).select((eb) => eb.fn.countAll().as('count')),
    );
    return sql<{ count: number }>`select ${sql.join([sql.lit(0), ...counts], sql` + `)} as count`;
  },
);

async function count({ db, dialect, actor }: Reading, filter: TicketFilter, { outsideQueues = false } = {}) {
  return (await selectCount(db, { ...criteriaOf(actor, filter), outsideQueues }, dialect))[0]!.count;
}

/** Counts exactly what `listTickets` lists for the same filter. */
export const countTickets = async (reading: Reading, given: Omit<TicketFilter, 'q'>) =>
  count(reading, await resolveFilter(reading, given));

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
