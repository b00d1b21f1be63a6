import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { useAllows } from '@/common/session/access';
import { useTicketCounts } from '../../services/api';

export const DISPATCHES_TICKETS = { permission: 'tickets.workAll' } as const;

/** The active tickets of the queues that the user works, or else those that they reported. */
export function useTicketBadge(): number | undefined {
  const works = useAllows(WORKS_TICKETS);
  const counts = useTicketCounts().data;
  return works ? counts?.queues.reduce((sum, { count }) => sum + count, 0) : counts?.views.asked;
}
