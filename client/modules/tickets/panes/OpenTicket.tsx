import { useImperativeHandle, useRef, type Ref } from 'react';
import { View } from 'react-native';
import { Pane } from '@/common/components';
import { offerFocus, releaseFocus } from '@/common/keyboard';
import { makeStyles, useLayout } from '@/common/theme';
import { useLatestCallback } from '@/common/useLatestCallback';
import { t } from '@/i18n/en/tickets';
import type { TicketHandle } from '../detail/TicketPane';
import type { RowStore } from '../list/rowState';
import { ListedTicket } from './ListedTicket';
import type { PaneName, Panes } from './usePanes';

export type PaneHandle = { takeFocus: () => void; run: (command: keyof TicketHandle) => void };

type OpenTicketProps = { name: PaneName; id: string; store: RowStore; panes: Panes; ref: Ref<PaneHandle> };

/** A ticket in its pane. Beside another, a ring shows which of the two the keys act on. */
export function OpenTicket({ name, id, store, panes, ref }: OpenTicketProps) {
  const styles = useStyles();
  const { split } = useLayout();
  const frame = useRef<View>(null);
  const ticket = useRef<TicketHandle>(null);
  const pinned = name === 'pinned';
  const focused = panes.focus === name;
  const claim = () => panes.setFocus(name);

  const pin = useLatestCallback(() => panes.pin(id));
  const close = useLatestCallback(() => (pinned ? panes.unpin() : panes.close()));

  useImperativeHandle(ref, () => ({
    takeFocus() {
      claim();
      releaseFocus();
      offerFocus(frame.current);
    },
    run: (command) => ticket.current?.[command](),
  }));

  return (
    <Pane
      ref={frame}
      plain={!split}
      role="region"
      aria-label={t(pinned ? 'panes.pinned' : 'panes.detail')}
      testID={`pane-${name}`}
      tabIndex={-1}
      style={[styles.frame, focused && Boolean(panes.openId && panes.pinnedId) && styles.focused]}
      onFocus={claim}
      onPointerDown={claim}
      onTouchStart={claim}
    >
      <ListedTicket
        key={id}
        ref={ticket}
        ticketId={id}
        store={store}
        pinned={pinned}
        focused={focused}
        onPin={split && !pinned ? pin : undefined}
        onClose={pinned ? close : undefined}
        onBack={split ? undefined : close}
        onMovedAway={close}
      />
    </Pane>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { outlineOffset: -2 },
  focused: { boxShadow: `0 0 0 2px ${colors.action}` },
}));
