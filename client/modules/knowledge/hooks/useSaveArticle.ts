import type { Article, ArticleFields } from '@schooldesk/contract/knowledge/schemas';
import { isEqual, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { hasStatus } from '@/common/api/errors';
import { createOnce } from '@/common/forms';
import { useCreateArticle, useUpdateArticle } from '../services/api';

/** What an edit was written on top of. A draft kept by 0.1.0 has no `fields`. */
export type EditedVersion = Pick<Article, 'id' | 'version'> & { fields?: ArticleFields };

export const versionOf = ({ id, version, title, bodyMarkdown, tags, published }: Article): EditedVersion => ({
  id,
  version,
  fields: { title, bodyMarkdown, tags, published },
});

/** Saves on top of the version that the editor has seen. When that is outdated, `newerVersion` holds the newer one. */
export function useSaveArticle() {
  const [newerVersion, setNewerVersion] = useState<Article>();
  const creation = useCreateArticle();
  const update = useUpdateArticle();

  function edit(fields: ArticleFields, base: EditedVersion) {
    const changes = pickBy(fields, (value, field) => !isEqual(value, base.fields?.[field]));
    const seenVersion = (newerVersion ?? base).version;
    return update.mutateAsync({ params: { id: base.id }, body: { ...changes, seenVersion } });
  }

  /** Gives undefined after a conflict. Saving again lays the editor's changes over the newer version. */
  async function save(fields: ArticleFields, target: EditedVersion | { id: string; mayExist: boolean }) {
    setNewerVersion(undefined);
    try {
      if ('version' in target) return await edit(fields, target);
      const { id, mayExist } = target;
      return await createOnce({
        mayExist,
        create: () => creation.mutateAsync({ body: { ...fields, id } }),
        update: () => edit(fields, { id, version: 1 }),
      });
    } catch (error) {
      if (!hasStatus(error, 409) || !error.current) throw error;
      setNewerVersion(error.current as Article);
      return undefined;
    }
  }
  return { save, newerVersion, dismissNewerVersion: () => setNewerVersion(undefined) };
}
