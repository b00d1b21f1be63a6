import type { ServerModule } from '../../platform/module';
import { knowledgeRoutes } from './routes';
import { knowledgeMigrations } from './schema';

export const knowledgeModule: ServerModule = { migrations: knowledgeMigrations, routes: knowledgeRoutes };
