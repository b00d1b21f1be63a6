import type { ServerModule } from '../../platform/module';
import { authRoutes } from './routes';
import { authMigrations } from './schema';

export const auth: ServerModule = { migrations: authMigrations, routes: authRoutes };
