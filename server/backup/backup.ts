import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, link, mkdir, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileTypeFromFile } from 'file-type';
import { sql } from 'kysely';
import { create } from 'tar';
import type { Dialect } from '../platform/database/tables';
import { noteBackup } from '../platform/lastBackup';
import { OperatorError, reason } from '../platform/operatorError';
import { connect, dataLayout, type Storage } from '../platform/platform';
import { listStoredFiles } from './files';
import { ARCHIVE, type Manifest, tableFile } from './manifest';
import { openStaging, partialArchive } from './staging';
import { type AnyDb, listRecordTables, readRows } from './tables';

/** Hard links take no space, and keep a file that the server removes while the archive is written. */
async function holdFiles(filesDir: string, staging: string, held: Set<string>): Promise<void> {
  for (const name of await listStoredFiles(filesDir)) {
    if (held.has(name)) continue;
    const target = path.join(staging, ARCHIVE.files, name);
    await mkdir(path.dirname(target), { recursive: true });
    try {
      await link(path.join(filesDir, name), target);
      held.add(name);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    }
  }
}

async function writeTables(db: AnyDb, dialect: Dialect, staging: string) {
  const rowCounts: Manifest['rowCounts'] = {};
  for (const table of await listRecordTables(db, dialect)) {
    let count = 0;
    await pipeline(
      async function* () {
        for await (const row of readRows(db, dialect, table)) {
          count += 1;
          yield `${JSON.stringify(row)}\n`;
        }
      },
      createWriteStream(tableFile(staging, table), { highWaterMark: 2 ** 20 }),
    );
    rowCounts[table] = count;
  }
  const applied = await db.selectFrom('kysely_migration').select('name').orderBy('name').execute();
  return { rowCounts, migrations: applied.map(({ name }) => String(name)) };
}

/** Reads every table as of one moment, without making the server's writes wait. */
async function snapshotTables(storage: Storage, staging: string) {
  const live = connect(storage);
  try {
    if (live.dialect === 'postgres') {
      const snapshot = (live.db as unknown as AnyDb).transaction().setIsolationLevel('repeatable read');
      return await snapshot.execute((tx) => writeTables(tx, 'postgres', staging));
    }
    await sql`vacuum into ${dataLayout(staging).database}`.execute(live.db);
  } finally {
    await live.db.destroy();
  }
  const copy = connect({ dataDir: staging });
  return writeTables(copy.db as unknown as AnyDb, 'sqlite', staging).finally(() => copy.db.destroy());
}

/** Users can mistake the FILE of `backup FILE` for its source, and would then overwrite the database itself. */
async function requireReplaceable(file: string): Promise<void> {
  if (!existsSync(path.dirname(file))) throw new Error(`there is no folder ${path.dirname(file)}.`);
  if (!existsSync(file)) return;
  const found = await stat(file);
  if (found.isFile() && (found.size === 0 || (await fileTypeFromFile(file))?.mime === 'application/gzip')) return;
  throw new Error(`${file} exists and is not an archive. Name the file to write, such as desk.tar.gz.`);
}

export async function writeBackup(storage: Storage, file: string): Promise<Manifest> {
  const layout = dataLayout(storage.dataDir);
  let cleanUp: (() => void) | undefined;
  try {
    await requireReplaceable(file);
    const { folder: staging, close } = openStaging(storage.dataDir, 'backup', file);
    cleanUp = close;
    const partial = partialArchive(file, staging);
    await Promise.all([ARCHIVE.tables, ARCHIVE.files].map((name) => mkdir(path.join(staging, name))));
    // A file is stored before its row and removed after it, so a pass on each side of the snapshot finds them all.
    const held = new Set<string>();
    await holdFiles(layout.files, staging, held);
    const tables = await snapshotTables(storage, staging);
    await holdFiles(layout.files, staging, held);

    const manifest: Manifest = {
      product: 'schooldesk',
      createdAt: new Date().toISOString(),
      ...tables,
      fileCount: held.size,
    };
    await writeFile(path.join(staging, ARCHIVE.manifest), JSON.stringify(manifest));
    await copyFile(layout.secret, path.join(staging, ARCHIVE.secret));
    const archive = create({ cwd: staging, gzip: { level: 1 }, portable: true, strict: true }, Object.values(ARCHIVE));
    await pipeline(archive, createWriteStream(partial, { mode: 0o600, flush: true }));
    await rename(partial, file);
    await noteBackup(storage.dataDir, manifest.createdAt);
    return manifest;
  } catch (error) {
    throw new OperatorError(`No backup was made: ${reason(error)}`);
  } finally {
    cleanUp?.();
  }
}
