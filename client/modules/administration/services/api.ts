import { mutationHook, useApiQuery } from '@/sync';

export const useSaveWorkspace = mutationHook('PUT /workspace');

export const useUserLimits = () => useApiQuery('GET /user-limits');
export const useSaveUserLimits = mutationHook('PATCH /user-limits');
