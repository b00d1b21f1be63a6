import { ssoLinkInput } from '@schooldesk/contract/sso/inputs';
import { toast } from '@/common/components';
import { FormSheet, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { ssoStrings } from '@/i18n/en/sso';
import { useLinkSsoUser } from '../services/api';
import { exactText } from '@/common/forms/fieldProps';

export function LinkUserSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(ssoStrings);
  const link = useLinkSsoUser();
  const form = useSchemaForm(ssoLinkInput, { email: '', subject: '' });
  const submit = submitWith(form, async (body) => {
    await link.mutateAsync({ body });
    toast.success(t(body.subject ? 'link.linked' : 'link.unlinked'));
    onClose();
  });
  return (
    <FormSheet title={t('link.title')} form={form} onSubmit={submit} onClose={onClose}>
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
    </FormSheet>
  );
}
