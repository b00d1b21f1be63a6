import { type TimeEntryEdit, timeEntryInput } from '@schooldesk/contract/time/inputs';
import { MAX_ENTRY_MINUTES } from '@schooldesk/contract/time/rules';
import type { ReactNode } from 'react';
import { Button, Chip, ChipRow, Sheet, Text } from '@/common/components';
import { focusesSearchOnOpen } from '@/common/components/platform';
import { formatMinutes } from '@/common/dates';
import { confirmDiscard, FormError, NumberControl, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { timeStrings } from '@/i18n/en/time';

const USUAL_MINUTES = [5, 15, 30, 60];

interface MinutesSheetProps {
  title: string;
  message?: string;
  initial?: { minutes?: number; note?: string | null };
  saveLabel: string;
  /** If it throws, the sheet stays open with what was typed. */
  onSave: (entry: TimeEntryEdit) => Promise<unknown>;
  onClose: () => void;
  /** Further buttons, under the one that saves. */
  children?: ReactNode;
}

/** The one form for minutes: a manual entry, a correction, or the end of a timer. */
export function MinutesSheet({ title, message, initial, saveLabel, onSave, onClose, children }: MinutesSheetProps) {
  const { t } = useTranslation(timeStrings);
  const form = useSchemaForm(timeEntryInput, { minutes: initial?.minutes, note: initial?.note ?? '' });
  const { dirtyFields, isSubmitting } = form.formState;
  const save = submitWith(form, async (entry) => {
    await onSave(entry);
    onClose();
  });
  const close = async () => {
    if (!dirtyFields.note || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      title={title}
      testID="minutes-sheet"
      onClose={close}
      footer={
        <>
          <Button label={saveLabel} busy={isSubmitting} onPress={save} />
          {children}
        </>
      }
    >
      {message ? <Text color="secondary">{message}</Text> : null}
      <FormError control={form.control} />
      <NumberControl
        control={form.control}
        name="minutes"
        label={t('minutes')}
        hint={t('minutesHint', { max: MAX_ENTRY_MINUTES })}
        autoFocus={focusesSearchOnOpen}
        selectTextOnFocus
        onSubmitEditing={save}
      />
      {!initial?.minutes && (
        <ChipRow>
          {USUAL_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              label={formatMinutes(minutes)}
              onPress={() => form.setValue('minutes', minutes, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
      <TextControl control={form.control} name="note" optional label={t('note')} onSubmitEditing={save} />
    </Sheet>
  );
}
