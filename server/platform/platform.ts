import { accessSync, constants, mkdirSync } from 'node:fs';
import path from 'node:path';
import { Kysely } from 'kysely';
import type { Listeners, Store } from './change';
import { joinMigrations, migrate, type Migrations } from './database/migrate';
import { postgresDialect } from './database/postgres';
import { platformMigrations } from './database/schema';
import { sqliteDialect } from './database/sqlite';
import type { Tables } from './database/tables';
import { OperatorError, reason } from './operatorError';
import { rebuildOutdatedSearch, type SearchModule } from './searchIndexes';
import { readOrCreateSecret } from './secrets';

export interface Storage {
  /** Holds the files, the key and, without a URL, the SQLite database. */
  dataDir: string;
  databaseUrl?: string;
  /** A buffer is the SQLite database to start from. */
  inMemory?: boolean | Buffer;
}

/** What a server, a command or a job works with. */
export interface Platform extends Store {
  storage: Storage;
  filesDir: string;
  secret: Buffer;
  /** Where users reach the desk, if a server was told. Unlike a request's host, no caller can choose it. */
  publicUrl?: string;
}

/** The part of a module that opening the data needs. */
export interface DataModule extends SearchModule {
  migrations?: Migrations;
  listeners?: Listeners | readonly Listeners[];
}

export const dataLayout = (dataDir: string) => ({
  database: path.join(dataDir, 'schooldesk.sqlite'),
  files: path.join(dataDir, 'files'),
  secret: path.join(dataDir, 'secret.key'),
});

export function connect({ dataDir, databaseUrl, inMemory }: Storage): Pick<Platform, 'db' | 'dialect'> {
  if (databaseUrl) return { db: new Kysely<Tables>({ dialect: postgresDialect(databaseUrl) }), dialect: 'postgres' };
  const file = inMemory === true ? ':memory:' : inMemory || dataLayout(dataDir).database;
  return { db: new Kysely<Tables>({ dialect: sqliteDialect(file) }), dialect: 'sqlite' };
}

export const migrationsOf = (modules: readonly DataModule[]) =>
  joinMigrations([platformMigrations, ...modules.map((module) => module.migrations ?? {})]);

export const listenersOf = (modules: readonly DataModule[]) => modules.flatMap((module) => module.listeners ?? []);

function prepareFolder(dataDir: string): Buffer {
  const layout = dataLayout(dataDir);
  try {
    mkdirSync(layout.files, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
    return readOrCreateSecret(layout.secret);
  } catch (error) {
    throw new OperatorError(`Cannot write to ${dataDir} (${reason(error)}). Choose another folder with --data.`);
  }
}

export async function openPlatform(storage: Storage, modules: readonly DataModule[]): Promise<Platform> {
  const secret = prepareFolder(storage.dataDir);
  let connection: ReturnType<typeof connect> | undefined;
  try {
    connection = connect(storage);
    await migrate(connection.db, connection.dialect, migrationsOf(modules));
    await rebuildOutdatedSearch(connection, modules);
  } catch (error) {
    await connection?.db.destroy();
    throw error instanceof OperatorError ? error : new OperatorError(`Cannot open the database: ${reason(error)}`);
  }
  const listeners = listenersOf(modules);
  return { ...connection, storage, filesDir: dataLayout(storage.dataDir).files, secret, listeners };
}
