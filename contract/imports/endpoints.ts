import { z } from 'zod';
import type { EndpointTable } from '../api';
import { queryFlag } from '../fields';
import { PERSON_KINDS } from '../people/rules';
import { importReportSchema } from './schemas';

const importParts = z.object({
  file: z.file(),
  choices: z.string().optional().describe('JSON with any of: columns, values, skipWrong, markLeft'),
});
const importQuery = z.object({ dryRun: queryFlag });

export const importEndpoints = {
  'POST /imports/assets': {
    summary: 'Import assets from a CSV, TSV or xlsx file',
    parts: importParts,
    query: importQuery,
    response: importReportSchema,
  },
  'POST /imports/people': {
    summary: 'Import people from a CSV, TSV or xlsx file, with the roles file of OneRoster 1.2 if there is one',
    parts: importParts.extend({ roles: z.file().optional() }),
    query: importQuery.extend({ kind: z.enum(PERSON_KINDS).optional() }),
    response: importReportSchema,
  },
  'POST /imports/tickets': {
    summary: "Import an old desk's tickets, with a file of their messages if there is one",
    parts: importParts.extend({ messages: z.file().optional() }),
    query: importQuery,
    response: importReportSchema,
  },
} satisfies EndpointTable;
