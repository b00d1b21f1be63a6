import type { ReportDefinition } from '@schooldesk/contract/reports/schemas';
import { belongsTo, type Migrations, primary, required } from '../../platform/database/migrate';

declare module '../../platform/database/tables' {
  interface Tables {
    reports: ReportDefinition & { id: string; workspaceId: string; name: string };
  }
}

export const reportMigrations: Migrations = {
  '0001_140_reports': async ({ db, text }) => {
    await db.schema
      .createTable('reports')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('name', text, required)
      .addColumn('measure', text, required)
      .addColumn('groupBy', text, required)
      .addColumn('period', text, required)
      .execute();
    await db.schema.createIndex('reportsByWorkspace').on('reports').columns(['workspaceId', 'id']).execute();
  },
  '0002_520_report_dates': async ({ db, text }) => {
    for (const column of ['from', 'to']) await db.schema.alterTable('reports').addColumn(column, text).execute();
  },
};
