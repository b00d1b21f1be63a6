import { linkUseInput } from '@schooldesk/contract/auth/inputs';
import type { LinkHolder } from '@schooldesk/contract/auth/schemas';
import { api } from '@/common/api/client';
import { Banner, Button, TextField } from '@/common/components';
import { FormError, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useSession } from '@/common/session/store';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { authStartupStrings } from '@/i18n/en/auth.startup';
import { ownHost } from '@/modules/workspaces/services/config';
import { SignInLayout } from '../components/SignInLayout';
import { LinkGate } from '../components/LinkGate';
import { newPasswordProps } from '../components/newPasswordProps';
import { SharedDeviceChoice } from '../components/SharedDeviceChoice';
import { useNextStep } from '../hooks/useNextStep';
import { useSharedDevice } from '../hooks/useSharedDevice';
import { signInOptions } from '../services/signIn';

const passwordChoice = linkUseInput.pick({ password: true });

const checkLink = (token: string) =>
  api('POST /auth/link/check', { address: ownHost() ?? undefined, body: { token }, quiet: true });

/** Where an invitation or a password reset link leads. */
export function WelcomeScreen() {
  return <LinkGate check={checkLink}>{(token, holder) => <WelcomeForm token={token} holder={holder} />}</LinkGate>;
}

function WelcomeForm({ token, holder }: { token: string; holder: LinkHolder }) {
  const { t } = useTranslation(authStrings);
  const { t: signIn } = useTranslation(authStartupStrings);
  const { purpose, name, email, workspace } = holder;
  const present = useSession((session) => session.user);
  const follow = useNextStep();
  const [sharedDevice, setSharedDevice] = useSharedDevice();
  const form = useSchemaForm(passwordChoice, { password: '' });
  const submit = submitWith(form, async ({ password }) => {
    const target = { address: workspace.address, sharedDevice };
    const body = { token, password, ...(await signInOptions(target)) };
    await follow(await api('POST /auth/link', { address: target.address, body }), target);
  });
  const words = { name, workspace: workspace.displayName };
  return (
    <SignInLayout title={t(`welcome.${purpose}`, words)} lead={t(`welcome.${purpose}Lead`, words)} testID="welcome">
      {present && present.email !== email && <Banner message={t('welcome.replaces', { name: present.name })} />}
      <TextField readOnly icon="lock-closed-outline" label={signIn('email')} value={email} autoComplete="username" />
      <TextControl
        control={form.control}
        name="password"
        label={t('newPassword')}
        onSubmitEditing={submit}
        {...newPasswordProps}
      />
      <FormError control={form.control} />
      <SharedDeviceChoice value={sharedDevice} onChange={setSharedDevice} />
      <Button label={t('welcome.submit')} busy={form.formState.isSubmitting} onPress={submit} />
    </SignInLayout>
  );
}
