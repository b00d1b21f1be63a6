import type { ServerModule } from '../../platform/module';
import { auditRoutes } from './routes';
import { auditMigrations } from './schema';

export const auditModule: ServerModule = { migrations: auditMigrations, routes: auditRoutes };
