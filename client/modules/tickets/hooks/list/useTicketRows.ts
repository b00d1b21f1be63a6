import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { useMemo } from 'react';
import { useAllows } from '@/common/session/access';
import { useApiPages } from '@/sync';
import { useShownTickets, useUnsentTickets } from '../useShownTickets';
import { hasSource, queryOf, wouldList, type ListView } from '../../services/list/listView';

export const listOptions = (view: ListView) => ({ topic: 'tickets', query: queryOf(view), save: !view.q }) as const;

/** The view's tickets with unsent changes laid over them, under any new ones that the server doesn't list yet. */
export function useTicketRows(view: ListView) {
  const works = useAllows(WORKS_TICKETS);
  const unsent = useUnsentTickets();
  const query = useApiPages('GET /tickets', {
    ...listOptions(view),
    enabled: hasSource(view),
    keepPrevious: Boolean(view.q),
  });
  const { items } = query;
  const tickets = useMemo(() => {
    const missing = unsent.filter((made) => wouldList(view, made, works) && !items?.some(({ id }) => id === made.id));
    return missing.length > 0 ? [...missing, ...(items ?? [])] : items;
  }, [items, unsent, view, works]);
  return { query, rows: useShownTickets(tickets) };
}

export type TicketRows = ReturnType<typeof useTicketRows>;
