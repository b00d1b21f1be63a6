import type { EndpointTable } from '../api';
import { routeSchema, routingFacts, routingTableInput, routingTableSchema } from './schemas';

export const routingEndpoints = {
  'GET /routing-rules': { summary: 'The rules that send a new ticket on, in order', response: routingTableSchema },
  'PUT /routing-rules': {
    summary: 'Replace the rules. The first whose conditions all hold wins.',
    body: routingTableInput,
    response: routingTableSchema,
  },
  'GET /routing-trial': { summary: 'Where such a ticket would go today', query: routingFacts, response: routeSchema },
} satisfies EndpointTable;
