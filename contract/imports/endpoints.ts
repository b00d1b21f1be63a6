import { z } from 'zod';
import type { EndpointTable } from '../api';
import { queryFlag } from '../fields';
import { PERSON_KINDS } from '../lookup/rules';
import { importReportSchema } from './schemas';

const importQuery = z.object({ dryRun: queryFlag });

export const importEndpoints = {
  'POST /imports/assets': {
    summary: 'Import assets from the multipart part `file`',
    query: importQuery,
    response: importReportSchema,
  },
  'POST /imports/people': {
    summary: 'Import people from the multipart part `file`, with OneRoster roles in the optional part `roles`',
    query: importQuery.extend({ kind: z.enum(PERSON_KINDS).optional() }),
    response: importReportSchema,
  },
  'GET /exports/assets': { summary: 'All assets, as CSV that imports back' },
  'GET /exports/people': { summary: 'All people that the user may see, as CSV that imports back' },
} satisfies EndpointTable;
