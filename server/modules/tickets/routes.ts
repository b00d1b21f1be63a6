import {
  ADMINISTERS_TICKETS,
  MODERATES_TICKETS,
  USES_TICKETS,
  WORKS_TICKETS,
} from '@schooldesk/contract/tickets/rules';
import type { Reading } from '../../platform/change';
import { read, write } from '../../platform/http/routes';
import { countAgainstLimit } from '../../platform/userLimits';
import { audit } from '../audit';
import { readCounts } from './counts/counts';
import { createTicket } from './create';
import { currentTicket, readMessage, readTicket, ticketInPath } from './detail';
import { ticketSettings } from './dueDates';
import { joinOutage } from './duplicates/meToo';
import { changeField } from './fieldChanges';
import { listTickets } from './list';
import { postMessage } from './messages';
import { makeInternal, removeMessage } from './moderation';
import { readReportDefaults } from './reportDefaults';
import { suggestLocations, suggestRequesters } from './suggestions';

const readSettings = ({ db, actor }: Reading) => ticketSettings.read(db, actor.workspaceId);

export const ticketRoutes = [
  read('GET /tickets', USES_TICKETS, (call) => listTickets(call, call.query)),

  read('GET /tickets/:id', USES_TICKETS, ticketInPath),

  read('GET /me/report-defaults', USES_TICKETS, readReportDefaults),

  read('GET /ticket-counts', USES_TICKETS, readCounts),

  read('GET /ticket-locations', USES_TICKETS, async (call) => ({
    items: await suggestLocations(call, call.query.q),
    nextCursor: null,
  })),

  read('GET /requesters', WORKS_TICKETS, async (call) => ({
    items: await suggestRequesters(call, call.query),
    nextCursor: null,
  })),

  write('POST /tickets', USES_TICKETS, {
    async apply(change, { body }) {
      await countAgainstLimit(change, 'newRecordsAnHour');
      return body.outageId ? joinOutage(change, body.outageId, body) : createTicket(change, body);
    },
    answer: readTicket,
  }),

  write('POST /tickets/:id/messages', USES_TICKETS, {
    async apply(change, { params, body }) {
      await countAgainstLimit(change, 'repliesAnHour');
      return postMessage(change, params.id, body);
    },
    answer: (call, messageId) => readMessage(call, call.params.id, messageId),
    current: currentTicket,
  }),

  write('POST /tickets/:id/messages/:messageId/make-internal', USES_TICKETS, {
    apply: (change, { params }) => makeInternal(change, params.id, params.messageId),
    answer: ticketInPath,
    current: currentTicket,
  }),

  write('DELETE /tickets/:id/messages/:messageId', MODERATES_TICKETS, {
    apply: (change, { params }) => removeMessage(change, params.id, params.messageId),
    answer: ticketInPath,
    current: currentTicket,
  }),

  write('POST /tickets/:id/status-changes', USES_TICKETS, {
    apply: (change, { params, body }) => changeField(change, params.id, body),
    answer: ticketInPath,
    current: currentTicket,
  }),

  read('GET /ticket-settings', ADMINISTERS_TICKETS, readSettings),

  write('PUT /ticket-settings', ADMINISTERS_TICKETS, {
    edits: { stored: readSettings, sets: ['schoolDays', 'closedDates'] },
    async apply(change, { body }) {
      await ticketSettings.write(change, body);
      await audit(change, { action: 'settings.ticketsChanged', summary: 'Changed the ticket settings' });
    },
    answer: readSettings,
  }),
];
