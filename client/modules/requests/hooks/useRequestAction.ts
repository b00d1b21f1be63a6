import { hasStatus } from '@/common/api/errors';
import type { Input, WriteKey } from '@/common/api/types';
import { toast } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useApiMutation } from '@/sync';

/** A one-tap write that needs a connection. A failure is a toast, such as who decided first. */
export function useRequestAction<Key extends WriteKey>(endpoint: Key, onDone?: (input: Input<Key>) => unknown) {
  return useApiMutation(endpoint, {
    topic: ['requests', 'tickets', 'assets'],
    onSuccess: (_answer, input) => onDone?.(input),
    onError: (error) => hasStatus(error, 403) || toast.error(errorMessage(error)),
  });
}
