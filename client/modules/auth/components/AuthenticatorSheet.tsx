import { passwordCheckInput } from '@schooldesk/contract/auth/inputs';
import { View } from 'react-native';
import { Button, Sheet, Text } from '@/common/components';
import { FormError, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { type AuthenticatorTask, useAuthenticatorTask } from '../hooks/useAuthenticatorTask';
import { CodeForm } from './CodeForm';
import { EnrolmentKey } from './EnrolmentKey';
import { RecoveryCodes } from './RecoveryCodes';

const TITLES: Record<AuthenticatorTask, string> = {
  enrol: authStrings.t('enrol.title'),
  replaceCodes: authStrings.t('security.recoveryCodes'),
  remove: authStrings.t('security.remove'),
};

/** Every task starts with the password. Setting up then asks for a first code, and ends with recovery codes. */
export function AuthenticatorSheet({ task, onClose }: { task: AuthenticatorTask; onClose: () => void }) {
  const { t } = useTranslation(authStrings);
  const { enrolment, codes, begin, confirmCode } = useAuthenticatorTask(task, onClose);

  return (
    <Sheet title={codes ? t('recovery.title') : TITLES[task]} onClose={onClose}>
      {codes ? (
        <RecoveryCodes codes={codes} onSaved={onClose} />
      ) : enrolment ? (
        <>
          <EnrolmentKey enrolment={enrolment} />
          <CodeForm onSubmit={confirmCode} />
        </>
      ) : (
        <PasswordCheck onSubmit={begin} />
      )}
    </Sheet>
  );
}

function PasswordCheck({ onSubmit }: { onSubmit: (password: string) => Promise<void> }) {
  const { t } = useTranslation(authStrings);
  const form = useSchemaForm(passwordCheckInput, { password: '' });
  const submit = submitWith(form, ({ password }) => onSubmit(password));
  return (
    <>
      <Text color="secondary">{t('security.confirmLead')}</Text>
      <View role="form">
        <TextControl
          secure
          autoFocus
          control={form.control}
          name="password"
          label={t('security.currentPassword')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </View>
      <FormError control={form.control} />
      <Button label={t('security.continue')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
