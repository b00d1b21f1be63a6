import { MAX_REPORT_ROWS, type Measure } from '@schooldesk/contract/reports/rules';
import { type Expression, sql, type SqlBool } from 'kysely';
import { slowRead } from '../../platform/database/slowRead';
import { visibleRequests } from '../requests';
import { workedTickets } from '../tickets';
import { type Figure, GROUPS, labelOf } from './groups';
import { inPeriod, type Scope } from './periods';

type InSql = Exclude<Measure, 'hoursToFirstReply'>;

/** The others are averages. */
export const TOTALS: readonly Measure[] = ['tickets', 'minutes', 'requests'];

/** A due date moves only once a ticket opens again, so one that was resolved while pending counts from before its wait. */
const wasOnTime = sql<SqlBool>`"resolvedAt" <= "dueAt" or "dueByHand" = 0 and "dueAt" >= (
  select max(at) from "ticketHistory" where "ticketId" = tickets.id
    and field = 'status' and "from" in ('new', 'open') and "to" in ('pending', 'resolved'))`;

/** A measure's records, as `key` and `amount`, under the same predicates as the lists. */
function recordsOf(measure: InSql, scope: Scope) {
  const { db, dialect, actor, definition } = scope;
  const columns = (at: Expression<unknown>, amount: Expression<unknown> = sql.lit(1)) => [
    GROUPS[definition.groupBy].keyOf(at, scope).as('key'),
    sql`${amount}`.as('amount'),
  ];
  const seconds = (instant: Expression<unknown>) =>
    dialect === 'postgres' ? sql`extract(epoch from ${instant}::timestamptz)` : sql`unixepoch(${instant})`;
  const [createdAt, resolvedAt] = [sql.ref('createdAt'), sql.ref('resolvedAt')];
  const tickets = db.selectFrom('tickets').where(workedTickets(actor));
  switch (measure) {
    case 'tickets':
      return tickets.where(inPeriod(createdAt, scope)).select(columns(createdAt));
    case 'minutes': {
      const workedAt = sql`coalesce("startedAt", "timeEntries"."createdAt")`;
      return tickets
        .innerJoin('timeEntries', 'timeEntries.ticketId', 'tickets.id')
        .where(inPeriod(workedAt, scope))
        .select(columns(workedAt, sql.ref('minutes')));
    }
    case 'hoursToResolve':
      return tickets
        .where(inPeriod(resolvedAt, scope))
        .select(columns(resolvedAt, sql`(${seconds(resolvedAt)} - ${seconds(createdAt)}) / 3600.0`));
    case 'onTime':
      return (
        tickets
          .where(inPeriod(resolvedAt, scope))
          .where('dueAt', 'is not', null)
          // A duplicate is resolved by being attached, which mends nothing.
          .where('duplicateOfId', 'is', null)
          .select(columns(resolvedAt, sql`case when ${wasOnTime} then 100 else 0 end`))
      );
    case 'requests':
      return db
        .selectFrom('requests')
        .where(visibleRequests(actor))
        .where(inPeriod(createdAt, scope))
        .select(columns(createdAt));
  }
}

/** The largest groups, and one more if there is one. */
export function measureInSql(measure: InSql, scope: Scope): Promise<Figure[]> {
  const { groupBy } = scope.definition;
  const { typed, blank } = GROUPS[groupBy];
  const groups = sql<{ key: string | null; figure: number }>`(
    select min(key) as key, ${TOTALS.includes(measure) ? sql`sum(amount)` : sql`round(avg(amount), 1)`} as figure
    from ${recordsOf(measure, scope)} as records
    group by ${typed ? sql`lower(records.key)` : sql`records.key`})`;
  const query = scope.db
    .selectFrom(groups.as('groups'))
    .select([labelOf(groupBy), 'figure'])
    .$if(!blank, (all) => all.where('key', 'is not', null))
    .orderBy('figure', 'desc')
    .orderBy('label', (order) => order.asc().nullsLast())
    .limit(MAX_REPORT_ROWS + 1);
  return slowRead(scope.platform, query);
}
