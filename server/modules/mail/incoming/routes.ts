import { HANDLES_HELD_MAIL } from '@schooldesk/contract/mail/heldRules';
import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { read, write } from '../../../platform/http/routes';
import { ticketInPath } from '../../tickets';
import { admitHeldMail, openHeldMail } from './admitting';
import { countHeldMail, discardHeldMail, findHeldMail, listHeldMail } from './held';
import { originalOfMessage, sendOriginal } from './originals';

export const incomingRoutes = [
  read('GET /held-mail', HANDLES_HELD_MAIL, (call) => listHeldMail(call, call.query)),
  read('GET /held-mail-count', HANDLES_HELD_MAIL, countHeldMail),
  read('GET /held-mail/:id/original', HANDLES_HELD_MAIL, async (call) =>
    sendOriginal(call, (await findHeldMail(call, call.params.id))?.storageKey),
  ),
  write('POST /held-mail/:id/ticket', HANDLES_HELD_MAIL, {
    prepare: (call) => openHeldMail(call, call.params.id),
    apply: (change, { params, prepared }) => admitHeldMail(change, params.id, prepared),
    answer: (call, id: string) => ticketInPath({ ...call, params: { id } }),
  }),
  write('DELETE /held-mail/:id', HANDLES_HELD_MAIL, {
    apply: (change, { params }) => discardHeldMail(change, params.id),
  }),
  read('GET /tickets/:id/messages/:messageId/original', USES_TICKETS, async (call) =>
    sendOriginal(call, await originalOfMessage(call, call.params.id, call.params.messageId)),
  ),
];
