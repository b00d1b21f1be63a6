import type { Sent } from '@schooldesk/contract/endpoints';
import { useApiQuery } from '@/sync';

export const useServerSearch = (query: Sent<'GET /search', 'query'>, enabled: boolean) =>
  useApiQuery('GET /search', {
    query,
    enabled,
    keepPrevious: true,
  });
