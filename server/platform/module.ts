import type { Route } from './http/routes';
import type { Job } from './jobs';
import type { DataModule } from './platform';
import type { Task } from './tasks/task';

export interface ServerModule extends DataModule {
  routes?: readonly Route[];
  tasks?: readonly Task[];
  jobs?: readonly Job[];
}
