import { READS_PEOPLE } from '@schooldesk/contract/people/rules';
import { useAllows } from '@/common/session/access';
import { mutationHook, useApiQuery } from '@/sync';

/** Fetching a student counts as opening their record, so no update renews the saved copy behind the user's back. */
export function usePerson(id: string | null | undefined) {
  const enabled = useAllows(READS_PEOPLE) && Boolean(id);
  return useApiQuery('GET /people/:id', { params: { id: id ?? '' }, save: true, staleTime: 0, enabled });
}

export const useCreatePerson = mutationHook('POST /people');
export const useUpdatePerson = mutationHook('PATCH /people/:id');
export const useJoinToAccount = mutationHook('PUT /people/:id/account');
