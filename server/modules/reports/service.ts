import type { Report, ReportFields } from '@schooldesk/contract/reports/schemas';
import { z } from 'zod';
import type { Change, Reading, UserChange } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { readCursor, toPage } from '../../platform/paging';
import { found } from '../../platform/problem';

const STARTER_REPORTS: ReportFields[] = [
  { name: 'Tickets by queue', definition: { measure: 'tickets', groupBy: 'queue', period: 'month' } },
  { name: 'Tickets by location', definition: { measure: 'tickets', groupBy: 'location', period: 'month' } },
  { name: 'Time by technician', definition: { measure: 'minutes', groupBy: 'technician', period: 'month' } },
  { name: 'Time to resolve', definition: { measure: 'hoursToResolve', groupBy: 'priority', period: 'quarter' } },
  { name: 'Requests by type', definition: { measure: 'requests', groupBy: 'type', period: 'quarter' } },
  { name: 'Assets with most tickets', definition: { measure: 'tickets', groupBy: 'asset', period: 'year' } },
];

const toReport = ({ id, name, measure, groupBy, period, from, to }: Tables['reports']): Report => ({
  id,
  name,
  definition: { measure, groupBy, period, ...(period === 'range' && { from, to }) },
});

const selectReports = ({ db, actor }: Reading) =>
  db.selectFrom('reports').selectAll().where('workspaceId', '=', actor.workspaceId);

export async function listReports(reading: Reading, { cursor, limit }: { cursor?: string; limit: number }) {
  const after = readCursor(cursor, z.string()) ?? '';
  const rows = await selectReports(reading)
    .where('id', '>', after)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(toReport), limit, ({ id }) => id);
}

export async function readReport(reading: Reading, id: string): Promise<Report> {
  return toReport(found(await selectReports(reading).where('id', '=', id).executeTakeFirst(), 'Report'));
}

export async function addReport(change: Change, { id = newId(), name, definition }: ReportFields & { id?: string }) {
  await change.db
    .insertInto('reports')
    .values({ ...definition, id, name, workspaceId: change.workspaceId })
    .execute();
  change.touch({ topic: 'reports', id });
  return id;
}

export async function addStarterReports(change: Change): Promise<void> {
  for (const report of STARTER_REPORTS) await addReport(change, report);
}

export async function editReport(change: UserChange, id: string, { name, definition }: ReportFields) {
  await readReport(change, id);
  await change.db
    .updateTable('reports')
    .set({ from: null, to: null, ...definition, name })
    .where('id', '=', id)
    .execute();
  change.touch({ topic: 'reports', id });
  return id;
}

export async function deleteReport(change: UserChange, id: string): Promise<void> {
  await readReport(change, id);
  await change.db.deleteFrom('reports').where('id', '=', id).execute();
  change.touch({ topic: 'reports', id, withdrawn: true });
}
