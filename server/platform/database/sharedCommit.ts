import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { isLockTimeout } from './errors';
import type { Db } from './tables';

export type Work<Result> = (tx: Db) => Promise<Result>;

/** Runs `work` in a transaction. `since` is when the first of its writes arrived. */
type Transact = <Result>(work: Work<Result>, since: number) => Promise<Result>;

interface Waiting {
  work: Work<unknown>;
  since: number;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const MOST_IN_ONE_COMMIT = 32;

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

async function commitTogether(transact: Transact, line: Waiting[]): Promise<void> {
  const group = line.splice(0, MOST_IN_ONE_COMMIT);
  try {
    const outcomes = await transact(async (tx) => {
      const tells = [];
      for (const waiting of group) {
        const alone = () => waiting.work(tx).then((result) => () => waiting.resolve(result));
        tells.push(await (group.length === 1 ? alone() : runUnderSavepoint(tx, waiting)));
      }
      return tells;
    }, group[0]!.since);
    for (const tell of outcomes) tell();
  } catch (error) {
    // Otherwise each later group would add a whole wait of its own for a lock that is not given back.
    if (isLockTimeout(error)) group.push(...line.splice(0));
    for (const waiting of group) waiting.reject(error);
  }
}

/**
 * Flushing to disk costs more than a write. So writes that arrive together run one after another in one transaction, and
 * share its flush. None is answered before that flush has ended.
 */
export function sharingCommits(transact: Transact) {
  const line: Waiting[] = [];
  let draining = false;

  async function drain(): Promise<void> {
    draining = true;
    while (line.length > 0) {
      await nextTurn();
      await commitTogether(transact, line);
    }
    draining = false;
  }

  return <Result>(work: Work<Result>) =>
    new Promise<Result>((resolve, reject) => {
      line.push({ work, since: performance.now(), resolve, reject });
      if (!draining) void drain();
    });
}
