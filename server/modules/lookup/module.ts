import type { ServerModule } from '../../platform/module';
import { lookupRoutes } from './routes';
import { lookupMigrations } from './schema';

export const lookupModule: ServerModule = { migrations: lookupMigrations, routes: lookupRoutes };
