import { isOverdue } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar, Icon, Row, Text } from '@/common/components';
import { formatAge } from '@/common/dates';
import { offerFocus } from '@/common/keyboard';
import { makeStyles, space } from '@/common/theme';
import { useMinute } from '@/common/useMinute';
import { t } from '@/i18n/en/tickets';
import { PRIORITY_LOOKS, PriorityMark, StatusPill, ticketName, type Shown } from '../shared';
import type { RowStore } from './rowState';

export interface RowHandlers {
  onPress: (id: string) => void;
  /** Left out for someone who cannot change tickets. */
  onLongPress?: (id: string) => void;
  /** The user is likely to open it next. */
  onApproach: (id: string) => void;
}

type TicketRowProps = RowHandlers & { ticket: Shown<Ticket>; store: RowStore; pinned: boolean; height: number };

const TEXT_HEIGHT = 44;
const MOST_TEXT_GROWTH = 1.8;

export const ROW_GAP = space.sm;

/** Every row is as high as the next, so the list can place any of ten thousand without measuring one. */
export const rowHeightAt = (fontScale: number) =>
  Math.ceil(TEXT_HEIGHT * Math.min(Math.max(fontScale, 1), MOST_TEXT_GROWTH)) + space.page;

const Summary = memo(function Summary({ ticket, pinned }: Pick<TicketRowProps, 'ticket' | 'pinned'>) {
  const styles = useStyles();
  const now = useMinute();
  const age = formatAge(ticket.createdAt, now);
  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <Text variant="rowTitle" numberOfLines={1} style={styles.grows}>
          {ticket.subject}
        </Text>
        {pinned && <Icon name="pin" size={16} color="action" label={t('row.pinned')} />}
        {ticket.waiting && <Icon name="time-outline" size={16} tone="amber" label={t('row.waiting')} />}
        <StatusPill status={ticket.status} />
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {ticket.number ? ticketName(ticket) : t('row.unsent')}
        </Text>
        <PriorityMark priority={ticket.priority} />
        {isOverdue(ticket, now) && (
          <Text variant="labelSmall" tone="red" numberOfLines={1}>
            {t('overdue')}
          </Text>
        )}
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.grows}>
          {ticket.location}
        </Text>
        {ticket.assigneeName ? <Avatar name={ticket.assigneeName} size={space.page} /> : null}
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.shrinks}>
          {ticket.assigneeId ? age : t('row.unassigned', { age })}
        </Text>
      </View>
    </View>
  );
});

export const TicketRow = memo(function TicketRow(props: TicketRowProps) {
  const { ticket, store, pinned, height, onPress, onLongPress, onApproach } = props;
  const { id } = ticket;
  const styles = useStyles();
  const view = useRef<View>(null);
  const atCursor = useStore(store, ({ cursorId }) => cursorId === id);
  const checked = useStore(store, ({ marked }) => marked?.has(id));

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
      onTouchStart={() => onApproach(id)}
      {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}
    >
      {checked !== undefined && (
        <Icon name={checked ? 'checkbox' : 'square-outline'} size={22} color={checked ? 'action' : 'secondary'} />
      )}
      <Summary ticket={ticket} pinned={pinned} />
    </Row>
  );
});

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: ROW_GAP, paddingVertical: 0 },
  summary: { flex: 1, gap: space.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: space.page },
  grows: { flex: 1 },
  shrinks: { flexShrink: 1 },
}));
