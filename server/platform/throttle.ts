import type { ExpressionBuilder } from 'kysely';
import { latestPossible, surelyAgo } from './clock';
import { keyed } from './database/precompiled';
import type { Db, Tables } from './database/tables';
import type { Job } from './jobs';
import { Problem } from './problem';

export interface Allowance {
  tries: number;
  windowMs: number;
}

type Use = { key: string; amount: number; now: string; resetAt: string; tooFarOff: string };

const addUse = keyed((db, { key, amount, now, resetAt, tooFarOff }: Use) =>
  db
    .insertInto('throttles')
    .values({ key, count: amount, resetAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => {
        const hasEnded = eb('throttles.resetAt', '<=', now).or('throttles.resetAt', '>', tooFarOff);
        return {
          count: eb
            .case()
            .when(hasEnded)
            .then(eb.ref('excluded.count'))
            .else(eb('throttles.count', '+', amount))
            .end(),
          resetAt: eb.case().when(hasEnded).then(eb.ref('excluded.resetAt')).else(eb.ref('throttles.resetAt')).end(),
        };
      }),
    )
    .returning(['count', 'resetAt']),
);

/** Adds to a count that starts afresh once its window has passed. It is in the database, so it holds across servers. */
export async function countUse(db: Db, key: string, windowMs: number, amount = 1) {
  const after = (ms: number) => new Date(Date.now() + ms).toISOString();
  const use = { key, amount, now: after(0), resetAt: after(windowMs), tooFarOff: latestPossible(windowMs) };
  const [counted = { count: amount, resetAt: use.resetAt }] = await addUse(db, use);
  return counted;
}

/** Such as "5 minutes" or "3 hours". */
export function timeUntil(instant: string): string {
  const minutes = Math.max(1, Math.ceil((Date.parse(instant) - Date.now()) / 60_000));
  const [count, unit] = minutes > 120 ? [Math.ceil(minutes / 60), 'hour'] : [minutes, 'minute'];
  return count.toLocaleString('en', { style: 'unit', unit, unitDisplay: 'long' });
}

/** Call it outside the write that it guards, so that a try that fails still counts. */
export async function spendTry(db: Db, key: string, { tries, windowMs }: Allowance): Promise<void> {
  const { count, resetAt } = await countUse(db, key, windowMs);
  if (count > tries) throw new Problem(429, 'throttled', `Too many tries. Try again in ${timeUntil(resetAt)}.`);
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
export async function exhaustedUntil(db: Db, group: string, { tries, windowMs }: Allowance): Promise<string[]> {
  const rows = await db
    .selectFrom('throttles')
    .select('resetAt')
    .where(inGroup(group))
    .where('count', '>=', tries)
    .where('resetAt', '>', new Date().toISOString())
    .where('resetAt', '<=', latestPossible(windowMs))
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
