import { EDITS_ARTICLES } from '@schooldesk/contract/knowledge/rules';
import type { Article } from '@schooldesk/contract/knowledge/schemas';
import { Banner, Button, QueryState, Screen, Section, Stack, Text } from '@/common/components';
import { formatAgo } from '@/common/dates';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { knowledgeStrings } from '@/i18n/en/knowledge';
import { FileList, markdownSourceOf } from '@/modules/attachments';
import { useArticle } from '../services/api';
import { ArticleBody } from './markdown/ArticleBody';
import { Tags } from './Tags';

function ArticleContent({ article }: { article: Article }) {
  const { t } = useTranslation(knowledgeStrings);
  const { id, title, bodyMarkdown, attachments } = article;
  const unshown = attachments.filter((file) => !file.width || !bodyMarkdown.includes(markdownSourceOf(file.id)));
  return (
    <Stack testID="article" gap="lg">
      {!article.published && <Banner message={t('draftNote')} />}
      <Stack gap="sm">
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="bodySmall" color="secondary">
          {t('byline', { name: article.authorName, ago: formatAgo(article.updatedAt) })}
        </Text>
        <Tags article={article} />
      </Stack>
      <ArticleBody source={bodyMarkdown} attachments={attachments} />
      {unshown.length > 0 && (
        <Section title={t('files')}>
          <FileList readOnly compact parentType="article" parentId={id} attachments={unshown} />
        </Section>
      )}
    </Stack>
  );
}

export function ArticlePane({ id, onBack }: { id: string; onBack?: () => void }) {
  const { t } = useTranslation(knowledgeStrings);
  const { t: common } = useTranslation(commonStrings);
  const navigation = useAppNavigation();
  const query = useArticle(id);
  const editable = useAllows(EDITS_ARTICLES) && query.data !== undefined;
  const edit = () => navigation.navigate('EditArticle', { id });
  return (
    <Screen
      readable
      title={t('article')}
      onBack={onBack}
      actions={
        editable && <Button compact variant="text" icon="create-outline" label={common('edit')} onPress={edit} />
      }
    >
      <QueryState query={query}>{(article) => <ArticleContent article={article} />}</QueryState>
    </Screen>
  );
}
