import type { Workspace } from '@schooldesk/contract/workspaces/schemas';
import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { fetchWorkspace } from '@/modules/workspaces/services/config';
import { type Credentials, signInWithPassword } from '../services/signIn';
import { useAttempt } from './useAttempt';
import { useNextStep } from './useNextStep';
import { useSharedDevice } from './useSharedDevice';

/** The stored workspace draws the screen at once; the server's copy then says which ways in are open today. */
export function useSignIn(stored: Workspace) {
  const { address } = stored;
  const [fresh, setFresh] = useState<Workspace>();
  const [sharedDevice, setSharedDevice] = useSharedDevice();
  const { run, ...attempt } = useAttempt();
  const follow = useNextStep();

  useEffect(() => {
    const leaving = new AbortController();
    fetchWorkspace(address, leaving.signal).then(setFresh, noop);
    return () => leaving.abort();
  }, [address]);

  const signIn = (credentials: Credentials) =>
    run(async () => {
      const target = { address, sharedDevice };
      await follow(await signInWithPassword(target, credentials), target);
    });

  return { workspace: fresh ?? stored, sharedDevice, setSharedDevice, signIn, ...attempt };
}
