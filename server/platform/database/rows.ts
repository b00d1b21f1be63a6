import { chunk } from 'es-toolkit';
import type { Insertable, Kysely, Selectable, Updateable } from 'kysely';
import { type Input, keyed } from './precompiled';
import type { Db, Tables } from './tables';

// The plainest statements, for hot paths. Each is built and planned once for a table and a set of columns.

type TableWithId = { [Table in keyof Tables]: Tables[Table] extends { id: string } ? Table : never }[keyof Tables];

/** Building and planning one statement for so few takes longer than running a ready one for each. */
const FEW_ROWS = 4;
/** A statement takes only so many parameters. */
const ROWS_A_STATEMENT = 1000;

const untyped = (db: Db) => db as unknown as Kysely<Record<string, Record<string, unknown>>>;

const select = keyed((db, { id }: { id: string }, table: string) =>
  untyped(db).selectFrom(table).selectAll().where('id', '=', id),
);
const insert = keyed((db, row: Input, table: string) => untyped(db).insertInto(table).values(row));
const update = keyed((db, { id, ...patch }: Input, table: string) =>
  untyped(db).updateTable(table).set(patch).where('id', '=', id),
);

export async function findRow<Table extends TableWithId>(db: Db, table: Table, id: string) {
  return (await select(db, { id }, table))[0] as Selectable<Tables[Table]> | undefined;
}

export async function insertRow<Table extends keyof Tables>(db: Db, table: Table, row: Insertable<Tables[Table]>) {
  await insert(db, row as Input, table);
}

export async function insertRows<Table extends keyof Tables>(db: Db, table: Table, rows: Insertable<Tables[Table]>[]) {
  if (rows.length <= FEW_ROWS) for (const row of rows) await insertRow(db, table, row);
  else for (const batch of chunk(rows, ROWS_A_STATEMENT)) await db.insertInto(table).values(batch).execute();
}

export async function updateRow<Table extends TableWithId>(
  db: Db,
  table: Table,
  id: string,
  patch: Updateable<Tables[Table]>,
) {
  await update(db, { ...(patch as Input), id }, table);
}
