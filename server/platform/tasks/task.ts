import type { Platform } from '../platform';

export interface Attempt<Payload> {
  /** Empty for a job of the whole installation. */
  workspaceId: string;
  payload: Payload;
  /** Aborts at the timeout, after which the next attempt may start. */
  signal: AbortSignal;
}

/** What a task returns to run again without having failed. */
export interface Later {
  waitMs: number;
}

/** Work that runs after a commit. It can run again after a crash or a timeout, so it must be safe to repeat. */
export interface Task<Payload = unknown> {
  /** Stored with each queued task, so a new name needs a migration. */
  name: string;
  timeoutMs?: number;
  maxAttempts?: number;
  /** Between two tries. */
  longestWaitMs?: number;
  /** For a short task that is queued often. So many run side by side, and their writes share a commit. */
  atOnce?: number;
  run(platform: Platform, attempt: Attempt<Payload>): Promise<Later | void>;
}
