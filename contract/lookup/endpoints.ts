import type { EndpointTable } from '../api';
import { searchQuery } from './inputs';
import { searchResultSchema } from './schemas';

export const lookupEndpoints = {
  'GET /search': {
    summary: 'Find assets and people, best match first',
    query: searchQuery,
    response: searchResultSchema,
  },
} satisfies EndpointTable;
