import type { Enrolment } from '@schooldesk/contract/auth/schemas';
import { useState } from 'react';
import { toast } from '@/common/components';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { beginEnrolment, confirmEnrolment, removeAuthenticator, replaceRecoveryCodes } from '../services/security';

export type AuthenticatorTask = 'enrol' | 'replaceCodes' | 'remove';

export function useAuthenticatorTask(task: AuthenticatorTask, onRemoved: () => void) {
  const { t } = useTranslation(authStrings);
  const [enrolment, setEnrolment] = useState<Enrolment>();
  const [codes, setCodes] = useState<string[]>();
  const [awaitingCodes, setAwaitingCodes] = useState(false);

  async function showCodes(answer: Promise<{ recoveryCodes: string[] }>) {
    setAwaitingCodes(true);
    try {
      setCodes((await answer).recoveryCodes);
    } finally {
      setAwaitingCodes(false);
    }
  }

  async function begin(password: string) {
    if (task === 'enrol') setEnrolment(await beginEnrolment(password));
    else if (task === 'replaceCodes') await showCodes(replaceRecoveryCodes(password));
    else {
      await removeAuthenticator(password);
      toast.success(t('security.removed'));
      onRemoved();
    }
  }

  const confirmCode = (code: string) => showCodes(confirmEnrolment(code));

  return { enrolment, codes, awaitingCodes, begin, confirmCode };
}
