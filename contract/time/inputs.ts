import { z } from 'zod';
import { clientMadeId, instantInput, optionalText } from '../fields';
import { MAX_ENTRY_MINUTES, MAX_ENTRY_NOTE } from './rules';

const MINUTES_HINT = `Enter whole minutes from 1 to ${MAX_ENTRY_MINUTES}.`;

export const timeEntryInput = z.object({
  minutes: z.int(MINUTES_HINT).min(1, MINUTES_HINT).max(MAX_ENTRY_MINUTES, MINUTES_HINT),
  note: optionalText(MAX_ENTRY_NOTE),
});
export type TimeEntryEdit = z.output<typeof timeEntryInput>;

export const newTimeEntryInput = timeEntryInput.extend({
  /** A timer's id ends that timer. */
  id: clientMadeId,
  startedAt: instantInput.nullish(),
});
export type NewTimeEntry = z.output<typeof newTimeEntryInput>;

export const newTimerInput = z.object({ id: clientMadeId, startedAt: instantInput.optional() });
export type NewTimer = z.output<typeof newTimerInput>;
