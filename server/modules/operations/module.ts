import type { ServerModule } from '../../platform/module';
import { askToRecheck, watchOwnHealth } from './ownHealth';
import { operationRoutes } from './routes';
import { operationMigrations } from './schema';

export const operationsModule: ServerModule = {
  migrations: operationMigrations,
  routes: operationRoutes,
  listeners: { 'workspace.restored': askToRecheck },
  jobs: [watchOwnHealth],
};
