import { View } from 'react-native';
import { TextField } from '@/common/components';
import { FormSheet, TextControl } from '@/common/forms';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { authStartupStrings } from '@/i18n/en/auth.startup';
import { usePasswordChangeForm } from '../hooks/usePasswordChangeForm';
import { newPasswordProps } from './newPasswordProps';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(authStrings);
  const { t: signIn } = useTranslation(authStartupStrings);
  const { email } = useAccount().user;
  const { form, submit } = usePasswordChangeForm(onClose);
  return (
    <FormSheet
      title={t('security.changePassword')}
      form={form}
      onSubmit={submit}
      submitLabel={t('security.changePassword')}
      onClose={onClose}
    >
      <View role="form">
        <TextField readOnly icon="lock-closed-outline" label={signIn('email')} value={email} autoComplete="username" />
        <TextControl
          secure
          autoFocus
          control={form.control}
          name="password"
          label={t('security.currentPassword')}
          autoComplete="current-password"
        />
        <TextControl
          control={form.control}
          name="newPassword"
          label={t('newPassword')}
          onSubmitEditing={submit}
          {...newPasswordProps}
        />
      </View>
    </FormSheet>
  );
}
