import { sql } from 'kysely';
import { type Migrations, primary, required } from '../../platform/database/migrate';

export const liveMigrations: Migrations = {
  '0002_001_updateLog': async ({ db, text }) => {
    await db.schema
      .createTable('updateLog')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, required)
      .addColumn('position', 'bigint', required)
      .addColumn('touches', text, required)
      .addUniqueConstraint('updateLogOrder', ['workspaceId', 'position'])
      .execute();
    await sql`insert into "updateLog" select id, id, 0, '[]' from workspaces`.execute(db);
  },
};
