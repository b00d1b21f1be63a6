import type { HOLDER_GROUPS } from '@schooldesk/contract/assets/rules';
import { mutationHook, useApiPages, useApiQuery } from '@/sync';

/** As it stands in Lookup's address. */
export type AssetFilter = {
  status?: string;
  schoolId?: string;
  onLoan?: string;
  heldBy?: (typeof HOLDER_GROUPS)[number];
};

export const useAssets = (query: AssetFilter) => useApiPages('GET /assets', { query });

const CUSTODY_PAGE = 10;

/** It is not saved, since it names whoever held the asset. */
export const useCustody = (of: 'assets' | 'people', id: string) =>
  useApiPages(`GET /${of}/:id/custody`, { params: { id }, query: { limit: CUSTODY_PAGE } });

export const useAssetRecord = (id: string | null | undefined, enabled: boolean) =>
  useApiQuery('GET /assets/:id', { params: { id: id ?? '' }, save: true, enabled });

export const useCreateAsset = mutationHook('POST /assets');
export const useUpdateAsset = mutationHook('PATCH /assets/:id');
export const useAssignAsset = mutationHook('POST /assets/:id/assign');
export const useReturnAsset = mutationHook('POST /assets/:id/return');
