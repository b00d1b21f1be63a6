import type { Page } from '@schooldesk/contract/api';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { OfflineError } from '@/common/api/errors';
import type { Answer, Input, LooseInput, ReadKey } from '@/common/api/types';
import { useSync } from '../context';
import { queryKeyOf } from './keys';
import type { Pages } from './pages';
import { shapeCheck } from './shapeCheck';
import { fitsContract } from './shapes';

shapeCheck.fits = fitsContract;

interface Source {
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

/** The options may be left out when the endpoint needs no input. */
type OptionsArgument<Key extends ReadKey> =
  object extends Input<Key> ? [options?: ReadOptions<Key> & Watching] : [options: ReadOptions<Key> & Watching];

export type PagedKey = { [Key in ReadKey]: Answer<Key> extends Page<unknown> ? Key : never }[ReadKey];
type ItemOf<Key extends ReadKey> = Answer<Key> extends Page<infer Item> ? Item : never;

const keyOf = (endpoint: string, { params, query }: LooseInput, paged?: true) =>
  queryKeyOf({ endpoint, params, query, paged });

/** A screen that another covers stays mounted. It fetches nothing until it shows again. */
function useWatching({ enabled = true, keepPrevious, staleTime, refetchInterval }: Watching) {
  const inSight = useIsFocused();
  return {
    enabled: enabled && inSight,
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
export function useApiQuery<Key extends ReadKey>(endpoint: Key, ...[given]: OptionsArgument<Key>) {
  const options: LooseInput & Source & Watching = given ?? {};
  const { reader } = useSync();
  return forgivingOffline(
    useQuery<Answer<Key>>({ ...reader.optionsOf(keyOf(endpoint, options), options.save), ...useWatching(options) }),
  );
}

/**
 * Reads a list by cursor, for `PagedList`. `items` holds those of every page so far. A list that tells `showRows` which
 * of them are on screen is refreshed there, and elsewhere as it scrolls.
 */
export function useApiPages<Key extends PagedKey>(endpoint: Key, ...[given]: OptionsArgument<Key>) {
  const options: LooseInput & Source & Watching = given ?? {};
  const { reader } = useSync();
  const queryKey = keyOf(endpoint, options, true);
  const result = useQuery<Pages<ItemOf<Key>>>({
    ...reader.optionsOf(queryKey, options.save),
    ...useWatching(options),
    // The result is spread below, which would count as watching every field.
    notifyOnChangeProps: ['data', 'error', 'fetchStatus'],
  });
  const list = reader.listOf(queryKey);
  const extending = useStore(list.latest, (errand) => errand === 'nextPage');
  const { data, isFetching, isError, isRefetchError } = result;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const shown = forgivingOffline({ ...result, isRefetchError: isRefetchError && !extending });
  return {
    ...shown,
    items,
    hasNextPage: Boolean(data?.pages.at(-1)?.nextCursor),
    isFetchingNextPage: isFetching && extending,
    isFetchNextPageError: isError && extending,
    fetchNextPage: useCallback(() => list.fetchNextPage(), [list]),
    showRows: useCallback((first: number, last: number) => list.show({ first, last }), [list]),
  };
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

/** Fetches again what is on screen. */
export function useRefresh() {
  const { reader, live } = useSync();
  return useCallback(async () => {
    await live.check();
    await reader.refreshScreens();
  }, [reader, live]);
}
