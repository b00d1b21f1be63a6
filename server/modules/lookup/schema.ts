import { sql } from 'kysely';
import { belongsTo, type Migrations, primary, references, required } from '../../platform/database/migrate';

export const lookupMigrations: Migrations = {
  // It also makes the tables that `people` and `assets` own.
  '0001_020_lookup': async ({ db, dialect, text }) => {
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

    // The random end of a workspace's id is indexed as one more trigram, so that a tenant skips most of another's matches.
    const sqliteIndex = (table: string, index: string) => {
      const add = `insert into ${index} (rowid, text) values (new.rowid, '|' || substr(new.workspaceId, -2) || new.searchText);`;
      const remove = `delete from ${index} where rowid = old.rowid;`;
      return [
        `create virtual table ${index} using
      fts5(text, content='', contentless_delete=1, detail=none, tokenize='trigram case_sensitive 1')`,
        // Small pages let a search leap through the list of a trigram that every record has.
        `insert into ${index} (${index}, rank) values ('pgsz', 256)`,
        `create trigger ${index}Add after insert on ${table} begin ${add} end`,
        `create trigger ${index}Remove after delete on ${table} begin ${remove} end`,
        `create trigger ${index}Edit after update of searchText on ${table}
      when old.searchText <> new.searchText begin ${remove} ${add} end`,
      ];
    };
    // pg_trgm would need an extension that a hosted database may not allow. The high cost keeps the planner on the index.
    const postgresTrigrams = `create function lookup_trigrams(workspace text, words text) returns text[]
      language plpgsql immutable parallel safe cost 100000 as $$
      declare
        letters text[] := string_to_array(words, null);
        trigrams text[] := array[workspace];
      begin
        for at in 1 .. cardinality(letters) - 2 loop
          trigrams[at + 1] := letters[at] || letters[at + 1] || letters[at + 2];
        end loop;
        return trigrams;
      end $$`;
    const postgresIndex = (table: string, index: string) =>
      `create index "${index}" on ${table} using gin (lookup_trigrams("workspaceId", "searchText"))`;
    const statements = {
      sqlite: [...sqliteIndex('assets', 'searchAssets'), ...sqliteIndex('people', 'searchPeople')],
      postgres: [postgresTrigrams, postgresIndex('assets', 'searchAssets'), postgresIndex('people', 'searchPeople')],
    };
    for (const statement of statements[dialect]) await sql.raw(statement).execute(db);
  },
};
