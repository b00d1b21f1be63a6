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

/** A place for a server. PostgreSQL copies a migrated database much faster than it migrates an empty one. */
export async function makeServerStorage({ onDisk = false } = {}) {
  return makeTestStorage({ onDisk, template: process.env.TEST_DATABASE_URL && (await migratedTemplate()) });
}
