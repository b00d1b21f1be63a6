import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { t } from '@/i18n/en/tickets';

// What the server would refuse is skipped, so that it doesn't end up among the unsent changes, holding up its ticket.

export function obstacleToChanging({ status, canWork }: Ticket): string | undefined {
  if (status === 'closed') return t('bulk.skip.closed');
  return canWork ? undefined : t('bulk.skip.notWorked');
}

export function obstacleToResolving({ status, requestId }: Ticket): string | undefined {
  if (status === 'resolved') return t('bulk.skip.resolved');
  return requestId ? t('bulk.skip.request') : undefined;
}
