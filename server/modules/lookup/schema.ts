import { sql } from 'kysely';
import { belongsTo, type Migrations, primary, references, required } from '../../platform/database/migrate';
import { createSearchIndexes } from './searchIndex';

export const lookupMigrations: Migrations = {
  // It also makes the tables that `people` and `assets` own.
  '0001_020_lookup': async (tools) => {
    const { db, text } = tools;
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
      .addColumn('searchText', text, (column) => required(column).defaultTo(''))
      .addColumn('createdAt', text, required)
      .execute();
    await db.schema.createIndex('peopleByEmail').on('people').columns(['workspaceId', 'email']).execute();
    await db.schema.createIndex('peopleByExternalId').on('people').columns(['workspaceId', 'externalId']).execute();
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
      .addColumn('searchText', text, (column) => required(column).defaultTo(''))
      .addColumn('createdAt', text, required)
      .execute();
    await db.schema.createIndex('assetsByPerson').on('assets').column('assignedPersonId').execute();
    await db.schema.createIndex('assetsByTag').on('assets').columns(['workspaceId', 'tag']).execute();
    await sql`create unique index "assetsTag" on assets ("workspaceId", lower(tag))`.execute(db);
    await createSearchIndexes(tools);
  },
};
