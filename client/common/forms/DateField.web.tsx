import { useId, useState } from 'react';
import { Field } from '@/common/components/Field';
import { useTheme } from '@/common/theme';
import { fontFaces } from '@/common/theme/fonts';
import type { DateFieldProps } from './DateField';
import { withCentury } from './typing';

// Without a maximum, Chromium accepts six digits for the year.
const LAST_DATE = '9999-12-31';

export function DateField({ value, onChange, min, max = LAST_DATE, testID, ...field }: DateFieldProps) {
  const { colors, space, radius, size, type } = useTheme();
  const noteId = useId();
  // A year passes through 0002 and 0020 on its way to 2027, so it stays as typed until the field is left.
  const [typed, setTyped] = useState<string>();
  const change = (date: string) => {
    setTyped(date);
    onChange(withCentury(date));
  };
  return (
    <Field noteId={noteId} {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        aria-describedby={noteId}
        data-testid={testID}
        {...{ min, max }}
        value={typed !== undefined && withCentury(typed) === value ? typed : value}
        onChange={(event) => change(event.target.value)}
        onBlur={() => setTyped(undefined)}
        style={{
          ...fontFaces.regular,
          boxSizing: 'border-box',
          width: '100%',
          height: size.input,
          paddingInline: space.md,
          border: `1px solid ${field.error ? colors.danger : colors.border}`,
          borderRadius: radius.control,
          backgroundColor: colors.card,
          color: value ? colors.text : colors.placeholder,
          fontSize: type.body.style.fontSize,
        }}
      />
    </Field>
  );
}
