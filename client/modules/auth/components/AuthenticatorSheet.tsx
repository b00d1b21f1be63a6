import { passwordCheckInput } from '@schooldesk/contract/auth/inputs';
import type { Enrolment } from '@schooldesk/contract/auth/schemas';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Sheet, Text, toast } from '@/common/components';
import { FormError, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { beginEnrolment, confirmEnrolment, removeAuthenticator, replaceRecoveryCodes } from '../services/security';
import { CodeForm } from './CodeForm';
import { EnrolmentKey } from './EnrolmentKey';
import { RecoveryCodes } from './RecoveryCodes';

export type AuthenticatorTask = 'enrol' | 'replaceCodes' | 'remove';

const TITLES: Record<AuthenticatorTask, string> = {
  enrol: authStrings.t('enrol.title'),
  replaceCodes: authStrings.t('security.recoveryCodes'),
  remove: authStrings.t('security.remove'),
};

/** Every task starts with the password. Setting up then asks for a first code, and ends with recovery codes. */
export function AuthenticatorSheet({ task, onClose }: { task: AuthenticatorTask; onClose: () => void }) {
  const { t } = useTranslation(authStrings);
  const [enrolment, setEnrolment] = useState<Enrolment>();
  const [codes, setCodes] = useState<string[]>();

  async function begin(password: string) {
    if (task === 'enrol') setEnrolment(await beginEnrolment(password));
    else if (task === 'replaceCodes') setCodes((await replaceRecoveryCodes(password)).recoveryCodes);
    else {
      await removeAuthenticator(password);
      toast.success(t('security.removed'));
      onClose();
    }
  }

  return (
    <Sheet title={codes ? t('recovery.title') : TITLES[task]} onClose={onClose}>
      {codes ? (
        <RecoveryCodes codes={codes} onSaved={onClose} />
      ) : enrolment ? (
        <>
          <EnrolmentKey enrolment={enrolment} />
          <CodeForm onSubmit={async (code) => setCodes((await confirmEnrolment(code)).recoveryCodes)} />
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
