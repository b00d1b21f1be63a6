import type { EndpointTable } from '../api';
import { assetListQuery } from '../assets/inputs';
import { auditFilter } from '../audit/schemas';
import { requestListQuery } from '../requests/inputs';
import { ticketListQuery } from '../tickets/inputs';

const PAGING = { cursor: true, limit: true } as const;
const sends = 'text/csv';

export const exportEndpoints = {
  'GET /exports/tickets': {
    summary: "Those of a list's tickets that the user works, as CSV",
    query: ticketListQuery.omit(PAGING),
    sends,
  },
  'GET /exports/requests': { summary: 'A list of requests, as CSV', query: requestListQuery.omit(PAGING), sends },
  'GET /exports/assets': {
    summary: 'A list of assets, as CSV that imports back',
    query: assetListQuery.omit(PAGING),
    sends,
  },
  'GET /exports/people': { summary: 'All people that the user may see, as CSV that imports back', sends },
  'GET /exports/audit': { summary: 'The audit log, as CSV', query: auditFilter, sends },
  'GET /people/:id/export': { summary: 'Everything stored about one person, as a ZIP file', sends: 'application/zip' },
} satisfies EndpointTable;
