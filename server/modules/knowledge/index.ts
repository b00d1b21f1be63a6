export { articleFileRule } from './files';
export { knowledgeModule } from './module';
export { addArticle } from './service';
