import { type Kysely, sql } from 'kysely';
import type { Dialect } from '../platform/database/tables';

export type Row = Record<string, string | number | null>;

/** The database seen without its schema, since a backup may come from any earlier format. */
export type AnyDb = Kysely<Record<string, Row>>;

const LISTINGS = {
  sqlite: sql<{ name: string }>`select name from sqlite_schema where type = 'table' order by rowid`,
  postgres: sql<{ name: string }>`select relname as name from pg_class
    where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`,
};

export async function listAllTables(db: AnyDb, dialect: Dialect): Promise<string[]> {
  return (await LISTINGS[dialect].execute(db)).rows.map(({ name }) => name);
}

/** The tables that hold records, without search indexes and the database's own bookkeeping. */
export async function listRecordTables(db: AnyDb, dialect: Dialect): Promise<string[]> {
  return (await listAllTables(db, dialect)).filter((name) => !/^(search|sqlite_|kysely_)/.test(name));
}

/** Must run in a transaction. Memory stays flat however large the table is. */
export async function* readRows(db: AnyDb, dialect: Dialect, table: string): AsyncGenerator<Row> {
  if (dialect === 'sqlite') return yield* db.selectFrom(table).selectAll().stream();
  await sql`declare reading no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (let batch: Row[] | undefined; batch?.length !== 0;) {
    batch = (await sql<Row>`fetch 2000 from reading`.execute(db)).rows;
    yield* batch;
  }
  await sql`close reading`.execute(db);
}
