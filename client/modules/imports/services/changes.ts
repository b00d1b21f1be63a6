import type { ImportReport } from '@schooldesk/contract/imports/schemas';
import { sumBy } from 'es-toolkit';

/** How many rows an import saves, and how many people it marks as having left. */
export const changesIn = ({ counts, missing }: ImportReport) => ({
  rows: counts.added + counts.changed,
  left: sumBy(missing, ({ marked, count }) => (marked ? count : 0)),
});

export function wouldSave(report: ImportReport): boolean {
  const { rows, left } = changesIn(report);
  return rows > 0 || (report.counts.wrong === 0 && left + report.newSchools.length > 0);
}
