import type { ServerModule } from '../../platform/module';
import { watchMailHealth } from './health';
import { mailRoutes } from './routes';
import { mailMigrations } from './schema';
import { pauseMail } from './status';

export const mailModule: ServerModule = {
  migrations: mailMigrations,
  routes: mailRoutes,
  listeners: [{ 'workspace.restored': pauseMail }],
  jobs: [watchMailHealth],
};
