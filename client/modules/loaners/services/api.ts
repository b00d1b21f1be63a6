import { mutationHook, useApiQuery } from '@/sync';

export const useSpares = (id: string) => useApiQuery('GET /tickets/:id/spares', { params: { id } });
export const useLendSpare = mutationHook('POST /tickets/:id/loaner');
