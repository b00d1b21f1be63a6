import { mutationHook, useApiPages } from '@/sync';

export const useLicenses = () => useApiPages('GET /licenses', { topic: 'licenses', save: true });

export const useCreateLicense = mutationHook('POST /licenses', { topic: 'licenses' });
export const useUpdateLicense = mutationHook('PATCH /licenses/:id', { topic: 'licenses' });
export const useDeleteLicense = mutationHook('DELETE /licenses/:id', { topic: 'licenses' });
