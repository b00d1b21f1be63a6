import type { Page } from '@schooldesk/contract/api';
import type { HeldPage, Pages } from './pages';

const isPage = (data: unknown): data is Page<unknown> => Array.isArray((data as Page<unknown> | null)?.items);
const isPages = (data: unknown): data is Pages => Array.isArray((data as Pages | null)?.pages);

export const isList = (data: unknown) => isPage(data) || isPages(data);

/** The rows of a list, paged or not. Any other answer has none. */
export function rowsOf(data: unknown): unknown[] {
  if (isPages(data)) return data.pages.flatMap(({ items }) => items);
  return isPage(data) ? data.items : [];
}

export function mentions(data: unknown, ids: readonly string[]): boolean {
  if (ids.length === 0 || data === undefined) return false;
  const text = JSON.stringify(data);
  return ids.some((id) => text.includes(`"${id}"`));
}

/** A list without the rows that mention these records. With `onlyStale`, pages that were just fetched stay whole. */
export function withoutRows(list: unknown, ids: readonly string[], { onlyStale = false } = {}): unknown {
  const sift = (page: Page<unknown> & Partial<HeldPage>) =>
    onlyStale && !page.stale ? page : { ...page, items: page.items.filter((row) => !mentions(row, ids)) };
  return isPages(list) ? { pages: list.pages.map(sift) } : sift(list as Page<unknown>);
}
