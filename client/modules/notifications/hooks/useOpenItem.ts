import { useAppNavigation } from '@/common/navigation';
import { useOpenOperations } from '@/modules/operations/hooks/useOpenOperations';
import { BLANK_VIEW } from '@/modules/tickets/services/list/listView';
import { useMarkRead } from '../services/api';
import type { Notice } from '../services/push/types';

/** Goes at once to an item's record, or to a burst's queue. Offline that still opens, and the item stays unread. */
export function useOpenItem() {
  const navigation = useAppNavigation();
  const openOperations = useOpenOperations();
  const markRead = useMarkRead();
  return ({ id, kind, recordId, burst, read }: Notice & { read?: boolean }) => {
    if (!read) markRead.mutate({ body: { ids: burst?.ids ?? [id] } });
    if (burst) navigation.navigate('Tickets', { ...BLANK_VIEW, queueId: burst.queueId });
    else if (kind === 'alert') openOperations({ alert: recordId });
    else navigation.navigate(kind === 'ticket' ? 'Ticket' : 'Request', { id: recordId });
  };
}
