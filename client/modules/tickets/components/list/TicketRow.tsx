import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { clamp } from 'es-toolkit';
import { memo, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Row } from '@/common/components';
import { offerFocus } from '@/common/keyboard';
import { makeStyles, space } from '@/common/theme';
import { PRIORITY_LOOKS } from '../../looks';
import type { RowStore } from '../../services/list/rowState';
import type { Shown } from '../../services/overlay';
import { TicketSummary } from './TicketSummary';

export interface RowHandlers {
  onPress: (id: string) => void;
  /** Left out for someone who cannot change tickets. */
  onLongPress?: (id: string) => void;
  /** The user is likely to open it next, or is `pressing` it already. */
  onApproach: (id: string, pressing?: boolean) => void;
}

type TicketRowProps = RowHandlers & { ticket: Shown<Ticket>; store: RowStore; pinned: boolean; height: number };

const TEXT_HEIGHT = { twoLines: 44, threeLines: 56 };
const MOST_TEXT_GROWTH = 2;

export const ROW_GAP = space.sm;

/** Every row is as high as the next, so the list can place any of ten thousand without measuring one. */
export const rowHeightAt = ({ textScale, largeText }: { textScale: number; largeText: boolean }) =>
  Math.ceil(TEXT_HEIGHT[largeText ? 'threeLines' : 'twoLines'] * clamp(textScale, 1, MOST_TEXT_GROWTH)) + space.page;

export const TicketRow = memo(function TicketRow(props: TicketRowProps) {
  const { ticket, store, pinned, height, onPress, onLongPress, onApproach } = props;
  const { id } = ticket;
  const styles = useStyles();
  const view = useRef<View>(null);
  const atCursor = useStore(store, ({ cursorId }) => cursorId === id);
  const checked = useStore(store, ({ marked }) => marked?.has(id));
  const beginPress = () => onApproach(id, true);

  useEffect(() => {
    if (atCursor) offerFocus(view.current);
  }, [atCursor]);

  return (
    <Row
      ref={view}
      testID="ticket-row"
      edge={PRIORITY_LOOKS[ticket.priority].tone}
      selected={atCursor}
      style={[styles.row, { height }]}
      onPress={() => onPress(id)}
      onLongPress={onLongPress && (() => onLongPress(id))}
      onHoverIn={() => onApproach(id)}
      onPointerDown={beginPress}
      onTouchStart={beginPress}
      {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}
    >
      {checked !== undefined && (
        <Icon name={checked ? 'checkbox' : 'square-outline'} size={22} color={checked ? 'action' : 'secondary'} />
      )}
      <TicketSummary ticket={ticket} pinned={pinned} />
    </Row>
  );
});

const useStyles = makeStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: ROW_GAP,
    paddingVertical: 0,
    outlineOffset: -1,
  },
}));
