import { mutationHook, useApiPages } from '@/sync';

export const useLicenses = () => useApiPages('GET /licenses', { save: true });

export const useCreateLicense = mutationHook('POST /licenses');
export const useUpdateLicense = mutationHook('PATCH /licenses/:id');
export const useDeleteLicense = mutationHook('DELETE /licenses/:id');
