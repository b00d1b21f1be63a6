import { useEffect } from 'react';
import { usePrefetch } from '@/sync';
import { useQueueNames, useWorkedQueues } from '@/modules/queues/services/api';
import { readView } from '../../services/list/listView';
import { listOptions } from '../../services/api';

/** Keeps what My tickets and New ticket need on the device, so that both open offline without an earlier visit. */
export function ListsAhead() {
  const prefetch = usePrefetch();
  useWorkedQueues();
  useQueueNames();
  useEffect(() => {
    void prefetch('GET /tickets', { ...listOptions(readView({ view: 'mine' })), paged: true });
  }, [prefetch]);
  return null;
}
