import type { SsoStart } from '@schooldesk/contract/sso/schemas';
import { api } from '@/common/api/client';
import { passOn, returnAddress } from './browser';
import { readCallback } from './callback';
import { leaveResultScreen, sendResult } from './sideVisit';
import { TIMEOUT_MS } from './signOn';

export const startConfirmation = (address: string) =>
  api('GET /auth/sso/start', { query: { address, returnTo: returnAddress(), confirm: 'true' }, quiet: true });

export const finishConfirmation = ({ nonce, verifier }: SsoStart, result: URLSearchParams) =>
  api('POST /me/sso-confirmation', {
    body: { nonce, verifier, result: result.toString() },
    quiet: true,
    timeoutMs: TIMEOUT_MS,
  });

export function handBackResult(link: string, goBack: () => void): void {
  const { result, inFragment } = readCallback(link);
  if (inFragment && passOn(result)) return;
  sendResult(link);
  leaveResultScreen(goBack);
}
