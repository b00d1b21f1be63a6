import type { Workspace } from '@schooldesk/contract/workspaces/schemas';
import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { fetchWorkspace } from '@/modules/workspaces/services/config';

/** The stored workspace draws the screen at once; the server's copy then says which ways in are open today. */
export function useFreshWorkspace(stored: Workspace): Workspace {
  const { address } = stored;
  const [fresh, setFresh] = useState<Workspace>();
  useEffect(() => {
    const leaving = new AbortController();
    fetchWorkspace(address, leaving.signal).then(setFresh, noop);
    return () => leaving.abort();
  }, [address]);
  return fresh ?? stored;
}
