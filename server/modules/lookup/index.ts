import type { ServerModule } from '../../platform/module';
import { lookupMigrations } from './schema';

export const lookup: ServerModule = { migrations: lookupMigrations };
