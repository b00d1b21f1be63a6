import type { Page } from '@schooldesk/contract/api';
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { attemptAsync, delay, noop } from 'es-toolkit';
import { hasStatus, isRefusal, OfflineError } from '@/common/api/errors';
import type { HttpRequest } from '@/common/api/http';
import { readOf } from './keys';
import { ListLoader } from './listLoader';
import { sharePages, type Pages } from './pages';
import type { SavedData } from './savedData';

const SAVED_PAGES = 4;
/** Lets a burst of changes share one fetch, and a screen enable the query of a record that has just been created. */
const REFRESH_GAP_MS = 60;
export const RETRY_MS = 2000;

/** Answers so large that the server is told which copy the device holds. Each has an `etag`. */
const TAGGED = ['GET /asset-index'];

export type Get = (request: HttpRequest & { quiet: boolean }) => Promise<unknown>;

/** Its last fetch got no verdict, and its screen shows no error that would make the user try again. */
function lags({ state: { data, error } }: Query): boolean {
  return error instanceof OfflineError || (error !== null && data !== undefined && !isRefusal(error));
}

/** The server data of one account: fetched, kept on the device where a query asks for that, and fetched again. */
export class Reader {
  readonly client = new QueryClient({
    defaultOptions: {
      // Requests find out about the connection, and the poll's updates say when to fetch again.
      queries: { networkMode: 'always', retry: false, staleTime: 30_000, refetchOnReconnect: false },
      mutations: { networkMode: 'always' },
    },
  });

  private readonly queued = new WeakMap<Query, Promise<void>>();
  private readonly lists = new WeakMap<Query, ListLoader>();

  constructor(
    private readonly get: Get,
    readonly saved: SavedData,
  ) {
    this.client.getQueryCache().subscribe((event) => {
      const query = event.query as Query;
      if (event.type !== 'updated') return;
      // The user may have scrolled on while the list was fetching.
      if (event.action.type === 'success') setTimeout(() => this.lists.get(query)?.renewShown());
      if (!query.meta?.save) return;
      if (event.action.type === 'fetch') void this.restore(query);
      if (event.action.type === 'success' && !event.action.manual) void this.save(query);
    });
  }

  optionsOf<Data>(queryKey: QueryKey, save = false) {
    const { paged } = readOf(queryKey);
    const load = (signal: AbortSignal) =>
      paged
        ? this.listOf(queryKey).load((cursor) => this.fetch(queryKey, signal, cursor) as Promise<Page<unknown>>)
        : this.fetch(queryKey, signal);
    return {
      queryKey,
      meta: { save },
      queryFn: ({ signal }: { signal: AbortSignal }) => load(signal) as Promise<Data>,
      structuralSharing: paged ? (sharePages as (before: unknown, next: unknown) => unknown) : true,
    };
  }

  /** The loader of a paged list, which lives as long as its query. */
  listOf(queryKey: QueryKey): ListLoader {
    const query = this.client.getQueryCache().build(this.client, { queryKey });
    const list = this.lists.get(query) ?? new ListLoader(this.client, queryKey);
    this.lists.set(query, list);
    return list;
  }

  findList(queryKey: QueryKey): ListLoader | undefined {
    return readOf(queryKey).paged && this.listOf(queryKey);
  }

  /** Never throws. */
  prefetch(queryKey: QueryKey, { save = false, force = false } = {}): Promise<void> {
    return this.client.prefetchQuery({ ...this.optionsOf(queryKey, save), ...(force ? { staleTime: 0 } : {}) });
  }

  /** Fetches a saved answer again. False when that got no verdict. */
  async renewCopy(queryKey: QueryKey): Promise<boolean> {
    await this.prefetch(queryKey, { save: true, force: true });
    const error = this.find(queryKey)?.state.error;
    if (isRefusal(error) && error.status !== 401) await this.forget(queryKey);
    return !error || isRefusal(error);
  }

  /** Takes an answer off the device and out of memory. */
  async forget(queryKey: QueryKey): Promise<void> {
    await this.saved.remove(queryKey);
    const query = this.find(queryKey);
    if (query) this.clear(query);
  }

  clear(query: Query): void {
    query.setState({ data: undefined, dataUpdatedAt: 0, ...(query.state.error ? {} : { status: 'pending' }) });
  }

  find(queryKey: QueryKey): Query | undefined {
    return this.client.getQueryCache().get(this.client.defaultQueryOptions({ queryKey }).queryHash);
  }

  async queriesSoon(wanted: (query: Query) => boolean): Promise<Query[]> {
    await delay(REFRESH_GAP_MS);
    return this.queries.filter(wanted);
  }

  /** Fetches again all that is on screen. */
  async refreshScreens(): Promise<void> {
    const onScreen = await this.queriesSoon((query) => query.isActive());
    await Promise.all(onScreen.map((query) => this.refetch(query)));
  }

  /** Brings a record's saved copies up to date, whether or not it is on screen. False when a fetch of it was lost. */
  async settleRecord(recordId: string): Promise<boolean> {
    const isOfRecord = ({ queryKey }: { queryKey: QueryKey }) => readOf(queryKey).params?.id === recordId;
    const copies = (await this.saved.known()).filter(isOfRecord);
    await Promise.all(copies.map(({ queryKey }) => this.prefetch(queryKey, { save: true })));
    const onScreen = this.queries.filter((query) => query.isActive() && isOfRecord(query));
    return ![...onScreen, ...copies.flatMap(({ queryKey }) => this.find(queryKey) ?? [])].some(lags);
  }

  /** A poll tells of a change only once, and a weak signal can lose the fetch that follows while polls get through. */
  async retryLostFetches(): Promise<void> {
    const rested = ({ state }: Query) =>
      state.fetchStatus === 'idle' && Math.abs(Date.now() - state.errorUpdatedAt) >= RETRY_MS;
    const due = this.queries.filter((query) => query.isActive() && lags(query) && rested(query));
    await Promise.all(due.map((query) => this.refetch(query)));
  }

  private get queries(): Query[] {
    return this.client.getQueryCache().getAll();
  }

  /** Outdates an answer, and fetches it if it is on screen. A fetch under way may have missed the change, so it waits. */
  refetch(query: Query, { evenIfCovered = false } = {}): Promise<void> {
    const queued = this.queued.get(query);
    if (queued) return queued;
    const run = async () => {
      do await query.promise?.catch(noop);
      while (await delay(0).then(() => query.state.fetchStatus === 'fetching'));
      this.queued.delete(query);
      query.invalidate();
      if (query.isActive() || evenIfCovered) await query.fetch().catch(noop);
    };
    const next = run();
    this.queued.set(query, next);
    return next;
  }

  private async fetch(queryKey: QueryKey, signal: AbortSignal, cursor?: string | null): Promise<unknown> {
    const { endpoint, params, query: filters } = readOf(queryKey);
    const query = this.find(queryKey);
    const quiet = !query?.isActive() || query.state.data !== undefined;
    const search = cursor ? { ...(filters as object), cursor } : filters;
    const held = TAGGED.includes(endpoint) ? (await this.saved.read(queryKey))?.data : undefined;
    const etag = (held as { etag?: string } | undefined)?.etag;
    const [error, data] = await attemptAsync(() => this.get({ endpoint, params, query: search, etag, signal, quiet }));
    if (error === null) return data ?? held ?? null;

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
    const { queryKey, state } = query;
    const list = this.findList(queryKey);
    const pages = list && (state.data as Pages).pages;
    if (pages && pages.length > SAVED_PAGES && list.latest.getState() === 'nextPage') return;
    const data = pages ? { pages: pages.slice(0, SAVED_PAGES) } : state.data;
    await this.saved.write(queryKey, data, { used: query.isActive() });
  }
}
