import { debounce } from 'es-toolkit';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { releaseFocus } from '@/common/keyboard';
import { useAppNavigation, useParams, useShow } from '@/common/navigation';
import { useLayout } from '@/common/theme';
import { useLatestCallback } from '@/common/useLatestCallback';
import { textOf, type ListView } from '../../services/list/listView';
import { holdOrder, placeAfter, rowOf, stepFrom, type RowState, type RowStore } from '../../services/list/rowState';

export type PaneName = 'open' | 'pinned';

/** Longer than the gap between a held key's repeats, and too short to feel after the last one. */
const SETTLE_MS = 140;

/** Which ticket is open and which is pinned. The URL holds both. */
export function usePanes(view: ListView, store: RowStore) {
  const navigation = useAppNavigation<'Tickets'>();
  const params = useParams<'Tickets'>();
  const show = useShow<'Tickets'>();
  const { wide, rail, largeText } = useLayout();
  const [wanted, setFocus] = useState<PaneName>('open');
  const lastIndex = useRef(0);

  const pinnedId = wide ? textOf(params?.pinned) : undefined;
  const selectedId = textOf(params?.selected);
  const wantedId = selectedId === pinnedId ? undefined : selectedId;
  // After j or k the row answers at once, and its ticket is drawn in slices that the next key can interrupt.
  const [stepping, setStepping] = useState(false);
  const deferredId = useDeferredValue(wantedId);
  const openId = stepping ? deferredId : wantedId;
  const focus: PaneName = pinnedId && (wanted === 'pinned' || !openId) ? 'pinned' : 'open';
  /** On a desktop the list is a table until a ticket opens, and again once that is closed. */
  const hasTable = wide && !rail && !largeText && !pinnedId;
  const asTable = hasTable && !openId;

  // Only the first ticket that the keys open is a step for Back.
  const moveTo = useLatestCallback((selected: string) =>
    selectedId ? navigation.setParams({ selected }) : show({ selected }),
  );
  // One press opens its ticket at once. A held key opens only the ticket that it stops on.
  const follow = useMemo(() => debounce(moveTo, SETTLE_MS, { edges: ['leading', 'trailing'] }), [moveTo]);
  useEffect(() => follow.cancel, [follow]);
  // The table keeps its cursor on the ticket that was open.
  useEffect(() => {
    if (wantedId || !hasTable) store.setState({ cursorId: wantedId });
  }, [store, wantedId, hasTable]);
  useEffect(() => {
    lastIndex.current = 0;
    const note = ({ rows = [], cursorId }: RowState, before?: RowState) => {
      const at = rows.findIndex(({ id }) => id === cursorId);
      if (at >= 0) lastIndex.current = at;
      else if (before?.rows && before.rows !== rows)
        lastIndex.current = placeAfter(before.rows, rows, lastIndex.current);
    };
    note(store.getState());
    return store.subscribe(note);
  }, [store, view]);

  const neighbour = (step: 1 | -1, cursorId = store.getState().cursorId) => {
    const ids = store.getState().rows?.map(({ id }) => id) ?? [];
    return stepFrom(ids, { cursorId, pinnedId, lastIndex: lastIndex.current }, step);
  };

  const settleOn = (cursorId: string | undefined) => {
    follow.cancel();
    setStepping(false);
    setFocus('open');
    holdOrder(store);
    store.setState({ cursorId });
  };
  const arrange = (change: { selected?: string; pinned?: string }) => {
    settleOn(change.selected);
    show(change);
  };

  return {
    openId,
    pinnedId,
    focus,
    hasTable,
    asTable,
    /** The ticket that keys act on: the cursor's, while it is listed or open. */
    current() {
      const { cursorId } = store.getState();
      return cursorId === wantedId ? cursorId : rowOf(store, cursorId)?.id;
    },
    setFocus(pane: PaneName) {
      holdOrder(store);
      setFocus(pane);
    },
    neighbour,
    open(id: string) {
      if (id === pinnedId) return setFocus('pinned');
      if (id !== store.getState().cursorId) return arrange({ selected: id });
      settleOn(id);
      moveTo(id);
    },
    close() {
      settleOn(hasTable ? store.getState().cursorId : undefined);
      navigation.setParams({ selected: undefined });
    },
    /** The next ticket opens beside the pinned one, so there are two to compare at once. */
    pin(id: string) {
      releaseFocus();
      arrange({ pinned: id, selected: neighbour(1, id) ?? neighbour(-1, id) ?? pinnedId });
    },
    unpin: () => arrange({ pinned: undefined, selected: store.getState().cursorId ?? pinnedId }),
    step(direction: 1 | -1) {
      const cursorId = neighbour(direction);
      if (!cursorId) return;
      releaseFocus();
      setStepping(!asTable);
      setFocus('open');
      holdOrder(store);
      store.setState({ cursorId });
      if (wide && !asTable) follow(cursorId);
    },
  };
}

export type Panes = ReturnType<typeof usePanes>;
