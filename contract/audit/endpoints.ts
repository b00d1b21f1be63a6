import { z } from 'zod';
import type { EndpointTable } from '../api';
import { idInput, pageOf, pageQuery } from '../fields';
import { auditEntrySchema } from './schemas';

export const auditEndpoints = {
  'GET /audit': {
    summary: 'The audit log, newest first',
    query: pageQuery.extend({
      kind: z.enum(['signIns', 'changes']).optional(),
      /** What this user did, and what was done to their account. */
      userId: idInput.optional(),
    }),
    response: pageOf(auditEntrySchema),
  },
} satisfies EndpointTable;
