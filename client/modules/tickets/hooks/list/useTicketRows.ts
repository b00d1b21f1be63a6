import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { useMemo } from 'react';
import { useAllows } from '@/common/session/access';
import { useTicketsInView } from '../../services/api';
import { wouldList, type ListView } from '../../services/list/listView';
import { useShownTickets, useUnsentTickets } from '../useShownTickets';

/** The view's tickets with unsent changes laid over them, under any new ones that the server doesn't list yet. */
export function useTicketRows(view: ListView) {
  const works = useAllows(WORKS_TICKETS);
  const unsent = useUnsentTickets();
  const query = useTicketsInView(view);
  const { items } = query;
  const tickets = useMemo(() => {
    const missing = unsent.filter((made) => wouldList(view, made, works) && !items?.some(({ id }) => id === made.id));
    return missing.length > 0 ? [...missing, ...(items ?? [])] : items;
  }, [items, unsent, view, works]);
  return { query, rows: useShownTickets(tickets) };
}

export type TicketRows = ReturnType<typeof useTicketRows>;
