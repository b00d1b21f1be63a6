import type { CategoryKind } from '@schooldesk/contract/schools/rules';
import {
  belongsTo,
  deletedWith,
  type Migrations,
  primary,
  references,
  required,
} from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';

type EntryRow = { id: string; workspaceId: string; name: string; retired: Flag };

declare module '../../platform/database/tables' {
  interface Tables {
    schools: EntryRow;
    categories: EntryRow & { kind: CategoryKind };
    /** What users say of themselves. It is kept apart from `people.schoolId`, since it must never give a right. */
    namedSchools: { userId: string; schoolId: string };
  }
}

export const schoolMigrations: Migrations = {
  '0002_015_schools': async ({ db, text }) => {
    const list = (name: string) =>
      db.schema
        .createTable(name)
        .addColumn('id', text, primary)
        .addColumn('workspaceId', text, belongsTo('workspaces.id'))
        .addColumn('name', text, required)
        .addColumn('retired', 'smallint', required);
    await list('schools').execute();
    await list('categories').addColumn('kind', text, required).execute();
    for (const table of ['schools', 'categories']) {
      await db.schema.createIndex(`${table}ByWorkspace`).on(table).column('workspaceId').execute();
    }
    await db.schema
      .createTable('namedSchools')
      .addColumn('userId', text, (column) => deletedWith('users.id')(column).primaryKey())
      .addColumn('schoolId', text, belongsTo('schools.id'))
      .execute();
    for (const table of ['people', 'assets', 'tickets', 'requests']) {
      await db.schema.alterTable(table).addColumn('schoolId', text, references('schools.id')).execute();
    }
    await db.schema.alterTable('tickets').addColumn('categoryId', text, references('categories.id')).execute();
  },
};
