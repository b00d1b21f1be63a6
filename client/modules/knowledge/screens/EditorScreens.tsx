import { QueryState, Screen } from '@/common/components';
import { useParams } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { knowledgeStrings } from '@/i18n/en/knowledge';
import { ArticleEditor } from '../components/ArticleEditor';
import { useArticle } from '../services/api';

export function NewArticleScreen() {
  return <ArticleEditor />;
}

export function EditArticleScreen() {
  const { t } = useTranslation(knowledgeStrings);
  const query = useArticle(useParams<'EditArticle'>().id);
  if (query.data) return <ArticleEditor key={query.data.id} article={query.data} />;
  return (
    <Screen title={t('edit')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
