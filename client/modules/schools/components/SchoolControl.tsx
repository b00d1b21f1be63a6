import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { EntrySelectProps } from './EntrySelect';
import { SchoolSelect } from './SchoolSelect';

type Props<Values extends FieldValues, Output> = Omit<EntrySelectProps, 'value' | 'onChange'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function SchoolControl<Values extends FieldValues, Output>({ control, name, ...look }: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref: attach, value, onChange } = field;
  return <SchoolSelect ref={attach} value={value} error={fieldState.error?.message} onChange={onChange} {...look} />;
}
