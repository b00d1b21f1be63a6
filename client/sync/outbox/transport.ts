import { debounce, mapValues, omitBy, isNil } from 'es-toolkit';
import { authorized, call, serverUrl } from '@/common/api/client';
import { untilOffline } from '@/common/api/connection';
import { ApiError, OfflineError } from '@/common/api/errors';
import { headersOf, readAnswer, urlOf } from '@/common/api/http';
import type { StoredFile } from '../files/types';
import { fileVault } from '../files/vault';
import type { Sending, StoredItem } from './types';

/** A large file on a weak signal may take any time, so only an upload that stands still is given up. */
const STALLED_AFTER_MS = 45_000;

const ageOf = ({ createdAt }: StoredItem) => Math.round((Date.now() - Date.parse(createdAt)) / 1000);

async function upload(scope: string, item: StoredItem, file: StoredFile, accessToken: string, sending: Sending) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const abortWhenStalled = debounce(abort, STALLED_AFTER_MS);
  if (sending.signal.aborted) abort();
  sending.signal.addEventListener('abort', abort);
  abortWhenStalled();
  const answer = await fileVault
    .upload(scope, file, {
      url: urlOf(serverUrl(), item.endpoint, item),
      headers: headersOf({ accessToken, idempotencyKey: item.key, writtenSecondsAgo: ageOf(item) }),
      fields: mapValues(omitBy(item.body ?? {}, isNil), String),
      signal: controller.signal,
      onProgress(fraction) {
        abortWhenStalled();
        sending.onProgress(fraction);
      },
    })
    .catch((cause: unknown) => {
      throw new OfflineError({ cause });
    })
    .finally(() => abortWhenStalled.cancel());
  // A proxy with a lower limit than the server's answers for itself, and will do so for ever.
  if (answer.status === 413 && !answer.marked) {
    throw new ApiError({ status: 413, code: 'too_large', detail: 'This file is too large for the server.' });
  }
  return readAnswer(answer);
}

/** Sends items under the account of `scope` and no other. */
export function transportOf(scope: string) {
  return async (item: StoredItem, sending: Sending): Promise<unknown> => {
    const { endpoint, params, body, key, file } = item;
    if (!file) {
      const request = { endpoint, params, body, idempotencyKey: key, writtenSecondsAgo: ageOf(item) };
      return untilOffline(call({ ...request, signal: sending.signal }, scope));
    }
    if (!(await fileVault.list(scope)).includes(file.id)) {
      throw new ApiError({ status: 410, code: 'file_missing', detail: 'This file is no longer on the device.' });
    }
    return authorized((accessToken) => upload(scope, item, file, accessToken, sending), { scope });
  };
}
