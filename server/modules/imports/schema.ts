import { belongsTo, type Migrations, required } from '../../platform/database/migrate';

declare module '../../platform/database/tables' {
  interface Tables {
    importColumns: {
      workspaceId: string;
      subject: string;
      /** A hash of the file's headings. */
      signature: string;
      /** JSON: the fields that an admin chose for some of them. */
      choices: string;
    };
  }
}

export const importMigrations: Migrations = {
  '0002_500_import_columns': async ({ db, text }) => {
    await db.schema
      .createTable('importColumns')
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('subject', text, required)
      .addColumn('signature', text, required)
      .addColumn('choices', text, required)
      .addPrimaryKeyConstraint('importColumnsKey', ['workspaceId', 'subject', 'signature'])
      .execute();
  },
};
