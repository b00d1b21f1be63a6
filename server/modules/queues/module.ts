import type { ServerModule } from '../../platform/module';
import { queueRoutes } from './routes';
import { queueMigrations } from './schema';
import { createDefaultQueues } from './service';

export const queuesModule: ServerModule = {
  migrations: queueMigrations,
  routes: queueRoutes,
  listeners: { 'workspace.created': createDefaultQueues },
};
