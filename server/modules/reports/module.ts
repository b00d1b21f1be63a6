import type { ServerModule } from '../../platform/module';
import { reportRoutes } from './routes';
import { reportMigrations } from './schema';
import { addStarterReports } from './service';

export const reportsModule: ServerModule = {
  migrations: reportMigrations,
  routes: reportRoutes,
  listeners: { 'workspace.created': addStarterReports },
};
