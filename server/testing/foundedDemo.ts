import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { modules } from '../app';
import { type DemoIds, foundDemoSchool } from '../demo/school';
import { dataLayout, openPlatform, type Storage } from '../platform/platform';
import { administer, makeTestStorage } from './storage';

type Copy = (onDisk: boolean) => Promise<{ storage: Storage; ids: DemoIds; remove(): Promise<void> }>;

async function foundOnSqlite(): Promise<Copy> {
  const original = await makeTestStorage();
  const platform = await openPlatform(original.storage, modules);
  const ids = await foundDemoSchool(platform);
  const file = path.join(original.storage.dataDir, 'founded.sqlite');
  await sql`vacuum into ${file}`.execute(platform.db);
  const bytes = readFileSync(file);
  await platform.db.destroy();
  await original.remove();

  return async (onDisk) => {
    const place = await makeTestStorage({ onDisk });
    if (onDisk) writeFileSync(dataLayout(place.storage.dataDir).database, bytes);
    return { ...place, storage: { ...place.storage, inMemory: !onDisk && bytes }, ids };
  };
}

const EACH_TABLE = `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`;

const KEEP_FOUNDED_ROWS = `create schema founded; do $$ declare name text; filled boolean; begin
  for name in ${EACH_TABLE} loop
    execute format('select exists (select from %I)', name) into filled;
    if filled then execute format('create table founded.%1$I as table %1$I', name); end if;
  end loop;
end $$`;

const BACK_TO_FOUNDED_ROWS = `do $$ declare name text; begin
  perform pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid != pg_backend_pid();
  set local session_replication_role = replica;
  for name in ${EACH_TABLE} and pg_relation_size(format('%I.%I', schemaname, tablename)) > 0 loop
    execute format('delete from %I', name);
  end loop;
  for name in select tablename from pg_tables where schemaname = 'founded' loop
    execute format('insert into %1$I overriding system value table founded.%1$I', name);
  end loop;
end $$`;

/** PostgreSQL resets a database faster than it copies one. They last as long as the cluster, which a run deletes. */
async function foundOnPostgres(): Promise<Copy> {
  const original = await makeTestStorage();
  const platform = await openPlatform(original.storage, modules);
  const ids = await foundDemoSchool(platform);
  await sql.raw(KEEP_FOUNDED_ROWS).execute(platform.db);
  await platform.db.destroy();
  rmSync(original.storage.dataDir, { recursive: true });
  const spare: string[] = [];

  async function copyOriginal() {
    const { storage } = await makeTestStorage({ template: original.name });
    rmSync(storage.dataDir, { recursive: true });
    return String(storage.databaseUrl);
  }

  return async () => {
    const folder = await makeTestStorage({ adminUrl: '' });
    const databaseUrl = spare.pop() ?? (await copyOriginal());
    return {
      storage: { dataDir: folder.storage.dataDir, databaseUrl },
      ids,
      async remove() {
        await folder.remove();
        await administer(databaseUrl, BACK_TO_FOUNDED_ROWS);
        spare.push(databaseUrl);
      },
    };
  };
}

// Founded as this file loads, before any test has set a false clock.
const copy = await (process.env.TEST_DATABASE_URL ? foundOnPostgres() : foundOnSqlite());

/** A place with the demo's workspaces and accounts, which a worker migrates and founds only once. */
export const copyFoundedDemo = ({ onDisk = false }) => copy(onDisk);
