import type { ServerModule } from '../../platform/module';
import { timeRoutes } from './routes';
import { timeMigrations } from './schema';

export const time: ServerModule = { migrations: timeMigrations, routes: timeRoutes };
