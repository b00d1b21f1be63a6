import { z } from 'zod';
import type { EndpointTable } from '../api';
import { TOPICS } from './topics';

export const liveEndpoints = {
  'GET /health': { summary: 'Whether the server and its database answer', response: z.object({ ok: z.literal(true) }) },
  'GET /changes': {
    summary: 'A counter for each topic; one that moved means its records changed',
    response: z.object({ counters: z.partialRecord(z.enum(TOPICS), z.number()) }),
  },
} satisfies EndpointTable;
