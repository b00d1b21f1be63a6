import type { Ticket, TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { useDeferredValue, useMemo } from 'react';
import { useAccount } from '@/common/session/access';
import { useWorkedQueues } from '@/modules/queues/services/api';
import { usePending } from '@/sync';
import { overlayTicket, type Shown, TICKET_WRITES, unsentTicket } from '../services/overlay';

/** Rows with their pending writes laid over them. A row without any keeps its identity. */
export function useShownTickets(tickets: readonly Ticket[] | undefined): Shown<Ticket>[] | undefined {
  const { user } = useAccount();
  // The ticket that the user is looking at shows a change first, and its row a moment later.
  const pending = useDeferredValue(usePending(TICKET_WRITES));
  return useMemo(() => tickets?.map((ticket) => overlayTicket(ticket, pending, user)), [tickets, pending, user]);
}

/** The tickets that this device has made and lists may not hold yet, newest first and without later writes. */
export function useUnsentTickets(id?: string): TicketDetail[] {
  const { user } = useAccount();
  const creates = usePending('POST /tickets', id);
  const queues = useWorkedQueues().data?.items;
  return useMemo(() => {
    const works = (queueId?: string | null) => Boolean(queues?.some((queue) => queue.id === queueId));
    return creates.map((create) => unsentTicket(create, user, works(create.body.queueId))).reverse();
  }, [creates, queues, user]);
}

/** Whether the ticket exists only on this device so far. */
export const useIsUnsent = (id: string) => usePending('POST /tickets', id).some(({ state }) => state === 'waiting');
