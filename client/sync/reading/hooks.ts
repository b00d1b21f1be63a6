import type { Page } from '@schooldesk/contract/api';
import type { Topic } from '@schooldesk/contract/live/topics';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { OfflineError } from '@/common/api/errors';
import type { Answer, Input, LooseInput, ReadKey } from '@/common/api/types';
import { useSync } from '../context';
import { queryKeyOf } from './keys';
import { shapeCheck } from './shapeCheck';
import { fitsContract } from './shapes';

shapeCheck.fits = fitsContract;

interface Source {
  /** The topics whose changes outdate this answer. */
  topic: Topic | readonly Topic[];
  /** Keeps the answer on the device for use offline. Never for searches of people, rosters or secrets. */
  save?: boolean;
}

interface Watching {
  enabled?: boolean;
  /** Goes on showing the last answer while one for new input loads, as a search does. */
  keepPrevious?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

export type ReadOptions<Key extends ReadKey> = Input<Key> & Source;

export type PagedKey = { [Key in ReadKey]: Answer<Key> extends Page<unknown> ? Key : never }[ReadKey];
type ItemOf<Key extends ReadKey> = Answer<Key> extends Page<infer Item> ? Item : never;

const keyOf = (endpoint: string, { topic, params, query }: LooseInput & Source, paged?: true) =>
  queryKeyOf(topic, { endpoint, params, query, paged });

function watching({ enabled = true, keepPrevious, staleTime, refetchInterval }: Watching) {
  return {
    enabled,
    refetchInterval,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...(staleTime === undefined ? {} : { staleTime }),
  };
}

/** Being offline is no error while there is data to show; the banner says so. */
function forgivingOffline<Result extends { data: unknown; error: unknown }>(result: Result): Result {
  if (result.data === undefined || !(result.error instanceof OfflineError)) return result;
  return { ...result, error: null, status: 'success', isError: false, isRefetchError: false, isSuccess: true };
}

/** Reads an endpoint and keeps it current. An OfflineError means that there is no copy on the device. */
export function useApiQuery<Key extends ReadKey>(endpoint: Key, options: ReadOptions<Key> & Watching) {
  const { reader } = useSync();
  return forgivingOffline(
    useQuery<Answer<Key>>({ ...reader.optionsOf(keyOf(endpoint, options), options.save), ...watching(options) }),
  );
}

/**
 * Reads a list by cursor, for `PagedList`. `items` holds those of every page so far. A list that tells `showRows` which
 * of them are on screen is refreshed there and at its start, and elsewhere as it scrolls.
 */
export function useApiPages<Key extends PagedKey>(endpoint: Key, options: ReadOptions<Key> & Watching) {
  const { reader } = useSync();
  const queryKey = keyOf(endpoint, options, true);
  const result = useInfiniteQuery({
    ...reader.pageOptionsOf<Page<ItemOf<Key>>>(queryKey, options.save),
    ...watching(options),
  });
  const { data, isRefetching, fetchNextPage: fetchPage } = result;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const fetchNextPage = useCallback(async () => {
    // Cancelling a refresh would lose the change that caused it, so the first call only joins it.
    if (isRefetching) await fetchPage({ cancelRefetch: false });
    return fetchPage({ cancelRefetch: false });
  }, [isRefetching, fetchPage]);
  const showRows = (first: number, last: number) => reader.pagesOf(queryKey)?.show(first, last);
  return { ...forgivingOffline(result), items, fetchNextPage, showRows };
}

interface Prefetching {
  /** For what `useApiPages` will ask for. */
  paged?: true;
}

/** Fetches ahead what a screen will ask for with the same options. It never throws. */
export function usePrefetch() {
  const { reader } = useSync();
  return useCallback(
    async <Key extends ReadKey>(endpoint: Key, options: ReadOptions<Key> & Prefetching) => {
      await reader.prefetch(keyOf(endpoint, options, options.paged), options);
    },
    [reader],
  );
}

/** Fetches again what is on screen of these topics, or of all. */
export function useRefresh() {
  const { reader, live } = useSync();
  return useCallback(
    async (...topics: Topic[]) => {
      await live.check();
      await reader.refresh(topics.length > 0 ? topics : 'all');
    },
    [reader, live],
  );
}
