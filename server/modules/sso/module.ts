import type { ServerModule } from '../../platform/module';
import { flowSweep } from './flows';
import { ssoRoutes } from './routes';
import { ssoMigrations } from './schema';

export const ssoModule: ServerModule = { migrations: ssoMigrations, routes: ssoRoutes, jobs: [flowSweep] };
