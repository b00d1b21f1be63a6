import type { ServerModule } from '../../platform/module';
import { dashboardRoutes } from './routes';

export const dashboard: ServerModule = { routes: dashboardRoutes };
