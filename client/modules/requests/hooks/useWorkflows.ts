import { PAGE_SIZE } from '@schooldesk/contract/api';
import { useApiQuery } from '@/sync';

/** The workflows, with the teams and queues that they can name, as one query. */
export function useWorkflows() {
  const workflows = useApiQuery('GET /request-workflows', { topic: ['settings', 'access'] });
  const teams = useApiQuery('GET /teams', { topic: 'access' });
  const queues = useApiQuery('GET /queues', { topic: 'access', query: { limit: PAGE_SIZE.max } });
  const all = [workflows, teams, queues];
  return {
    data: workflows.data &&
      teams.data &&
      queues.data && { workflows: workflows.data.items, teams: teams.data.items, queues: queues.data.items },
    error: all.find(({ error }) => error)?.error,
    fetchStatus: workflows.fetchStatus,
    refetch: () => Promise.all(all.map((query) => query.refetch())),
  };
}
