import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import {
  EVERY_ROW,
  type GetPage,
  type HeldPage,
  markStale,
  type Pages,
  renewShown,
  type RowRange,
  showsStaleRows,
  withNextPage,
} from './pages';

/** Why a list is being fetched. Any fetch that this class did not start is a refresh. */
type Errand = 'refresh' | 'refreshWhole' | 'renewShown' | 'nextPage';

/** A paged list is one ordinary query, whose function fetches only the pages that its errand needs. */
export class ListLoader {
  /** The errand of the fetch under way, or else of the last. */
  readonly latest = createStore<Errand>(() => 'refresh');

  private errand: Errand = 'refresh';
  private shown = EVERY_ROW;

  constructor(
    private readonly client: QueryClient,
    private readonly queryKey: QueryKey,
  ) {}

  /** The query function. */
  async load(get: GetPage): Promise<Pages> {
    const { errand, held } = this;
    this.errand = 'refresh';
    this.latest.setState(errand, true);
    if (errand === 'nextPage' || held.length === 0) return { pages: await withNextPage(held, get) };
    const pages = errand === 'renewShown' ? held : markStale(held);
    return { pages: await renewShown(pages, errand === 'refreshWhole' ? EVERY_ROW : this.shown, get) };
  }

  /** Until a screen calls this, it counts as showing every row. */
  show(shown: RowRange): void {
    this.shown = shown;
    this.renewShown();
  }

  renewShown(): void {
    const { status, fetchStatus, isInvalidated } = this.state ?? {};
    const idle = status === 'success' && fetchStatus === 'idle' && !isInvalidated;
    if (idle && showsStaleRows(this.held, this.shown)) void this.run('renewShown');
  }

  async fetchNextPage(): Promise<void> {
    const { length } = this.held;
    // A refresh comes first, since fetching a page would leave the list counted as current.
    if (this.state?.fetchStatus === 'fetching' || this.state?.isInvalidated) await this.refetch();
    const free = this.state?.fetchStatus === 'idle' && !this.state.isInvalidated;
    if (free && this.held.length <= length) await this.run('nextPage');
  }

  /** For when any page may hold a record that the user must give up. */
  refreshWholeNextTime(): void {
    this.errand = 'refreshWhole';
  }

  private async run(errand: Errand): Promise<void> {
    if (this.errand === 'refresh') this.errand = errand;
    await this.refetch();
    // A list that has left the screen is not fetched, and its next fetch is a refresh again.
    if (this.errand === errand && this.state?.fetchStatus === 'idle') this.errand = 'refresh';
  }

  /** Joins a fetch that is under way. */
  private refetch(): Promise<void> {
    return this.client.refetchQueries({ queryKey: this.queryKey, exact: true }, { cancelRefetch: false });
  }

  private get state() {
    return this.client.getQueryState<Pages>(this.queryKey);
  }

  private get held(): HeldPage[] {
    return this.state?.data?.pages ?? [];
  }
}
