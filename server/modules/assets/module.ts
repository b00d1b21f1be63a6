import type { ServerModule } from '../../platform/module';
import type { VisibleTickets } from './custodyHistory';
import { assetRoutes, custodyRoutes } from './routes';
import { assetMigrations } from './schema';

export const assetsModule = (visibleTickets: VisibleTickets): ServerModule => ({
  migrations: assetMigrations,
  routes: [...assetRoutes, ...custodyRoutes(visibleTickets)],
});
