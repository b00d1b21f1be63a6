import type { TicketField } from '@/sync/outbox/fieldChanges';
import { upperFirst } from 'es-toolkit';
import { Pill, Text } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { t as common } from '@/i18n/en/common';
import { t } from '@/i18n/en/offline';

export type FieldValueProps = { field: TicketField; value: string | null; name?: string | null };

function wordsFor({ field, value, name }: FieldValueProps): string {
  if (value === null) return field === 'assignee' ? t('conflict.unassigned') : common('none');
  if (field === 'dueAt') return formatDateTime(value);
  return field === 'subject' || field === 'location' ? value : (name ?? t('conflict.other'));
}

export function FieldValue(props: FieldValueProps) {
  const { field, value } = props;
  if (value && (field === 'status' || field === 'priority')) return <Pill label={upperFirst(value)} />;
  return <Text variant="rowTitle">{wordsFor(props)}</Text>;
}
