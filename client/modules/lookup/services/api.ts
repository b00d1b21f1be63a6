import type { Sent } from '@schooldesk/contract/endpoints';
import { useApiQuery } from '@/sync';

export const useServerSearch = (query: Sent<'GET /search', 'query'>, enabled: boolean) =>
  useApiQuery('GET /search', {
    topic: ['assets', 'people'],
    query,
    enabled,
    keepPrevious: true,
  });
