import { LOOKUP_LIMITS } from '@schooldesk/contract/lookup/rules';
import { READS_ASSETS } from '@schooldesk/contract/assets/rules';
import { visibleKinds } from '@schooldesk/contract/people/rules';
import type { Person } from '@schooldesk/contract/people/schemas';
import { allows } from '@schooldesk/contract/permissions';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useOnline } from '@/common/api/connection';
import { OfflineError } from '@/common/api/errors';
import { useAccount } from '@/common/session/access';
import { useAfterPause } from '@/common/useAfterPause';
import { useServerSearch } from '../services/api';
import type { AssetSummary } from '../services/savedRecords';
import { useSavedRecords } from './useSavedRecords';

export type Matches = { assets: AssetSummary[]; people: Person[] };

/** Short enough not to be noticed, and long enough for a scanner to finish typing. */
const PAUSE_MS = 80;

export function useViewer() {
  const { user, workspace } = useAccount();
  return { enabledModules: workspace.enabledModules, permissions: user.permissions };
}

/** Asks the server, or the device when there is no connection. Answers are never saved: they would add up to the roster. */
export function useLookup(typed: string, only?: 'assets' | 'people') {
  const wanted = typed.trim().slice(0, LOOKUP_LIMITS.query);
  const q = useAfterPause(wanted, PAUSE_MS);
  const viewer = useViewer();
  const online = useOnline();
  const remote = useServerSearch({ q, only }, online && q !== '');
  const offline = !online || remote.error instanceof OfflineError;

  const { data: saved, dataUpdatedAt } = useSavedRecords(offline);
  const withAssets = only !== 'people' && allows(viewer, READS_ASSETS);
  const kinds = only === 'assets' ? [] : visibleKinds(viewer);
  const local = useQuery({
    queryKey: [{ endpoint: 'saved lookup search', q, withAssets, kinds, dataUpdatedAt }],
    queryFn:
      saved && q
        ? async (): Promise<Matches> => ({
            assets: withAssets ? await saved.searchAssets(q) : [],
            people: (await saved.searchPeople(q)).filter(({ kind }) => kinds.includes(kind)),
          })
        : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const query = offline ? local : remote;
  const data: Matches | undefined = wanted && q ? query.data : undefined;
  return {
    data,
    error: query.error,
    fetchStatus: query.fetchStatus,
    refetch: query.refetch,
    /** While it is true, `data` may still answer an earlier text. */
    loading: wanted !== '' && !query.error && (!data || q !== wanted || query.isPlaceholderData),
    offline,
    partial: offline && withAssets && saved?.complete === false,
  };
}

export type Lookup = ReturnType<typeof useLookup>;
