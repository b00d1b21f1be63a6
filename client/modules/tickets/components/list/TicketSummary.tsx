import { isOverdue } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar, Icon, Text } from '@/common/components';
import { formatAge } from '@/common/dates';
import { useAccount } from '@/common/session/access';
import { joinWithDots } from '@/common/text';
import { makeStyles, space, useLayout } from '@/common/theme';
import { useMinute } from '@/common/useMinute';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { listedSubject, ticketName } from '../../looks';
import type { Shown } from '../../services/overlay';
import { PriorityMark, StatusPill, WaitingMark } from '../marks';

type TicketSummaryProps = { ticket: Shown<Ticket>; school?: string; withQueue?: boolean; pinned?: boolean };

/** A ticket in three lines, or four with large text. */
export const TicketSummary = memo(function TicketSummary({ ticket, school, withQueue, pinned }: TicketSummaryProps) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const { largeText } = useLayout();
  const now = useMinute();
  const age = formatAge(ticket.createdAt, now);
  const { user } = useAccount();
  const namesRequester = ticket.canWork || ticket.requesterId !== user.id;
  const origin = joinWithDots(namesRequester && ticket.requesterName, school, ticket.location);
  const handling = (
    <>
      <Text variant="caption" color="secondary" numberOfLines={1} style={styles.grows}>
        {withQueue && ticket.queueName}
      </Text>
      {ticket.assigneeName ? <Avatar name={ticket.assigneeName} size={20} /> : null}
      <Text variant="caption" color="secondary" numberOfLines={1} style={styles.shrinks}>
        {ticket.assigneeId ? age : t('row.unassigned', { age })}
      </Text>
    </>
  );
  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <Text variant="rowTitle" numberOfLines={1} style={styles.grows}>
          {listedSubject(ticket)}
        </Text>
        {pinned && <Icon name="pin" size={16} color="action" label={t('row.pinned')} />}
        {ticket.waiting && <WaitingMark />}
        <StatusPill status={ticket.status} originalStatus={ticket.originalStatus} />
      </View>
      {origin ? (
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {origin}
        </Text>
      ) : null}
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
        {!largeText && handling}
      </View>
      {largeText && <View style={styles.line}>{handling}</View>}
    </View>
  );
});

const useStyles = makeStyles(() => ({
  summary: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: space.page },
  grows: { flex: 1 },
  shrinks: { flexShrink: 1 },
}));
