import { z } from 'zod';
import type { EndpointTable } from '../api';
import { clientMadeId, instantInput, optionalText } from '../fields';
import { MAX_ENTRY_MINUTES } from './rules';
import { timeEntrySchema } from './schemas';

const MINUTES_HINT = `Enter whole minutes from 1 to ${MAX_ENTRY_MINUTES}.`;
export const newTimeEntryInput = z.object({
  id: clientMadeId,
  minutes: z.int(MINUTES_HINT).min(1, MINUTES_HINT).max(MAX_ENTRY_MINUTES, MINUTES_HINT),
  note: optionalText(1000),
  startedAt: instantInput.nullish(),
});

export const timeEndpoints = {
  'POST /tickets/:id/time-entries': {
    summary: 'Log time on a ticket',
    body: newTimeEntryInput,
    response: timeEntrySchema,
    creates: true,
  },
} satisfies EndpointTable;
