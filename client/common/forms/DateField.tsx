import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button, Icon, IconButton, Sheet, Text, Touchable } from '@/common/components';
import { Field, useInputStyles, type FieldProps } from '@/common/components/Field';
import { formatDate, toCalendarDate } from '@/common/dates';
import { t } from '@/i18n/en/common';

/** Dates are `YYYY-MM-DD`, and the empty string is no date. */
export type DateFieldProps = FieldProps & {
  value: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
  testID?: string;
};

const toDate = (date: string | undefined) => (date ? dayjs(date).toDate() : undefined);

export function DateField({ value, onChange, min, max, testID, ...field }: DateFieldProps) {
  const outline = useInputStyles();
  const [draft, setDraft] = useState<Date | null>(null);
  const shown = value ? formatDate(value) : t('field.choose');
  const limits = { minimumDate: toDate(min), maximumDate: toDate(max) };
  const close = () => setDraft(null);
  const choose = (date: Date) => {
    close();
    onChange(toCalendarDate(date));
  };
  return (
    <Field {...field}>
      <Touchable
        testID={testID}
        aria-label={t('labelled', { label: field.label, value: shown })}
        onPress={() => setDraft(toDate(value) ?? new Date())}
        style={[outline.box, outline.padded, Boolean(field.error) && outline.invalid]}
      >
        <Text color={value ? 'text' : 'placeholder'} style={outline.value}>
          {shown}
        </Text>
        {field.optional && value ? (
          <IconButton icon="close-circle" label={t('clear')} color="secondary" onPress={() => onChange('')} />
        ) : (
          <Icon name="calendar-outline" color="secondary" />
        )}
      </Touchable>
      {/* Android's picker is a dialog of its own; iOS's is a view that needs a sheet round it. */}
      {draft &&
        (Platform.OS === 'android' ? (
          <DateTimePicker value={draft} onValueChange={(_, date) => choose(date)} onDismiss={close} {...limits} />
        ) : (
          <Sheet
            title={field.label}
            onClose={close}
            footer={<Button label={t('done')} onPress={() => choose(draft)} />}
          >
            <DateTimePicker display="inline" value={draft} onValueChange={(_, date) => setDraft(date)} {...limits} />
          </Sheet>
        ))}
    </Field>
  );
}
