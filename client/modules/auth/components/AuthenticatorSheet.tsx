import { Sheet, Text } from '@/common/components';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { type AuthenticatorTask, useAuthenticatorTask } from '../hooks/useAuthenticatorTask';
import { CodeForm } from './CodeForm';
import { EnrolmentKey } from './EnrolmentKey';
import { PasswordCheck } from './PasswordCheck';
import { confirmLeavingCodes, RecoveryCodes } from './RecoveryCodes';

const TITLES: Record<AuthenticatorTask, string> = {
  enrol: authStrings.t('enrol.title'),
  replaceCodes: authStrings.t('security.recoveryCodes'),
  remove: authStrings.t('security.remove'),
};

/** Every task starts with the password. Setting up then asks for a first code, and ends with recovery codes. */
export function AuthenticatorSheet({ task, onClose }: { task: AuthenticatorTask; onClose: () => void }) {
  const { t } = useTranslation(authStrings);
  const { enrolment, codes, awaitingCodes, begin, confirmCode } = useAuthenticatorTask(task, onClose);
  const leave = async () => {
    // The codes are shown only once, so the sheet stays for them.
    if (awaitingCodes) return;
    if (!codes || (await confirmLeavingCodes())) onClose();
  };

  return (
    <Sheet title={codes ? t('recovery.title') : TITLES[task]} onClose={() => void leave()}>
      {codes ? (
        <RecoveryCodes codes={codes} onSaved={onClose} />
      ) : enrolment ? (
        <>
          <EnrolmentKey enrolment={enrolment} />
          <CodeForm onSubmit={confirmCode} />
        </>
      ) : (
        <>
          <Text color="secondary">{t('security.confirmLead')}</Text>
          <PasswordCheck onSubmit={({ password }) => begin(password)} />
        </>
      )}
    </Sheet>
  );
}
