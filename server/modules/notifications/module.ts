import type { ServerModule } from '../../platform/module';
import { notificationRoutes } from './routes';
import { notificationMigrations } from './schema';

export const notificationsModule: ServerModule = { migrations: notificationMigrations, routes: notificationRoutes };
