import { Button, Text } from '@/common/components';
import { FormError, SelectControl, TextControl } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { authStartupStrings } from '@/i18n/en/auth.startup';
import { timeZoneOptions } from '@/modules/workspaces/services/timeZones';
import { SignInLayout } from '../components/SignInLayout';
import { LinkGate } from '../components/LinkGate';
import { newPasswordProps } from '../components/newPasswordProps';
import { useSetupForm } from '../hooks/useSetupForm';
import { checkSetupLink } from '../services/links';

export function SetupScreen() {
  return <LinkGate check={checkSetupLink}>{(token) => <SetupForm token={token} />}</LinkGate>;
}

function SetupForm({ token }: { token: string }) {
  const { t } = useTranslation(authStrings);
  const { t: signIn } = useTranslation(authStartupStrings);
  const { form, submit, timeZone } = useSetupForm(token);
  const { control } = form;
  const plain = { autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <SignInLayout title={t('setup.title')} lead={t('setup.lead')} testID="setup">
      <Text variant="overline" color="secondary">
        {t('setup.workspace')}
      </Text>
      <TextControl control={control} name="displayName" label={t('setup.displayName')} autoComplete="organization" />
      <TextControl
        control={control}
        name="address"
        label={t('setup.address')}
        hint={t('setup.addressHint')}
        inputMode="url"
        {...plain}
      />
      <SelectControl
        control={control}
        name="timeZone"
        label={t('setup.timeZone')}
        options={timeZoneOptions(timeZone)}
      />
      <Text variant="overline" color="secondary">
        {t('setup.account')}
      </Text>
      <TextControl control={control} name="name" label={t('setup.name')} autoComplete="name" />
      <TextControl
        control={control}
        name="email"
        label={signIn('email')}
        inputMode="email"
        autoComplete="username"
        {...plain}
      />
      <TextControl
        control={control}
        name="password"
        label={signIn('password')}
        onSubmitEditing={submit}
        {...newPasswordProps}
      />
      <FormError control={control} />
      <Button label={t('setup.submit')} busy={form.formState.isSubmitting} onPress={submit} />
    </SignInLayout>
  );
}
