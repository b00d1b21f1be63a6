import type { ServerModule } from '../../platform/module';
import { eraseRemovedFile } from './erasing';
import { sweepLooseFiles } from './looseFiles';
import type { FileRules } from './parent';
import { attachmentRoutes } from './routes';
import { attachmentMigrations } from './schema';

export const attachmentsModule = (rules: FileRules): ServerModule => ({
  migrations: attachmentMigrations,
  routes: attachmentRoutes(rules),
  tasks: [eraseRemovedFile],
  jobs: [sweepLooseFiles],
});
