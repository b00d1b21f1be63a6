import { EDITS_ARTICLES, READS_ARTICLES } from '@schooldesk/contract/knowledge/rules';
import { can, requireAccess } from '../../platform/actor';
import { whoSeesArticle, visibleArticles } from './policy';
import type { FileRule } from '../attachments';

/** Whoever may read an article sees its files, and only editors change them. An article has no messages. */
export const articleFileRule: FileRule = {
  access: READS_ARTICLES,
  async find(reading, id) {
    const article = await visibleArticles(reading).select('published').where('id', '=', id).executeTakeFirst();
    if (!article) return undefined;
    return {
      label: 'an article',
      seesInternal: false,
      moderates: can(reading.actor, 'knowledge.edit'),
      touch: (change) => change.touch({ topic: 'articles', id, ...whoSeesArticle(article) }),
      requireEditable: () => requireAccess(reading.actor, EDITS_ARTICLES),
      findOwnMessage: () => Promise.resolve(undefined),
    };
  },
};
