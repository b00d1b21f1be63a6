import type { ServerModule } from '../../platform/module';
import { addSuggestedCategories } from './lists';
import { schoolRoutes } from './routes';
import { schoolMigrations } from './schema';

export const schoolsModule: ServerModule = {
  migrations: schoolMigrations,
  routes: schoolRoutes,
  listeners: { 'workspace.created': addSuggestedCategories },
};
