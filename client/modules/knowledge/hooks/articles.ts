import { searchableWords } from '@schooldesk/contract/knowledge/rules';
import type { ArticleSummary } from '@schooldesk/contract/knowledge/schemas';
import { foldedWords } from '@schooldesk/contract/text';
import { useOnline } from '@/common/api/connection';
import { useApiPages, useApiQuery } from '@/sync';

const topic = 'articles';

type Filter = { q?: string; tag?: string };

function passes({ title, tags }: ArticleSummary, { q = '', tag }: Filter) {
  const text = searchableWords([title, ...tags].join(' '));
  return (!tag || tags.includes(tag)) && foldedWords(q).every((word) => text.includes(word));
}

/** Only the whole list is saved on the device. Offline, a filter sifts that by title and tags. */
export function useArticles(filter: Filter) {
  const online = useOnline();
  const { q, tag }: Filter = online ? filter : {};
  const query = { q, tag, brief: 'true' };
  const list = useApiPages('GET /articles', { topic, query, save: !q && !tag, keepPrevious: true });
  return { ...list, online, items: online ? list.items : list.items?.filter((item) => passes(item, filter)) };
}

export const useTags = () => useApiQuery('GET /article-tags', { topic, save: true }).data?.items ?? [];

export const useArticle = (id: string | undefined) =>
  useApiQuery('GET /articles/:id', { topic, params: { id: id ?? '' }, save: true, enabled: Boolean(id) });
