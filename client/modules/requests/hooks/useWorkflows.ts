import { useTeams } from '@/modules/users/services/api';
import { useWorkflowList, useWorkflowQueues } from '../services/api';

/** The workflows, with the teams and queues that they can name, as one query. */
export function useWorkflows() {
  const workflows = useWorkflowList();
  const teams = useTeams();
  const queues = useWorkflowQueues();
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
