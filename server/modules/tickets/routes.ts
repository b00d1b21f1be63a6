import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { read, write } from '../../platform/http/routes';
import { createTicket } from './create';
import { readMessage, readTicket } from './detail';
import { changeField } from './fieldChanges';
import { listTickets } from './list';
import { postMessage } from './messages';

export const ticketRoutes = [
  read('GET /tickets', USES_TICKETS, (call) => listTickets(call, call.query)),

  read('GET /tickets/:id', USES_TICKETS, (call) => readTicket(call, call.params.id)),

  write('POST /tickets', USES_TICKETS, {
    apply: (change, { body }) => createTicket(change, body),
    answer: readTicket,
  }),

  write('POST /tickets/:id/messages', USES_TICKETS, {
    apply: (change, { params, body }) => postMessage(change, params.id, body),
    answer: (call, messageId) => readMessage(call, call.params.id, messageId),
    current: (call) => readTicket(call, call.params.id),
  }),

  write('POST /tickets/:id/status-changes', USES_TICKETS, {
    apply: (change, { params, body }) => changeField(change, params.id, body),
    answer: (call) => readTicket(call, call.params.id),
    current: (call) => readTicket(call, call.params.id),
  }),
];
