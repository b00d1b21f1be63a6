import { useState } from 'react';
import { useController, useFormState, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Banner, Select, TextField, Toggle } from '@/common/components';
import type { ChoiceProps, SelectLook } from '@/common/components/Select';
import type { TextFieldProps } from '@/common/components/TextField';
import { DateField, type DateFieldProps } from './DateField';
import { toAmount, toNumber } from './typing';

type Bound<Values extends FieldValues, Output> = { control: Control<Values, unknown, Output>; name: FieldPath<Values> };

/** What an emptied field holds, for schemas in which the empty string isn't valid. */
type Emptiable = { emptyAs?: null };

const asText = (value: unknown) => (typeof value === 'string' ? value : '');

function useBound<Values extends FieldValues, Output>(bound: Bound<Values, Output>) {
  const { field, fieldState } = useController(bound);
  const value: unknown = field.value;
  return { value, error: fieldState.error?.message, onChange: field.onChange, onBlur: field.onBlur, attach: field.ref };
}

export function TextControl<Values extends FieldValues, Output>({
  control,
  name,
  emptyAs,
  ...rest
}: Bound<Values, Output> & TextFieldProps & Emptiable) {
  const { value, error, onChange, onBlur, attach } = useBound({ control, name });
  return (
    <TextField
      ref={attach}
      value={asText(value)}
      error={error}
      onBlur={onBlur}
      onChangeText={(text) => onChange(text === '' && emptyAs === null ? null : text)}
      {...rest}
    />
  );
}

/** Holds a number, null when empty, and NaN for anything else, which the schema then refuses. */
export function NumberControl<Values extends FieldValues, Output>({
  control,
  name,
  decimal,
  money,
  ...rest
}: Bound<Values, Output> & TextFieldProps & { decimal?: boolean; money?: boolean }) {
  const { value, error, onChange, onBlur, attach } = useBound({ control, name });
  // The text stays as typed ("1.", "007") for as long as it means the form's value.
  const [typed, setTyped] = useState('');
  const read = (text: string) => (money ? toAmount(text) : toNumber(text, decimal));
  const shown = Object.is(read(typed), value) ? typed : typeof value === 'number' ? String(value) : '';
  const change = (text: string) => {
    setTyped(text);
    onChange(read(text));
  };
  return (
    <TextField
      ref={attach}
      inputMode={decimal || money ? 'decimal' : 'numeric'}
      value={shown}
      error={error}
      onBlur={onBlur}
      onChangeText={change}
      {...rest}
    />
  );
}

type SelectControlProps = ChoiceProps<string> & SelectLook & { multiple?: boolean; onPick?: (value: string) => void };

/** An `optional` one can be cleared, to null. */
export function SelectControl<Values extends FieldValues, Output>({
  control,
  name,
  multiple,
  onPick,
  ...rest
}: Bound<Values, Output> & SelectControlProps) {
  const { value, error, onChange, attach } = useBound({ control, name });
  if (multiple) {
    return (
      <Select
        multiple
        ref={attach}
        value={Array.isArray(value) ? value.map(asText) : []}
        error={error}
        onChange={onChange}
        {...rest}
      />
    );
  }
  const pick = (picked: string) => {
    onChange(picked);
    onPick?.(picked);
  };
  return (
    <Select
      ref={attach}
      value={asText(value)}
      error={error}
      onChange={pick}
      onClear={rest.optional ? () => onChange(null) : undefined}
      {...rest}
    />
  );
}

export function ToggleControl<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & { label: string; hint?: string; testID?: string }) {
  const { value, onChange } = useBound({ control, name });
  return <Toggle value={value === true} onChange={onChange} {...rest} />;
}

export function DateControl<Values extends FieldValues, Output>({
  control,
  name,
  emptyAs,
  ...rest
}: Bound<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange'> & Emptiable) {
  const { value, error, onChange } = useBound({ control, name });
  return (
    <DateField
      value={asText(value)}
      error={error}
      onChange={(date) => onChange(date === '' && emptyAs === null ? null : date)}
      {...rest}
    />
  );
}

/** The form-level line: whatever went wrong that belongs to no field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="red" message={message} testID="form-error" /> : null;
}
