import type { ServerModule } from '../../platform/module';
import { attachmentMigrations } from './schema';

export const attachments: ServerModule = { migrations: attachmentMigrations };
