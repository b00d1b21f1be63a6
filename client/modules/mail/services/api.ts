import { mutationHook, useApiQuery } from '@/sync';

/** Long enough for a slow server at each step, and for the test's mail to arrive. */
const TEST_TIMEOUT_MS = 120_000;

export const useMailSettings = () => useApiQuery('GET /mail-settings');
export const useMailStatus = () => useApiQuery('GET /mail-status');
export const useMailChoices = () => useApiQuery('GET /me/mail-choices');

export const useSaveMailSettings = mutationHook('PUT /mail-settings');
export const useTestMail = mutationHook('POST /mail-settings/test', { timeoutMs: TEST_TIMEOUT_MS });
export const useRetryMail = mutationHook('POST /mail-status/retry');
export const useResumeMail = mutationHook('POST /mail-status/resume');
export const useChooseMail = mutationHook('PATCH /me/mail-choices');
