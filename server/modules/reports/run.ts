import { GROUPINGS, MAX_REPORT_ROWS, MEASURES } from '@schooldesk/contract/reports/rules';
import type { ReportDefinition, ReportResult } from '@schooldesk/contract/reports/schemas';
import dayjs from 'dayjs';
import { dropRightWhile, dropWhile, upperFirst } from 'es-toolkit';
import { measureFirstReplies } from './firstReplies';
import { type Figure, GROUPS } from './groups';
import { measureInSql, TOTALS } from './measures';
import { monthsOf, type Scope } from './periods';

/** Oldest first. A quiet month between others has a total of 0, but no average. */
function inOrderOfMonths(figures: Figure[], scope: Scope): Figure[] {
  const byMonth = new Map(figures.map(({ label, figure }) => [label, figure]));
  const isQuiet = (month: string | null) => !byMonth.has(month);
  return dropRightWhile(dropWhile([null, ...monthsOf(scope).toReversed()], isQuiet), isQuiet)
    .filter((month) => TOTALS.includes(scope.definition.measure) || !isQuiet(month))
    .map((month) => ({ label: month && dayjs(month).format('MMMM YYYY'), figure: byMonth.get(month) ?? 0 }));
}

export async function runReport(
  reading: Omit<Scope, 'definition'>,
  definition: ReportDefinition,
): Promise<ReportResult> {
  const scope = { ...reading, definition };
  const { measure, groupBy } = definition;
  const { blank = '', coded } = GROUPS[groupBy];
  const figures = await (measure === 'hoursToFirstReply' ? measureFirstReplies(scope) : measureInSql(measure, scope));
  const chronological = groupBy === 'month';
  const groups = chronological ? inOrderOfMonths(figures, scope) : figures;
  const readable = (label: string) => (coded ? upperFirst(label.replaceAll('_', ' ')) : label);
  return {
    columns: [GROUPINGS[groupBy], MEASURES[measure].label],
    rows: groups.slice(0, MAX_REPORT_ROWS).map(({ label, figure }) => [readable(label ?? blank), figure]),
    chronological,
    truncated: groups.length > MAX_REPORT_ROWS,
    generatedAt: new Date().toISOString(),
  };
}
