import type { Workspace } from '@schooldesk/contract/workspaces/schemas';
import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { api } from '@/common/api/client';
import { fetchWorkspace } from '@/modules/workspaces/services/config';
import { signInOptions } from '../services/signIn';
import { useAttempt } from './useAttempt';
import { useNextStep } from './useNextStep';
import { useSharedDevice } from './useSharedDevice';

export type Credentials = { email: string; password: string };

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

  const signIn = ({ email, password }: Credentials) =>
    run(async () => {
      const target = { address, sharedDevice };
      const body = { address, email, password, ...(await signInOptions(target)) };
      await follow(await api('POST /auth/login', { address, body, quiet: true }), target);
    });

  return { workspace: fresh ?? stored, sharedDevice, setSharedDevice, signIn, ...attempt };
}
