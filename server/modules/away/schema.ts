import { deletedWith, type Migrations, references, required } from '../../platform/database/migrate';

declare module '../../platform/database/tables' {
  interface Tables {
    /** A row stays after its last day, and then means nothing. */
    absences: { userId: string; until: string; coverId: string | null };
  }
}

export const awayMigrations: Migrations = {
  '0002_035_absences': async ({ db, text }) => {
    await db.schema
      .createTable('absences')
      .addColumn('userId', text, (column) => deletedWith('users.id')(column).primaryKey())
      .addColumn('until', text, required)
      .addColumn('coverId', text, references('users.id'))
      .execute();
  },
};
