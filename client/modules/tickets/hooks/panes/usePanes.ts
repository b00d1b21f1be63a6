import { debounce } from 'es-toolkit';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { releaseFocus } from '@/common/keyboard';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useLayout } from '@/common/theme';
import { textOf, type ListView } from '../../services/list/listView';
import { stepFrom, type RowStore } from '../../services/list/rowState';

export type PaneName = 'open' | 'pinned';

/** Longer than the gap between a held key's repeats, and too short to feel after the last one. */
const SETTLE_MS = 140;

/** Which ticket is open and which is pinned. The URL holds both. */
export function usePanes(view: ListView, store: RowStore) {
  const navigation = useAppNavigation<'Tickets'>();
  const params = useParams<'Tickets'>();
  const { split } = useLayout();
  const [wanted, setFocus] = useState<PaneName>('open');
  const lastIndex = useRef(0);

  const pinnedId = split ? textOf(params?.pinned) : undefined;
  const selectedId = textOf(params?.selected);
  const wantedId = selectedId === pinnedId ? undefined : selectedId;
  // After j or k the row answers at once, and its ticket is drawn in slices that the next key can interrupt.
  const [stepping, setStepping] = useState(false);
  const deferredId = useDeferredValue(wantedId);
  const openId = stepping ? deferredId : wantedId;
  const focus: PaneName = pinnedId && (wanted === 'pinned' || !openId) ? 'pinned' : 'open';

  // One press opens its ticket at once. A held key opens only the ticket that it stops on.
  const follow = useMemo(
    () =>
      debounce((selected: string) => navigation.setParams({ selected }), SETTLE_MS, { edges: ['leading', 'trailing'] }),
    [navigation],
  );
  useEffect(() => follow.cancel, [follow]);
  useEffect(() => store.setState({ cursorId: wantedId }), [store, wantedId]);
  useEffect(() => {
    lastIndex.current = 0;
    const note = () => {
      const { rows = [], cursorId } = store.getState();
      const at = rows.findIndex(({ id }) => id === cursorId);
      if (at >= 0) lastIndex.current = at;
    };
    note();
    return store.subscribe(note);
  }, [store, view]);

  const neighbour = (step: 1 | -1, cursorId = store.getState().cursorId) => {
    const ids = store.getState().rows?.map(({ id }) => id) ?? [];
    return stepFrom(ids, { cursorId, pinnedId, lastIndex: lastIndex.current }, step);
  };

  const show = (change: { selected?: string; pinned?: string }) => {
    follow.cancel();
    setStepping(false);
    setFocus('open');
    if ('selected' in change) store.setState({ cursorId: change.selected });
    navigation.setParams(change);
  };

  return {
    openId,
    pinnedId,
    focus,
    setFocus,
    neighbour,
    open: (id: string) => (id === pinnedId ? setFocus('pinned') : show({ selected: id })),
    close: () => show({ selected: undefined }),
    /** The next ticket opens beside the pinned one, so there are two to compare at once. */
    pin(id: string) {
      releaseFocus();
      show({ pinned: id, selected: neighbour(1, id) ?? neighbour(-1, id) ?? pinnedId });
    },
    unpin: () => show({ pinned: undefined, selected: store.getState().cursorId ?? pinnedId }),
    step(direction: 1 | -1) {
      const cursorId = neighbour(direction);
      if (!cursorId) return;
      releaseFocus();
      setStepping(true);
      setFocus('open');
      store.setState({ cursorId });
      if (split) follow(cursorId);
    },
  };
}

export type Panes = ReturnType<typeof usePanes>;
