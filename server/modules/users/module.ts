import type { ServerModule } from '../../platform/module';
import { createDefaultRoles } from './roles';
import { userRoutes } from './routes';
import { userMigrations } from './schema';

export const usersModule: ServerModule = {
  migrations: userMigrations,
  routes: userRoutes,
  listeners: { 'workspace.created': createDefaultRoles },
};
