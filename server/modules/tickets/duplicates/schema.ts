import { sql } from 'kysely';
import type { Migrations } from '../../../platform/database/migrate';

export const duplicateMigrations: Migrations = {
  '0002_200_duplicates': async ({ db, text }) => {
    await db.schema.alterTable('tickets').addColumn('originalStatus', text).execute();
    await db.schema.alterTable('tickets').addColumn('boardTitle', text).execute();
    await db.schema.alterTable('ticketMessages').addColumn('sharedId', text).execute();
    await sql`create index "ticketsOnBoard" on tickets ("workspaceId", "boardTitle")
      where "boardTitle" is not null`.execute(db);
    await sql`create index "ticketMessagesShared" on "ticketMessages" ("sharedId")
      where "sharedId" is not null`.execute(db);

    // Format 0001 let an original become a duplicate in its turn, and left its own duplicates behind.
    const original = sql`from tickets as original where original.id = tickets."duplicateOfId"`;
    const unclosedDuplicate = sql`"duplicateOfId" is not null and status = 'resolved'`;
    const stepUp = sql`update tickets set "duplicateOfId" = (select original."duplicateOfId" ${original})
      where ${unclosedDuplicate} and exists (select 1 ${original} and original."duplicateOfId" is not null)
      returning id`;
    while ((await stepUp.execute(db)).rows.length > 0);
    await sql`update tickets
      set "originalStatus" = (select original.status ${original} and original.status in ('new', 'open', 'pending'))
      where ${unclosedDuplicate}`.execute(db);
  },
};
