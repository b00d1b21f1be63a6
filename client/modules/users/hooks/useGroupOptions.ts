import { useAllows } from '@/common/session/access';
import { useApiQuery } from '@/sync';

const asOptions = (groups: { id: string; name: string }[] = []) =>
  groups.map(({ id, name }) => ({ value: id, label: name }));

/** The teams and queues that a user can be put in. */
export function useGroupOptions() {
  const teams = useApiQuery('GET /teams', { topic: 'access' });
  const queues = useApiQuery('GET /all-queues', { topic: 'access', enabled: useAllows({ module: 'tickets' }) });
  return { teams: asOptions(teams.data?.items), queues: asOptions(queues.data?.items) };
}
