import { sql } from 'kysely';
import type { Dialect } from '../platform/database/tables';
import type { AnyDb } from './tables';

type Load = (tx: AnyDb) => Promise<void>;

// Deferring the checks instead would scan each referring table once for every row that it refers to.
async function onSqlite(db: AnyDb, load: Load): Promise<void> {
  await db.connection().execute(async (connection) => {
    await sql`pragma foreign_keys = off`.execute(connection);
    await connection.transaction().execute(load);
    await sql`pragma foreign_keys = on`.execute(connection);
    const { rows } = await sql<{ table: string; parent: string }>`
      select "table", parent from pragma_foreign_key_check limit 1`.execute(connection);
    if (rows[0]) throw new Error(`${rows[0].table} refers to a row that ${rows[0].parent} does not hold`);
  });
}

const POSTGRES_REFERENCES = sql<{ table: string; name: string; definition: string }>`
  select relname as table, conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
  from pg_constraint join pg_class on pg_class.oid = conrelid
  where contype = 'f' and connamespace = current_schema()::regnamespace`;

async function onPostgres(db: AnyDb, load: Load): Promise<void> {
  await db.transaction().execute(async (tx) => {
    const { rows } = await POSTGRES_REFERENCES.execute(tx);
    for (const { table, name } of rows) await tx.schema.alterTable(table).dropConstraint(name).execute();
    await load(tx);
    for (const { table, name, definition } of rows) {
      await sql`alter table ${sql.id(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(tx);
    }
  });
}

/** Tables may refer to themselves and to each other, so no order of loading would satisfy every reference on the way. */
export const checkingReferencesLast: Record<Dialect, typeof onSqlite> = { sqlite: onSqlite, postgres: onPostgres };
