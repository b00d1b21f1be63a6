import { ACTIVE_STATUSES, isOverdue } from '@schooldesk/contract/tickets/rules';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { Inline, Pill, Text } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { makeStyles } from '@/common/theme';
import { t } from '@/i18n/en/ticket';
import { ticketName } from '../../shared/looks';
import type { ShownDetail } from '../../shared/overlay';

/** The number, with the queue and due time under it. */
export function Heading({ ticket, pinned }: { ticket: ShownDetail; pinned?: boolean }) {
  const styles = useStyles();
  const [openedAt] = useState(Date.now);
  const { canWork, dueAt, status, queueName } = ticket;
  const due = canWork && dueAt && ACTIVE_STATUSES.includes(status) && t('due', { when: formatDateTime(dueAt) });
  return (
    <View style={styles.heading}>
      <Inline>
        <Text variant="subheading" numberOfLines={1} testID="ticket-number">
          {ticketName(ticket)}
        </Text>
        {pinned && <Pill tone="indigo" icon="pin" label={t('pinned')} style={styles.shrinks} />}
      </Inline>
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {canWork && isOverdue(ticket, openedAt) && <Text variant="labelSmall" tone="red">{`${t('overdue')} · `}</Text>}
        {compact([queueName, due]).join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(() => ({ heading: { flex: 1 }, shrinks: { flexShrink: 1 } }));
