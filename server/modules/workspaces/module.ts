import type { ServerModule } from '../../platform/module';
import { recordRestore } from './restored';
import { type ReadSignInSettings, workspaceRoutes } from './routes';
import { workspaceMigrations } from './schema';

export const workspacesModule = (readSignInSettings: ReadSignInSettings): ServerModule => ({
  migrations: workspaceMigrations,
  listeners: { 'workspace.restored': recordRestore },
  routes: workspaceRoutes(readSignInSettings),
});
