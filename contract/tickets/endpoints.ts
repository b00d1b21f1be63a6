import type { EndpointTable } from '../api';
import { pageOf } from '../fields';
import { fieldChangeInput, newMessageInput, newTicketInput, ticketListQuery } from './inputs';
import { ticketDetailSchema, ticketMessageSchema, ticketSchema } from './schemas';

export const ticketEndpoints = {
  'GET /tickets': {
    summary: 'The tickets that the user may see, newest first',
    query: ticketListQuery,
    response: pageOf(ticketSchema),
  },
  'POST /tickets': { summary: 'Open a ticket', body: newTicketInput, response: ticketDetailSchema, creates: true },
  'GET /tickets/:id': { summary: 'A ticket with all that the user may read of it', response: ticketDetailSchema },
  'POST /tickets/:id/messages': {
    summary: 'Post a reply or an internal note',
    body: newMessageInput,
    response: ticketMessageSchema,
    creates: true,
  },
  'POST /tickets/:id/status-changes': {
    summary: 'Change one field of a ticket',
    body: fieldChangeInput,
    response: ticketDetailSchema,
  },
} satisfies EndpointTable;
