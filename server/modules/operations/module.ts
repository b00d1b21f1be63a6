import type { ServerModule } from '../../platform/module';
import { operationRoutes } from './routes';
import { operationMigrations } from './schema';

export const operationsModule: ServerModule = { migrations: operationMigrations, routes: operationRoutes };
