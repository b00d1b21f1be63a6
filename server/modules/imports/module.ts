import type { ServerModule } from '../../platform/module';
import { relayTasks } from './relay';
import { importRoutes } from './routes';
import { importMigrations } from './schema';

export const importsModule: ServerModule = { migrations: importMigrations, routes: importRoutes, tasks: relayTasks };
