import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { offerFocus } from '@/common/keyboard';
import type { RowStore } from '../../services/list/rowState';
import type { Shown } from '../../services/overlay';

export interface RowHandlers {
  onPress: (id: string) => void;
  /** Selects or deselects it. Left out for someone who cannot change tickets. */
  onMark?: (id: string) => void;
  /** The user is likely to open it next, or is `pressing` it already. */
  onApproach: (id: string, pressing?: boolean) => void;
}

export interface RowProps extends RowHandlers {
  ticket: Shown<Ticket>;
  /** Its school's name, on a desk that has several. */
  school?: string;
  store: RowStore;
  pinned: boolean;
  height: number;
}

/** How a row behaves, as a card or in the table. `checked` is undefined unless several are being selected. */
export function useRow({ ticket: { id }, store, onPress, onMark, onApproach }: RowProps) {
  const ref = useRef<View>(null);
  const atCursor = useStore(store, ({ cursorId }) => cursorId === id);
  const checked = useStore(store, ({ marked }) => marked?.has(id));
  const beginPress = () => onApproach(id, true);

  useEffect(() => {
    if (atCursor) offerFocus(ref.current);
  }, [atCursor]);

  return {
    atCursor,
    checked,
    pressable: {
      ref,
      testID: 'ticket-row',
      onPress: () => onPress(id),
      onLongPress: onMark && (() => onMark(id)),
      onPointerEnter: () => onApproach(id),
      onPointerDown: beginPress,
      onTouchStart: beginPress,
    },
  };
}
