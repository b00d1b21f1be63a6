import { READS_ARTICLES } from '@schooldesk/contract/knowledge/rules';
import { articlesAbout } from '@schooldesk/contract/knowledge/search';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { useAllows } from '@/common/session/access';
import { useArticlePages } from '../services/api';

/** The published articles that a sentence may be about. They come from the saved list, so typing asks no server. */
export function useMatchingArticles(sentence: string) {
  const enabled = useAllows(READS_ARTICLES);
  const { items, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = useArticlePages({}, { enabled });
  const wantsMore = enabled && hasNextPage && !isFetching && !isFetchNextPageError;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, items, fetchNextPage]);

  const typed = useDeferredValue(sentence);
  return useMemo(() => articlesAbout(typed, items?.filter(({ published }) => published) ?? []), [typed, items]);
}
