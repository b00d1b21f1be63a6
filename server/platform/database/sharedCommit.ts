import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { isLockTimeout } from './errors';
import type { Db } from './tables';

interface Waiting {
  work(tx: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const MOST_IN_ONE_COMMIT = 32;
const lines = new WeakMap<Db, Waiting[]>();

const run = (tx: Db, statement: string) => tx.executeQuery(CompiledQuery.raw(statement));

/** Undoes a write that fails and leaves the others standing. Gives the function that tells its caller. */
async function runUnderSavepoint(tx: Db, waiting: Waiting): Promise<() => void> {
  await run(tx, 'savepoint one_write');
  const tell = await waiting.work(tx).then(
    (result) => () => waiting.resolve(result),
    async (error: unknown) => {
      // This fails when SQLite has given up the whole transaction, as it does on a full disk.
      await run(tx, 'rollback to one_write').catch(() => {
        throw error;
      });
      return () => waiting.reject(error);
    },
  );
  await run(tx, 'release one_write');
  return tell;
}

async function commitTogether(db: Db, line: Waiting[]): Promise<void> {
  const group = line.splice(0, MOST_IN_ONE_COMMIT);
  try {
    const outcomes = await db.transaction().execute(async (tx) => {
      const tells = [];
      for (const waiting of group) {
        const alone = () => waiting.work(tx).then((result) => () => waiting.resolve(result));
        tells.push(await (group.length === 1 ? alone() : runUnderSavepoint(tx, waiting)));
      }
      return tells;
    });
    for (const tell of outcomes) tell();
  } catch (error) {
    // Otherwise each later group would add a whole wait of its own for a lock that is not given back.
    if (isLockTimeout(error)) group.push(...line.splice(0));
    for (const waiting of group) waiting.reject(error);
  }
}

async function drain(db: Db, line: Waiting[]): Promise<void> {
  while (line.length > 0) {
    await nextTurn();
    await commitTogether(db, line);
  }
  lines.delete(db);
}

/**
 * A transaction on SQLite, where flushing to disk costs more than the write. Writes that arrive together run one after
 * another and share one flush, as PostgreSQL's do by themselves. None is answered before that flush has ended.
 */
export function withSharedCommit<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const waiting: Waiting = { work, resolve, reject };
    const line = lines.get(db);
    if (line) return void line.push(waiting);
    const fresh = [waiting];
    lines.set(db, fresh);
    void drain(db, fresh);
  });
}
