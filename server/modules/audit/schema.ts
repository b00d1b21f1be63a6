import { sql } from 'kysely';
import { belongsTo, type Migrations, primary, references, required } from '../../platform/database/migrate';
import { type Secrecy } from '../../platform/secrecy';

declare module '../../platform/database/tables' {
  interface Tables {
    auditEntries: Secrecy & {
      id: string;
      workspaceId: string;
      actorId: string | null;
      action: string;
      recordId: string | null;
      summary: string;
      at: string;
    };
  }
}

export const auditMigrations: Migrations = {
  '0001_050_audit': async ({ db, text }) => {
    await db.schema
      .createTable('auditEntries')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('actorId', text, references('users.id'))
      .addColumn('action', text, required)
      .addColumn('recordId', text)
      .addColumn('summary', text, required)
      .addColumn('hiddenFromPersonId', text)
      .addColumn('at', text, required)
      .execute();
    await db.schema.createIndex('auditEntriesByTime').on('auditEntries').columns(['workspaceId', 'at', 'id']).execute();
    await db.schema.createIndex('auditEntriesByActor').on('auditEntries').column('actorId').execute();
    await db.schema.createIndex('auditEntriesByRecord').on('auditEntries').column('recordId').execute();
  },
  '0002_050_audit_secrecy': async ({ db, text }) => {
    await db.schema.alterTable('auditEntries').addColumn('alsoHiddenFrom', text).execute();
    await sql`create index "auditEntriesHiddenFromSeveral" on "auditEntries" ("alsoHiddenFrom", id)
      where "alsoHiddenFrom" is not null`.execute(db);
  },
  '0002_521_audit_by_action': async ({ db }) => {
    const columns = ['workspaceId', 'action', 'at', 'id'];
    await db.schema.createIndex('auditEntriesByAction').on('auditEntries').columns(columns).execute();
  },
};
