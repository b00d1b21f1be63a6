import type { ServerModule } from '../../platform/module';
import { workspaceRoutes } from './routes';
import { workspaceMigrations } from './schema';

export const workspacesModule: ServerModule = { migrations: workspaceMigrations, routes: workspaceRoutes };
