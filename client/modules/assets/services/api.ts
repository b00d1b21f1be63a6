import { mutationHook, useApiPages, useApiQuery } from '@/sync';

export const useAssets = () => useApiPages('GET /assets');

export const useAssetRecord = (id: string | null | undefined, enabled: boolean) =>
  useApiQuery('GET /assets/:id', { params: { id: id ?? '' }, save: true, enabled });

export const useCreateAsset = mutationHook('POST /assets');
export const useUpdateAsset = mutationHook('PATCH /assets/:id');
export const useAssignAsset = mutationHook('POST /assets/:id/assign');
export const useReturnAsset = mutationHook('POST /assets/:id/return');
