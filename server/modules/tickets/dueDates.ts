import type { Priority } from '@schooldesk/contract/tickets/rules';
import { ticketSettingsSchema } from '@schooldesk/contract/tickets/settings';
import type { Change } from '../../platform/change';
import { instantOf } from '../../platform/localTime';
import { defineSettings } from '../../platform/settings';
import { addSchoolHours, hoursInSchoolDay, type SchoolCalendar } from './schoolTime';

export const ticketSettings = defineSettings('tickets', ticketSettingsSchema);

export async function readCalendar({ db, workspaceId }: Pick<Change, 'db' | 'workspaceId'>) {
  const { timeZone } = await db
    .selectFrom('workspaces')
    .select('timeZone')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return { ...(await ticketSettings.read(db, workspaceId)), timeZone };
}

export const schoolHoursAfter = (from: string, hours: number, calendar: SchoolCalendar) =>
  new Date(addSchoolHours(Date.parse(from), hours, calendar)).toISOString();

export async function defaultDueAt(change: Change, priority: Priority, createdAt: string): Promise<string> {
  const calendar = await readCalendar(change);
  return schoolHoursAfter(createdAt, calendar.dueHours[priority], calendar);
}

/** Gives the instant at which that many whole days of open school have passed since another. */
export async function schoolDaysAfter(change: Change, days: number): Promise<(start: string) => string> {
  const calendar = await readCalendar(change);
  return (start) => schoolHoursAfter(start, days * hoursInSchoolDay(calendar), calendar);
}

/** Closing time on a calendar date, whether or not school is open that day. */
export async function endOfSchoolDay(change: Change, date: string): Promise<string> {
  const { closesAt, timeZone } = await readCalendar(change);
  return new Date(instantOf(date, closesAt, timeZone)).toISOString();
}
