import { EmptyState, SplitView } from '@/common/components';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { knowledgeStrings } from '@/i18n/en/knowledge';
import { ArticleList } from '../components/ArticleList';
import { ArticlePane } from '../components/ArticlePane';

export function KnowledgeScreen() {
  const { t } = useTranslation(knowledgeStrings);
  const navigation = useAppNavigation<'Knowledge'>();
  const { wide } = useLayout();
  const selected = useParams<'Knowledge'>()?.selected;
  const open = (id: string) => (wide ? navigation.setParams({ selected: id }) : navigation.navigate('Article', { id }));
  const close = () => navigation.setParams({ selected: undefined });
  return (
    <SplitView
      list={<ArticleList selectedId={selected} onOpen={open} />}
      detail={selected && <ArticlePane key={selected} id={selected} onBack={wide ? undefined : close} />}
      placeholder={<EmptyState icon="book-outline" title={t('choose')} message={t('chooseHint')} />}
    />
  );
}

export function ArticleScreen() {
  const { id } = useParams<'Article'>();
  return <ArticlePane key={id} id={id} />;
}
