import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { loanerStrings } from '@/i18n/en/loaners';
import { ticketStrings } from '@/i18n/en/tickets';

// What the server would refuse is skipped, so that it doesn't end up among the unsent changes, holding up its ticket.

export function obstacleToChanging({ status, canWork }: Ticket): string | undefined {
  if (status === 'closed') return ticketStrings.t('bulk.skip.closed');
  return canWork ? undefined : ticketStrings.t('bulk.skip.notWorked');
}

/** Resolving these asks a question, so they are resolved one by one. */
export function needsOwnAnswer({ requestId, loanerId }: Ticket): string | undefined {
  if (loanerId) return loanerStrings.t('bulkSkip');
  return requestId ? ticketStrings.t('bulk.skip.request') : undefined;
}

export const obstacleToResolving = (ticket: Ticket) =>
  ticket.status === 'resolved' ? ticketStrings.t('bulk.skip.resolved') : needsOwnAnswer(ticket);
