import type { Page } from '@schooldesk/contract/api';
import { replaceEqualDeep, type InfiniteData, type Query } from '@tanstack/react-query';
import { isEqual, noop } from 'es-toolkit';

/** The start of a list, which is saved on the device and therefore always kept current. */
export const HEAD_PAGES = 4;
const MARGIN_ROWS = 25;

interface HeldPage extends Page<unknown> {
  /** The `access` counter as it stood before the page was fetched. */
  access?: number;
  /** It only holds its rows' place, and is fetched again when they come near the screen. */
  stale?: boolean;
}

export type Pages = InfiniteData<HeldPage>;

const idOf = (row: unknown) => (row as { id?: string }).id ?? row;

/** The rows that newer ones have pushed off the end of a page. */
function pushedOut(before: unknown[], now: unknown[]): unknown[] {
  const ids = before.map(idOf);
  const lastShared = now.map((row) => ids.indexOf(idOf(row))).findLast((index) => index >= 0) ?? -1;
  return before.slice(lastShared + 1);
}

/**
 * Structural sharing for a list. It compares the pages that were just fetched only, and by id, so that a new first row
 * leaves the others as they are. A record that has moved stays where it was last seen, and nowhere else.
 */
export function sharePages(before: Pages | undefined, next: Pages): Pages {
  const held = new Set(before?.pages);
  const isFetched = (page: HeldPage) => !page.stale && !held.has(page);
  const homes = new Map(next.pages.filter(isFetched).flatMap((page) => page.items.map((row) => [idOf(row), page])));
  const wasFetched = (row: unknown) => homes.has(idOf(row));
  const earlier = new Map(
    before?.pages.flatMap(({ items }) => items.filter(wasFetched)).map((row) => [idOf(row), row]),
  );

  const pages = next.pages.map((page, index) => {
    if (!page.items.some(wasFetched)) return page;
    const items = page.items
      .filter((row) => (homes.get(idOf(row)) ?? page) === page)
      .map((row) => replaceEqualDeep(earlier.get(idOf(row)), row));
    const [old, shared] = [before?.pages[index], { ...page, items }];
    return isEqual(old, shared) ? old! : shared;
  });
  const unchanged = pages.length === before?.pages.length && pages.every((page, index) => page === before.pages[index]);
  return unchanged ? before : { ...next, pages };
}

/**
 * TanStack Query refreshes a list by asking for each of its pages in turn. This answers for those far from the screen
 * with the rows it holds, so that a refresh takes the same few requests however long the list has grown.
 */
export class PageSource {
  /** Until a screen says otherwise, it shows every row. */
  private view = { first: 0, last: Infinity };
  private catchingUp = false;
  private walk = { outdated: true, index: 0, row: 0, spill: [] as unknown[] };

  constructor(private readonly query: Query) {}

  show(first: number, last: number): void {
    this.view = { first, last };
    this.catchUp();
  }

  /** Fetches the stale pages that have come near the screen. */
  catchUp(): void {
    const { status, fetchStatus } = this.query.state;
    if (status !== 'success' || fetchStatus !== 'idle' || !this.query.isActive()) return;
    let row = 0;
    this.catchingUp = this.held.pages.some(({ items, stale }) => this.isNear(row, (row += items.length)) && stale);
    if (this.catchingUp) this.query.fetch().catch(noop);
  }

  async page(cursor: unknown, access: number | undefined, get: () => Promise<Page<unknown>>): Promise<HeldPage> {
    const fetchPage = async () => ({ ...(await get()), access });
    if (this.query.state.fetchMeta?.fetchMore) return fetchPage();
    if (cursor === null) this.walk = { outdated: !this.catchingUp, index: 0, row: 0, spill: [] };
    this.catchingUp = false;

    const { walk } = this;
    const { outdated, index, row, spill } = walk;
    const held = this.held.pages[index];
    if (!held) return fetchPage();
    const items = spill.length > 0 ? [...spill, ...held.items] : held.items;
    const stale = outdated || held.stale || cursor !== this.held.pageParams[index];
    // After a change of access any page may hold a record that the user must give up.
    const due = held.access !== access || (stale && (index < HEAD_PAGES || this.isNear(row, row + items.length)));
    const untouched = !stale || (held.stale && items === held.items);
    const page = due ? await fetchPage() : untouched ? held : { ...held, items, stale };
    walk.index++;
    walk.row += page.items.length;
    walk.spill = due ? pushedOut(items, page.items) : [];
    return page;
  }

  private get held(): Pages {
    return (this.query.state.data as Pages | undefined) ?? { pages: [], pageParams: [] };
  }

  private isNear(start: number, end: number): boolean {
    return start <= this.view.last + MARGIN_ROWS && end >= this.view.first - MARGIN_ROWS;
  }
}
