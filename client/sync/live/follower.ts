import type { Updates } from '@schooldesk/contract/live/schemas';
import type { Query, QueryKey } from '@tanstack/react-query';
import { noop, orderBy, partition, sumBy } from 'es-toolkit';
import { readOf } from '../reading/keys';
import type { Pages } from '../reading/pages';
import type { Reader } from '../reading/reader';
import { isList, mentions, withoutRows } from '../reading/rows';
import { isFetchedOnlyWhenAsked, isOutdated, type News } from './outdatedBy';

/** What one answer of the poll may spend, less one call for a ticket that turns out to need fetching ahead. */
const CALLS_TO_SPEND = 5;
/** A saved list that is not on screen is renewed at most this often. */
export const REST_MS = 5 * 60_000;

const isEverything = (news: readonly News[]) => news.some(({ topic }) => topic === 'everything');
const withdrawnIn = (news: readonly News[]) => news.flatMap(({ id, withdrawn }) => (withdrawn && id ? id : []));

/** Among queries that are not on screen: a screen under another holds this one. */
const isCovered = (query: Query) =>
  query.getObserversCount() > 0 && query.state.data !== undefined && !isFetchedOnlyWhenAsked(readOf(query.queryKey));

const callsToRefresh = ({ state }: Query) => Math.min((state.data as Pages | undefined)?.pages?.length ?? 1, 2);

/**
 * Acts on updates. What is on screen is fetched again at once, and so is the saved copy of a record that changed. Other
 * answers wait until they are opened, or for calls that an update leaves over. What was withdrawn goes without a call.
 */
export class Follower {
  private screens: Promise<unknown> = Promise.resolve();
  private copies: Promise<unknown> = Promise.resolve();
  private renewing = false;
  private cursor: string | undefined;
  private readonly startedAt = Date.now();

  constructor(
    private readonly reader: Reader,
    private readonly mayFetch: () => boolean,
  ) {}

  /** Takes in an answer of the poll. */
  follow({ cursor, updates }: Updates, isFirst = false): void {
    const { reader } = this;
    // The screens of an app that has just started are fetching everything as it is.
    const atStart = isFirst && isEverything(updates);
    const moved = cursor !== this.cursor;
    this.cursor = cursor;
    const shown = atStart ? Promise.resolve(CALLS_TO_SPEND) : this.refreshScreens(updates);
    void reader.retryLostFetches();
    // In order, so that the saved cursor never passes an update that the copies have not taken in.
    this.copies = this.copies
      .then(async () => {
        const spare = CALLS_TO_SPEND - (await shown);
        if (updates.length > 0) await this.markCopies(updates, atStart);
        if (moved) await reader.saved.writeCursor(cursor);
        void this.renewCopies(updates.length > 0 ? spare : 0);
      })
      .catch(noop);
  }

  /** Fetches again what is on screen and outdated by the news. Gives the number of calls that it took. */
  refreshScreens(news: readonly News[]): Promise<number> {
    const refreshed = news.length > 0 ? this.refreshMemory(news) : Promise.resolve(0);
    this.screens = Promise.all([this.screens, refreshed]).then(noop);
    return refreshed;
  }

  /** Resolves when the screens show all the updates so far. */
  async screensSettled(): Promise<void> {
    await this.screens;
  }

  private async refreshMemory(news: readonly News[]): Promise<number> {
    const { reader } = this;
    const [everything, withdrawn] = [isEverything(news), withdrawnIn(news)];
    const outdated = await reader.queriesSoon(
      ({ queryKey, state }) => isOutdated(news, readOf(queryKey), state.data) || mentions(state.data, withdrawn),
    );
    if (everything) for (const { queryKey } of outdated) reader.findList(queryKey)?.refreshWholeNextTime();

    const [onScreen, others] = partition(outdated, (query) => query.isActive());
    let calls = sumBy(onScreen, callsToRefresh);
    // A screen under this one, such as the list that a ticket was opened from, should be right on going back.
    const covered = others.filter((query) => isCovered(query) && !mentions(query.state.data, withdrawn));
    const affordable = orderBy(covered, [({ state }) => state.dataUpdatedAt], ['desc']).filter(
      (query) => everything || (calls += callsToRefresh(query)) <= CALLS_TO_SPEND,
    );
    await Promise.all(outdated.map((query) => reader.refetch(query, { evenIfCovered: affordable.includes(query) })));

    for (const query of outdated) {
      const { data, isInvalidated } = query.state;
      const unwatched = query.getObserversCount() === 0;
      if (everything && unwatched && !query.meta?.save) reader.clear(query);
      if (!mentions(data, withdrawn)) continue;
      if (isList(data)) query.setState({ data: withoutRows(data, withdrawn, { onlyStale: !isInvalidated }) });
      else if (isInvalidated) reader.clear(query);
    }
    return calls;
  }

  private async markCopies(news: readonly News[], atStart: boolean): Promise<void> {
    const { saved } = this.reader;
    const [everything, withdrawn] = [isEverything(news), withdrawnIn(news)];
    for (const { queryKey, fetchedAt } of await saved.entries()) {
      const read = readOf(queryKey);
      const { data, isInvalidated } = this.reader.find(queryKey)?.state ?? {};
      const current = atStart ? fetchedAt >= this.startedAt : data !== undefined && !isInvalidated;
      const onlyWhenAsked = isFetchedOnlyWhenAsked(read);
      // A list that has just been fetched may still have pages that were not.
      if (withdrawn.length > 0 && !onlyWhenAsked && (!current || read.paged)) await this.takeOut(queryKey, withdrawn);
      if (current || !isOutdated(news, read)) continue;

      const ofChangedRecord = news.some(({ id }) => id !== undefined && id === read.params?.id);
      if (everything && onlyWhenAsked) await this.reader.forget(queryKey);
      else await saved.mark(queryKey, everything || ofChangedRecord ? 'now' : 'later');
    }
  }

  private async takeOut(queryKey: QueryKey, withdrawn: string[]): Promise<void> {
    await this.reader.saved.edit(queryKey, (data) => {
      if (!mentions(data, withdrawn)) return data;
      return isList(data) ? withoutRows(data, withdrawn) : undefined;
    });
  }

  /** One at a time. A copy stays marked until it has been fetched, so a lost fetch is made again after the next poll. */
  private async renewCopies(spareCalls: number): Promise<void> {
    if (this.renewing) return;
    this.renewing = true;
    const waiting = (await this.reader.saved.known()).filter(
      ({ due, queryKey }) =>
        due && !isFetchedOnlyWhenAsked(readOf(queryKey)) && !this.reader.find(queryKey)?.isActive(),
    );
    const [now, later] = partition(waiting, ({ due }) => due === 'now');
    const rested = later.filter(({ fetchedAt }) => Math.abs(Date.now() - fetchedAt) >= REST_MS);
    // A list may take two calls.
    const extra = spareCalls - now.length >= 2 ? orderBy(rested, ['usedAt'], ['desc']).slice(0, 1) : [];
    for (const { queryKey } of [...now, ...extra]) {
      if (!this.mayFetch() || !(await this.reader.renewCopy(queryKey))) break;
    }
    this.renewing = false;
  }
}
