import { confirmationInput } from '@schooldesk/contract/auth/inputs';
import { View } from 'react-native';
import { Button, Stack } from '@/common/components';
import { FormError, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import type { Proof } from '../services/security';

type PasswordCheckProps = { withCode?: boolean; onSubmit: (proof: Proof) => Promise<void> };

/** Asks someone who is signed in for their password. */
export function PasswordCheck({ withCode, onSubmit }: PasswordCheckProps) {
  const { t } = useTranslation(authStrings);
  const form = useSchemaForm(confirmationInput, { password: '', code: '' });
  const submit = submitWith(form, onSubmit);
  const field = { control: form.control, enterKeyHint: 'go', onSubmitEditing: submit } as const;
  return (
    <>
      <View role="form">
        <Stack gap="sm">
          <TextControl
            secure
            autoFocus
            name="password"
            label={t('security.currentPassword')}
            autoComplete="current-password"
            {...field}
          />
          {withCode && (
            <TextControl
              name="code"
              label={t('again.code')}
              autoComplete="one-time-code"
              autoCapitalize="characters"
              autoCorrect={false}
              {...field}
            />
          )}
        </Stack>
      </View>
      <FormError control={form.control} />
      <Button label={t('security.continue')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
