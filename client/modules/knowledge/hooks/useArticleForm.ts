import { type Article, type ArticleFields, articleForm } from '@schooldesk/contract/knowledge/schemas';
import { isEqual } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { hasStatus } from '@/common/api/errors';
import { useDiscardGuard, useSchemaForm } from '@/common/forms';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useAttach, useRemoveAttachment } from '@/modules/attachments';
import { uploadOf, useDraft } from '@/sync';
import { type EditedVersion, useSaveArticle, versionOf } from './useSaveArticle';

const valuesOf = (article?: Article) => ({
  title: article?.title ?? '',
  tags: article?.tags.join(', ') ?? '',
  bodyMarkdown: article?.bodyMarkdown ?? '',
  published: article?.published ?? false,
});

interface Kept {
  values?: ReturnType<typeof valuesOf>;
  /** What the text was written on top of, so that restoring it overwrites nobody's later change unseen. */
  base?: EditedVersion;
  removedFileIds: string[];
  /** The new article was sent once, so it may be on the server. */
  mayExist: boolean;
}
const NOTHING_KEPT: Kept = { values: undefined, base: undefined, removedFileIds: [], mayExist: false };

/** The editor's form. Its text and its changes of files stay on the device until they are saved or discarded. */
export function useArticleForm(article: Article | undefined) {
  const draft = useDraft(`article:${article?.id ?? 'new'}`, NOTHING_KEPT);
  const { removedFileIds, mayExist } = draft.value;
  const [found] = useState(draft.dirty ? draft.value : undefined);
  const form = useSchemaForm(articleForm, found?.values ?? valuesOf(article));
  const [base, setBase] = useState(article && (found?.base ?? versionOf(article)));
  const { save, ...conflict } = useSaveArticle();
  const removal = useRemoveAttachment();
  // Values that need no draft, because they were saved or discarded.
  const settled = useRef(valuesOf(article));
  const allowLeaving = useDiscardGuard(draft.dirty, () => {
    settled.current = { ...form.getValues() };
    return draft.clear();
  });

  const keep = useLatestCallback(() => {
    const values = { ...form.getValues() };
    draft.set(isEqual(values, settled.current) ? { values: undefined, base: undefined } : { values, base });
  });
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => keep() }), [form, keep]);

  async function saveFiles({ id: parentId, attachments }: Article) {
    for (const { id } of attachments.filter((file) => removedFileIds.includes(file.id))) {
      await removal.mutateAsync({ params: { id } }).catch((error: unknown) => {
        if (!hasStatus(error, 404)) throw error;
      });
    }
    settled.current = { ...form.getValues() };
    const link = `/knowledge/${parentId}`;
    await draft.send(...draft.files.map((file) => uploadOf(file, { parentType: 'article', parentId }, link)));
  }

  return {
    ...conflict,
    form,
    attach: useAttach(draft),
    removedFileIds,
    removeFile: (id: string) => draft.set({ removedFileIds: [...removedFileIds, id] }),
    restored: found !== undefined && draft.dirty,
    deviceFull: draft.unsaved,
    allowLeaving,
    async save(fields: ArticleFields) {
      if (!base) draft.set({ mayExist: true });
      const saved = await save(fields, base ?? { id: draft.id, mayExist });
      if (!saved) return undefined;
      setBase(versionOf(saved));
      await saveFiles(saved);
      return saved;
    },
  };
}
