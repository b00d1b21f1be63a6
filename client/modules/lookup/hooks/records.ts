import { READS_ASSETS, READS_PEOPLE } from '@schooldesk/contract/lookup/rules';
import { OfflineError } from '@/common/api/errors';
import { useAllows } from '@/common/session/access';
import { useApiQuery } from '@/sync';
import type { AssetSummary } from '../services/savedRecords';
import { useSavedRecords } from './useSavedRecords';

/** Offline, `summary` is also there for an asset that was never opened. Without an id or permission, nothing is fetched. */
export function useAsset(id: string | null | undefined) {
  const enabled = useAllows(READS_ASSETS) && Boolean(id);
  const query = useApiQuery('GET /assets/:id', { topic: 'assets', params: { id: id ?? '' }, save: true, enabled });
  const saved = useSavedRecords(query.error instanceof OfflineError).data;
  const summary: AssetSummary | undefined = query.data ?? saved?.asset(id ?? '');
  return { ...query, summary };
}

/** Fetching a student counts as opening their record, so no topic renews the saved copy behind the user's back. */
export function usePerson(id: string | null | undefined) {
  const enabled = useAllows(READS_PEOPLE) && Boolean(id);
  return useApiQuery('GET /people/:id', { topic: [], params: { id: id ?? '' }, save: true, staleTime: 0, enabled });
}
