import { useState } from 'react';
import { hasStatus } from '@/common/api/errors';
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
  // The editor outlives its article, or a colleague's Delete would take unsaved text off the screen.
  const [article, setArticle] = useState(query.data);
  if (query.data && query.data !== article) setArticle(query.data);
  if (article) return <ArticleEditor key={article.id} article={article} deleted={hasStatus(query.error, 404)} />;
  return (
    <Screen title={t('edit')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
