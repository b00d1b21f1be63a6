import { PERIODS } from '@schooldesk/contract/reports/rules';
import type { ReportDefinition } from '@schooldesk/contract/reports/schemas';
import { todayIn } from '@schooldesk/contract/workspaces/calendar';
import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Reading } from '../../platform/change';
import { instantsOfDays } from '../../platform/localTime';
import type { Platform } from '../../platform/platform';

/** One run of a report. */
export type Scope = Reading & { platform: Platform; definition: ReportDefinition };

const MOST_MONTHS = 240;

export function inPeriod(at: Expression<unknown>, { actor, definition }: Scope) {
  const { days } = PERIODS[definition.period];
  if (days) return sql<SqlBool>`${at} >= ${dayjs().subtract(days, 'day').toISOString()}`;
  const { first, last } = instantsOfDays(definition, actor.timeZone);
  return sql<SqlBool>`${at} between ${first} and ${last}`;
}

/** Such as `2027-01`, newest first. */
export function monthsOf({ actor, definition: { to } }: Scope): string[] {
  const today = todayIn(actor.timeZone);
  const newest = dayjs(to && to < today ? to : today).startOf('month');
  return range(MOST_MONTHS).map((back) => newest.subtract(back, 'month').format('YYYY-MM'));
}

/** SQLite knows no time zones, so it is told when each month began. */
export function monthOf(at: Expression<unknown>, scope: Scope) {
  const cases = monthsOf(scope).map((month) => {
    const { first } = instantsOfDays({ from: `${month}-01` }, scope.actor.timeZone);
    return sql`when ${at} >= ${sql.lit(first)} then ${sql.lit(month)}`;
  });
  return sql<string | null>`case ${sql.join(cases, sql` `)} end`;
}
