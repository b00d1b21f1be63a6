import { useRef } from 'react';
import type { FlatList } from 'react-native';
import { useShortcuts } from '@/common/keyboard';
import { useLayout } from '@/common/theme';
import type { ShownRequest } from './unsent';

/** Beside the detail, j and k open the next and the previous request. Returns props for the list. */
export function useListKeys(items: ShownRequest[], selectedId: string | undefined, onOpen: (id: string) => void) {
  const ref = useRef<FlatList<ShownRequest>>(null);
  const { wide } = useLayout();
  const move = (by: number) => {
    const index = Math.max(0, items.findIndex(({ id }) => id === selectedId) + by);
    const next = items[index];
    if (!next) return;
    onOpen(next.id);
    ref.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  };
  useShortcuts({ j: wide && (() => move(1)), k: wide && (() => move(-1)) });
  return {
    ref,
    onScrollToIndexFailed: ({ index, averageItemLength }: { index: number; averageItemLength: number }) =>
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false }),
  };
}
