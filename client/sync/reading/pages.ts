import type { Page } from '@schooldesk/contract/api';
import { replaceEqualDeep } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';

/** Small enough that a screenful and its margins lie on two pages at most. */
const MARGIN_ROWS = 10;

export interface HeldPage<Row = unknown> extends Page<Row> {
  cursor: string | null;
  /** It only holds its rows' place, and is fetched again when they come near the screen. */
  stale?: boolean;
}

export interface Pages<Row = unknown> {
  pages: HeldPage<Row>[];
}

/** The positions of the first and last row on screen. */
export interface RowRange {
  first: number;
  last: number;
}
export const EVERY_ROW: RowRange = { first: 0, last: Infinity };

export type GetPage = (cursor: string | null) => Promise<Page<unknown>>;

const idOf = (row: unknown) => (row as { id?: string }).id ?? row;

const isNear = ({ first, last }: RowRange, start: number, length: number) =>
  start <= last + MARGIN_ROWS && start + length >= first - MARGIN_ROWS;

export function showsStaleRows(pages: HeldPage[], shown: RowRange): boolean {
  let start = 0;
  for (const { items, stale } of pages) {
    if (stale && isNear(shown, start, items.length)) return true;
    start += items.length;
  }
  return false;
}

export const markStale = (pages: HeldPage[]): HeldPage[] => pages.map((page) => ({ ...page, stale: true }));

/** The rows that newer ones have pushed off the end of a page. */
function pushedOut(before: unknown[], now: unknown[]): unknown[] {
  const ids = before.map(idOf);
  const lastShared = now.map((row) => ids.indexOf(idOf(row))).findLast((index) => index >= 0) ?? -1;
  return before.slice(lastShared + 1);
}

/** Adds the page that follows, which for an empty list is the first. */
export async function withNextPage(pages: HeldPage[], get: GetPage): Promise<HeldPage[]> {
  const cursor = pages.at(-1)?.nextCursor ?? null;
  if (pages.length > 0 && cursor === null) return pages;
  return [...pages, { ...(await get(cursor)), cursor }];
}

/** Fetches the stale pages near the screen, so that a refresh costs the same however long the list has grown. */
export async function renewShown(held: HeldPage[], shown: RowRange, get: GetPage): Promise<HeldPage[]> {
  const pages: HeldPage[] = [];
  let start = 0;
  let spill: unknown[] = [];
  for (const old of held) {
    const cursor = pages.at(-1)?.nextCursor ?? null;
    if (pages.length > 0 && cursor === null) break;
    // The page before may end elsewhere now, and have handed on its last rows.
    const shifted = cursor !== old.cursor || spill.length > 0;
    const kept = shifted ? { ...old, cursor, items: [...spill, ...old.items], stale: true } : old;
    const due = kept.stale && isNear(shown, start, kept.items.length);
    const page = due ? { ...(await get(cursor)), cursor } : kept;
    spill = due ? pushedOut(kept.items, page.items) : [];
    start += page.items.length;
    pages.push(page);
  }
  return pages;
}

/**
 * Keeps the objects of rows that did not change, matched by id, so that a new first row redraws no other. A record
 * that has moved stays where it was last seen, and nowhere else.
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
    const items = page.items.some(wasFetched)
      ? page.items
          .filter((row) => (homes.get(idOf(row)) ?? page) === page)
          .map((row) => replaceEqualDeep(earlier.get(idOf(row)), row))
      : page.items;
    const [old, shared] = [before?.pages[index], { ...page, items }];
    return old && isEqual(old, shared) ? old : shared;
  });
  const unchanged = pages.length === before?.pages.length && pages.every((page, index) => page === before.pages[index]);
  return unchanged ? before : { pages };
}
