import { type EntryEdit, entryInput } from '@schooldesk/contract/schools/inputs';
import type { School } from '@schooldesk/contract/schools/schemas';
import { FormSheet, submitWith, TextControl, ToggleControl, useEditForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { schoolStrings } from '@/i18n/en/schools';

export interface EntrySheetProps {
  title: string;
  entry: School;
  update: (input: { params: { id: string }; body: EntryEdit }) => Promise<unknown>;
  onClose: () => void;
}

export function EntrySheet({ title, entry, update, onClose }: EntrySheetProps) {
  const { t } = useTranslation(schoolStrings);
  const { form, edit } = useEditForm(entryInput, entry);
  const { control } = form;

  const submit = submitWith(form, async (values) => {
    await edit(values, ({ changes }) => update({ params: { id: entry.id }, body: changes }));
    onClose();
  });

  return (
    <FormSheet title={title} form={form} onSubmit={submit} onClose={onClose}>
      <TextControl control={control} name="name" label={t('name')} autoComplete="off" onSubmitEditing={submit} />
      <ToggleControl control={control} name="retired" label={t('retired')} hint={t('retiredHint')} />
    </FormSheet>
  );
}
