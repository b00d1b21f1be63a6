import type { EndpointTable } from '../api';
import { newTimeEntryInput, newTimerInput, timeEntryInput } from './inputs';
import { timeEntrySchema, timersSchema } from './schemas';

export const timeEndpoints = {
  'POST /tickets/:id/time-entries': {
    summary: 'Log time on a ticket',
    body: newTimeEntryInput,
    response: timeEntrySchema,
    creates: true,
  },
  'PATCH /tickets/:id/time-entries/:entryId': {
    summary: "Correct one's own time entry",
    body: timeEntryInput,
    response: timeEntrySchema,
  },
  'DELETE /tickets/:id/time-entries/:entryId': { summary: "Remove one's own time entry" },
  'GET /timer': { summary: "The user's running timer, and any that wait to be logged", response: timersSchema },
  'POST /tickets/:id/timer': {
    summary: 'Start a timer, which stops an earlier one',
    body: newTimerInput,
    response: timersSchema,
  },
  'DELETE /timer/:id': { summary: 'Discard a timer without logging it', response: timersSchema },
} satisfies EndpointTable;
