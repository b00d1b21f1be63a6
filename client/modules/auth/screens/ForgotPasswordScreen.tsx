import { forgotInput } from '@schooldesk/contract/auth/inputs';
import type { Workspace } from '@schooldesk/contract/workspaces/schemas';
import { useState } from 'react';
import { Button, Text } from '@/common/components';
import { FormError, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useAppNavigation } from '@/common/navigation';
import { useSession } from '@/common/session/store';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { authStartupStrings } from '@/i18n/en/auth.startup';
import { DemoMailBanner } from '@/modules/mail/components/DemoMailBanner';
import { DeadEnd } from '../components/LinkGate';
import { SignInLayout } from '../components/SignInLayout';
import { useFreshWorkspace } from '../hooks/useFreshWorkspace';
import { askForPasswordLink } from '../services/links';

const emailForm = forgotInput.pick({ email: true });

export function ForgotPasswordScreen() {
  const { t } = useTranslation(authStartupStrings);
  const workspace = useSession((session) => session.workspace);
  return workspace ? (
    <ForgotPassword stored={workspace} />
  ) : (
    <DeadEnd title={t('forgotTitle')} lead={t('forgotHelp')} />
  );
}

function ForgotPassword({ stored }: { stored: Workspace }) {
  const { t } = useTranslation(authStrings);
  const { t: signIn } = useTranslation(authStartupStrings);
  const navigation = useAppNavigation();
  const workspace = useFreshWorkspace(stored);
  const [askedFor, setAskedFor] = useState<string>();
  const form = useSchemaForm(emailForm, { email: '' });
  const submit = submitWith(form, async ({ email }) => {
    await askForPasswordLink(workspace.address, email);
    setAskedFor(email);
  });
  const help = workspace.signInHelp ?? signIn('forgotHelp');
  const back = () => navigation.popToTop();

  if (workspace !== stored && !(workspace.sendsMail && workspace.localSignIn)) {
    return <DeadEnd title={signIn('forgotTitle')} lead={help} />;
  }
  if (askedFor) {
    return (
      <SignInLayout title={t('forgot.sent')} lead={t('forgot.sentLead', { email: askedFor })}>
        <DemoMailBanner path={workspace.demoMailPath} />
        <Text selectable variant="bodySmall" color="secondary">{`${t('forgot.noMail')} ${help}`}</Text>
        <Button label={t('goToSignIn')} onPress={back} />
        <Button variant="text" label={t('forgot.again')} onPress={() => setAskedFor(undefined)} />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout title={signIn('forgotTitle')} lead={t('forgot.lead')} testID="forgot-password">
      <TextControl
        autoFocus
        control={form.control}
        name="email"
        label={signIn('email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button label={t('forgot.submit')} busy={form.formState.isSubmitting} onPress={submit} />
      <Button variant="text" label={t('goToSignIn')} onPress={back} />
      {workspace.signInHelp && (
        <Text selectable variant="bodySmall" color="secondary">
          {workspace.signInHelp}
        </Text>
      )}
    </SignInLayout>
  );
}
