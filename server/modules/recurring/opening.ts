import { setImmediate } from 'node:timers/promises';
import { datesFrom, dayAfter, intervalOf, type Schedule } from '@schooldesk/contract/recurring/rules';
import { byDesk, type Change, transact } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import type { Job } from '../../platform/jobs';
import { unlessRetired } from '../schools';
import { insertTicket } from '../tickets';
import { todayOf, usesModule } from '../workspaces';
import type { RecurringRow } from './schema';

export const scheduleOf = ({ startsOn, everyCount, everyUnit }: RecurringRow): Schedule => ({
  startsOn,
  every: { count: everyCount, unit: everyUnit },
});

export const firstDateFrom = (schedule: Schedule, from: string) => datesFrom(schedule, from, 1)[0]!;

/** What has reached its date, and what a clock that was ahead has left with dates in the future. */
const dueOn = (db: Db, workspaceId: string, today: string) =>
  db
    .selectFrom('recurringTickets')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('nextOn', 'is not', null)
    // A change of time zone can take today back by a day.
    .where((eb) => eb('nextOn', '<=', today).or('lastOpenedOn', '>', dayAfter(today)));

async function openTicket(change: Change, row: RecurringRow): Promise<void> {
  const { db } = change;
  const { subject, queueId, assetId } = row;
  const asset = await db
    .selectFrom('assets')
    .select(['schoolId', 'location'])
    .where('id', '=', assetId)
    .executeTakeFirst();
  await insertTicket(byDesk(change), {
    subject,
    description: `This ticket recurs every ${intervalOf(scheduleOf(row).every)}.`,
    queueId,
    priority: 'normal',
    requesterId: null,
    openedById: row.createdById,
    assetId,
    location: asset?.location,
    schoolId: await unlessRetired(db, 'schools', row.schoolId ?? asset?.schoolId),
    steps: JSON.parse(row.steps) as string[],
  });
}

/** The ticket and the next date commit together, so any number of servers open one. Missed dates are passed over. */
export async function openIfDue(change: Change, id: string): Promise<void> {
  const { db, workspaceId } = change;
  const today = await todayOf(db, workspaceId);
  const row = await dueOn(db, workspaceId, today).where('id', '=', id).executeTakeFirst();
  if (!row?.nextOn) return;
  const isDue = row.nextOn <= today;
  if (isDue) await openTicket(change, row);
  await db
    .updateTable('recurringTickets')
    .set({ nextOn: firstDateFrom(scheduleOf(row), dayAfter(today)), lastOpenedOn: isDue ? today : null })
    .where('id', '=', id)
    .execute();
  change.touch('recurring');
}

// By the bare clock: after downtime `surelyAgo` would open the work days late, and a wrong clock costs one ticket.
export const openRecurringTickets: Job = {
  name: 'open-recurring-tickets',
  everyMs: 5 * 60_000,
  perWorkspace: true,
  async run(platform, { workspaceId, signal }) {
    const { db } = platform;
    if (!(await usesModule(db, workspaceId, 'tickets'))) return;
    for (const { id } of await dueOn(db, workspaceId, await todayOf(db, workspaceId)).execute()) {
      await transact(platform, workspaceId, (change) => openIfDue(change, id));
      await setImmediate(undefined, { signal });
    }
  },
};
