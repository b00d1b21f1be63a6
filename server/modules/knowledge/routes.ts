import { EDITS_ARTICLES, READS_ARTICLES } from '@schooldesk/contract/knowledge/rules';
import { read, write } from '../../platform/http/routes';
import { listArticles, listTags, readArticle } from './queries';
import { addArticle, deleteArticle, editArticle } from './service';

export const knowledgeRoutes = [
  read('GET /articles', READS_ARTICLES, (call) => listArticles(call, call.query)),
  read('GET /article-tags', READS_ARTICLES, listTags),
  read('GET /articles/:id', READS_ARTICLES, (call) => readArticle(call, call.params.id)),
  write('POST /articles', EDITS_ARTICLES, {
    apply: (change, { body }) => addArticle(change, body),
    answer: readArticle,
  }),
  write('PATCH /articles/:id', EDITS_ARTICLES, {
    apply: (change, { params, body }) => editArticle(change, params.id, body),
    answer: readArticle,
    current: { as: 'GET /articles/:id', read: (call) => readArticle(call, call.params.id) },
  }),
  write('DELETE /articles/:id', EDITS_ARTICLES, { apply: (change, { params }) => deleteArticle(change, params.id) }),
];
