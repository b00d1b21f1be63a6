import { setImmediate } from 'node:timers/promises';
import { type Change, transact } from '../../platform/change';
import { surelyAgo } from '../../platform/clock';
import type { Job } from '../../platform/jobs';
import { ticketSettings } from './dueDates';
import { setField } from './history';
import { queuesOf } from './sources';

const DAY_MS = 86_400_000;
/** Kept small, because the workspace's other writes wait while a batch closes. */
const BATCH = 100;

export async function closeDueTickets(change: Change, asOf = change.now): Promise<number> {
  const { db, workspaceId } = change;
  const { autoCloseDays } = await ticketSettings.read(db, workspaceId);
  const due = db
    .selectFrom('tickets')
    .selectAll()
    .where((eb) => eb.and({ workspaceId, status: 'resolved' }))
    .where('queueId', 'in', queuesOf(workspaceId))
    // An imported ticket may not say when it was resolved.
    .where(
      (eb) => eb.fn.coalesce('resolvedAt', 'updatedAt'),
      '<=',
      new Date(Date.parse(asOf) - autoCloseDays * DAY_MS).toISOString(),
    )
    .where(({ exists, not, selectFrom }) =>
      not(
        exists(
          selectFrom('tickets as original')
            .select('original.id')
            .whereRef('original.id', '=', 'tickets.duplicateOfId')
            .where('original.status', '!=', 'closed'),
        ),
      ),
    );
  let closed = 0;
  // A duplicate closes only after its original, so closing some can make others due.
  while (closed < BATCH) {
    const tickets = await due.limit(BATCH - closed).execute();
    if (tickets.length === 0) break;
    for (const ticket of tickets) await setField(change, ticket, { field: 'status', to: 'closed', automatic: true });
    closed += tickets.length;
  }
  return closed;
}

export const closeResolvedTickets: Job = {
  name: 'close-resolved-tickets',
  everyMs: 15 * 60_000,
  perWorkspace: true,
  async run(platform, { workspaceId, signal }) {
    const closeBatch = async (change: Change) => closeDueTickets(change, await surelyAgo(change.db));
    while ((await transact(platform, workspaceId, closeBatch)) === BATCH) await setImmediate(undefined, { signal });
  },
};
