import { confirm } from '@/common/components';
import { useTranslation } from '@/i18n';
import { offlineStrings } from '@/i18n/en/offline';
import { OWN_START_DRAFT } from '@/modules/time/services/timers';
import { useUnsentCount } from '@/sync';
import { useSync } from '@/sync/context';

/** Says what becomes of unsent work before signing out or leaving the workspace. With none it resolves to true at once. */
export function useConfirmSignOut(): () => Promise<boolean> {
  const { t } = useTranslation(offlineStrings);
  const { drafts } = useSync();
  const count = useUnsentCount();
  const ask = (title: string, message: string) => confirm({ title, message, confirmLabel: t('signOut.confirm') });
  return async () => {
    if (count > 0) return ask(t('signOut.title', { count }), t('signOut.message'));
    const hasWritten = drafts.begun.some((name) => name !== OWN_START_DRAFT);
    return !hasWritten || ask(t('signOut.drafts'), t('signOut.draftsMessage'));
  };
}
