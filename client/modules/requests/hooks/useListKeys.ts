import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import { useShortcuts } from '@/common/keyboard';
import { useLayout } from '@/common/theme';
import { stepFrom } from '@/modules/tickets/services/list/rowState';
import type { ShownRequest } from './unsent';

/** Beside the detail, j and k open the next and the previous request. Returns props for the list. */
export function useListKeys(items: ShownRequest[], selectedId: string | undefined, onOpen: (id: string) => void) {
  const ref = useRef<FlatList<ShownRequest>>(null);
  const { wide } = useLayout();
  const ids = items.map(({ id }) => id);
  const at = ids.indexOf(selectedId ?? '');
  const lastIndex = useRef(0);
  useEffect(() => {
    if (at >= 0) lastIndex.current = at;
  }, [at]);
  const move = (by: 1 | -1) => {
    const next = stepFrom(ids, { cursorId: selectedId, lastIndex: lastIndex.current }, by);
    if (!next) return;
    onOpen(next);
    ref.current?.scrollToIndex({ index: ids.indexOf(next), viewPosition: 0.5, animated: false });
  };
  useShortcuts({ j: wide && (() => move(1)), k: wide && (() => move(-1)) });
  return {
    ref,
    onScrollToIndexFailed: ({ index, averageItemLength }: { index: number; averageItemLength: number }) =>
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false }),
  };
}
