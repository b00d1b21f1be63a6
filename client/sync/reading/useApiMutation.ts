import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { call } from '@/common/api/client';
import { isRefusal } from '@/common/api/errors';
import type { Answer, Input, LooseInput, WriteKey } from '@/common/api/types';
import { newId } from '@/common/storage/ids';
import { useSync } from '../context';
import { untilAnswered } from './untilAnswered';

const REPEAT_AFTER_MS = [200, 1500];

interface MutationOptions<Key extends WriteKey> {
  timeoutMs?: number;
  onSuccess?: (answer: Answer<Key>, input: Input<Key>) => unknown;
  onError?: (error: Error, input: Input<Key>) => unknown;
}

/**
 * A write that needs a connection. Without one it fails at once with OfflineError, and nothing is queued. It counts as
 * pending until the screens show what it changed.
 */
export function useApiMutation<Key extends WriteKey>(endpoint: Key, options: MutationOptions<Key> = {}) {
  const sync = useSync();
  const { scope, reader, live } = sync;
  const { timeoutMs, onSuccess, onError } = options;
  /** A write whose answer never came keeps its key, so that trying it again cannot apply it twice. */
  const keysInDoubt = useRef(new Map<string, string>());

  return useMutation<Answer<Key>, Error, Input<Key>>({
    async mutationFn(input) {
      await live.requireConnection();
      const { params, query, body }: LooseInput = input;
      const payload = JSON.stringify([endpoint, params, query, body]);
      const idempotencyKey = keysInDoubt.current.get(payload) ?? newId();
      keysInDoubt.current = new Map([[payload, idempotencyKey]]);
      try {
        const send = () => call({ endpoint, params, query, body, idempotencyKey, timeoutMs }, scope);
        // Work that is known to take long is not started again unasked.
        const answer = await untilAnswered(send, timeoutMs ? [] : REPEAT_AFTER_MS);
        keysInDoubt.current.delete(payload);
        const refreshed = sync.showOwnWrite();
        // A screen that shows a deleted record must be free to leave before its refetch finds nothing.
        if (!endpoint.startsWith('DELETE ')) await refreshed;
        return answer as Answer<Key>;
      } catch (error) {
        if (isRefusal(error)) keysInDoubt.current.delete(payload);
        if (isRefusal(error) && error.status === 409) void reader.refreshScreens();
        throw error;
      }
    },
    onSuccess,
    onError,
  });
}
