import { z } from 'zod';
import type { EndpointTable } from '../api';
import { updatesSchema } from './schemas';
import { COUNTERS } from './topics';

export const liveEndpoints = {
  'GET /health': { summary: 'Whether the server and its database answer', response: z.object({ ok: z.literal(true) }) },
  'GET /changes': {
    summary: 'A counter for each topic; one that moved means its records changed',
    response: z.object({ counters: z.partialRecord(z.enum(COUNTERS), z.number()) }),
  },
  'GET /updates': {
    summary: 'What has changed for this user since a cursor; without a usable one, the topic `everything`',
    query: z.object({ since: z.string().max(200).optional() }),
    response: updatesSchema,
  },
} satisfies EndpointTable;
