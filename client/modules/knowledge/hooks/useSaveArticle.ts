import type { Article, ArticleFields } from '@schooldesk/contract/knowledge/schemas';
import { useState } from 'react';
import { hasStatus } from '@/common/api/errors';
import { useCreateArticle, useUpdateArticle } from '../services/api';

export type EditedVersion = Pick<Article, 'id' | 'version'>;

/** Saves on top of the version that the editor has seen. When that is outdated, `newerVersion` holds the newer one. */
export function useSaveArticle(opened: EditedVersion | undefined) {
  const [base, setBase] = useState(opened);
  const [newerVersion, setNewerVersion] = useState<Article>();
  const create = useCreateArticle();
  const update = useUpdateArticle();

  /** Returns undefined after a conflict. Saving again overwrites the newer version. */
  async function save(body: ArticleFields): Promise<Article | undefined> {
    const seen = newerVersion ?? base;
    setNewerVersion(undefined);
    try {
      const saved = await (seen
        ? update.mutateAsync({ params: { id: seen.id }, body: { ...body, seenVersion: seen.version } })
        : create.mutateAsync({ body }));
      setBase(saved);
      return saved;
    } catch (error) {
      if (!hasStatus(error, 409) || !error.current) throw error;
      setNewerVersion(error.current as Article);
      return undefined;
    }
  }
  return { base, save, newerVersion, dismissNewerVersion: () => setNewerVersion(undefined) };
}
