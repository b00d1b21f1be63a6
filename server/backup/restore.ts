import { createReadStream, existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { pick } from 'es-toolkit/object';
import { sql } from 'kysely';
import { extract } from 'tar';
import { eraseUnheldFiles } from '../modules/attachments';
import { announceRestore } from '../modules/workspaces';
import { migrate, type Migrations, NEWER_RELEASE } from '../platform/database/migrate';
import { noteBackup } from '../platform/lastBackup';
import type { ServerModule } from '../platform/module';
import { OperatorError, reason } from '../platform/operatorError';
import { connect, dataLayout, listenersOf, migrationsOf, type Storage } from '../platform/platform';
import { rebuildSearch } from '../platform/searchIndexes';
import { listStoredFiles } from './files';
import { ARCHIVE, type Manifest, manifestSchema, tableFile } from './manifest';
import { checkingReferencesLast } from './references';
import { openStaging } from './staging';
import { type AnyDb, listAllTables, listRecordTables, type Row } from './tables';

// Keeps a statement under both databases' limits on bound values.
const ROWS_PER_INSERT = 500;

type Connection = ReturnType<typeof connect>;

async function refuseUsedFolder(dataDir: string): Promise<void> {
  const { database, secret, files } = dataLayout(dataDir);
  if (existsSync(database) || existsSync(secret) || (existsSync(files) && (await readdir(files)).length > 0)) {
    throw new OperatorError(`${dataDir} is in use. Restore into an empty folder.`);
  }
}

/** Gzip's checksum covers every byte, so an archive that was cut short or altered fails before anything is unpacked. */
async function unpack(file: string, staging: string): Promise<Manifest> {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  try {
    await pipeline(
      createReadStream(file),
      createGunzip(),
      new Writable({ write: (_chunk, _encoding, done) => done() }),
    );
    await extract({
      file,
      cwd: staging,
      strict: true,
      preserveOwner: false,
      filter: (_name, entry) => 'type' in entry && ['File', 'Directory'].includes(entry.type),
    });
    const manifest = manifestSchema.parse(JSON.parse(await readFile(path.join(staging, ARCHIVE.manifest), 'utf8')));
    const files = await listStoredFiles(path.join(staging, ARCHIVE.files));
    if (files.length !== manifest.fileCount || !existsSync(path.join(staging, ARCHIVE.secret)))
      throw new Error('files are missing');
    return manifest;
  } catch (error) {
    throw new OperatorError(`${file} is damaged or is not a Schooldesk backup (${reason(error).split('\n')[0]}).`);
  }
}

async function loadTable(db: AnyDb, table: string, file: string): Promise<number> {
  let count = 0;
  const batch: Row[] = [];
  const flush = () => db.insertInto(table).values(batch.splice(0)).execute();
  const handle = await open(file);
  try {
    // JSON escapes line feeds and carriage returns, which are all that `readLines` splits on.
    for await (const line of handle.readLines()) {
      count += 1;
      if (batch.push(JSON.parse(line) as Row) === ROWS_PER_INSERT) await flush();
    }
  } finally {
    await handle.close();
  }
  if (batch.length > 0) await flush();
  return count;
}

/** Rebuilds the schema that the backup was made with, fills it, and then migrates it like any other database. */
async function loadDatabase(
  { db, dialect }: Connection,
  staging: string,
  manifest: Manifest,
  modules: readonly ServerModule[],
) {
  const migrations = migrationsOf(modules);
  if (manifest.migrations.some((name) => !(name in migrations))) throw new OperatorError(NEWER_RELEASE);
  await migrate(db, dialect, pick(migrations, manifest.migrations as (keyof Migrations)[]));
  await checkingReferencesLast[dialect](db as unknown as AnyDb, async (tx) => {
    for (const table of await listRecordTables(tx, dialect)) {
      // The backup holds any rows that a migration has just added, as they were by then.
      await tx.deleteFrom(table).execute();
      const count = await loadTable(tx, table, tableFile(staging, table));
      if (count !== manifest.rowCounts[table]) throw new Error(`rows of ${table} are missing`);
    }
  });
  await migrate(db, dialect, migrations);
  await rebuildSearch({ db, dialect }, modules, { always: true });
  const files = path.join(staging, ARCHIVE.files);
  await eraseUnheldFiles(db, files, await listStoredFiles(files));
  await announceRestore({ db, dialect, listeners: listenersOf(modules) }, manifest.createdAt);
  if (dialect === 'postgres') await sql`analyze`.execute(db);
}

async function loadInto(connection: Connection, load: () => Promise<void>): Promise<void> {
  const db = connection.db as unknown as AnyDb;
  if ((await listAllTables(db, connection.dialect)).length > 0) {
    throw new OperatorError('That database is in use. Restore into an empty one.');
  }
  try {
    await load();
  } catch (error) {
    // SQLite is filled in the staging folder, which is thrown away. PostgreSQL has to be left empty again.
    const made = connection.dialect === 'postgres' ? await listAllTables(db, 'postgres') : [];
    for (const table of made) await db.schema.dropTable(table).cascade().execute();
    throw error;
  }
}

export async function restoreBackup({ dataDir, databaseUrl }: Storage, file: string, modules: readonly ServerModule[]) {
  await refuseUsedFolder(dataDir);
  let cleanUp: (() => void) | undefined;
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    const { folder, close } = openStaging(dataDir, 'restore');
    cleanUp = close;
    const manifest = await unpack(file, folder);
    const connection = connect({ dataDir: folder, databaseUrl });
    await loadInto(connection, () => loadDatabase(connection, folder, manifest, modules)).finally(() =>
      connection.db.destroy(),
    );

    const layout = dataLayout(dataDir);
    await rename(path.join(folder, ARCHIVE.files), layout.files);
    await rename(path.join(folder, ARCHIVE.secret), layout.secret);
    if (!databaseUrl) await rename(dataLayout(folder).database, layout.database);
    // A new machine may lack the scheduled backup, so the wait for the next one starts now.
    await noteBackup(dataDir, new Date().toISOString());
    return manifest;
  } catch (error) {
    throw error instanceof OperatorError ? error : new OperatorError(`Nothing was restored: ${reason(error)}`);
  } finally {
    cleanUp?.();
  }
}
