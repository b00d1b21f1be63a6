import { can } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import { type Audience, toHoldersOf } from '../../platform/updates';

/** Guards every read, list, search, tag and file of an article. Only editors see drafts. */
export const visibleArticles = ({ db, actor }: Reading) =>
  db
    .selectFrom('articles')
    .where('articles.workspaceId', '=', actor.workspaceId)
    .$if(!can(actor, 'knowledge.edit'), (articles) => articles.where('articles.published', '=', 1));

/** The same rule turned round, for telling open apps of a change. */
export const whoSeesArticle = ({ published }: { published: boolean | number }): Audience =>
  published ? {} : { to: [toHoldersOf('knowledge.edit')] };
