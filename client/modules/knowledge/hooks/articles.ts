import { searchableWords } from '@schooldesk/contract/knowledge/rules';
import type { ArticleSummary } from '@schooldesk/contract/knowledge/schemas';
import { foldedWords } from '@schooldesk/contract/text';
import { useOnline } from '@/common/api/connection';
import { useArticlePages } from '../services/api';

type Filter = { q?: string; tag?: string };

function passes({ title, tags }: ArticleSummary, { q = '', tag }: Filter) {
  const text = searchableWords([title, ...tags].join(' '));
  return (!tag || tags.includes(tag)) && foldedWords(q).every((word) => text.includes(word));
}

/** Offline, the saved list is filtered by title and tags. */
export function useArticles(filter: Filter) {
  const online = useOnline();
  const list = useArticlePages(online ? filter : {});
  return { ...list, online, items: online ? list.items : list.items?.filter((item) => passes(item, filter)) };
}
