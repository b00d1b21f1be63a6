import type { ServerModule } from '../../platform/module';
import { licenseRoutes } from './routes';
import { licenseMigrations } from './schema';

export const licensesModule: ServerModule = { migrations: licenseMigrations, routes: licenseRoutes };
