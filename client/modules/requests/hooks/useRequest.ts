import { useApiQuery, usePrefetch } from '@/sync';
import { REQUEST_TOPICS } from './lists';
import { type ShownDetail, useUnsentRequests } from './unsent';

// A request also shows its ticket's assignee and a leaver's devices.
const sourceOf = (id: string) => ({
  topic: [...REQUEST_TOPICS, 'tickets', 'assets'] as const,
  params: { id },
  save: true,
});

/** A request from the server, or from the outbox until the server has it. */
export function useRequest(id: string) {
  const [local] = useUnsentRequests(id);
  const query = useApiQuery('GET /requests/:id', { ...sourceOf(id), enabled: !local?.unsent });
  const data: ShownDetail | undefined = query.data ?? local;
  return { data, error: query.error, fetchStatus: query.fetchStatus, refetch: query.refetch };
}

export function usePrefetchRequest() {
  const prefetch = usePrefetch();
  return (id: string) => prefetch('GET /requests/:id', sourceOf(id));
}
