import { z } from 'zod';
import {
  clientMadeId,
  commaList,
  idInput,
  instantInput,
  optionalText,
  pageQuery,
  queryFlag,
  requiredText,
  text,
} from '../fields';
import { CATEGORY_KINDS } from '../schools/rules';
import { PRIORITIES, STATUSES, TICKET_LIMITS } from './rules';
import { TICKET_SORTS, TICKET_VIEWS } from './views';

export const ticketListQuery = pageQuery.extend({
  /** A named set of filters. One that is also given by itself replaces the view's. */
  view: z.enum(TICKET_VIEWS).optional(),
  /** Words of the subject, the description or one message, the last one perhaps unfinished; or a ticket's number. */
  q: text(TICKET_LIMITS.search).optional(),
  /** `due` lists the soonest first and tickets without a due date last. */
  sort: z.enum(TICKET_SORTS).default('newest'),
  /** Part of a room's name, whatever its case, spaces and punctuation. */
  location: text(TICKET_LIMITS.location).optional(),
  schoolId: idInput.optional(),
  categoryId: idInput.optional(),
  queueId: idInput.optional(),
  status: commaList(STATUSES),
  priority: commaList(PRIORITIES),
  /** A user's id, or `none`. */
  assigneeId: idInput.optional(),
  overdue: queryFlag,
  /** Narrows to the tickets that the user works, asked for or follows. */
  scope: z.enum(['worked', 'asked', 'followed']).optional(),
  assetId: idInput.optional(),
  /** Tickets about this person or asked for by them. */
  personId: idInput.optional(),
});
export type TicketListQuery = z.output<typeof ticketListQuery>;

export const suggestionQuery = z.object({ q: text(TICKET_LIMITS.search).default('') });
export const requesterQuery = suggestionQuery.extend({ directory: queryFlag });

const subject = requiredText(TICKET_LIMITS.subject, 'Say what is wrong.');

export const newTicketInput = z.object({
  id: clientMadeId,
  subject,
  description: text(TICKET_LIMITS.body).default(''),
  queueId: idInput.nullish(),
  /** Without one, the category's. */
  kind: z.enum(CATEGORY_KINDS).optional(),
  categoryId: idInput.nullish(),
  /** Without one, the asset's or else the requester's. */
  schoolId: idInput.nullish(),
  /** Normal by default. The higher of this and a routing rule's holds. */
  priority: z.enum(PRIORITIES).optional(),
  assetId: idInput.nullish(),
  /** Null is the caller, also on a follow-up. */
  requesterId: idInput.nullish(),
  /** In place of `requesterId`: an active staff record, with or without an account. */
  requesterPersonId: idInput.nullish(),
  /** Whom it is about. Without one, whoever holds the asset; null is nobody. */
  personId: idInput.nullish(),
  location: optionalText(TICKET_LIMITS.location),
  /** An earlier ticket that this one continues. Its fields are the defaults, other than its words and priority. */
  followUpOfId: idInput.nullish(),
  /** "Me too": files the caller's duplicate of this outage, or answers with the ticket that they have for it. */
  outageId: idInput.optional(),
});
export type NewTicket = z.output<typeof newTicketInput>;

export const newMessageInput = z.object({
  id: clientMadeId,
  body: requiredText(TICKET_LIMITS.body, 'Write something first.'),
  internal: z.boolean().default(false),
  /** Sends a worker's reply to the duplicates too. `{name}` and `{firstName}` become each requester's own. */
  toDuplicates: z.boolean().optional(),
});
export type NewMessage = z.output<typeof newMessageInput>;

/** Whether the work of a request's ticket was done. */
export const outcomeInput = z
  .object({ carriedOut: z.boolean(), note: optionalText(TICKET_LIMITS.outcomeNote) })
  .refine(({ carriedOut, note }) => carriedOut || Boolean(note), {
    path: ['note'],
    error: 'Say why it was not carried out.',
  });
export type Outcome = z.output<typeof outcomeInput>;

export const boardTitleInput = requiredText(TICKET_LIMITS.boardTitle, 'Say what everyone should read.');

const seenBy = z.object({
  /** The ticket's version when the user chose. Without it the change never conflicts. */
  seenVersion: z.int32().min(0).optional(),
  outboxId: idInput.optional(),
  /** One of several tickets changed at once. A request's ticket cannot be resolved that way. */
  bulk: z.boolean().optional(),
});

export const fieldChangeInput = z.discriminatedUnion('field', [
  seenBy.extend({
    field: z.literal('status'),
    to: z.enum(STATUSES),
    /** With `resolved`: the ticket that this one repeats. */
    duplicateOfId: idInput.optional(),
    /** With `resolved`, on a request's ticket. Without it the work counts as carried out. */
    outcome: outcomeInput.optional(),
  }),
  seenBy.extend({ field: z.literal('priority'), to: z.enum(PRIORITIES) }),
  seenBy.extend({ field: z.literal('assignee'), to: idInput.nullable() }),
  seenBy.extend({ field: z.literal('subject'), to: subject }),
  seenBy.extend({ field: z.literal('queue'), to: idInput }),
  seenBy.extend({ field: z.literal('asset'), to: idInput.nullable() }),
  /** `to` is an active user, or with `isStaffRecord` an active staff record, with or without an account. */
  seenBy.extend({ field: z.literal('requester'), to: idInput, isStaffRecord: z.boolean().optional() }),
  seenBy.extend({ field: z.literal('person'), to: idInput.nullable() }),
  seenBy.extend({ field: z.literal('school'), to: idInput.nullable() }),
  seenBy.extend({ field: z.literal('category'), to: idInput.nullable() }),
  seenBy.extend({
    field: z.literal('location'),
    to: text(TICKET_LIMITS.location)
      .transform((value) => value || null)
      .nullable(),
  }),
  seenBy.extend({ field: z.literal('boardTitle'), to: boardTitleInput.nullable() }),
  seenBy.extend({ field: z.literal('dueAt'), to: instantInput.nullable() }),
]);
export type FieldChange = z.output<typeof fieldChangeInput>;
