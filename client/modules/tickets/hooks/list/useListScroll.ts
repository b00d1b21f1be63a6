import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import type { FlatList, LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { RowStore } from '../../services/list/rowState';

/**
 * Keeps the cursor's row in sight, and keeps the rows on screen still when a refresh adds or removes some above, or when
 * they change height.
 */
export function useListScroll<Row extends { id: string }>(
  rows: readonly Row[] | undefined,
  store: RowStore,
  pitch: number,
) {
  const ref = useRef<FlatList<Row>>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const shown = useRef(rows);
  const shownPitch = useRef(pitch);
  const hasGrown = useRef(false);

  useLayoutEffect(() => {
    const before = shownPitch.current;
    shownPitch.current = pitch;
    if (before === pitch) return;
    hasGrown.current = pitch > before;
    const { offset, height } = viewport.current;
    const cursor = shown.current?.findIndex(({ id }) => id === store.getState().cursorId) ?? -1;
    const top = cursor * before - offset;
    const inSight = cursor >= 0 && top > -before && top < height;
    // The cursor's row stays under the pointer that opened it. Without one, the top row stays.
    const wanted = inSight ? cursor * pitch - Math.min(top, height - pitch) : (offset / before) * pitch;
    viewport.current.offset = Math.max(wanted, 0);
    ref.current?.scrollToOffset({ offset: viewport.current.offset, animated: false });
  }, [store, pitch]);

  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = rows;
    const { offset } = viewport.current;
    if (!before || !rows || offset <= 0) return;
    const topIndex = Math.floor(offset / pitch);
    const shift = rows.findIndex(({ id }) => id === before[topIndex]?.id) - topIndex;
    const stillListed = topIndex + shift >= 0;
    // If the second row did not move by the same amount, only the top row was reordered, so the scroll position stays.
    if (shift === 0 || !stillListed || rows[topIndex + shift + 1]?.id !== before[topIndex + 1]?.id) return;
    viewport.current.offset += shift * pitch;
    ref.current?.scrollToOffset({ offset: viewport.current.offset, animated: false });
  }, [rows, pitch]);

  const revealCursor = useCallback(() => {
    const index = shown.current?.findIndex(({ id }) => id === store.getState().cursorId) ?? -1;
    const { offset, height } = viewport.current;
    if (index < 0 || height === 0) return;
    // Half a row of margin shows that more follows.
    const [highest, lowest] = [(index - 0.5) * shownPitch.current, (index + 1.5) * shownPitch.current - height];
    viewport.current.offset = Math.max(Math.min(offset, highest), lowest, 0);
    ref.current?.scrollToOffset({ offset: viewport.current.offset, animated: false });
  }, [store]);

  useEffect(
    () => store.subscribe(({ cursorId }, previous) => cursorId !== previous.cursorId && revealCursor()),
    [store, revealCursor],
  );

  const moved = (change: Partial<typeof viewport.current>) => void Object.assign(viewport.current, change);

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      moved({ offset: nativeEvent.contentOffset.y }),
    // The rows grow when a ticket opens, and only their new layout shows whether its row is still in sight.
    onContentSizeChange() {
      if (hasGrown.current) revealCursor();
      hasGrown.current = false;
    },
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => moved({ height: nativeEvent.layout.height }),
  };
}
