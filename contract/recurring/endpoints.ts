import type { EndpointTable } from '../api';
import { clientMadeId, pageOf, pageQuery, seenFields } from '../fields';
import { recurringTicketInput, recurringTicketSchema } from './schemas';

export const recurringEndpoints = {
  'GET /recurring-tickets': {
    summary: 'The tickets that open on a schedule, by subject',
    query: pageQuery,
    response: pageOf(recurringTicketSchema),
  },
  'POST /recurring-tickets': {
    summary: 'Set up a recurring ticket; one that falls on today opens at once',
    body: recurringTicketInput.extend({ id: clientMadeId }),
    response: recurringTicketSchema,
    creates: true,
  },
  'PATCH /recurring-tickets/:id': {
    summary: 'Change, pause or resume a recurring ticket',
    body: recurringTicketInput.partial().extend(seenFields),
    response: recurringTicketSchema,
  },
  'DELETE /recurring-tickets/:id': { summary: 'Remove a recurring ticket; those that it opened stay' },
} satisfies EndpointTable;
