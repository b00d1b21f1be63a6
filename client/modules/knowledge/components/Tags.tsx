import type { ArticleSummary } from '@schooldesk/contract/knowledge/schemas';
import { Inline, Pill } from '@/common/components';
import { useTranslation } from '@/i18n';
import { knowledgeStrings } from '@/i18n/en/knowledge';

export function Tags({ article: { tags, published } }: { article: ArticleSummary }) {
  const { t } = useTranslation(knowledgeStrings);
  if (published && tags.length === 0) return null;
  return (
    <Inline wrap gap="xs">
      {!published && <Pill tone="amber" icon="create-outline" label={t('draft')} />}
      {tags.map((tag) => (
        <Pill key={tag} label={tag} />
      ))}
    </Inline>
  );
}
