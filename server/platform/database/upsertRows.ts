import { chunk } from 'es-toolkit';
import { type Insertable, sql } from 'kysely';
import type { Db, Dialect, Tables } from './tables';

export type OnSaved = (count: number) => void | Promise<void>;

const ROWS_A_STATEMENT = 2500;

/** Each batch travels as one JSON value, which is much quicker than building a statement with a parameter a cell. */
function rowsFrom(dialect: Dialect, table: keyof Tables, columns: string[], batch: object[]) {
  const json = JSON.stringify(batch);
  if (dialect === 'postgres') {
    const names = sql.join(columns.map((column) => sql.ref(column)));
    return sql`select ${names} from json_populate_recordset(null::${sql.table(table)}, ${json}::json)`;
  }
  // Without a where clause, SQLite would read the `on conflict` that follows as part of a join.
  return sql`select ${sql.join(columns.map((column) => sql`value ->> ${sql.lit(column)}`))} from jsonb_each(${json}) where true`;
}

/** Adds rows, or replaces those whose id exists. */
export async function upsertRows<Table extends keyof Tables>(
  { db, dialect }: { db: Db; dialect: Dialect },
  table: Table,
  rows: Insertable<Tables[Table]>[],
  onSaved?: OnSaved,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const replaced = columns.filter((column) => !['id', 'workspaceId', 'createdAt'].includes(column));
  let saved = 0;
  for (const batch of chunk(rows, ROWS_A_STATEMENT)) {
    await sql`insert into ${sql.table(table)} (${sql.join(columns.map((column) => sql.ref(column)))})
      ${rowsFrom(dialect, table, columns, batch)}
      on conflict (id) do update
      set ${sql.join(replaced.map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`))}`.execute(db);
    await onSaved?.((saved += batch.length));
  }
}
