import { compact, uniq } from 'es-toolkit';
import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Pane } from '@/common/components';
import { offerFocus, releaseFocus } from '@/common/keyboard';
import { makeStyles, useLayout } from '@/common/theme';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import type { PaneName, Panes } from '../../hooks/panes/usePanes';
import type { RowStore } from '../../services/list/rowState';
import type { TicketHandle } from '../detail/TicketPane';
import { ListedTicket } from './ListedTicket';
import { Prerender } from './Prerender';

export type PaneHandle = { takeFocus: () => void; run: (command: keyof TicketHandle) => void };

type OpenTicketProps = { name: PaneName; id: string; store: RowStore; panes: Panes; ref: Ref<PaneHandle> };

/** A ticket in its pane. Beside another, a ring shows which of the two the keys act on. */
export function OpenTicket({ name, id, store, panes, ref }: OpenTicketProps) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const { wide } = useLayout();
  const frame = useRef<View>(null);
  const ticket = useRef<TicketHandle>(null);
  const pinned = name === 'pinned';
  const focused = panes.focus === name;
  const claim = () => panes.setFocus(name);

  const likelyId = useStore(store, (state) => wide && !pinned && state.likelyId);
  const drawn = uniq(compact([id, likelyId]));
  // Clears the prediction once that ticket opens. Otherwise it would stay mounted after closing, and reopen with its
  // old tab or sheet.
  useEffect(() => {
    if (likelyId === id) store.setState({ likelyId: undefined });
  }, [store, likelyId, id]);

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
      plain={!wide}
      role="region"
      aria-label={t(pinned ? 'panes.pinned' : 'panes.detail')}
      testID={`pane-${name}`}
      tabIndex={-1}
      style={[styles.frame, focused && Boolean(panes.openId && panes.pinnedId) && styles.focused]}
      onFocus={claim}
      onPointerDown={claim}
      onTouchStart={claim}
    >
      {drawn.map((ticketId) => (
        <Prerender key={ticketId} shown={ticketId === id}>
          <ListedTicket
            ref={ticket}
            ticketId={ticketId}
            store={store}
            pinned={pinned}
            // This prop changes as a prerendered ticket opens, which renders it again, so keys never act on stale
            // state.
            focused={focused && ticketId === id}
            onPin={wide && !pinned ? pin : undefined}
            onClose={pinned || panes.hasTable ? close : undefined}
            onBack={wide ? undefined : close}
            onMovedAway={close}
          />
        </Prerender>
      ))}
    </Pane>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { outlineOffset: -2 },
  focused: { boxShadow: `0 0 0 2px ${colors.action}` },
}));
