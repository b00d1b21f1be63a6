import type { ServerModule } from '../../platform/module';
import { authRoutes } from './routes';
import { authMigrations } from './schema';
import { securityRoutes } from './securityRoutes';
import { sessionRoutes } from './sessionRoutes';
import { expirySweep } from './sessions';

export const auth: ServerModule = {
  migrations: authMigrations,
  routes: [...authRoutes, ...securityRoutes, ...sessionRoutes],
  jobs: [expirySweep],
};
