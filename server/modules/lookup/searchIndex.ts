import { isIndexed, type Needles } from '@schooldesk/contract/lookup/matching';
import { type RawBuilder, sql } from 'kysely';
import type { MigrationTools } from '../../platform/database/migrate';
import type { Dialect } from '../../platform/database/tables';

/** A trigram index over `searchText`, which each database keeps up to date by itself. */

const SEARCHED = ['assets', 'people'] as const;
type Searched = (typeof SEARCHED)[number];
const INDEX_NAMES = { assets: 'searchAssets', people: 'searchPeople' };

// The random end of a workspace's id is indexed with each record, so that one tenant does not read through another's matches.
const SCOPE_LENGTH = 3;

function sqliteStatements(table: Searched): string[] {
  const index = INDEX_NAMES[table];
  const add = `insert into ${index} (rowid, scope, text)
    values (new.rowid, substr(new.workspaceId, -${SCOPE_LENGTH}), new.searchText);`;
  const remove = `delete from ${index} where rowid = old.rowid;`;
  return [
    `create virtual table ${index} using
      fts5(scope, text, content='', contentless_delete=1, tokenize='trigram case_sensitive 1')`,
    `create trigger ${index}Add after insert on ${table} begin ${add} end`,
    `create trigger ${index}Remove after delete on ${table} begin ${remove} end`,
    `create trigger ${index}Edit after update of searchText on ${table}
      when old.searchText <> new.searchText begin ${remove} ${add} end`,
  ];
}

// pg_trgm would need an extension that a hosted database may not allow. The high cost keeps the planner on the index.
const POSTGRES_TRIGRAMS = `create function lookup_trigrams(workspace text, words text) returns text[]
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

const postgresIndex = (table: Searched) =>
  `create index "${INDEX_NAMES[table]}" on ${table} using gin (lookup_trigrams("workspaceId", "searchText"))`;

export async function createSearchIndexes({ db, dialect }: MigrationTools): Promise<void> {
  const statements =
    dialect === 'sqlite' ? SEARCHED.flatMap(sqliteStatements) : [POSTGRES_TRIGRAMS, ...SEARCHED.map(postgresIndex)];
  for (const statement of statements) await sql.raw(statement).execute(db);
}

export interface IndexQuery {
  dialect: Dialect;
  workspaceId: string;
  table: Searched;
  needles: Needles;
  /** A further condition on the table, which is called `found` here. */
  where?: RawBuilder<boolean>;
  limit: number;
}

/** A subquery for the ids of the first records that hold every needle. Needles hold no quotes or wildcards. */
export function idsHolding({ dialect, workspaceId, table, needles, where, limit }: IndexQuery): RawBuilder<string> {
  const indexed = needles.filter(isIndexed);
  const checks = needles.map((needle) => sql`found."searchText" like ${`%${needle}%`}`);
  const conditions = sql.join(
    [sql`found."workspaceId" = ${workspaceId}`, ...checks, ...(where ? [where] : [])],
    sql` and `,
  );
  if (dialect === 'sqlite') {
    const index = sql.table(INDEX_NAMES[table]);
    const match = [`scope:"${workspaceId.slice(-SCOPE_LENGTH)}"`, ...indexed.map((needle) => `text:"${needle}"`)];
    return sql`(select found.id from ${index} cross join ${sql.table(table)} as found on found.rowid = ${index}.rowid
      where ${index} match ${match.join(' ')} and ${conditions} limit ${sql.lit(limit)})`;
  }
  const wanted = sql.join(
    indexed.map((needle) => sql`lookup_trigrams(${workspaceId}, ${needle})`),
    sql` || `,
  );
  // The fence keeps the other conditions from tempting the planner into reading the whole workspace.
  return sql`(select found.id from (
      select * from ${sql.table(table)} where lookup_trigrams("workspaceId", "searchText") @> (${wanted}) offset 0
    ) as found where ${conditions} limit ${sql.lit(limit)})`;
}
