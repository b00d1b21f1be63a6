import type { ComponentType, ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps, type ViewToken } from 'react-native';
import { makeStyles } from '@/common/theme';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { Button } from './Button';
import { QueryState, usableData, type QueryLike } from './QueryState';
import { useGutter } from './screenContext';
import { Loading } from './Skeleton';
import { canPullToRefresh, useRefreshControl } from './useRefreshControl';

type InfiniteQueryLike<Item> = QueryLike<unknown> & {
  items: Item[] | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  showRows?: (first: number, last: number) => void;
};

type PagedListProps<Item, Extra> = Omit<FlatListProps<Item>, 'data'> & {
  /** Draws the rows in place of FlatList. Any further props are passed on to it. */
  as?: ComponentType<FlatListProps<Item> & Extra>;
  query: InfiniteQueryLike<Item>;
  /** Replaces the pages' items, such as with unsent changes laid over them. */
  items?: readonly Item[];
  empty: ReactElement;
  ref?: Ref<FlatList<Item>>;
};

const SCREENS_AHEAD = 1.5;

/** An endless list with its loading, empty and error states. It brings its own margins: use it in `<Screen scroll={false}>`. */
export function PagedList<Item, Extra = unknown>({
  as,
  query,
  items,
  empty,
  contentContainerStyle,
  onScroll,
  ...list
}: PagedListProps<Item, Extra> & Extra) {
  const List = (as ?? FlatList) as ComponentType<FlatListProps<Item>>;
  const { t } = useTranslation(commonStrings);
  const styles = useStyles();
  const gutter = useGutter();
  const refreshControl = useRefreshControl(() => query.refetch());
  const loaded = usableData(query) ? query.items : undefined;
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };
  const nearEnd = () => !query.isFetchNextPageError && loadMore();
  // `onEndReached` misses a jump to the end if the last row was not drawn yet, so the scroll position is checked too.
  const watchScroll: typeof onScroll = (event) => {
    const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
    if (contentSize.height - contentOffset.y < layoutMeasurement.height * (1 + SCREENS_AHEAD)) nearEnd();
    onScroll?.(event);
  };
  const tellShownRows = useLatestCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const [first, last] = [viewableItems[0]?.index, viewableItems.at(-1)?.index];
    if (typeof first === 'number' && typeof last === 'number') query.showRows?.(first, last);
  });
  const footer = query.isFetchingNextPage ? (
    <Loading rows={2} />
  ) : query.isFetchNextPageError ? (
    <Button variant="text" label={t('tryAgain')} onPress={loadMore} />
  ) : null;
  return (
    <List
      data={items ?? loaded}
      onScroll={watchScroll}
      onViewableItemsChanged={tellShownRows}
      onEndReached={nearEnd}
      onEndReachedThreshold={SCREENS_AHEAD}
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
