import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { useMemo } from 'react';
import { useAllows } from '@/common/session/access';
import { useTicketCounts, useTicketsInView } from '../../services/api';
import { wouldList, type ListView } from '../../services/list/listView';
import { inOrder } from '../../services/list/rowState';
import { useShownTickets, useUnsentTickets } from '../useShownTickets';

/** The view's tickets with unsent changes laid over them, under any new ones that the server doesn't list yet. */
export function useTicketRows(view: ListView, order?: readonly string[]) {
  const works = useAllows(WORKS_TICKETS);
  const unsent = useUnsentTickets();
  const query = useTicketsInView(view);
  const { items } = query;
  const tickets = useMemo(() => {
    const missing = unsent.filter((made) => wouldList(view, made, works) && !items?.some(({ id }) => id === made.id));
    const listed = missing.length > 0 ? [...missing, ...(items ?? [])] : items;
    return listed && order ? inOrder(listed, order) : listed;
  }, [items, unsent, view, works, order]);
  const rows = useShownTickets(tickets);
  // Going by the user's queues first spares the table a column that comes and goes as pages load.
  const worksSeveral = (useTicketCounts().data?.queues.length ?? 0) > 1;
  const mixesQueues =
    (worksSeveral && !view.queueId) ||
    Boolean(rows?.some(({ queueId }) => queueId && queueId !== rows.at(-1)?.queueId));
  return { query, rows, mixesQueues };
}

export type TicketRows = Pick<ReturnType<typeof useTicketRows>, 'query' | 'rows'>;
