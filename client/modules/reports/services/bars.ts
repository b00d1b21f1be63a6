import type { ReportResult } from '@schooldesk/contract/reports/schemas';
import { reportStrings } from '@/i18n/en/reports';

const LARGEST = 10;
const LATEST_MONTHS = 12;

export function toBars(rows: ReportResult['rows']) {
  const largest = Math.max(...rows.map(([, value]) => value)) || 1;
  return rows.map(([label, value]) => ({ label, value, width: `${(Math.max(0, value) / largest) * 100}%` }));
}

/** The rows that a chart draws, and a note if they are not all. */
export function barsOf({ rows, chronological }: ReportResult) {
  const drawn = chronological ? rows.slice(-LATEST_MONTHS) : rows.slice(0, LARGEST);
  const note = reportStrings.t(chronological ? 'chartLatest' : 'chartTop', { count: drawn.length });
  return {
    bars: toBars(drawn),
    note: rows.length > drawn.length ? note : undefined,
  };
}
