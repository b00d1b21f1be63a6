import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { write } from '../../platform/http/routes';
import { found } from '../../platform/problem';
import { readTicket } from '../tickets/detail';
import { logTime } from './service';

export const timeRoutes = [
  write('POST /tickets/:id/time-entries', USES_TICKETS, {
    apply: (change, { params, body }) => logTime(change, params.id, body),
    answer: async (call, entryId) => {
      const { timeEntries } = await readTicket(call, call.params.id);
      return found(
        timeEntries.find(({ id }) => id === entryId),
        'Time entry',
      );
    },
    current: (call) => readTicket(call, call.params.id),
  }),
];
