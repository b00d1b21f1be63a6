import { type Article, type ArticleFields, articleForm } from '@schooldesk/contract/knowledge/schemas';
import { isEqual, pick } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useDiscardGuard, useSchemaForm } from '@/common/forms';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useDraft } from '@/sync';
import { type EditedVersion, useSaveArticle } from './useSaveArticle';

const valuesOf = (article?: Article) => ({
  title: article?.title ?? '',
  tags: article?.tags.join(', ') ?? '',
  bodyMarkdown: article?.bodyMarkdown ?? '',
  published: article?.published ?? false,
});

/** `base` is what the text was written on top of, so that restoring it overwrites nobody's later change unseen. */
type Kept = { values?: ReturnType<typeof valuesOf>; base?: EditedVersion };
const NOTHING_KEPT: Kept = { values: undefined, base: undefined };

/** The editor's form. What the server lacks of it stays on the device until it is saved or discarded. */
export function useArticleForm(article: Article | undefined) {
  const draft = useDraft(`article:${article?.id ?? 'new'}`, NOTHING_KEPT);
  const [found] = useState(draft.value);
  const form = useSchemaForm(articleForm, found.values ?? valuesOf(article));
  const { base, save, newerVersion, dismissNewerVersion } = useSaveArticle(found.base ?? article);
  // Values that need no draft, because they were saved or discarded.
  const settled = useRef(valuesOf(article));
  const allowLeaving = useDiscardGuard(draft.dirty, () => {
    settled.current = { ...form.getValues() };
    return draft.clear();
  });

  const keep = useLatestCallback((over: EditedVersion | undefined = base) => {
    const values = { ...form.getValues() };
    draft.set(
      isEqual(values, settled.current) ? NOTHING_KEPT : { values, base: over && pick(over, ['id', 'version']) },
    );
  });
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => keep() }), [form, keep]);

  return {
    form,
    id: base?.id,
    restored: found.values !== undefined && draft.dirty,
    deviceFull: draft.unsaved,
    newerVersion,
    dismissNewerVersion,
    allowLeaving,
    async save(fields: ArticleFields) {
      const sent = { ...form.getValues(), published: fields.published };
      const saved = await save(fields);
      if (saved) {
        settled.current = sent;
        keep(saved);
      }
      return saved;
    },
  };
}
