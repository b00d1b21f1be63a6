import type { ServerModule } from '../../platform/module';
import { notificationRoutes } from './routes';
import { notificationMigrations } from './schema';

export const notifications: ServerModule = { migrations: notificationMigrations, routes: notificationRoutes };
