import { useId } from 'react';
import { Field } from '@/common/components/Field';
import { useTheme } from '@/common/theme';
import { fontFaces } from '@/common/theme/fonts';
import type { DateFieldProps } from './DateField';

// Without a maximum, Chromium accepts six digits for the year.
const LAST_DATE = '9999-12-31';

export function DateField({ value, onChange, min, max = LAST_DATE, testID, ...field }: DateFieldProps) {
  const { colors, space, radius, size, type } = useTheme();
  const noteId = useId();
  return (
    <Field noteId={noteId} {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        aria-describedby={noteId}
        data-testid={testID}
        {...{ value, min, max }}
        onChange={(event) => onChange(event.target.value)}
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
