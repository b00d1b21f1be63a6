import type { Workspace } from '@schooldesk/contract/workspaces/schemas';
import { type Credentials, signInWithPassword } from '../services/signIn';
import { useAttempt } from './useAttempt';
import { useFreshWorkspace } from './useFreshWorkspace';
import { useNextStep } from './useNextStep';
import { useSharedDevice } from './useSharedDevice';

export function useSignIn(stored: Workspace) {
  const { address } = stored;
  const workspace = useFreshWorkspace(stored);
  const [sharedDevice, setSharedDevice] = useSharedDevice();
  const { run, ...attempt } = useAttempt();
  const follow = useNextStep();

  const signIn = (credentials: Credentials) =>
    run(async () => {
      const target = { address, sharedDevice };
      await follow(await signInWithPassword(target, credentials), target);
    });

  return { workspace, sharedDevice, setSharedDevice, signIn, ...attempt };
}
