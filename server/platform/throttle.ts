import type { ExpressionBuilder } from 'kysely';
import { surelyAgo } from './clock';
import type { Db, Tables } from './database/tables';
import type { Job } from './jobs';
import { Problem } from './problem';

export interface Allowance {
  tries: number;
  windowMs: number;
}

/** Counts a try in the database, so that the limit holds across servers. Call it outside the write that it guards. */
export async function spendTry(db: Db, key: string, { tries, windowMs }: Allowance): Promise<void> {
  const now = new Date().toISOString();
  const fresh = { count: 1, resetAt: new Date(Date.now() + windowMs).toISOString() };
  // Only a clock that was ahead can have set an end this far off.
  const beyond = new Date(Date.now() + 2 * windowMs).toISOString();
  await db
    .deleteFrom('throttles')
    .where('key', '=', key)
    .where((eb) => eb('resetAt', '<=', now).or('resetAt', '>', beyond))
    .execute();
  const { count, resetAt } = await db
    .insertInto('throttles')
    .values({ key, ...fresh })
    .onConflict((conflict) => conflict.column('key').doUpdateSet((eb) => ({ count: eb('throttles.count', '+', 1) })))
    .returning(['count', 'resetAt'])
    .executeTakeFirstOrThrow();
  if (count <= tries) return;
  const minutes = Math.max(1, Math.ceil((Date.parse(resetAt) - Date.now()) / 60_000));
  throw new Problem(429, 'throttled', `Too many tries. Try again in ${minutes} minute${minutes === 1 ? '' : 's'}.`);
}

export async function forgetTries(db: Db, key: string): Promise<void> {
  await db.deleteFrom('throttles').where('key', '=', key).execute();
}

/** Keys that start with `group:` belong together. A semicolon is what sorts next after a colon. */
const inGroup = (group: string) => (eb: ExpressionBuilder<Tables, 'throttles'>) =>
  eb('key', '>=', `${group}:`).and('key', '<', `${group};`);

export async function forgetGroup(db: Db, group: string): Promise<void> {
  await db.deleteFrom('throttles').where(inGroup(group)).execute();
}

/** When each of a group's keys that has no tries left gets them back. */
export async function exhaustedUntil(db: Db, group: string, { tries }: Allowance): Promise<string[]> {
  const rows = await db
    .selectFrom('throttles')
    .select('resetAt')
    .where(inGroup(group))
    .where('count', '>=', tries)
    .where('resetAt', '>', new Date().toISOString())
    .execute();
  return rows.map(({ resetAt }) => resetAt);
}

export const throttleSweep: Job = {
  name: 'sweep-throttles',
  everyMs: 3_600_000,
  async run({ db }) {
    await db
      .deleteFrom('throttles')
      .where('resetAt', '<', await surelyAgo(db))
      .execute();
  },
};
