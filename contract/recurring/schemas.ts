import { z } from 'zod';
import { calendarDate, id, idInput, requiredText } from '../fields';
import { TICKET_LIMITS } from '../tickets/rules';
import { stepLines, stepsInput } from '../tickets/steps';
import { RECURRING_LIMITS, UNITS } from './rules';

const date = z.string().meta({ format: 'date' });

export const recurringTicketSchema = z.object({
  id,
  subject: z.string(),
  queueId: id,
  queueName: z.string(),
  schoolId: id.nullable(),
  assetId: id.nullable(),
  asset: z.object({ id, tag: z.string(), name: z.string() }).nullable(),
  steps: z.array(z.string()),
  startsOn: date,
  every: z.object({ count: z.number(), unit: z.enum(UNITS) }),
  paused: z.boolean(),
  /** When it next opens a ticket, in the workspace's time zone. Null while it is paused. */
  nextOn: date.nullable(),
  lastOpenedOn: date.nullable(),
});
export type RecurringTicket = z.infer<typeof recurringTicketSchema>;

const COUNT_HINT = `Enter a whole number from 1 to ${RECURRING_LIMITS.count}.`;

export const scheduleInput = z.object({
  startsOn: calendarDate.regex(/^2/, 'Choose a year from 2000 to 2999.'),
  every: z.object({
    count: z.int(COUNT_HINT).min(1, COUNT_HINT).max(RECURRING_LIMITS.count, COUNT_HINT),
    unit: z.enum(UNITS),
  }),
});

export const recurringTicketInput = scheduleInput.extend({
  subject: requiredText(TICKET_LIMITS.subject, 'Say what is to be done.'),
  queueId: idInput,
  /** Without one, its tickets are at the asset's. */
  schoolId: idInput.nullish(),
  assetId: idInput.nullish(),
  steps: stepsInput.optional(),
  paused: z.boolean().optional(),
});
export type RecurringTicketFields = z.output<typeof recurringTicketInput>;

export const recurringTicketForm = recurringTicketInput.extend({ steps: stepLines });
