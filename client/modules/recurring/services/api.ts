import { mutationHook, useApiPages } from '@/sync';

export const useRecurringTickets = () => useApiPages('GET /recurring-tickets', { save: true });

export const useCreateRecurring = mutationHook('POST /recurring-tickets');
export const useUpdateRecurring = mutationHook('PATCH /recurring-tickets/:id');
export const useDeleteRecurring = mutationHook('DELETE /recurring-tickets/:id');
