import type { ServerModule } from '../../platform/module';
import { licenseRoutes } from './routes';
import { licenseMigrations } from './schema';

export const licenses: ServerModule = { migrations: licenseMigrations, routes: licenseRoutes };
