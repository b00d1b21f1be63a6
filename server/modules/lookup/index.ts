import type { ServerModule } from '../../platform/module';
import { lookupRoutes } from './routes';
import { lookupMigrations } from './schema';

export const lookup: ServerModule = { migrations: lookupMigrations, routes: lookupRoutes };
