import type { ManagedUser } from '@schooldesk/contract/users/schemas';
import { confirm, toast } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useTranslation } from '@/i18n';
import { userStrings } from '@/i18n/en/users';
import { useLinkSsoUser } from '@/modules/sso/services/api';
import { useEndUserSessions, useLiftLockout, useRemoveUserAuthenticator, useUpdateUser } from '../services/api';

export type AccountAction = 'unlock' | 'unlink' | 'resetAuthenticator' | 'signOut' | 'deactivate' | 'reactivate';

/** Each action asks first, and says how it went. */
export function useAccountActions({ id, name, email }: ManagedUser): (action: AccountAction) => Promise<void> {
  const { t } = useTranslation(userStrings);
  const params = { id };
  const edit = useUpdateUser();
  const removeAuthenticator = useRemoveUserAuthenticator();
  const endSessions = useEndUserSessions();
  const liftLockout = useLiftLockout();
  const link = useLinkSsoUser();
  const calls: Record<AccountAction, () => Promise<unknown>> = {
    unlock: () => liftLockout.mutateAsync({ params }),
    unlink: () => link.mutateAsync({ body: { email, subject: '' } }),
    resetAuthenticator: () => removeAuthenticator.mutateAsync({ params }),
    signOut: () => endSessions.mutateAsync({ params }),
    deactivate: () => edit.mutateAsync({ params, body: { active: false } }),
    reactivate: () => edit.mutateAsync({ params, body: { active: true } }),
  };
  return async (action) => {
    const question = {
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.action`),
    };
    if (!(await confirm({ ...question, danger: !['reactivate', 'unlock'].includes(action) }))) return;
    await calls[action]().then(
      () => toast.success(t(`${action}.done`)),
      (error: unknown) => toast.error(errorMessage(error)),
    );
  };
}
