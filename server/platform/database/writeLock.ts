import { sql } from 'kysely';
import { Problem } from '../problem';
import { slots } from '../slots';
import { isLockTimeout } from './errors';
import { WRITE_LIMITS } from './limits';
import { planOnce } from './plannedOnce';
import { sharingCommits, type Work } from './sharedCommit';
import type { Db, Dialect } from './tables';

/** The writes that one process has under way for one workspace. */
interface Line {
  length: number;
  write: ReturnType<typeof sharingCommits>;
}

interface Writers {
  lines: Map<string, Line>;
  writerFor(workspaceId: string): Line['write'];
}

const writersByDb = new WeakMap<Db, Writers>();

/** SQLite has one lock for all workspaces, and PostgreSQL one for each. */
function writersOn(db: Db, dialect: Dialect): Writers['writerFor'] {
  if (dialect === 'sqlite') {
    const write = sharingCommits((work) => db.transaction().execute(work));
    return () => write;
  }
  const onConnection = slots(WRITE_LIMITS.connections);
  return (workspaceId) =>
    sharingCommits((work, since) => underAdvisoryLock({ db, onConnection, workspaceId }, since, work));
}

function lineOf(db: Db, dialect: Dialect, workspaceId: string): Line {
  const writers = writersByDb.get(db) ?? { lines: new Map<string, Line>(), writerFor: writersOn(db, dialect) };
  const line = writers.lines.get(workspaceId) ?? { length: 0, write: writers.writerFor(workspaceId) };
  writersByDb.set(db, writers);
  writers.lines.set(workspaceId, line);
  return line;
}

/** Gives up after a second, so that a workspace that is held up shares its connection with the others. */
const lock = (workspaceId: string) => sql`select set_config('lock_timeout', '1s', true),
  pg_advisory_xact_lock(hashtext(${workspaceId})), set_config('lock_timeout', '0', true)${planOnce}`;

/**
 * Ends the lock's holder if PostgreSQL has long been waiting for it to speak or to listen, which undoes its write. The
 * built-in idle timeout would miss a process that stopped halfway through a statement or its answer.
 */
const endStalledHolder = (workspaceId: string) => sql`
  select pg_terminate_backend(pid) from pg_locks join pg_stat_activity using (pid)
  where locktype = 'advisory' and granted and datname = current_database()
    and (classid::bigint << 32 | objid::bigint) = hashtext(${workspaceId})
    and wait_event_type = 'Client' and state_change < now() - make_interval(secs => ${WRITE_LIMITS.silenceMs / 1000})`;

async function underAdvisoryLock<Result>(
  { db, onConnection, workspaceId }: { db: Db; onConnection: ReturnType<typeof slots>; workspaceId: string },
  since: number,
  work: Work<Result>,
) {
  while (performance.now() < since + WRITE_LIMITS.waitMs) {
    let locked = false;
    try {
      return await onConnection(() =>
        db.transaction().execute(async (tx) => {
          await lock(workspaceId).execute(tx);
          locked = true;
          return work(tx);
        }),
      );
    } catch (error) {
      if (locked || !isLockTimeout(error)) throw error;
    }
    await endStalledHolder(workspaceId).execute(db);
  }
  throw Problem.busy();
}

/** Runs `work` in a transaction that has the workspace to itself. Writes wait in memory, where they hold up no read. */
export async function withWriteLock<Result>(db: Db, dialect: Dialect, workspaceId: string, work: Work<Result>) {
  const line = lineOf(db, dialect, workspaceId);
  if (line.length >= WRITE_LIMITS.waiting) throw Problem.busy();
  line.length += 1;
  try {
    return await line.write(work);
  } finally {
    line.length -= 1;
  }
}

/** A write that computes for seconds between statements calls this now and then, or it is taken for a stalled one. */
export async function showSignOfLife(tx: Db): Promise<void> {
  await sql`select 1`.execute(tx);
}
