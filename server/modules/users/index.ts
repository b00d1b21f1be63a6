import type { ServerModule } from '../../platform/module';
import { userMigrations } from './schema';
import { createDefaultRoles } from './service';

export const users: ServerModule = {
  migrations: userMigrations,
  listeners: { 'workspace.created': createDefaultRoles },
};
