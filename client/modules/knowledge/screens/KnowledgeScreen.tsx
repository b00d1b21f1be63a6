import { EmptyState, SplitView } from '@/common/components';
import { useAppNavigation, useOpenRecord, useParams } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { knowledgeStrings } from '@/i18n/en/knowledge';
import { ArticleList } from '../components/ArticleList';
import { ArticlePane } from '../components/ArticlePane';

export function KnowledgeScreen() {
  const { t } = useTranslation(knowledgeStrings);
  const { selectedId, open, close, onBack } = useOpenRecord('Article');
  return (
    <SplitView
      list={<ArticleList selectedId={selectedId} onOpen={open} />}
      detail={selectedId && <ArticlePane key={selectedId} id={selectedId} onBack={onBack} onDeleted={close} />}
      placeholder={<EmptyState icon="book-outline" title={t('choose')} message={t('chooseHint')} />}
    />
  );
}

export function ArticleScreen() {
  const { id } = useParams<'Article'>();
  const navigation = useAppNavigation();
  return <ArticlePane key={id} id={id} onDeleted={() => navigation.goBack()} />;
}
