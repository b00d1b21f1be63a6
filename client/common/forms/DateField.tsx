import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Button, Icon, IconButton, Sheet, Text, Touchable } from '@/common/components';
import { Field, useInputStyles, type FieldProps } from '@/common/components/Field';
import { formatDate, toCalendarDate } from '@/common/dates';
import { makeStyles } from '@/common/theme';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';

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
  const { t } = useTranslation(commonStrings);
  const outline = useInputStyles();
  const styles = useStyles();
  const [draft, setDraft] = useState<Date | null>(null);
  const shown = value ? formatDate(value) : t('field.choose');
  const limits = { minimumDate: toDate(min), maximumDate: toDate(max) };
  // Android's dialog goes back to `value` whenever it is given a new handler.
  const close = useLatestCallback(() => setDraft(null));
  const choose = (date: Date) => {
    close();
    onChange(toCalendarDate(date));
  };
  const onDialogAnswer = useLatestCallback((_event: unknown, date: Date) => choose(date));
  const clearable = field.optional && value !== '';
  return (
    <Field {...field}>
      {/* Clear sits beside the field's button, because a screen reader cannot reach a button inside another. */}
      <View style={[outline.box, Boolean(field.error) && outline.invalid]}>
        <Touchable
          testID={testID}
          aria-label={t('labelled', { label: field.label, value: shown })}
          onPress={() => setDraft(toDate(value) ?? new Date())}
          style={[outline.padded, styles.opener]}
        >
          <Text color={value ? 'text' : 'placeholder'} style={outline.value}>
            {shown}
          </Text>
          {!clearable && <Icon name="calendar-outline" color="secondary" />}
        </Touchable>
        {clearable && (
          <IconButton icon="close-circle" label={t('clear')} color="secondary" onPress={() => onChange('')} />
        )}
      </View>
      {/* Android's picker is a dialog of its own; iOS's is a view that needs a sheet round it. */}
      {draft &&
        (Platform.OS === 'android' ? (
          <DateTimePicker value={draft} onValueChange={onDialogAnswer} onDismiss={close} {...limits} />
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

const useStyles = makeStyles(() => ({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
}));
