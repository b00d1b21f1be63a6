import { setImmediate } from 'node:timers/promises';
import { type Change, transact } from '../../platform/change';
import type { Job } from '../../platform/jobs';
import { ticketSettings } from './dueDates';
import { setField } from './history';
import { queuesOf } from './sources';

const DAY_MS = 86_400_000;
/** Other writes wait for each batch. */
const BATCH = 100;

export async function closeDueTickets(change: Change): Promise<number> {
  const { db, workspaceId, now } = change;
  const { autoCloseDays } = await ticketSettings.read(db, workspaceId);
  const tickets = await db
    .selectFrom('tickets')
    .selectAll()
    .where((eb) => eb.and({ workspaceId, status: 'resolved' }))
    .where('queueId', 'in', queuesOf(workspaceId))
    .where('resolvedAt', '<=', new Date(Date.parse(now) - autoCloseDays * DAY_MS).toISOString())
    .limit(BATCH)
    .execute();
  for (const ticket of tickets) await setField(change, ticket, { field: 'status', to: 'closed', automatic: true });
  return tickets.length;
}

export const closeResolvedTickets: Job = {
  name: 'close-resolved-tickets',
  everyMs: 15 * 60_000,
  async run(platform) {
    for (const { id } of await platform.db.selectFrom('workspaces').select('id').execute()) {
      while ((await transact(platform, id, closeDueTickets)) === BATCH) await setImmediate();
    }
  },
};
