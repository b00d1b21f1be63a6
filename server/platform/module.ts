import type { Listeners } from './change';
import type { Migrations } from './database/migrate';
import type { Db, Dialect } from './database/tables';
import type { Route } from './http/routes';
import type { Job } from './jobs';

export interface ServerModule {
  migrations?: Migrations;
  routes?: readonly Route[];
  listeners?: Listeners;
  jobs?: readonly Job[];
  /** Refills the module's `search…` tables, which differ between the databases and so stay out of backups. */
  rebuildSearch?(db: Db, dialect: Dialect): Promise<void>;
}
