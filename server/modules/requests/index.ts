import type { ServerModule } from '../../platform/module';
import { requestMigrations } from './schema';

export const requests: ServerModule = { migrations: requestMigrations };
