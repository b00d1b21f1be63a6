import type { EndpointTable } from '../api';
import { pageOf, pageQuery } from '../fields';
import { auditEntrySchema, auditFilter } from './schemas';

export const auditEndpoints = {
  'GET /audit': {
    summary: 'The audit log, newest first',
    query: auditFilter.safeExtend(pageQuery.shape),
    response: pageOf(auditEntrySchema),
  },
} satisfies EndpointTable;
