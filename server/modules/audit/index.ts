import type { ServerModule } from '../../platform/module';
import { auditMigrations } from './schema';

export const audit: ServerModule = { migrations: auditMigrations };
