import { ACTIVE_STATUSES, isOverdue } from '@schooldesk/contract/tickets/rules';
import { memo } from 'react';
import { View } from 'react-native';
import { Inline, Pill, Text } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { makeStyles } from '@/common/theme';
import { useMinute } from '@/common/useMinute';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import type { TicketFacts } from '../../hooks/detail/useTicket';
import { ticketName } from '../../looks';

function Due({ ticket }: { ticket: TicketFacts }) {
  const { t } = useTranslation(ticketDetailStrings);
  const now = useMinute();
  const { canWork, dueAt, status } = ticket;
  if (!canWork || !dueAt || !ACTIVE_STATUSES.includes(status)) return null;
  const late = isOverdue(ticket, now);
  return (
    <Text variant={late ? 'labelSmall' : 'caption'} color={late ? 'danger' : 'secondary'} testID="ticket-due">
      {t(late ? 'overdue' : 'due', { when: formatDateTime(dueAt, now) })}
    </Text>
  );
}

interface HeadingProps {
  ticket: TicketFacts;
  pinned?: boolean;
  /** Takes the place of the due time, for when the subject scrolls out of sight. */
  withSubject?: boolean;
}

export const Heading = memo(function Heading({ ticket, pinned, withSubject }: HeadingProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Inline>
        <Text variant="subheading" numberOfLines={1} testID="ticket-number" style={styles.number}>
          {ticketName(ticket)}
        </Text>
        {pinned && <Pill tone="indigo" icon="pin" label={t('pinned')} />}
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.heading}>
          {ticket.queueName}
        </Text>
      </Inline>
      {withSubject ? (
        <Text variant="caption" numberOfLines={1}>
          {ticket.subject}
        </Text>
      ) : (
        <Due ticket={ticket} />
      )}
    </View>
  );
});

const useStyles = makeStyles(() => ({ heading: { flex: 1 }, number: { flexShrink: 0 } }));
