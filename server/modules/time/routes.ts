import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Reading } from '../../platform/change';
import { read, write } from '../../platform/http/routes';
import { found } from '../../platform/problem';
import { currentTicket, findVisibleTicket, listTimeEntries } from '../tickets';
import { correctTime, logTime, removeTime } from './service';
import { endTimer, readTimers, startTimer } from './timers';

async function readEntry(call: Reading & { params: { id: string } }, entryId: string) {
  const ticket = await findVisibleTicket(call, call.params.id);
  const timeEntries = ticket?.canWork ? await listTimeEntries(call.db, ticket.id) : [];
  return found(
    timeEntries.find(({ id }) => id === entryId),
    'Time entry',
  );
}

export const timeRoutes = [
  write('POST /tickets/:id/time-entries', USES_TICKETS, {
    apply: (change, { params, body }) => logTime(change, params.id, body),
    answer: readEntry,
    current: currentTicket,
  }),

  write('PATCH /tickets/:id/time-entries/:entryId', USES_TICKETS, {
    apply: (change, { params, body }) => correctTime(change, params.id, params.entryId, body),
    answer: readEntry,
    current: currentTicket,
  }),

  write('DELETE /tickets/:id/time-entries/:entryId', USES_TICKETS, {
    apply: (change, { params }) => removeTime(change, params.id, params.entryId),
    current: currentTicket,
  }),

  read('GET /timer', USES_TICKETS, readTimers),

  write('POST /tickets/:id/timer', USES_TICKETS, {
    apply: (change, { params, body }) => startTimer(change, params.id, body),
    answer: readTimers,
    current: currentTicket,
  }),

  write('DELETE /timer/:id', USES_TICKETS, {
    apply: (change, { params }) => endTimer(change, params.id),
    answer: readTimers,
  }),
];
