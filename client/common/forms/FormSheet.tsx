import { useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button, confirm, Sheet } from '@/common/components';
import { useUnloadWarning } from '@/common/components/platform';
import type { SheetFrameProps } from '@/common/components/SheetFrame';
import { commonStrings } from '@/i18n/en/common';
import { confirmDiscard } from './discard';
import { FormError } from './fields';
import { showFormError } from './submit';

type Removal = { label: string; title: string; message: string; remove: () => Promise<unknown> };

type FormSheetProps<Values extends FieldValues, Output> = Omit<SheetFrameProps, 'footer'> & {
  form: UseFormReturn<Values, unknown, Output>;
  /** From `submitWith`. It closes the sheet itself. */
  onSubmit: () => void;
  submitLabel?: string;
  /** True when something that the form does not hold has been changed. */
  alsoChanged?: boolean;
  /** A red button that asks its question, removes the record and closes the sheet. */
  removal?: Removal;
};

/** A form in a sheet: the failure line and Save are pinned under it, and closing it asks before dropping changes. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel = commonStrings.t('save'),
  alsoChanged = false,
  removal,
  onClose,
  ...sheet
}: FormSheetProps<Values, Output>) {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [removing, setRemoving] = useState(false);
  const changed = isDirty || alsoChanged;
  useUnloadWarning(changed);

  const leave = async () => {
    if (!changed || (await confirmDiscard())) onClose();
  };
  const askAndRemove = async ({ label, title, message, remove }: Removal) => {
    if (!(await confirm({ title, message, confirmLabel: label, danger: true }))) return;
    setRemoving(true);
    await remove().then(onClose, (error: unknown) => showFormError(form, error));
    setRemoving(false);
  };

  return (
    <Sheet
      {...sheet}
      onClose={() => void leave()}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={submitLabel} busy={isSubmitting} onPress={onSubmit} />
          {removal && (
            <Button variant="danger" label={removal.label} busy={removing} onPress={() => askAndRemove(removal)} />
          )}
        </>
      }
    />
  );
}
