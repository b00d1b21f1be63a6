import { useApiPages, useApiQuery } from '@/sync';

const topic = 'articles';

/** A search is not saved on the device, where each one would push out something worth keeping. */
export const useArticles = (query: { q?: string; tag?: string }) =>
  useApiPages('GET /articles', { topic, query: { ...query, brief: 'true' }, save: !query.q, keepPrevious: true });

export const useTags = () => useApiQuery('GET /article-tags', { topic, save: true }).data?.items ?? [];

export const useArticle = (id: string | undefined) =>
  useApiQuery('GET /articles/:id', { topic, params: { id: id ?? '' }, save: true, enabled: Boolean(id) });
