import { USES_TICKETS, WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { useAllows } from '@/common/session/access';
import { mutationHook, useApiQuery } from '@/sync';

/** The queues that the user works, with who can be assigned in each. */
export function useWorkedQueues() {
  const enabled = useAllows(WORKS_TICKETS);
  return useApiQuery('GET /queues', { query: { limit: 100 }, save: true, enabled });
}

/** Every queue that a ticket can be sent to. */
export function useQueueNames() {
  return useApiQuery('GET /queue-names', { save: true, enabled: useAllows(USES_TICKETS) });
}

export const useAllQueues = () => useApiQuery('GET /all-queues', { enabled: useAllows({ module: 'tickets' }) });

export const useCreateQueue = mutationHook('POST /queues');
export const useUpdateQueue = mutationHook('PATCH /queues/:id');
export const useRetireQueue = mutationHook('DELETE /queues/:id');
