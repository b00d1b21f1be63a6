import { isOverdue } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar, Icon, Text } from '@/common/components';
import { formatAge } from '@/common/dates';
import { makeStyles, space, useLayout } from '@/common/theme';
import { useMinute } from '@/common/useMinute';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { ticketName } from '../../looks';
import type { Shown } from '../../services/overlay';
import { PriorityMark, StatusPill } from '../marks';

/** A ticket in two lines, or three with large text. */
export const TicketSummary = memo(function TicketSummary({
  ticket,
  pinned,
}: {
  ticket: Shown<Ticket>;
  pinned?: boolean;
}) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const { largeText } = useLayout();
  const now = useMinute();
  const age = formatAge(ticket.createdAt, now);
  const overdue = isOverdue(ticket, now);
  // Beside both Overdue and Unassigned, a phone has room for a letter or two of the location.
  const crowded = overdue && !ticket.assigneeId && !largeText;
  const whereAndWho = (
    <>
      <Text variant="caption" color="secondary" numberOfLines={1} style={styles.grows}>
        {crowded ? null : ticket.location}
      </Text>
      {ticket.assigneeName ? <Avatar name={ticket.assigneeName} /> : null}
      <Text variant="caption" color="secondary" numberOfLines={1} style={styles.shrinks}>
        {ticket.assigneeId ? age : t('row.unassigned', { age })}
      </Text>
    </>
  );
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
        {overdue && (
          <Text variant="labelSmall" tone="red" numberOfLines={1}>
            {t('overdue')}
          </Text>
        )}
        {!largeText && whereAndWho}
      </View>
      {largeText && <View style={styles.line}>{whereAndWho}</View>}
    </View>
  );
});

const useStyles = makeStyles(() => ({
  summary: { flex: 1, gap: space.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: space.page },
  grows: { flex: 1 },
  shrinks: { flexShrink: 1 },
}));
