import { setupInput } from '@schooldesk/contract/workspaces/inputs';
import { getCalendars } from 'expo-localization';
import { api } from '@/common/api/client';
import { Button, Text } from '@/common/components';
import { FormError, SelectControl, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { sessionOptions } from '@/common/session/store';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { authStartupStrings } from '@/i18n/en/auth.startup';
import { ownHost } from '@/modules/workspaces/services/config';
import { timeZoneOptions } from '@/modules/workspaces/services/timeZones';
import { SignInLayout } from '../components/SignInLayout';
import { LinkGate } from '../components/LinkGate';
import { newPasswordProps } from '../components/newPasswordProps';
import { enterWith } from '../services/signIn';

const checkLink = (token: string) => api('POST /setup/check', { body: { token } });

export function SetupScreen() {
  return <LinkGate check={checkLink}>{(token) => <SetupForm token={token} />}</LinkGate>;
}

/** A trial on one's own machine starts at an address that is no name for a workspace. */
function suggestedAddress(): string {
  const host = ownHost() ?? '';
  return /^(localhost|[\d.]+)$/.test(host) ? '' : host;
}

function SetupForm({ token }: { token: string }) {
  const { t } = useTranslation(authStrings);
  const { t: signIn } = useTranslation(authStartupStrings);
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  const form = useSchemaForm(setupInput, {
    displayName: '',
    address: suggestedAddress(),
    timeZone,
    name: '',
    email: '',
    password: '',
  });
  const { control } = form;
  const submit = submitWith(form, async (values) => {
    await enterWith(
      await api('POST /setup', { address: values.address, body: { ...values, token, ...sessionOptions } }),
    );
  });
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
