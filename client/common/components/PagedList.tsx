import { useMemo, type ReactElement, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { makeStyles } from '@/common/theme';
import { t } from '@/i18n/en/common';
import { Button } from './Button';
import { QueryState, usableData, type QueryLike } from './QueryState';
import { useGutter } from './screenContext';
import { Loading } from './Skeleton';
import { canPullToRefresh, useRefreshControl } from './useRefreshControl';

type InfiniteQueryLike<Item> = QueryLike<{ pages: { items: Item[] }[] }> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

type PagedListProps<Item> = Omit<FlatListProps<Item>, 'data'> & {
  query: InfiniteQueryLike<Item>;
  /** Replaces the pages' items, such as with unsent changes laid over them. */
  items?: readonly Item[];
  empty: ReactElement;
  ref?: Ref<FlatList<Item>>;
};

/** An endless list with its loading, empty and error states. It brings its own margins: use it in `<Screen scroll={false}>`. */
export function PagedList<Item>({ query, items, empty, contentContainerStyle, ...list }: PagedListProps<Item>) {
  const styles = useStyles();
  const gutter = useGutter();
  const refreshControl = useRefreshControl(() => query.refetch());
  const pages = usableData(query)?.pages;
  const loaded = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };
  const footer = query.isFetchingNextPage ? (
    <Loading rows={2} />
  ) : query.isFetchNextPageError ? (
    <Button variant="text" label={t('tryAgain')} onPress={loadMore} />
  ) : null;
  return (
    <FlatList
      data={items ?? loaded}
      onEndReached={() => !query.isFetchNextPageError && loadMore()}
      onEndReachedThreshold={1.5}
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={canPullToRefresh ? 'on-drag' : 'none'}
      refreshControl={refreshControl}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={footer}
      contentContainerStyle={[styles.content, gutter, contentContainerStyle]}
      {...list}
    />
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  // The last row can scroll clear of the add button.
  content: { flexGrow: 1, gap: space.sm, paddingTop: space.xs, paddingBottom: size.addButton + space.xxl },
}));
