import { useAllQueues } from '@/modules/queues/services/api';
import { useTeams } from '../services/api';

const asOptions = (groups: { id: string; name: string }[] = []) =>
  groups.map(({ id, name }) => ({ value: id, label: name }));

/** The teams and queues that a user can be put in. */
export function useGroupOptions() {
  const teams = useTeams();
  const queues = useAllQueues();
  return { teams: asOptions(teams.data?.items), queues: asOptions(queues.data?.items) };
}
