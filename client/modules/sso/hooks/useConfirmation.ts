import type { SsoStart } from '@schooldesk/contract/sso/schemas';
import { useEffect, useRef } from 'react';
import { useAccount } from '@/common/session/access';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useAttempt } from '@/modules/auth/hooks/useAttempt';
import { isCancellation, readCallback } from '../services/callback';
import { finishConfirmation, startConfirmation } from '../services/confirmation';
import { onResult, visitBeside } from '../services/sideVisit';

/** Signs in again at the provider. Nothing tells when its window is closed, so it can be started again at any time. */
export function useConfirmation(onConfirmed: () => void) {
  const { address } = useAccount().workspace;
  const flow = useRef<SsoStart>(undefined);
  const [starting, finishing] = [useAttempt(), useAttempt()];

  const finish = useLatestCallback((link: string) => {
    const { result } = readCallback(link);
    const started = flow.current;
    if (started?.state !== result.get('state')) return;
    flow.current = undefined;
    if (!isCancellation(result)) void finishing.run(() => finishConfirmation(started, result).then(onConfirmed));
  });
  useEffect(() => onResult(finish), [finish]);

  async function begin() {
    flow.current = await startConfirmation(address);
    return flow.current.url;
  }
  function start() {
    finishing.clearError();
    return starting.run(() => visitBeside(begin()));
  }
  return { start, busy: starting.busy || finishing.busy, error: starting.error ?? finishing.error };
}
