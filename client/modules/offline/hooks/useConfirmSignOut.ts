import { confirm } from '@/common/components';
import { t } from '@/i18n/en/offline';
import { useUnsentCount } from '@/sync';

/** Says what becomes of unsent work before signing out or leaving the workspace. With none it resolves to true at once. */
export function useConfirmSignOut(): () => Promise<boolean> {
  const count = useUnsentCount();
  return async () =>
    count === 0 ||
    confirm({
      title: t('signOut.title', { count }),
      message: t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
    });
}
