import type { EndpointTable } from '../api';
import { pageOf, pageQuery, seenFields } from '../fields';
import { newQueueInput, queueEditInput } from './inputs';
import { queueNameSchema, queueSchema } from './schemas';

export const queueEndpoints = {
  'GET /queues': { summary: 'The queues that the user may work', query: pageQuery, response: pageOf(queueSchema) },
  'GET /queue-names': { summary: 'Every queue that a ticket can be sent to', response: pageOf(queueNameSchema) },
  'GET /all-queues': { summary: 'Every queue with its members, for administration', response: pageOf(queueSchema) },
  'POST /queues': { summary: 'Add a queue', body: newQueueInput, response: queueSchema, creates: true },
  'PATCH /queues/:id': {
    summary: 'Rename a queue, change its kind or replace its members',
    body: queueEditInput.extend(seenFields),
    response: queueSchema,
  },
  'DELETE /queues/:id': { summary: 'Retire a queue whose tickets are all closed. They keep its name.' },
} satisfies EndpointTable;
