import type { ServerModule } from '../../platform/module';
import { type ReadSignInSettings, workspaceRoutes } from './routes';
import { workspaceMigrations } from './schema';

export const workspacesModule = (readSignInSettings: ReadSignInSettings): ServerModule => ({
  migrations: workspaceMigrations,
  routes: workspaceRoutes(readSignInSettings),
});
