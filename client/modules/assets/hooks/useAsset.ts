import { READS_ASSETS } from '@schooldesk/contract/assets/rules';
import { OfflineError } from '@/common/api/errors';
import { useAllows } from '@/common/session/access';
import { useSavedRecords } from '@/modules/lookup/hooks/useSavedRecords';
import type { AssetSummary } from '@/modules/lookup/services/savedRecords';
import { useAssetRecord } from '../services/api';

/** Offline, `summary` is also there for an asset that was never opened. Without an id or permission, nothing is fetched. */
export function useAsset(id: string | null | undefined) {
  const enabled = useAllows(READS_ASSETS) && Boolean(id);
  const query = useAssetRecord(id, enabled);
  const saved = useSavedRecords(query.error instanceof OfflineError).data;
  const summary: AssetSummary | undefined = query.data ?? saved?.asset(id ?? '');
  return { ...query, summary };
}
