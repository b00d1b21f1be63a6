import { useLayoutEffect, useRef, type RefObject } from 'react';
import { useStore } from 'zustand';
import { useShortcuts, type Shortcuts } from '@/common/keyboard';
import { useLayout } from '@/common/theme';
import type { PaneHandle } from '../components/panes/OpenTicket';
import { bindKeys, LIST_KEYS, PANE_KEYS, TABLE_KEYS, TICKET_KEYS } from '../services/keyMap';
import { holdOrder, type RowStore } from '../services/list/rowState';
import type { Panes } from './panes/usePanes';

type Command = (pane: PaneHandle) => void;

interface ListKeys {
  panes: Panes;
  store: RowStore;
  openPane: RefObject<PaneHandle | null>;
  pinnedPane: RefObject<PaneHandle | null>;
  /** What the keys do that belong to the list rather than to a pane. */
  actions: Record<Exclude<keyof typeof LIST_KEYS, 'next' | 'previous'>, Shortcuts[string]>;
}

export function useListKeys({ panes, store, openPane, pinnedPane, actions }: ListKeys): void {
  const { wide } = useLayout();
  const selecting = useStore(store, ({ marked }) => Boolean(marked?.size));
  const waiting = useRef<Command>(null);
  const onPinned = panes.focus === 'pinned';

  // A key can arrive before the pane has caught up with the cursor. It then runs in the commit that opens the ticket,
  // which is before the next key is read, so nothing typed after it is lost or lands on the previous ticket.
  useLayoutEffect(() => {
    if (openPane.current) waiting.current?.(openPane.current);
    waiting.current = null;
  }, [panes.openId, openPane]);

  const onFocusedPane = (command: Command) => {
    holdOrder(store);
    const cursorId = panes.current();
    const pane = onPinned ? pinnedPane.current : cursorId === panes.openId ? openPane.current : null;
    if (pane) return command(pane);
    if (!cursorId) return;
    waiting.current = command;
    panes.open(cursorId);
  };
  const pin = () => {
    const cursorId = panes.current();
    if (onPinned) panes.unpin();
    else if (cursorId) panes.pin(cursorId);
  };
  const listActions = { ...actions, next: () => panes.step(1), previous: () => panes.step(-1) };
  const paneActions = { pin, switchPane: () => (onPinned ? openPane : pinnedPane).current?.takeFocus() };

  useShortcuts({
    ...bindKeys(LIST_KEYS, (name) => listActions[name]),
    ...bindKeys(TABLE_KEYS, (name) => panes.asTable && listActions[name]),
    ...bindKeys(PANE_KEYS, (name) => wide && paneActions[name]),
    // While several are selected, the selection's own keys take over.
    ...bindKeys(TICKET_KEYS, (name) => !selecting && (() => onFocusedPane((pane) => pane.run(name)))),
  });
}
