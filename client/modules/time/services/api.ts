import { mutationHook, useApiQuery } from '@/sync';

export const useServerTimer = (enabled: boolean) => useApiQuery('GET /timer', { save: true, enabled });

export const useCorrectTimeEntry = mutationHook('PATCH /tickets/:id/time-entries/:entryId');
export const useDeleteTimeEntry = mutationHook('DELETE /tickets/:id/time-entries/:entryId');
