import { passwordChangeInput } from '@schooldesk/contract/auth/inputs';
import { toast } from '@/common/components';
import { submitWith, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { changePassword } from '../services/security';

export function usePasswordChangeForm(onChanged: () => void) {
  const { t } = useTranslation(authStrings);
  const form = useSchemaForm(passwordChangeInput, { password: '', newPassword: '' });
  const submit = submitWith(form, async (values) => {
    await changePassword(values);
    toast.success(t('security.passwordChanged'));
    onChanged();
  });
  return { form, submit };
}
