import { sortBy } from 'es-toolkit';
import { withTimeout } from 'es-toolkit/promise';
import type { FastifyBaseLogger } from 'fastify';
import { isJob } from '../jobs';
import { reason } from '../operatorError';
import type { Platform } from '../platform';
import { releaseTask, removeTasks, type TaskRow } from './queue';
import type { Later, Task } from './task';

export type TaskLog = Pick<FastifyBaseLogger, 'error'>;

const BACKOFF_MS = { first: 10_000, longest: 3_600_000 };
/** About three days of tries. */
const MAX_ATTEMPTS = 80;

const timeoutOf = ({ timeoutMs = 60_000 }: Task) => timeoutMs;

/** Leaves time to record the outcome. */
export const leaseOf = (task: Task) => timeoutOf(task) + 30_000;

function waitAfterFailure(task: Task, attempts: number): number | undefined {
  const backoff = Math.min(BACKOFF_MS.first * 2 ** (attempts - 1), task.longestWaitMs ?? BACKOFF_MS.longest);
  if (isJob(task)) return Math.min(backoff, task.everyMs);
  return attempts < (task.maxAttempts ?? MAX_ATTEMPTS) ? backoff : undefined;
}

/** Tells whether the task is done. If it is not, this records when it runs again. */
async function attemptTask(platform: Platform, task: Task, row: TaskRow, log: TaskLog): Promise<boolean> {
  const { db } = platform;
  const { workspaceId, attempts } = row;
  const abort = new AbortController();
  let later: Later | void;
  try {
    const attempt = { workspaceId, payload: JSON.parse(row.payload), signal: abort.signal };
    later = await withTimeout(() => task.run(platform, attempt), timeoutOf(task));
  } catch (error) {
    abort.abort(error);
    const waitMs = waitAfterFailure(task, attempts);
    const outcome = waitMs === undefined ? 'task given up' : 'task failed';
    log.error({ err: error, task: task.name, workspaceId, attempts }, outcome);
    await releaseTask(db, row, { waitMs, error: reason(error) });
    return false;
  }
  const waitMs = later?.waitMs ?? (isJob(task) ? task.everyMs : undefined);
  if (waitMs !== undefined) await releaseTask(db, row, { waitMs });
  return waitMs === undefined;
}

/** Runs each leased task once, side by side, starting them in the order in which they were queued. */
export async function attemptTasks(platform: Platform, task: Task, leased: TaskRow[], log: TaskLog): Promise<void> {
  const rows = sortBy(leased, ['id']);
  const done = await Promise.all(rows.map((row) => attemptTask(platform, task, row, log)));
  await removeTasks(
    platform.db,
    rows.filter((_, at) => done[at]),
  );
}
