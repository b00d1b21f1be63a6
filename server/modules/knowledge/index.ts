export { articleFileRule } from './files';
export { addArticle } from './service';
