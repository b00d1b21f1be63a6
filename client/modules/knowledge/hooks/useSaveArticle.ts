import type { Article, ArticleFields } from '@schooldesk/contract/knowledge/schemas';
import { useState } from 'react';
import { hasStatus } from '@/common/api/errors';
import { useCreateArticle, useUpdateArticle } from '../services/api';

export type EditedVersion = Pick<Article, 'id' | 'version'>;

/** Saves on top of the version that the editor has seen. When that is outdated, `rival` holds the newer one. */
export function useSaveArticle(opened: EditedVersion | undefined) {
  const [base, setBase] = useState(opened);
  const [rival, setRival] = useState<Article>();
  const create = useCreateArticle();
  const update = useUpdateArticle();

  /** Gives nothing after a conflict. Saving while the rival is shown replaces it. */
  async function save(body: ArticleFields): Promise<Article | undefined> {
    const seen = rival ?? base;
    setRival(undefined);
    try {
      const saved = await (seen
        ? update.mutateAsync({ params: { id: seen.id }, body: { ...body, seenVersion: seen.version } })
        : create.mutateAsync({ body }));
      setBase(saved);
      return saved;
    } catch (error) {
      if (!hasStatus(error, 409) || !error.current) throw error;
      setRival(error.current as Article);
      return undefined;
    }
  }
  return { base, save, rival, dismissRival: () => setRival(undefined) };
}
