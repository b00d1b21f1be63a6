import { belongsTo, type Migrations, primary, references, required } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    people: {
      id: string;
      workspaceId: string;
      name: string;
      kind: 'staff' | 'student';
      /** Lower case. */
      email: string | null;
      /** The school's own ID for them; empty until it is known. */
      externalId: string;
      role: string | null;
      department: string | null;
      location: string | null;
      active: Flag;
      createdAt: string;
    };
    assets: {
      id: string;
      workspaceId: string;
      tag: string;
      serial: string | null;
      name: string;
      model: string | null;
      location: string | null;
      assignedPersonId: string | null;
      status: 'in_use' | 'spare' | 'repair' | 'retired';
      createdAt: string;
    };
  }
}

export const lookupMigrations: Migrations = {
  '0001_020_lookup': async ({ db, text }) => {
    await db.schema
      .createTable('people')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('name', text, required)
      .addColumn('kind', text, required)
      .addColumn('email', text)
      .addColumn('externalId', text, required)
      .addColumn('role', text)
      .addColumn('department', text)
      .addColumn('location', text)
      .addColumn('active', 'smallint', required)
      .addColumn('createdAt', text, required)
      .execute();
    await db.schema.createIndex('peopleByEmail').on('people').columns(['workspaceId', 'email']).execute();
    await db.schema
      .createTable('assets')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('tag', text, required)
      .addColumn('serial', text)
      .addColumn('name', text, required)
      .addColumn('model', text)
      .addColumn('location', text)
      .addColumn('assignedPersonId', text, references('people.id'))
      .addColumn('status', text, required)
      .addColumn('createdAt', text, required)
      .addUniqueConstraint('assetsTag', ['workspaceId', 'tag'])
      .execute();
    await db.schema.createIndex('assetsByPerson').on('assets').column('assignedPersonId').execute();
  },
};
