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

  async function begin(password: string) {
    if (task === 'enrol') setEnrolment(await beginEnrolment(password));
    else if (task === 'replaceCodes') setCodes((await replaceRecoveryCodes(password)).recoveryCodes);
    else {
      await removeAuthenticator(password);
      toast.success(t('security.removed'));
      onRemoved();
    }
  }

  const confirmCode = async (code: string) => setCodes((await confirmEnrolment(code)).recoveryCodes);

  return { enrolment, codes, begin, confirmCode };
}
