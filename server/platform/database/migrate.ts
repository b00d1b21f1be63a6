import { type ColumnDefinitionBuilder, type Kysely, Migrator, sql } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Db, Dialect } from './tables';

const columnTypes = (dialect: Dialect) => ({
  /** Compares byte by byte on both databases, so that order and cursors agree. */
  text: dialect === 'postgres' ? sql`text collate "C"` : sql`text`,
});

export interface MigrationTools extends ReturnType<typeof columnTypes> {
  db: Kysely<unknown>;
  dialect: Dialect;
}

/** Run in the order of their names: the stored format's version, a position within it, and a subject. */
export type Migrations = Record<`${number}_${number}_${string}`, (tools: MigrationTools) => Promise<void>>;

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const primary = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
export const references = (target: string) => (column: ColumnDefinitionBuilder) => column.references(target);
export const belongsTo = (target: string) => (column: ColumnDefinitionBuilder) => column.references(target).notNull();
export const deletedWith = (target: string) => (column: ColumnDefinitionBuilder) =>
  belongsTo(target)(column).onDelete('cascade');

export const NEWER_RELEASE = 'This data was written by a newer release of Schooldesk. Upgrade to open it.';

export function joinMigrations(parts: readonly Migrations[]): Migrations {
  const names = parts.flatMap((part) => Object.keys(part));
  const repeated = names.find((name, at) => names.indexOf(name) !== at);
  if (repeated) throw new Error(`Two migrations are named ${repeated}.`);
  return Object.assign({}, ...parts);
}

/**
 * Applies what is missing in one transaction, under a lock that other servers wait for. Branches merge in any order, so
 * a missing migration runs even when one with a later name has run.
 */
export async function migrate(db: Db, dialect: Dialect, migrations: Migrations): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, step]) =>
      [name, { up: (tx: Kysely<unknown>) => step({ db: tx, dialect, ...columnTypes(dialect) }) }] as const,
  );
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) };
  const { error } = await new Migrator({ db, provider, allowUnorderedMigrations: true }).migrateToLatest();
  if (!(error instanceof Error)) return;
  if (/previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError(NEWER_RELEASE);
  }
  throw error;
}
