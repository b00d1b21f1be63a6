import type { Category, School } from '@schooldesk/contract/schools/schemas';
import { FilterChip } from '@/common/components';
import { useTranslation } from '@/i18n';
import { schoolStrings } from '@/i18n/en/schools';
import { ticketListStrings } from '@/i18n/en/tickets.list';
import type { Choices } from '../services/choices';

interface EntryFilterProps {
  label: string;
  choices: Choices<School | Category>;
  value?: string;
  onChange: (id: string | undefined) => void;
}

/** Absent until the desk has set them up, unless an old link still filters by one. */
export function EntryFilter({ label, choices: { inUse, active, nameOf }, value, onChange }: EntryFilterProps) {
  const { t } = useTranslation(ticketListStrings);
  if (!inUse && !value) return null;
  const options = active.map((entry) => ({
    value: entry.id,
    label: entry.name,
    description: 'kind' in entry ? schoolStrings.t(`kinds.${entry.kind}`) : undefined,
  }));
  const name = nameOf(value) ?? options.find((option) => option.value === value)?.label;
  return (
    <FilterChip
      {...{ label, options, value, onChange }}
      valueLabel={value && (name ?? t('unknown', { label }))}
      onClear={() => onChange(undefined)}
    />
  );
}
