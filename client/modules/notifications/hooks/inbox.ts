import { READS_NOTIFICATIONS } from '@schooldesk/contract/notifications/rules';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useOpenOperations } from '@/modules/operations/hooks/useOpenOperations';
import { useApiMutation, useApiPages, useApiQuery } from '@/sync';
import type { Notice } from '../push/types';

/** A change to a ticket or a request can put its items out of sight. */
const source = { topic: ['notifications', 'tickets', 'requests'], save: true } as const;

export const useInbox = () => useApiPages('GET /notifications', source);

export function useUnreadCount(): number | undefined {
  return useApiQuery('GET /notification-count', { ...source, enabled: useAllows(READS_NOTIFICATIONS) }).data?.unread;
}

/** Goes to an item's record at once. Offline the record still opens, and the item stays unread. */
export function useOpenItem() {
  const navigation = useAppNavigation();
  const openOperations = useOpenOperations();
  const markRead = useApiMutation('POST /notifications/:id/read', { topic: 'notifications' });
  return ({ id, kind, recordId, read }: Notice & { read?: boolean }) => {
    if (!read) markRead.mutate({ params: { id } });
    if (kind === 'alert') openOperations({ alert: recordId });
    else navigation.navigate(kind === 'ticket' ? 'Ticket' : 'Request', { id: recordId });
  };
}
