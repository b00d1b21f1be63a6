import type { ServerModule } from '../../platform/module';
import { workspaceRoutes } from './routes';
import { workspaceMigrations } from './schema';

export const workspaces: ServerModule = { migrations: workspaceMigrations, routes: workspaceRoutes };
