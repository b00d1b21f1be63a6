import type { WriteKey } from '@/common/api/types';
import { useApiMutation } from './useApiMutation';

type Options<Key extends WriteKey> = Parameters<typeof useApiMutation<Key>>[1];

/** Makes the hook for one endpoint's write. A screen's options go on top of the defaults. */
export function mutationHook<Key extends WriteKey>(endpoint: Key, defaults?: Options<Key>) {
  return function useEndpointMutation(options?: Options<Key>) {
    return useApiMutation(endpoint, { ...defaults, ...options });
  };
}
