import { mutationHook, useApiPages, useApiQuery } from '@/sync';

export const useAssets = () => useApiPages('GET /assets', { topic: 'assets' });

export const useAssetRecord = (id: string | null | undefined, enabled: boolean) =>
  useApiQuery('GET /assets/:id', { topic: 'assets', params: { id: id ?? '' }, save: true, enabled });

export const useCreateAsset = mutationHook('POST /assets', { topic: 'assets' });
export const useUpdateAsset = mutationHook('PATCH /assets/:id', { topic: 'assets' });
export const useAssignAsset = mutationHook('POST /assets/:id/assign', { topic: 'assets' });
export const useReturnAsset = mutationHook('POST /assets/:id/return', { topic: 'assets' });
