import { mutationHook, useApiPages, useApiQuery } from '@/sync';

/** Only the whole list is saved on the device. */
export const useArticlePages = ({ q, tag }: { q?: string; tag?: string }, { enabled = true } = {}) =>
  useApiPages('GET /articles', { query: { q, tag, brief: 'true' }, save: !q && !tag, keepPrevious: true, enabled });

export const useTags = () => useApiQuery('GET /article-tags', { save: true }).data?.items ?? [];

export const useArticle = (id: string | undefined) =>
  useApiQuery('GET /articles/:id', { params: { id: id ?? '' }, save: true, enabled: Boolean(id) });

export const useCreateArticle = mutationHook('POST /articles');
export const useUpdateArticle = mutationHook('PATCH /articles/:id');
export const useDeleteArticle = mutationHook('DELETE /articles/:id');
