import type { Priority, TicketStatus } from '@schooldesk/contract/tickets/rules';
import { Text } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { commonStrings } from '@/i18n/en/common';
import { offlineStrings } from '@/i18n/en/offline';
import { PriorityMark, StatusPill } from '@/modules/tickets/components/marks';
import type { TicketField } from '@/sync/outbox/fieldChanges';

export type FieldValueProps = { field: TicketField; value: string | null; name?: string | null };

function wordsFor({ field, value, name }: FieldValueProps): string {
  if (value === null) return field === 'assignee' ? offlineStrings.t('conflict.unassigned') : commonStrings.t('none');
  if (field === 'status') return offlineStrings.t('conflict.duplicate', { name });
  if (field === 'dueAt') return formatDateTime(value);
  return ['subject', 'location', 'boardTitle'].includes(field) ? value : (name ?? offlineStrings.t('conflict.other'));
}

export function FieldValue(props: FieldValueProps) {
  const { field, value } = props;
  if (field === 'status' && !props.name) return <StatusPill status={value as TicketStatus} />;
  if (field === 'priority') return <PriorityMark priority={value as Priority} />;
  return <Text variant="rowTitle">{wordsFor(props)}</Text>;
}
