import type { ServerModule } from '../../platform/module';
import { dashboardRoutes } from './routes';

export const dashboardModule: ServerModule = { routes: dashboardRoutes };
