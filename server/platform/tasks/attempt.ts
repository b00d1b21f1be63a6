import { withTimeout } from 'es-toolkit/promise';
import type { FastifyBaseLogger } from 'fastify';
import { isJob } from '../jobs';
import { reason } from '../operatorError';
import type { Platform } from '../platform';
import { releaseTask, removeTask, type TaskRow } from './queue';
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

/** Runs a leased task once, and records what follows. */
export async function attemptTask(platform: Platform, task: Task, row: TaskRow, log: TaskLog): Promise<void> {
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
    return releaseTask(db, row, { waitMs, error: reason(error) });
  }
  const waitMs = later?.waitMs ?? (isJob(task) ? task.everyMs : undefined);
  await (waitMs === undefined ? removeTask(db, row) : releaseTask(db, row, { waitMs }));
}
