import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import type { Storage } from '../platform/platform';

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
