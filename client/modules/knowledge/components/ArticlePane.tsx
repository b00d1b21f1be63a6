import { EDITS_ARTICLES } from '@schooldesk/contract/knowledge/rules';
import type { Article } from '@schooldesk/contract/knowledge/schemas';
import {
  Banner,
  Button,
  confirm,
  IconButton,
  QueryState,
  Screen,
  Section,
  Stack,
  Text,
  toast,
} from '@/common/components';
import { formatAgo } from '@/common/dates';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { knowledgeStrings } from '@/i18n/en/knowledge';
import { FileList, markdownSourceOf, useRecordFiles } from '@/modules/attachments';
import { useArticle, useDeleteArticle } from '../services/api';
import { ArticleBody } from './markdown/ArticleBody';
import { Tags } from './Tags';

function ArticleContent({ article }: { article: Article }) {
  const { t } = useTranslation(knowledgeStrings);
  const { id, title, bodyMarkdown, attachments } = article;
  const files = useRecordFiles(id, attachments);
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
      <ArticleBody source={bodyMarkdown} files={files} />
      {(unshown.length > 0 || files.length > attachments.length) && (
        <Section title={t('files')}>
          <FileList readOnly compact parentType="article" parentId={id} attachments={unshown} />
        </Section>
      )}
    </Stack>
  );
}

type ArticlePaneProps = { id: string; onBack?: () => void; onDeleted: () => void };

export function ArticlePane({ id, onBack, onDeleted }: ArticlePaneProps) {
  const { t } = useTranslation(knowledgeStrings);
  const { t: common } = useTranslation(commonStrings);
  const navigation = useAppNavigation();
  const query = useArticle(id);
  const editable = useAllows(EDITS_ARTICLES) && query.data !== undefined;
  const edit = () => navigation.navigate('EditArticle', { id });
  const removal = useDeleteArticle({
    onSuccess() {
      toast.success(t('deleted'));
      onDeleted();
    },
    onError: toastFailure,
  });
  const remove = async () => {
    const question = { title: t('deleteTitle', { title: query.data?.title }), message: t('deleteMessage') };
    if (await confirm({ ...question, confirmLabel: common('delete'), danger: true }))
      removal.mutate({ params: { id } });
  };
  return (
    <Screen
      readable
      title={t('article')}
      onBack={onBack}
      actions={
        editable && (
          <>
            <Button compact variant="text" icon="create-outline" label={common('edit')} onPress={edit} />
            <IconButton
              icon="trash-outline"
              color="secondary"
              label={t('delete')}
              disabled={removal.isPending}
              onPress={remove}
            />
          </>
        )
      }
    >
      <QueryState query={query}>{(article) => <ArticleContent article={article} />}</QueryState>
    </Screen>
  );
}
