import type { Sent } from '@schooldesk/contract/endpoints';
import { useApiPages, useApiQuery } from '@/sync';

/** The user whom the log is narrowed to. */
export const useFilteredUser = (userId: string | undefined) =>
  useApiQuery('GET /users/:id', {
    params: { id: userId ?? '' },
    enabled: Boolean(userId),
  });

export const useAuditLog = (query: Sent<'GET /audit', 'query'>) => useApiPages('GET /audit', { query, staleTime: 0 });
