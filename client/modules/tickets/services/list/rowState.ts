import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { intersectionBy, isEqual } from 'es-toolkit';
import { createStore } from 'zustand';

/** The most tickets that one bulk action changes. */
export const MOST_MARKED = 100;

export interface RowState {
  /** What the list shows, once it has loaded. */
  rows?: readonly Ticket[];
  /** Where j and k stand. It runs ahead of the open ticket while a key is held. */
  cursorId?: string;
  /** The ticket that will probably be opened next, once it is fetched. Its pane is drawn ahead. */
  likelyId?: string;
  /** Set while selecting several. */
  marked?: ReadonlySet<string>;
  /** "Select all" is waiting for the rest of the list. */
  markingAll?: boolean;
  /** The ids in the order that the user is working down. The rows keep it, whatever a change does to their sorting. */
  order?: readonly string[];
}

export const UNMARKED: RowState = { marked: undefined, markingAll: false };

/** Each component watches its own part of this: moving the cursor renders two rows, and a new page only the list. */
export const createRowStore = () => createStore<RowState>(() => ({}));

export type RowStore = ReturnType<typeof createRowStore>;

export const rowOf = (store: RowStore, id?: string) => store.getState().rows?.find((row) => row.id === id);

export function holdOrder(store: RowStore): void {
  const { rows, order } = store.getState();
  const shown = rows?.map(({ id }) => id);
  if (!isEqual(shown, order)) store.setState({ order: shown });
}

/** The rows in the held order. One that has come since follows all those that the server lists before it. */
export function inOrder<Row extends { id: string }>(rows: Row[], order: readonly string[]): Row[] {
  const ranks = new Map(order.map((id, rank) => [id, rank]));
  let furthest = -1;
  const ranked = rows.map((row) => {
    furthest = Math.max(furthest, ranks.get(row.id) ?? -1);
    return { row, rank: ranks.get(row.id) ?? furthest + 0.5 };
  });
  return ranked.sort((a, b) => a.rank - b.rank).map(({ row }) => row);
}

/** Deselecting the last one ends the selection. False when it is full. */
export function toggleMark(store: RowStore, id: string): boolean {
  const marked = new Set(store.getState().marked);
  if (!marked.delete(id)) marked.add(id);
  if (marked.size > MOST_MARKED) return false;
  store.setState({ marked: marked.size > 0 ? marked : undefined });
  return true;
}

/** Where a place in the list stands once rows above it have left, as after a bulk action. */
export function placeAfter(before: readonly { id: string }[], after: readonly { id: string }[], index: number): number {
  return intersectionBy(before.slice(0, index), after, ({ id }) => id).length;
}

/**
 * The row that is one step from the cursor, passing over the pinned one. `lastIndex` is where the cursor's ticket stood
 * when it was last in the list: once a change has taken it out, its successor stands there.
 */
export function stepFrom(
  ids: readonly string[],
  { cursorId, pinnedId, lastIndex }: { cursorId?: string; pinnedId?: string; lastIndex: number },
  step: 1 | -1,
): string | undefined {
  const at = cursorId ? ids.indexOf(cursorId) : -1;
  const vacated = Math.min(step > 0 ? lastIndex : Math.max(lastIndex - 1, 0), ids.length - 1);
  const next = at >= 0 ? at + step : cursorId ? vacated : 0;
  return ids[next] === pinnedId ? ids[next + step] : ids[next];
}
