import { type Grouping, GROUPINGS, MAX_REPORT_ROWS, MEASURES, PERIODS } from '@schooldesk/contract/reports/rules';
import type { ReportDefinition, ReportResult } from '@schooldesk/contract/reports/schemas';
import dayjs from 'dayjs';
import { upperFirst } from 'es-toolkit/string';
import { type RawBuilder, sql } from 'kysely';
import type { Reading } from '../../platform/change';
import { slowRead } from '../../platform/database/slowRead';
import type { Platform } from '../../platform/platform';
import { visibleRequests } from '../requests';
import { workedTickets } from '../tickets';

interface Group {
  column: string;
  /** Looks up the name of a group whose `key` is an id. */
  name?: RawBuilder<string>;
  /** What the records without a value are called. Without it they are left out. */
  blank?: string;
  /** The key is a code such as `in_progress`. */
  coded?: true;
  /** The key is free text, so "Gym" and "gym" form one group. */
  typed?: true;
}

const nameIn = (table: string) => sql<string>`(select name from ${sql.table(table)} where id = groups.key)`;

const GROUPS: Record<Grouping, Group> = {
  queue: { column: 'queueId', name: nameIn('queues') },
  location: { column: 'location', blank: 'No location', typed: true },
  priority: { column: 'priority', coded: true },
  status: { column: 'status', coded: true },
  assignee: { column: 'assigneeId', name: nameIn('users'), blank: 'Unassigned' },
  asset: { column: 'assetId', name: sql`(select tag || ' · ' || name from assets where id = groups.key)` },
  technician: { column: 'userId', name: nameIn('users') },
  ticket: { column: 'ticketId', name: sql`(select subject from tickets where id = groups.key)` },
  type: { column: 'type', coded: true },
};

/** Each measure's records, as `key` and `figure`, under the same predicates as the lists. */
function measured({ db, dialect, actor }: Reading, { measure, groupBy, period }: ReportDefinition) {
  const { days } = PERIODS[period];
  const since = days ? dayjs().subtract(days, 'day').toISOString() : '';
  const { column, typed } = GROUPS[groupBy];
  const value = sql.ref(column);
  const group = typed ? sql`lower(${value})` : value;
  const key = (typed ? sql`min(${value})` : value).as('key');
  const count = sql<number>`count(*)`.as('figure');
  const seconds = (instant: string) =>
    dialect === 'postgres'
      ? sql`extract(epoch from ${sql.ref(instant)}::timestamptz)`
      : sql`unixepoch(${sql.ref(instant)})`;
  const tickets = db.selectFrom('tickets').where(workedTickets(actor));
  switch (measure) {
    case 'tickets':
      return tickets.where('createdAt', '>=', since).select([key, count]).groupBy(group);
    case 'minutes':
      return (
        tickets
          .innerJoin('timeEntries', 'timeEntries.ticketId', 'tickets.id')
          .where('timeEntries.createdAt', '>=', since)
          // Work counts from when it was done, which is never after it arrived.
          .where((eb) => eb(eb.fn.coalesce('startedAt', 'timeEntries.createdAt'), '>=', since))
          .select([key, sql<number>`sum(minutes)`.as('figure')])
          .groupBy(group)
      );
    case 'hoursToResolve':
      return tickets
        .where('resolvedAt', '>=', since)
        .select([
          key,
          sql<number>`round(avg(${seconds('resolvedAt')} - ${seconds('createdAt')}) / 3600, 1)`.as('figure'),
        ])
        .groupBy(group);
    case 'requests':
      return db
        .selectFrom('requests')
        .where(visibleRequests(actor))
        .where('createdAt', '>=', since)
        .select([key, count])
        .groupBy(group);
  }
}

export async function runReport(
  reading: Reading & { platform: Platform },
  definition: ReportDefinition,
): Promise<ReportResult> {
  const { name = sql<string>`groups.key`, blank, coded } = GROUPS[definition.groupBy];
  const query = reading.db
    .selectFrom(sql<{ key: string | null; figure: number }>`${measured(reading, definition)}`.as('groups'))
    .select([name.$castTo<string | null>().as('label'), 'figure'])
    .$if(!blank, (all) => all.where('key', 'is not', null))
    .orderBy('figure', 'desc')
    .orderBy('label', (order) => order.asc().nullsLast())
    .limit(MAX_REPORT_ROWS + 1);
  const groups = await slowRead(reading.platform, query);
  const readable = (label: string) => (coded ? upperFirst(label.replaceAll('_', ' ')) : label);
  return {
    columns: [GROUPINGS[definition.groupBy], MEASURES[definition.measure].label],
    rows: groups.slice(0, MAX_REPORT_ROWS).map(({ label, figure }) => [readable(label ?? blank ?? ''), figure]),
    truncated: groups.length > MAX_REPORT_ROWS,
    generatedAt: new Date().toISOString(),
  };
}
