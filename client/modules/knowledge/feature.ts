import { EDITS_ARTICLES, READS_ARTICLES } from '@schooldesk/contract/knowledge/rules';
import type { Feature } from '@/common/navigation';
import { knowledgeStrings } from '@/i18n/en/knowledge';
import { EditArticleScreen, NewArticleScreen } from './screens/EditorScreens';
import { ArticleScreen, KnowledgeScreen } from './screens/KnowledgeScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    /** `selected` is the article in the second pane of a wide screen. */
    Knowledge: { selected?: string; tag?: string } | undefined;
    Article: { id: string };
    NewArticle: undefined;
    EditArticle: { id: string };
  }
}

const reading = { access: READS_ARTICLES, parent: 'Knowledge' } as const;
const editing = { access: EDITS_ARTICLES, parent: 'Knowledge' } as const;

export const feature: Feature = {
  screens: [
    {
      name: 'Knowledge',
      path: 'knowledge',
      component: KnowledgeScreen,
      access: READS_ARTICLES,
      main: true,
      detailParam: 'selected',
    },
    { name: 'NewArticle', path: 'knowledge/new', component: NewArticleScreen, ...editing },
    { name: 'Article', path: 'knowledge/:id', component: ArticleScreen, ...reading },
    { name: 'EditArticle', path: 'knowledge/:id/edit', component: EditArticleScreen, ...editing },
  ],
  menu: [
    { screen: 'Knowledge', label: knowledgeStrings.t('title'), icon: 'book-outline', placement: 'work', order: 50 },
  ],
};
