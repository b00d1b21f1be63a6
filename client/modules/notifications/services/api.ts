import { READS_NOTIFICATIONS } from '@schooldesk/contract/notifications/rules';
import { useAllows } from '@/common/session/access';
import { mutationHook, useApiPages, useApiQuery } from '@/sync';

export const useInbox = () => useApiPages('GET /notifications', { save: true, query: { fold: 'true' } });

/** Always fetched afresh: an answer left from the last time that push was on would make all since then look new. */
export const useLatestItems = () =>
  useApiQuery('GET /notifications', { query: { limit: 20, fold: 'true' }, staleTime: 0 });

export function useUnreadCount(): number | undefined {
  return useApiQuery('GET /notification-count', { save: true, enabled: useAllows(READS_NOTIFICATIONS) }).data?.unread;
}

export const useMarkRead = mutationHook('POST /notifications/read');
