import { labelsMatching } from '@schooldesk/contract/knowledge/search';
import { useOnline } from '@/common/api/connection';
import { useArticlePages } from '../services/api';

type Filter = { q?: string; tag?: string };

/** Offline, the saved list is filtered by title and tags. */
export function useArticles(filter: Filter) {
  const online = useOnline();
  const list = useArticlePages(online ? filter : {});
  if (online) return { ...list, online };
  const { q = '', tag } = filter;
  const tagged = list.items?.filter(({ tags }) => !tag || tags.includes(tag));
  return { ...list, online, items: tagged?.filter(labelsMatching(q)) };
}
