import type { Page } from '@schooldesk/contract/api';
import type { Topic } from '@schooldesk/contract/live/topics';
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { attemptAsync, delay, noop } from 'es-toolkit';
import { hasStatus, isRefusal, OfflineError } from '@/common/api/errors';
import type { HttpRequest } from '@/common/api/http';
import { readOf } from './keys';
import { HEAD_PAGES, PageSource, sharePages, type Pages } from './pages';
import type { Counters, SavedData } from './savedData';

/** Lets a burst of changes share one fetch, and a screen enable the query of a record that has just been created. */
const REFRESH_GAP_MS = 60;
export const RETRY_MS = 2000;

export type Get = (request: HttpRequest & { quiet: boolean }) => Promise<unknown>;

const follows = (queryKey: QueryKey, topics: readonly Topic[]) => topics.some((topic) => queryKey.includes(topic));

/** Its last fetch got no verdict, and its screen shows no error that would make the user try again. */
function lags({ state: { data, error } }: Query): boolean {
  return error instanceof OfflineError || (error !== null && data !== undefined && !isRefusal(error));
}

/** The server data of one account: fetched, kept on the device where a query asks for that, and fetched again. */
export class Reader {
  readonly client = new QueryClient({
    defaultOptions: {
      // Requests find out about the connection, and the change counters say when to fetch again.
      queries: { networkMode: 'always', retry: false, staleTime: 30_000, refetchOnReconnect: false },
      mutations: { networkMode: 'always' },
    },
  });

  counters: Counters | undefined;

  private readonly queued = new WeakMap<Query, Promise<void>>();
  private readonly countersAtFetch = new WeakMap<Query, Counters | undefined>();
  private readonly pageSources = new WeakMap<Query, PageSource>();

  constructor(
    private readonly get: Get,
    readonly saved: SavedData,
  ) {
    this.client.getQueryCache().subscribe((event) => {
      const query = event.query as Query;
      if (event.type !== 'updated') return;
      // The user may have scrolled on while the list was fetching.
      if (event.action.type === 'success') setTimeout(() => this.pageSources.get(query)?.catchUp());
      if (!query.meta?.save) return;
      if (event.action.type === 'fetch') {
        this.countersAtFetch.set(query, this.counters);
        void this.restore(query);
      }
      if (event.action.type === 'success' && !event.action.manual) void this.save(query);
    });
  }

  optionsOf<Data>(queryKey: QueryKey, save = false) {
    return {
      queryKey,
      meta: { save },
      queryFn: ({ signal }: { signal: AbortSignal }) => this.fetch(queryKey, signal) as Promise<Data>,
    };
  }

  pageOptionsOf<Data extends Page<unknown>>(queryKey: QueryKey, save = false) {
    return {
      ...this.optionsOf<Data>(queryKey, save),
      queryFn: (context: { signal: AbortSignal; pageParam: unknown }) => {
        const get = () => this.fetch(queryKey, context.signal, context.pageParam) as Promise<Data>;
        return this.pagesOf(queryKey)?.page(context.pageParam, this.counters?.access, get) as Promise<Data>;
      },
      initialPageParam: null as string | null,
      getNextPageParam: (page: Data) => page.nextCursor,
      structuralSharing: sharePages as (before: unknown, next: unknown) => unknown,
    };
  }

  pagesOf(queryKey: QueryKey): PageSource | undefined {
    const query = this.find(queryKey);
    if (query && !this.pageSources.has(query)) this.pageSources.set(query, new PageSource(query));
    return query && this.pageSources.get(query);
  }

  /** Never throws. */
  prefetch(queryKey: QueryKey, { save = false, force = false } = {}): Promise<void> {
    const freshness = force ? { staleTime: 0 } : {};
    return readOf(queryKey).paged
      ? this.client.prefetchInfiniteQuery({ ...this.pageOptionsOf(queryKey, save), ...freshness })
      : this.client.prefetchQuery({ ...this.optionsOf(queryKey, save), ...freshness });
  }

  /** Takes an answer off the device and out of memory. */
  async forget(queryKey: QueryKey): Promise<void> {
    await this.saved.remove(queryKey);
    this.find(queryKey)?.setState({ data: undefined, dataUpdatedAt: 0 });
  }

  find(queryKey: QueryKey): Query | undefined {
    return this.client.getQueryCache().get(this.client.defaultQueryOptions({ queryKey }).queryHash);
  }

  /** Outdates the queries of these topics, and resolves when those on screen have been asked for after this call. */
  async refresh(topics: readonly Topic[] | 'all'): Promise<void> {
    await delay(REFRESH_GAP_MS);
    const outdated = this.queries.filter(({ queryKey }) => topics === 'all' || follows(queryKey, topics));
    await Promise.all(outdated.map((query) => this.refetch(query)));
  }

  /** Like `refresh`, and renews a record's saved copy even when it is not on screen. False when a fetch of it was lost. */
  async refreshRecord(topics: readonly Topic[], recordId: string): Promise<boolean> {
    await this.refresh(topics);
    const isOfRecord = ({ queryKey }: { queryKey: QueryKey }) =>
      follows(queryKey, topics) && readOf(queryKey).params?.id === recordId;
    const copies = (await this.saved.known()).filter(isOfRecord);
    await Promise.all(copies.map(({ queryKey }) => this.prefetch(queryKey, { save: true })));
    const onScreen = this.queries.filter((query) => query.isActive() && isOfRecord(query));
    return ![...onScreen, ...copies.flatMap(({ queryKey }) => this.find(queryKey) ?? [])].some(lags);
  }

  /** A counter tells of a change only once, and a weak signal can lose the fetch that follows while polls get through. */
  async retryLostFetches(): Promise<void> {
    const rested = ({ state }: Query) =>
      state.fetchStatus === 'idle' && Math.abs(Date.now() - state.errorUpdatedAt) >= RETRY_MS;
    const due = this.queries.filter((query) => query.isActive() && lags(query) && rested(query));
    await Promise.all(due.map((query) => this.refetch(query)));
  }

  private get queries(): Query[] {
    return this.client.getQueryCache().getAll();
  }

  /** A fetch that is under way may have missed the change, so another follows it. */
  private refetch(query: Query): Promise<void> {
    const queued = this.queued.get(query);
    if (queued) return queued;
    const run = async () => {
      do await query.promise?.catch(noop);
      while (await delay(0).then(() => query.state.fetchStatus === 'fetching'));
      this.queued.delete(query);
      query.invalidate();
      if (query.isActive()) await query.fetch().catch(noop);
    };
    const next = run();
    this.queued.set(query, next);
    return next;
  }

  private async fetch(queryKey: QueryKey, signal: AbortSignal, cursor?: unknown): Promise<unknown> {
    const { endpoint, params, query: filters } = readOf(queryKey);
    const query = this.find(queryKey);
    const quiet = !query?.isActive() || query.state.data !== undefined;
    const search = cursor ? { ...(filters as object), cursor } : filters;
    const [error, data] = await attemptAsync(() => this.get({ endpoint, params, query: search, signal, quiet }));
    if (error === null) return data ?? null;

    if (hasStatus(error, 403, 404)) {
      await this.forget(queryKey);
    } else if (query?.meta?.save && error instanceof OfflineError) {
      await this.restore(query);
    }
    throw error as Error;
  }

  private async restore(query: Query): Promise<void> {
    if (query.state.data !== undefined) return;
    const saved = await this.saved.read(query.queryKey);
    if (!saved || query.state.data !== undefined || hasStatus(query.state.error, 403, 404)) return;
    query.setData(saved.data, { updatedAt: saved.fetchedAt, manual: true });
    query.invalidate();
  }

  private async save(query: Query): Promise<void> {
    let { data } = query.state;
    if (readOf(query.queryKey).paged) {
      const { pages, pageParams } = data as Pages;
      if (query.state.fetchMeta?.fetchMore && pages.length > HEAD_PAGES) return;
      data = { pages: pages.slice(0, HEAD_PAGES), pageParams: pageParams.slice(0, HEAD_PAGES) };
    }
    await this.saved.write(query.queryKey, data, {
      used: query.isActive(),
      counters: this.countersAtFetch.get(query),
    });
  }
}
