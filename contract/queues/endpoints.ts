import type { EndpointTable } from '../api';
import { pageOf, pageQuery } from '../fields';
import { queueSchema } from './schemas';

export const queueEndpoints = {
  'GET /queues': { summary: 'The queues that the user may work', query: pageQuery, response: pageOf(queueSchema) },
} satisfies EndpointTable;
