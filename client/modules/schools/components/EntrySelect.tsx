import { Select } from '@/common/components';
import type { Option } from '@/common/components/Picker';
import type { SelectLook } from '@/common/components/Select';

export type EntrySelectProps = Partial<SelectLook> & {
  value: string | null | undefined;
  onChange: (id: string | null) => void;
  /** What having none is called, as in "Any school". With this or `optional`, the choice can be cleared. */
  none?: string;
  testID?: string;
};

type Props = EntrySelectProps & { label: string; options: Option[]; valueLabel: string | undefined };

export function EntrySelect({ none, onChange, ...select }: Props) {
  const clear = none || select.optional ? () => onChange(null) : undefined;
  return <Select placeholder={none} onChange={onChange} onClear={clear} {...select} />;
}
