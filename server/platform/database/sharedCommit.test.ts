import { Kysely, sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { isDiskFull } from './errors';
import { sharingCommits } from './sharedCommit';
import { sqliteDialect } from './sqlite';

async function openNotes() {
  const statements = [];
  const db = new Kysely({ dialect: sqliteDialect(':memory:'), log: ({ query }) => void statements.push(query.sql) });
  onTestFinished(() => db.destroy());
  await sql`create table notes (text text)`.execute(db);
  const write = sharingCommits((work) => db.transaction().execute(work));
  const add = (text, then = () => text) => write((tx) => tx.insertInto('notes').values({ text }).execute().then(then));
  const notes = async () => (await db.selectFrom('notes').select('text').execute()).map(({ text }) => text);
  return { db, add, notes, commits: () => statements.filter((statement) => statement === 'commit').length };
}

it('commits writes that arrive together once, and answers none before that', async () => {
  const { add, notes, commits } = await openNotes();
  const commitsWhenAnswered = await Promise.all(['a', 'b', 'c'].map((text) => add(text).then(commits)));
  expect(commitsWhenAnswered).toEqual([1, 1, 1]);
  expect(await notes()).toEqual(['a', 'b', 'c']);
});

it('undoes only the write that fails', async () => {
  const { add, notes } = await openNotes();
  const refuse = () => Promise.reject(new Error('refused'));
  const outcomes = await Promise.allSettled([add('a'), add('b', refuse), add('c')]);
  expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual(['a', 'refused', 'c']);
  expect(await notes()).toEqual(['a', 'c']);
});

it('acknowledges exactly the writes that it kept when the disk fills, and then recovers', async () => {
  const { db, add, notes } = await openNotes();
  await sql`pragma max_page_count = 5`.execute(db);
  const outcomes = await Promise.allSettled([add('a'), add('b'.repeat(100_000)), add('c')]);
  expect(isDiskFull(outcomes[1].reason)).toBe(true);
  await add('d');
  expect(await notes()).toEqual([...outcomes.flatMap(({ value }) => value ?? []), 'd']);
});
