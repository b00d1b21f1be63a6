import type { Route } from './http/routes';
import type { Job } from './jobs';
import type { DataModule, Platform } from './platform';
import type { TaskLog } from './tasks/attempt';
import type { Task } from './tasks/task';

/** Runs in every server until the signal aborts, and deals with its own failures. */
export type Service = (platform: Platform, context: { signal: AbortSignal; log: TaskLog }) => Promise<void>;

export interface ServerModule extends DataModule {
  routes?: readonly Route[];
  tasks?: readonly Task[];
  jobs?: readonly Job[];
  services?: readonly Service[];
}
