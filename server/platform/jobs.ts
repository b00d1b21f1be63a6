import type { FastifyBaseLogger } from 'fastify';
import type { Platform } from './platform';

export interface Job {
  name: string;
  everyMs: number;
  /** Must be safe to run again after a crash halfway. */
  run(platform: Platform): Promise<void>;
}

const TICK_MS = 60_000;

/** Only the server whose update finds the last run old enough gets the job. */
async function claim({ db }: Platform, { name, everyMs }: Job): Promise<boolean> {
  const startedAt = new Date().toISOString();
  const dueSince = new Date(Date.now() - everyMs).toISOString();
  const claimed = await db
    .insertInto('jobRuns')
    .values({ name, startedAt })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet({ startedAt }).where('jobRuns.startedAt', '<=', dueSince),
    )
    .returning('name')
    .executeTakeFirst();
  return claimed !== undefined;
}

export async function runDueJobs(platform: Platform, jobs: readonly Job[], log: FastifyBaseLogger): Promise<void> {
  for (const job of jobs) {
    try {
      if (await claim(platform, job)) await job.run(platform);
    } catch (error) {
      log.error({ err: error, job: job.name }, 'job failed');
    }
  }
}

/** Returns a function that stops the schedule and waits for the job under way. */
export function scheduleJobs(platform: Platform, jobs: readonly Job[], log: FastifyBaseLogger): () => Promise<void> {
  let running = runDueJobs(platform, jobs, log);
  const timer = setInterval(() => {
    running = running.then(() => runDueJobs(platform, jobs, log));
  }, TICK_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
