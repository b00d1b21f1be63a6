import { debounce } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { usePrefetch } from '@/sync';

/** A pointer that only crosses a row stays on it for less than this. */
const LINGER_MS = 80;

/** Loads the ticket that the user is likely to open next. One without a number is not on the server yet. */
export function usePrefetchTicket() {
  const prefetch = usePrefetch();
  const fetchAhead = useMemo(
    () =>
      debounce((ticket?: { id: string; number: number }) => {
        if (ticket?.number)
          void prefetch('GET /tickets/:id', { topic: 'tickets', params: { id: ticket.id }, save: true });
      }, LINGER_MS),
    [prefetch],
  );
  useEffect(() => fetchAhead.cancel, [fetchAhead]);
  return fetchAhead;
}
