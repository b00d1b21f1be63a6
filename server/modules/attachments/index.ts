import type { ServerModule } from '../../platform/module';
import { sweepLooseFiles } from './looseFiles';
import { attachmentRoutes } from './routes';
import { attachmentMigrations } from './schema';

export const attachments: ServerModule = {
  migrations: attachmentMigrations,
  routes: attachmentRoutes,
  jobs: [sweepLooseFiles],
};
