import { READS_ABSENCES } from '@schooldesk/contract/away/rules';
import { useAllows } from '@/common/session/access';
import { mutationHook, useApiQuery } from '@/sync';

export const useAbsences = () => useApiQuery('GET /absences', { save: true, enabled: useAllows(READS_ABSENCES) });
export const useCovers = (id: string) => useApiQuery('GET /users/:id/covers', { params: { id } });

export const useSetAway = mutationHook('PUT /users/:id/away');
export const useSetBack = mutationHook('DELETE /users/:id/away');
