import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { UserChange } from '../../../platform/change';
import { read, write } from '../../../platform/http/routes';
import { found } from '../../../platform/problem';
import { currentTicket, ticketInPath } from '../detail';
import { findVisibleTicket, refuseIfClosed } from '../policy';
import { changeStatus } from '../status';
import { listOutages } from './board';

/** The one change of status that a requester may choose. */
async function detach(change: UserChange, id: string): Promise<void> {
  const ticket = found(await findVisibleTicket(change, id), 'Ticket');
  refuseIfClosed(ticket);
  if (ticket.duplicateOfId) await changeStatus(change, ticket, { field: 'status', to: 'open' });
}

export const duplicateRoutes = [
  read('GET /outages', USES_TICKETS, async (call) => ({ items: await listOutages(call), nextCursor: null })),

  write('POST /tickets/:id/detach', USES_TICKETS, {
    apply: (change, { params }) => detach(change, params.id),
    answer: ticketInPath,
    current: currentTicket,
  }),
];
