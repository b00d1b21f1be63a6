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

const selectRunning = (db: Db, workspaceId: string) =>
  db.selectFrom('recurringTickets').selectAll().where('workspaceId', '=', workspaceId).where('nextOn', 'is not', null);

const isDue = ({ nextOn }: RecurringRow, today: string) => nextOn !== null && nextOn <= today;

/** Left so by a clock that has been put right since. A change of time zone can take today back by a day. */
function isAhead(row: RecurringRow, today: string): boolean {
  const tomorrow = dayAfter(today);
  return (row.lastOpenedOn ?? '') > tomorrow || (row.nextOn ?? '') > firstDateFrom(scheduleOf(row), dayAfter(tomorrow));
}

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
  const row = await selectRunning(db, workspaceId).where('id', '=', id).executeTakeFirst();
  if (!row) return;
  const opens = isDue(row, today);
  if (opens) await openTicket(change, row);
  else if (!isAhead(row, today)) return;
  await db
    .updateTable('recurringTickets')
    .set({ nextOn: firstDateFrom(scheduleOf(row), dayAfter(today)), lastOpenedOn: opens ? today : null })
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
    const today = await todayOf(db, workspaceId);
    const running = await selectRunning(db, workspaceId).execute();
    for (const { id } of running.filter((row) => isDue(row, today) || isAhead(row, today))) {
      await transact(platform, workspaceId, (change) => openIfDue(change, id));
      await setImmediate(undefined, { signal });
    }
  },
};
