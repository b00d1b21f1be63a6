import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Kysely, sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { sqliteDialect } from './sqlite';

async function openTwice() {
  const folder = mkdtempSync(path.join(tmpdir(), 'schooldesk-sqlite-'));
  const [db, other] = [0, 1].map(() => new Kysely({ dialect: sqliteDialect(path.join(folder, 'test.sqlite')) }));
  onTestFinished(async () => {
    await Promise.all([db.destroy(), other.destroy()]);
    rmSync(folder, { recursive: true });
  });
  await sql`create table notes (text text)`.execute(db);
  return { db, other };
}

const add = (db, text) => db.insertInto('notes').values({ text }).execute();
const notes = async (db) => (await db.selectFrom('notes').select('text').execute()).map(({ text }) => text);

it('answers reads from what is committed while a transaction is open', async () => {
  const { db } = await openTwice();
  await add(db, 'before');
  await db.transaction().execute(async (tx) => {
    await add(tx, 'inside');
    expect(await notes(db)).toEqual(['before']);
    expect(await notes(tx)).toEqual(['before', 'inside']);
  });
  expect(await notes(db)).toEqual(['before', 'inside']);
});

it('keeps a write out of an open transaction that is then undone', async () => {
  const { db } = await openTwice();
  const tx = await db.startTransaction().execute();
  await add(tx, 'undone');
  const waiting = add(db, 'kept');
  await tx.rollback().execute();
  await waiting;
  expect(await notes(db)).toEqual(['kept']);
});

it("keeps reading while a write waits for another process's lock", async () => {
  const { db, other } = await openTwice();
  const tx = await other.startTransaction().execute();
  await add(tx, 'theirs');
  const waiting = db.transaction().execute((own) => add(own, 'ours'));
  await new Promise((resolve) => setImmediate(resolve));
  expect(await notes(db)).toEqual([]);
  await tx.commit().execute();
  await waiting;
  expect(await notes(db)).toEqual(['theirs', 'ours']);
});
