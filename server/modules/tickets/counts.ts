import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import type { TicketCounts } from '@schooldesk/contract/tickets/schemas';
import type { Reading } from '../../platform/change';
import { listQueueNames, worksQueue } from '../queues';
import { countTickets } from './list';
import { queueSource, selectFromSource } from './sources';

const ACTIVE = { status: [...ACTIVE_STATUSES] };

async function countByQueue(reading: Reading): Promise<TicketCounts['queues']> {
  const { db, actor } = reading;
  const source = queueSource(actor, ACTIVE);
  if (!source) return [];
  const counts = await selectFromSource(reading, source, ACTIVE)
    .select((eb) => ['queueId', eb.fn.countAll<number>().as('count')])
    .groupBy('queueId')
    .execute();
  return (await listQueueNames(db, actor.workspaceId))
    .filter(({ id }) => worksQueue(actor, id))
    .map((queue) => ({ ...queue, count: counts.find(({ queueId }) => queueId === queue.id)?.count ?? 0 }));
}

export async function readCounts(reading: Reading): Promise<TicketCounts> {
  return {
    views: {
      mine: await countTickets(reading, { view: 'mine' }),
      unassigned: await countTickets(reading, { view: 'unassigned' }),
      overdue: await countTickets(reading, { view: 'overdue' }),
      asked: await countTickets(reading, { view: 'asked', ...ACTIVE }),
    },
    follows: reading.actor.followsTickets,
    queues: await countByQueue(reading),
  };
}
