import { delay } from 'es-toolkit';
import { useEffect } from 'react';
import { useOnline } from '@/common/api/connection';
import { useApiQuery, usePrefetch } from '@/sync';

const TICKETS_AHEAD = 100;
/** What the user is looking at loads first. */
const HEAD_START_MS = 1000;

/** Keeps the user's open tickets on the device with their threads, whether or not they have been opened. */
export function FetchAhead() {
  const prefetch = usePrefetch();
  const online = useOnline();

  const tickets = useApiQuery('GET /tickets', { topic: 'tickets', query: { view: 'mine', limit: TICKETS_AHEAD } }).data
    ?.items;

  useEffect(() => {
    if (!tickets || !online) return;
    let wanted = true;
    const fetchAll = async () => {
      await delay(HEAD_START_MS);
      for (const { id, version, updatedAt } of tickets) {
        if (!wanted) return;
        await prefetch('GET /tickets/:id', {
          topic: 'tickets',
          params: { id },
          save: true,
          isCurrent: (held) => held.version === version && held.updatedAt === updatedAt,
        });
      }
    };
    void fetchAll();
    return () => {
      wanted = false;
    };
  }, [tickets, online, prefetch]);

  return null;
}
