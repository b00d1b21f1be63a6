import { EDITS_ARTICLES, MAX_SEARCH_LENGTH } from '@schooldesk/contract/knowledge/rules';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { ChipRow, EmptyState, FilterChip, PagedList, Row, Screen, SearchField, Text } from '@/common/components';
import { useShortcuts } from '@/common/keyboard';
import { useAppNavigation, useParams, useShow } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useAfterPause } from '@/common/useAfterPause';
import { useTranslation } from '@/i18n';
import { knowledgeStrings } from '@/i18n/en/knowledge';
import { useArticles } from '../hooks/articles';
import { useTags } from '../services/api';
import { Tags } from './Tags';

const TYPING_PAUSE_MS = 150;

export function ArticleList({ selectedId, onOpen }: { selectedId?: string; onOpen: (id: string) => void }) {
  const { t } = useTranslation(knowledgeStrings);
  const navigation = useAppNavigation();
  const search = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const show = useShow<'Knowledge'>();
  const tag = useParams<'Knowledge'>()?.tag;
  const setTag = (next?: string) => show({ tag: next });
  const q = useAfterPause(typed.trim(), TYPING_PAUSE_MS) || undefined;
  const articles = useArticles({ q, tag });
  const tags = useTags();
  useShortcuts({ '/': () => search.current?.focus() });
  const create = useAllows(EDITS_ARTICLES) && { label: t('new'), onPress: () => navigation.navigate('NewArticle') };
  const showAll = () => {
    setTyped('');
    setTag(undefined);
  };

  const toolbar = (
    <>
      <SearchField
        ref={search}
        label={t('search')}
        shortcut="/"
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {tags.length > 0 && (
        <ChipRow>
          <FilterChip
            label={t('tag')}
            options={tags.map(({ tag: name }) => ({ value: name, label: name }))}
            value={tag}
            onChange={setTag}
            onClear={() => setTag(undefined)}
          />
        </ChipRow>
      )}
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('title')}
      toolbar={toolbar}
      add={create && { ...create, shortLabel: t('newShort') }}
    >
      <PagedList
        query={articles}
        items={articles.items}
        renderItem={({ item }) => (
          <Row
            testID="article-row"
            edge={item.published ? 'indigo' : 'amber'}
            selected={item.id === selectedId}
            onPress={() => onOpen(item.id)}
          >
            <Text variant="rowTitle">{item.title}</Text>
            <Tags article={item} />
          </Row>
        )}
        empty={
          (q ?? tag) ? (
            <EmptyState
              icon="search-outline"
              title={t('noMatch')}
              message={t(articles.online ? 'noMatchHint' : 'noMatchOffline')}
              action={{ label: t('showAll'), onPress: showAll }}
            />
          ) : (
            <EmptyState icon="book-outline" title={t('empty')} message={t('emptyHint')} action={create} />
          )
        }
      />
    </Screen>
  );
}
