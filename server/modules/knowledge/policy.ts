import { can } from '../../platform/actor';
import type { Reading } from '../../platform/change';

/** Guards every read, list, search, tag and file of an article. Only editors see drafts. */
export const visibleArticles = ({ db, actor }: Reading) =>
  db
    .selectFrom('articles')
    .where('articles.workspaceId', '=', actor.workspaceId)
    .$if(!can(actor, 'knowledge.edit'), (articles) => articles.where('articles.published', '=', 1));
