import { mutationHook, useApiQuery } from '@/sync';

export const useServerTimer = (enabled: boolean) => useApiQuery('GET /timer', { topic: 'timer', save: true, enabled });

export const useCorrectTimeEntry = mutationHook('PATCH /tickets/:id/time-entries/:entryId', { topic: 'tickets' });
export const useDeleteTimeEntry = mutationHook('DELETE /tickets/:id/time-entries/:entryId', { topic: 'tickets' });
