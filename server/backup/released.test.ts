import { pickBy } from 'es-toolkit';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createApp, modules, tasks } from '../app';
import { migrate } from '../platform/database/migrate';
import { connect, migrationsOf, openPlatform } from '../platform/platform';
import { TaskRunner } from '../platform/tasks/runner';
import { dumpFiles, dumpRecords } from '../testing/dump';
import { makeReleasedDesk } from '../testing/releasedDesk';
import { makeTestStorage } from '../testing/storage';

const DAY = 86_400_000;

let released;
beforeEach(async () => {
  released = await makeReleasedDesk();
  vi.setSystemTime(released.caller.at);
});
afterEach(async () => {
  vi.useRealTimers();
  await released.remove();
});

const SCHEMA = {
  sqlite: sql`select sql as text from sqlite_schema where sql is not null
    union all select 'searchAssets ' || k || v from searchAssets_config
    union all select 'searchPeople ' || k || v from searchPeople_config`,
  postgres: sql`
    select concat_ws(' ', table_name, ordinal_position, column_name, data_type, collation_name, is_nullable, column_default) as text
      from information_schema.columns where table_schema = 'public'
    union all select concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
      from pg_constraint where connamespace = 'public'::regnamespace and contype <> 'n'
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select pg_get_functiondef(oid) from pg_proc where pronamespace = 'public'::regnamespace`,
};

async function schemaOf(storage, migrations?) {
  const { db, dialect } = connect(storage);
  try {
    if (migrations) await migrate(db, dialect, migrations);
    const { rows } = await SCHEMA[dialect].execute(db);
    return rows.map(({ text }) => text.replaceAll(/\s+/g, ' ')).sort();
  } finally {
    await db.destroy();
  }
}

async function freshSchema(migrations) {
  const place = await makeTestStorage();
  return schemaOf(place.storage, migrations).finally(() => place.remove());
}

test('the migrations of format 0001 still make the schema that was released', async () => {
  const frozen = pickBy(migrationsOf(modules), (_step, name) => name.startsWith('0001_'));
  expect(await freshSchema(frozen)).toEqual(await schemaOf(released.storage));
});

test('an upgraded database has the schema of a new one', async () => {
  expect(await schemaOf(released.storage, migrationsOf(modules))).toEqual(await freshSchema(migrationsOf(modules)));
});

test('a session and a receipt from before the upgrade still hold', async () => {
  const { refreshToken, ticketId } = released.caller;
  const platform = await openPlatform(released.storage, modules);
  try {
    const app = await createApp({ platform, logLevel: 'error' });
    const renewed = await app.inject({ method: 'POST', url: '/api/auth/refresh', payload: { refreshToken } });
    const headers = { authorization: `Bearer ${renewed.json().accessToken}`, 'idempotency-key': 'before-the-upgrade' };
    const payload = { body: 'Sent before the upgrade', internal: true };
    const url = `/api/tickets/${ticketId}`;
    expect((await app.inject({ method: 'POST', url: `${url}/messages`, headers, payload })).statusCode).toBe(201);
    expect((await app.inject({ url, headers })).json().messages).toMatchObject([payload]);
  } finally {
    await platform.db.destroy();
  }
});

// It runs every job there is, so a new one that closes or deletes by the bare clock fails here.
test('a first start with the clock a year ahead closes and deletes nothing', async () => {
  vi.setSystemTime(Date.now() + 365 * DAY);
  const platform = await openPlatform(released.storage, modules);
  try {
    const everything = async () => {
      const { meta: _meta, tasks: _tasks, updateLog: _log, ...records } = await dumpRecords(platform);
      return { records, files: await dumpFiles(platform.filesDir) };
    };
    const before = await everything();
    const log = { error: vi.fn() };
    await new TaskRunner(platform, tasks, log).runDue();
    expect(log.error).not.toHaveBeenCalled();
    expect(before.records.tickets.filter(({ status }) => status === 'resolved')).not.toHaveLength(0);
    expect(await everything()).toEqual(before);
  } finally {
    await platform.db.destroy();
  }
});
