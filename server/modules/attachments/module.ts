import type { ServerModule } from '../../platform/module';
import { sweepLooseFiles } from './looseFiles';
import type { FileRules } from './parent';
import { attachmentRoutes } from './routes';
import { attachmentMigrations } from './schema';

export const attachmentsModule = (rules: FileRules): ServerModule => ({
  migrations: attachmentMigrations,
  routes: attachmentRoutes(rules),
  jobs: [sweepLooseFiles],
});
