import type { MailSettingsInput } from '@schooldesk/contract/mail/inputs';
import type { MailSettings } from '@schooldesk/contract/mail/schemas';
import { toast } from '@/common/components';
import { submitWith, useDiscardGuard, useEditForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { mailStrings } from '@/i18n/en/mail';
import { useSaveMailSettings, useTestMail } from '../services/api';
import { fieldsOf, type PresetName, settingsFormSchema, withPreset } from '../services/settingsForm';

export function useMailForm(saved: MailSettings) {
  const { t } = useTranslation(mailStrings);
  const put = useSaveMailSettings();
  const trial = useTestMail();
  const { form, edit } = useEditForm(settingsFormSchema, fieldsOf(saved));
  const { isDirty } = form.formState;
  const isSetUp = saved.smtp !== null;
  useDiscardGuard(isDirty);

  async function store(body: MailSettingsInput) {
    const stored = await edit(body, ({ whole }) => put.mutateAsync({ body: isSetUp ? whole : body }));
    form.reset(fieldsOf(stored));
  }

  return {
    control: form.control,
    current: form.watch(),
    isSetUp,
    isDirty,
    applyPreset: (name: PresetName) => form.reset(withPreset(form.getValues(), name), { keepDefaultValues: true }),
    save: submitWith(form, async (body) => {
      await store(body);
      toast.success(t('saved'));
    }),
    saving: put.isPending,
    test: submitWith(form, async (body) => {
      if (isDirty) await store(body);
      await trial.mutateAsync({});
    }),
    testing: trial.isPending,
    checks: trial.data?.checks,
    closeChecks: trial.reset,
  };
}

export type MailForm = ReturnType<typeof useMailForm>;
