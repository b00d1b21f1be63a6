import type { ServerModule } from '../../platform/module';
import { auditRoutes } from './routes';
import { auditMigrations } from './schema';

export const audit: ServerModule = { migrations: auditMigrations, routes: auditRoutes };
