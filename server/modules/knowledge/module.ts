import type { ServerModule } from '../../platform/module';
import { knowledgeRoutes } from './routes';
import { knowledgeMigrations } from './schema';
import { rebuildArticleSearch } from './search';
import { skipLostVersions } from './service';

export const knowledgeModule: ServerModule = {
  migrations: knowledgeMigrations,
  routes: knowledgeRoutes,
  listeners: { 'workspace.restored': skipLostVersions },
  rebuildSearch: rebuildArticleSearch,
};
