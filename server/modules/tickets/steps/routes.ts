import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { write } from '../../../platform/http/routes';
import { currentTicket, ticketInPath } from '../detail';
import { addStep, removeStep, tickStep } from './changes';

const answersWithTicket = { answer: ticketInPath, current: currentTicket };

export const stepRoutes = [
  write('POST /tickets/:id/steps', USES_TICKETS, {
    apply: (change, { params, body }) => addStep(change, params.id, body),
    ...answersWithTicket,
  }),

  write('PUT /tickets/:id/steps/:stepId', USES_TICKETS, {
    apply: (change, { params, body }) => tickStep(change, params.id, params.stepId, body.done),
    ...answersWithTicket,
  }),

  write('DELETE /tickets/:id/steps/:stepId', USES_TICKETS, {
    apply: (change, { params }) => removeStep(change, params.id, params.stepId),
    ...answersWithTicket,
  }),
];
