import type { LinkHolder } from '@schooldesk/contract/auth/schemas';
import { Banner, Button, TextField } from '@/common/components';
import { FormError, TextControl } from '@/common/forms';
import { useSession } from '@/common/session/store';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { authStartupStrings } from '@/i18n/en/auth.startup';
import { SignInLayout } from '../components/SignInLayout';
import { LinkGate } from '../components/LinkGate';
import { newPasswordProps } from '../components/newPasswordProps';
import { SharedDeviceChoice } from '../components/SharedDeviceChoice';
import { useWelcomeForm } from '../hooks/useWelcomeForm';
import { checkPasswordLink } from '../services/links';

/** Where an invitation or a password reset link leads. */
export function WelcomeScreen() {
  return (
    <LinkGate check={checkPasswordLink}>{(token, holder) => <WelcomeForm token={token} holder={holder} />}</LinkGate>
  );
}

function WelcomeForm({ token, holder }: { token: string; holder: LinkHolder }) {
  const { t } = useTranslation(authStrings);
  const { t: signIn } = useTranslation(authStartupStrings);
  const { purpose, name, email, workspace } = holder;
  const present = useSession((session) => session.user);
  const { form, submit, sharedDevice, setSharedDevice } = useWelcomeForm(token, workspace.address);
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
