import type { Listeners } from './change';
import type { Migrations } from './database/migrate';
import type { Route } from './http/routes';
import type { Job } from './jobs';

export interface ServerModule {
  migrations?: Migrations;
  routes?: readonly Route[];
  listeners?: Listeners;
  jobs?: readonly Job[];
}
