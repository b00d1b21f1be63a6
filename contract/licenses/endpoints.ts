import type { EndpointTable } from '../api';
import { clientMadeId, pageOf, pageQuery, seenFields } from '../fields';
import { licenseInput, licenseSchema } from './schemas';

export const licenseEndpoints = {
  'GET /licenses': {
    summary: 'Licenses, the first to expire first',
    query: pageQuery,
    response: pageOf(licenseSchema),
  },
  'POST /licenses': {
    summary: 'Add a license',
    body: licenseInput.extend({ id: clientMadeId }),
    response: licenseSchema,
    creates: true,
  },
  'PATCH /licenses/:id': {
    summary: 'Change a license',
    body: licenseInput.partial().extend(seenFields),
    response: licenseSchema,
  },
  'DELETE /licenses/:id': { summary: 'Remove a license' },
} satisfies EndpointTable;
