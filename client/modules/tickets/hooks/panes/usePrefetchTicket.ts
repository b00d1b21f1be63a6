import { debounce } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useFetchTicketAhead } from '../../services/api';
import type { RowStore } from '../../services/list/rowState';

/** A pointer that only crosses a row stays on it for less than this. */
const LINGER_MS = 80;

/** Loads the ticket that the user is likely to open next. One without a number is not on the server yet. */
export function usePrefetchTicket(store: RowStore) {
  const prefetch = useFetchTicketAhead();
  const fetchAhead = useMemo(
    () =>
      debounce((ticket?: { id: string; number: number }) => {
        if (!ticket?.number) return;
        const { id } = ticket;
        void prefetch(id).then(() => store.setState({ likelyId: id }));
      }, LINGER_MS),
    [prefetch, store],
  );
  useEffect(() => fetchAhead.cancel, [fetchAhead]);
  return fetchAhead;
}
