import type { ServerModule } from '../../platform/module';
import { notificationMigrations } from './schema';

export const notifications: ServerModule = { migrations: notificationMigrations };
