import { z } from 'zod';
import { clientMadeId, commaList, idInput, optionalText, pageQuery, queryFlag, requiredText, text } from '../fields';
import { PRIORITIES, STATUSES, TICKET_LIMITS } from './rules';

export const ticketListQuery = pageQuery.extend({
  queueId: idInput.optional(),
  status: commaList(STATUSES),
  priority: commaList(PRIORITIES),
  /** A user's id, or `none`. */
  assigneeId: idInput.optional(),
  overdue: queryFlag,
  /** Narrows to the tickets that the user works, or to those that they asked for. */
  scope: z.enum(['worked', 'asked']).optional(),
  assetId: idInput.optional(),
  /** Tickets about this person or asked for by them. */
  personId: idInput.optional(),
});
export type TicketListQuery = z.output<typeof ticketListQuery>;

export const newTicketInput = z.object({
  id: clientMadeId,
  subject: requiredText(TICKET_LIMITS.subject, 'Say what is wrong.'),
  description: text(TICKET_LIMITS.body).default(''),
  queueId: idInput.nullish(),
  kind: z.enum(['it', 'facilities']).optional(),
  priority: z.enum(PRIORITIES).default('normal'),
  assetId: idInput.nullish(),
  requesterId: idInput.nullish(),
  personId: idInput.nullish(),
  location: optionalText(TICKET_LIMITS.location),
});
export type NewTicket = z.output<typeof newTicketInput>;

export const newMessageInput = z.object({
  id: clientMadeId,
  body: requiredText(TICKET_LIMITS.body, 'Write something first.'),
  internal: z.boolean().default(false),
});
export type NewMessage = z.output<typeof newMessageInput>;

const seenBy = z.object({
  /** The ticket's version when the user chose. Without it the change never conflicts. */
  seenVersion: z.int32().min(0).optional(),
  outboxId: idInput.optional(),
});

export const fieldChangeInput = z.discriminatedUnion('field', [
  seenBy.extend({ field: z.literal('status'), to: z.enum(STATUSES) }),
  seenBy.extend({ field: z.literal('priority'), to: z.enum(PRIORITIES) }),
  seenBy.extend({ field: z.literal('assignee'), to: idInput.nullable() }),
]);
export type FieldChange = z.output<typeof fieldChangeInput>;
