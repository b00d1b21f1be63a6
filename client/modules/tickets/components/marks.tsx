import type { Priority, TicketStatus } from '@schooldesk/contract/tickets/rules';
import { Icon, Inline, Pill, Text } from '@/common/components';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { PRIORITY_LOOKS, priorityLabel, STATUS_LOOKS, statusLabel } from '../looks';

export function StatusPill({ status, testID }: { status: TicketStatus; testID?: string }) {
  return <Pill label={statusLabel(status)} tone={STATUS_LOOKS[status].tone} testID={testID} />;
}

export function PriorityMark({ priority }: { priority: Priority }) {
  const { tone, icon } = PRIORITY_LOOKS[priority];
  return (
    <Inline gap="xs">
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="labelSmall" tone={tone}>
        {priorityLabel(priority)}
      </Text>
    </Inline>
  );
}

/** Stands in for the time of something that the server does not have yet. */
export function PendingMark() {
  const { t } = useTranslation(ticketDetailStrings);
  return (
    <Inline gap="xs">
      <Icon name="time-outline" size={14} color="secondary" />
      <Text variant="caption" color="secondary">
        {t('pendingSend')}
      </Text>
    </Inline>
  );
}
