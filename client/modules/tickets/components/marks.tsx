import type { Priority, TicketStatus } from '@schooldesk/contract/tickets/rules';
import { Icon, Inline, Pill, Text } from '@/common/components';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { useIsHeld } from '@/sync';
import { PRIORITY_LOOKS, priorityLabel, STATUS_LOOKS, statusLabel } from '../looks';

type StatusPillProps = { status: TicketStatus; originalStatus?: TicketStatus | null; testID?: string };

export function StatusPill({ status, originalStatus, testID }: StatusPillProps) {
  if (originalStatus) return <Pill label={duplicateStrings.t('alreadyReported')} tone="violet" testID={testID} />;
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

export function CheckMark({ checked, size = 22 }: { checked: boolean; size?: number }) {
  return <Icon name={checked ? 'checkbox' : 'square-outline'} size={size} color={checked ? 'action' : 'secondary'} />;
}

/** Marks a ticket with changes that have not been sent. */
export function WaitingMark() {
  const { t } = useTranslation(ticketStrings);
  return <Icon name="time-outline" size={16} tone="amber" label={t('row.waiting')} />;
}

export function PendingWords({ id }: { id: string }) {
  const { t } = useTranslation(ticketDetailStrings);
  return t(useIsHeld(id) ? 'onHold' : 'pendingSend');
}

/** Stands in for the time of something that the server does not have yet. */
export function PendingMark({ id }: { id: string }) {
  return (
    <Inline gap="xs">
      <Icon name="time-outline" size={14} color="secondary" />
      <Text variant="caption" color="secondary">
        <PendingWords id={id} />
      </Text>
    </Inline>
  );
}
