import type { ServerModule } from '../../platform/module';
import { knowledgeRoutes } from './routes';
import { knowledgeMigrations } from './schema';
import { rebuildArticleSearch } from './search';

export const knowledgeModule: ServerModule = {
  migrations: knowledgeMigrations,
  routes: knowledgeRoutes,
  rebuildSearch: rebuildArticleSearch,
};
