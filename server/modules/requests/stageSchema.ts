import type { Migrations } from '../../platform/database/migrate';

export const stageMigrations: Migrations = {
  '0002_400_workflow_stages': async ({ db, text }) => {
    const workflows = db.schema.alterTable('requestWorkflows');
    await workflows.addColumn('sameSchool', 'smallint', (column) => column.notNull().defaultTo(0)).execute();
    await workflows.addColumn('laterStages', text, (column) => column.notNull().defaultTo('[]')).execute();
  },
};
