import type { ServerModule } from '../../platform/module';
import { flowSweep } from './flows';
import { unlinkOnNewEmail } from './identities';
import { ssoRoutes } from './routes';
import { ssoMigrations } from './schema';

export const ssoModule: ServerModule = {
  migrations: ssoMigrations,
  routes: ssoRoutes,
  listeners: { 'user.emailChanged': unlinkOnNewEmail },
  jobs: [flowSweep],
};
