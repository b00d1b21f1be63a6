import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { once } from 'es-toolkit';
import pg from 'pg';
import { modules } from '../app';
import { openPlatform, type Storage } from '../platform/platform';

export async function administer(adminUrl: string, statement: string) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty place: a new PostgreSQL database when TEST_DATABASE_URL is set, and SQLite otherwise. */
export async function makeTestStorage({
  onDisk = false,
  adminUrl = process.env.TEST_DATABASE_URL,
  template = 'template1',
} = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'schooldesk-test-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (adminUrl) await administer(adminUrl, `create database ${name} template ${template}`);
  const databaseUrl = adminUrl ? Object.assign(new URL(adminUrl), { pathname: name }).href : undefined;
  const storage: Storage = { dataDir, databaseUrl, inMemory: !onDisk && !adminUrl };
  return {
    storage,
    name,
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      if (adminUrl) await administer(adminUrl, `drop database ${name} with (force)`);
    },
  };
}

/** Lasts as long as the cluster, which is deleted after the run. */
const migratedTemplate = once(async () => {
  const { storage, name } = await makeTestStorage();
  const { db } = await openPlatform(storage, modules);
  await db.destroy();
  rmSync(storage.dataDir, { recursive: true });
  return name;
});

/** Migrated databases that this worker's earlier tests have used and emptied. */
const spareDatabases: string[] = [];

const EMPTY_EVERY_TABLE = `do $$ declare name text; begin
  perform pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid != pg_backend_pid();
  set local session_replication_role = replica;
  for name in select tablename from pg_tables where schemaname = current_schema() and tablename not like 'kysely%' loop
    execute format('delete from %I', name);
  end loop;
end $$`;

async function copyTemplate(): Promise<string> {
  const { storage } = await makeTestStorage({ template: await migratedTemplate() });
  rmSync(storage.dataDir, { recursive: true });
  return String(storage.databaseUrl);
}

/** A place for a server. PostgreSQL empties a database faster than it copies one, and copies faster than it migrates. */
export async function makeServerStorage({ onDisk = false } = {}) {
  const place = await makeTestStorage({ onDisk, adminUrl: '' });
  if (!process.env.TEST_DATABASE_URL) return place;
  const databaseUrl = spareDatabases.pop() ?? (await copyTemplate());
  return {
    storage: { dataDir: place.storage.dataDir, databaseUrl },
    async remove() {
      await place.remove();
      await administer(databaseUrl, EMPTY_EVERY_TABLE);
      spareDatabases.push(databaseUrl);
    },
  };
}
