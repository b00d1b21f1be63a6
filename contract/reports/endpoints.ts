import type { EndpointTable } from '../api';
import { clientMadeId, pageOf, pageQuery, seenFields } from '../fields';
import { reportInput, reportResultSchema, reportSchema } from './schemas';

export const reportEndpoints = {
  'GET /reports': { summary: 'The saved reports', query: pageQuery, response: pageOf(reportSchema) },
  'POST /reports': {
    summary: 'Save a report',
    body: reportInput.extend({ id: clientMadeId }),
    response: reportSchema,
    creates: true,
  },
  'GET /reports/:id': { summary: 'One saved report', response: reportSchema },
  'PUT /reports/:id': { summary: 'Change a report', body: reportInput.extend(seenFields), response: reportSchema },
  'DELETE /reports/:id': { summary: 'Delete a report' },
  'POST /reports/:id/run': {
    summary: 'Run a report over the records that the user may see',
    response: reportResultSchema,
  },
  'GET /reports/:id/result': { summary: 'The same run, as a read that an app can keep', response: reportResultSchema },
  'GET /reports/:id/csv': { summary: 'Run a report and download the result as CSV', sends: 'text/csv' },
} satisfies EndpointTable;
