import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { delay } from 'es-toolkit';
import { useEffect } from 'react';
import { useOnline } from '@/common/api/connection';
import { useApiQuery } from '@/sync';
import { useSync } from '@/sync/context';
import { queryKeyOf } from '@/sync/reading/keys';

const TICKETS_AHEAD = 100;
/** What the user is looking at loads first. */
const HEAD_START_MS = 1000;

const keyOf = ({ id }: { id: string }) => queryKeyOf('tickets', { endpoint: 'GET /tickets/:id', params: { id } });

/**
 * Keeps the user's open tickets on the device with their threads, whether or not they have been opened. A note leaves
 * a ticket's version as it was, so it arrives with the next review of saved data.
 */
export function FetchAhead() {
  const { reader } = useSync();
  const online = useOnline();
  const mine = useApiQuery('GET /tickets', { topic: 'tickets', query: { view: 'mine', limit: TICKETS_AHEAD } });
  const tickets = mine.data?.items;

  useEffect(() => {
    if (!tickets || !online) return;
    reader.saved.prefer(tickets.map(keyOf));
    let wanted = true;
    const fetchAll = async () => {
      await delay(HEAD_START_MS);
      for (const ticket of tickets) {
        if (!wanted) return;
        const held = (await reader.saved.read(keyOf(ticket)))?.data as TicketDetail | undefined;
        if (held?.version !== ticket.version) await reader.prefetch(keyOf(ticket), { save: true, force: true });
      }
    };
    void fetchAll();
    return () => {
      wanted = false;
    };
  }, [tickets, online, reader]);

  return null;
}
