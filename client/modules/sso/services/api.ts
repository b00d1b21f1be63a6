import type { Sent } from '@schooldesk/contract/endpoints';
import { api } from '@/common/api/client';
import { mutationHook, useApiQuery } from '@/sync';

/** No update tells of a failed sign-in, and an admin often waits here while trying one in another window. */
const FAILURE_POLL_MS = 5000;
/** Long enough for the test to finish even if the provider is slow at every step. */
const TEST_TIMEOUT_MS = 40_000;

export const useSsoSettings = () => useApiQuery('GET /sso-settings', { refetchInterval: FAILURE_POLL_MS });

export const useSaveSsoSettings = mutationHook('PUT /sso-settings', { timeoutMs: TEST_TIMEOUT_MS });
export const useLinkSsoUser = mutationHook('PUT /sso-links');

export const testSsoSettings = (body: Sent<'POST /sso-settings/test', 'body'>) =>
  api('POST /sso-settings/test', { body, timeoutMs: TEST_TIMEOUT_MS });
