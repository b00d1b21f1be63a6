import { sql } from 'kysely';
import { deletedWith, type Migrations, required } from '../../../platform/database/migrate';

declare module '../../../platform/database/tables' {
  interface Tables {
    /** What imports have brought for a ticket, as digests, so that none doubles a text or brings back a removed one. */
    ticketImports: { id: string; fields: string; texts: string };
  }
}

export const importedMigrations: Migrations = {
  '0002_510_imported_tickets': async ({ db, text }) => {
    for (const column of ['formerNumber', 'formerRequester', 'formerAssignee']) {
      await db.schema.alterTable('tickets').addColumn(column, text).execute();
    }
    await db.schema.alterTable('ticketMessages').addColumn('formerAuthor', text).execute();
    await sql`create index "ticketsByFormerNumber" on tickets ("workspaceId", lower("formerNumber"), number)
      where "formerNumber" is not null`.execute(db);
    await db.schema
      .createTable('ticketImports')
      .addColumn('id', text, (column) => deletedWith('tickets.id')(column).primaryKey())
      .addColumn('fields', text, required)
      .addColumn('texts', text, required)
      .execute();
  },
};
