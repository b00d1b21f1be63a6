import { PLANS_RECURRING } from '@schooldesk/contract/recurring/rules';
import { read, write } from '../../platform/http/routes';
import type { ServerModule } from '../../platform/module';
import { openRecurringTickets } from './opening';
import { listRecurring, readRecurring } from './queries';
import { recurringMigrations } from './schema';
import { addRecurring, editRecurring, refuseIfRecurringIn, removeRecurring } from './service';

const routes = [
  read('GET /recurring-tickets', PLANS_RECURRING, (call) => listRecurring(call, call.query)),

  write('POST /recurring-tickets', PLANS_RECURRING, {
    apply: (change, { body }) => addRecurring(change, body),
    answer: readRecurring,
  }),

  write('PATCH /recurring-tickets/:id', PLANS_RECURRING, {
    edits: { stored: (call) => readRecurring(call, call.params.id) },
    apply: (change, { params, body }) => editRecurring(change, params.id, body),
    answer: readRecurring,
  }),

  write('DELETE /recurring-tickets/:id', PLANS_RECURRING, {
    apply: (change, { params }) => removeRecurring(change, params.id),
  }),
];

export const recurringModule: ServerModule = {
  migrations: recurringMigrations,
  routes,
  jobs: [openRecurringTickets],
  listeners: { 'queue.retiring': refuseIfRecurringIn },
};
