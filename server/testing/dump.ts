import { readFileSync } from 'node:fs';
import path from 'node:path';
import { omit } from 'es-toolkit';
import { listStoredFiles } from '../backup/files';
import { type AnyDb, listRecordTables, type Row } from '../backup/tables';
import type { ServerModule } from '../platform/module';
import type { Platform } from '../platform/platform';

/** Every stored row by table, in an order that is the same on both databases. */
export async function dumpRecords({ db, dialect }: Pick<Platform, 'db' | 'dialect'>): Promise<Record<string, Row[]>> {
  const anyDb = db as unknown as AnyDb;
  const dump: Record<string, Row[]> = {};
  for (const table of await listRecordTables(anyDb, dialect)) {
    const rows = await anyDb.selectFrom(table).selectAll().execute();
    dump[table] = rows.toSorted((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
  }
  return dump;
}

/** The bytes of every file under a folder, by its path there. */
export async function dumpFiles(folder: string): Promise<Record<string, string>> {
  const names = await listStoredFiles(folder);
  return Object.fromEntries(names.map((name) => [name, readFileSync(path.join(folder, name), 'base64')]));
}

/** With these a restore only loads, so that its rows can be compared with the original's. */
export const withoutListeners = (modules: readonly ServerModule[]) =>
  modules.map((module) => omit(module, ['listeners']));
