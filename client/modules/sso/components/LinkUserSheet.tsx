import { ssoLinkInput } from '@schooldesk/contract/sso/inputs';
import { Button, Sheet, toast } from '@/common/components';
import { confirmDiscard, FormError, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { t as common } from '@/i18n/en/common';
import { t } from '@/i18n/en/sso';
import { useApiMutation } from '@/sync';
import { exactText } from './fieldProps';

export function LinkUserSheet({ onClose }: { onClose: () => void }) {
  const link = useApiMutation('PUT /sso-links');
  const form = useSchemaForm(ssoLinkInput, { email: '', subject: '' });
  const { isDirty, isSubmitting } = form.formState;
  const submit = submitWith(form, async (body) => {
    await link.mutateAsync({ body });
    toast.success(t(body.subject ? 'link.linked' : 'link.unlinked'));
    onClose();
  });
  const leave = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={t('link.title')}
      onClose={() => void leave()}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={common('save')} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <TextControl
        autoFocus
        control={form.control}
        name="email"
        label={t('link.email')}
        inputMode="email"
        {...exactText}
      />
      <TextControl
        optional
        control={form.control}
        name="subject"
        label={t('link.subject')}
        hint={t('link.subjectHint')}
        onSubmitEditing={submit}
        {...exactText}
      />
    </Sheet>
  );
}
