import { parseWorkspaceAddress } from '@schooldesk/contract/workspaces/address';
import type { WorkspaceHints } from '@schooldesk/contract/workspaces/schemas';
import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { hasStatus, OfflineError } from '@/common/api/errors';
import { errorMessage } from '@/common/errors';
import { useAppNavigation } from '@/common/navigation';
import { chooseWorkspace } from '@/common/session/store';
import { workspaceStrings } from '@/i18n/en/workspaces';
import { useAttempt } from '@/modules/auth/hooks/useAttempt';
import { fetchHints, fetchWorkspace, ownHost } from '../services/config';
import { forgetWorkspace, readRecentWorkspaces, rememberWorkspace, type RecentWorkspace } from '../services/recent';

class InvalidAddress extends Error {}

/**
 * A phone app with no server configured calls the typed address over HTTPS. If a web page answers, the address is not a
 * workspace.
 */
const isOtherSite = ({ foreignStatus }: OfflineError) =>
  !ownHost() && foreignStatus !== undefined && foreignStatus < 500;

function explain(error: unknown): string {
  if (error instanceof InvalidAddress) return workspaceStrings.t('invalid');
  if (error instanceof OfflineError) return workspaceStrings.t(isOtherSite(error) ? 'notFound' : 'unreachable');
  return hasStatus(error, 404) ? workspaceStrings.t('notFound') : errorMessage(error);
}

export function useWorkspaceEntry() {
  const navigation = useAppNavigation();
  const { run, busy, error, clearError } = useAttempt();
  const [typed, setTyped] = useState('');
  const [hints, setHints] = useState<WorkspaceHints>();
  const [recent, setRecent] = useState<RecentWorkspace[]>([]);
  const showRecent = () => readRecentWorkspaces().then(setRecent, noop);

  // Hints are optional, so a failure to load them is ignored.
  useEffect(() => {
    const leaving = new AbortController();
    readRecentWorkspaces().then(setRecent, noop);
    fetchHints(leaving.signal).then((found) => {
      setHints(found);
      if (found?.hostIsWorkspace) setTyped((already) => already || found.host);
    }, noop);
    return () => leaving.abort();
  }, []);

  const open = (text: string) =>
    run(async () => {
      setTyped(text);
      const address = parseWorkspaceAddress(text);
      if (!address) throw new InvalidAddress();
      const workspace = await fetchWorkspace(address);
      await chooseWorkspace(workspace);
      await rememberWorkspace(workspace);
      navigation.navigate('SignIn');
    });

  return {
    typed,
    type(text: string) {
      setTyped(text);
      clearError();
    },
    open,
    busy,
    error: error ? explain(error) : undefined,
    hints,
    recent: recent.filter(({ address }) => address !== hints?.demo?.address),
    forget: (address: string) => forgetWorkspace(address).then(showRecent),
  };
}
