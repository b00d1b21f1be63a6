import { EDITS_ASSETS, READS_ASSETS } from '@schooldesk/contract/assets/rules';
import { read, write } from '../../platform/http/routes';
import { currentTicket, ticketInPath } from '../tickets';
import { endRepair, keepLoaner, lendSpare, swapBack } from './loans';
import { listSpares } from './spares';

const ticket = { answer: ticketInPath, current: currentTicket };

export const loanerRoutes = [
  read('GET /tickets/:id/spares', READS_ASSETS, async (call) => ({
    items: await listSpares(call, call.params.id),
    nextCursor: null,
  })),

  write('POST /tickets/:id/loaner', EDITS_ASSETS, {
    apply: (change, { params, body }) => lendSpare(change, params.id, body.assetId),
    ...ticket,
  }),

  write('POST /tickets/:id/loaner/return', EDITS_ASSETS, {
    apply: (change, { params, body }) => swapBack(change, params.id, body.assetId),
    ...ticket,
  }),

  write('POST /tickets/:id/loaner/keep', EDITS_ASSETS, {
    apply: (change, { params, body }) => keepLoaner(change, params.id, body.assetId),
    ...ticket,
  }),

  write('POST /tickets/:id/repaired', EDITS_ASSETS, {
    apply: (change, { params, body }) => endRepair(change, params.id, body),
    ...ticket,
  }),
];
