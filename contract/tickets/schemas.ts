import { z } from 'zod';
import { attachmentSchema } from '../attachments/schemas';
import { id, instant } from '../fields';
import { MAIL_STATES } from '../mail/rules';
import { queueNameSchema } from '../queues/schemas';
import { timeEntrySchema } from '../time/schemas';
import { followerSchema } from './followers';
import { PRIORITIES, STATUSES } from './rules';
import { stepSchema } from './steps';

export const ticketSchema = z.object({
  id,
  number: z.number(),
  queueId: id,
  queueName: z.string(),
  subject: z.string(),
  description: z.string(),
  priority: z.enum(PRIORITIES),
  status: z.enum(STATUSES),
  /** Set on a duplicate for as long as its original is active. Its own `status` is `resolved`. */
  originalStatus: z.enum(STATUSES).nullish(),
  /** What the service board calls it, while it is shown there. */
  boardTitle: z.string().nullish(),
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  requesterId: id.nullable(),
  requesterName: z.string().nullable(),
  assetId: id.nullable(),
  /** The spare that is out on loan for it. Only for those who work it. */
  loanerId: id.nullish(),
  personId: id.nullable(),
  schoolId: id.nullish(),
  categoryId: id.nullish(),
  /** The room. */
  location: z.string().nullable(),
  /** The request that this ticket fulfils. */
  requestId: id.nullable(),
  /** Whom that request is about. The subject names nobody, since it travels further than the ticket. */
  aboutName: z.string().nullish(),
  /** For its workers: the people from whom it is kept, and who therefore cannot take it. */
  hiddenFrom: z.array(id).optional(),
  createdAt: instant,
  updatedAt: instant,
  dueAt: instant.nullable(),
  totalMinutes: z.number(),
  version: z.number(),
  /** Whether the reader works this ticket, as opposed to only having asked for it. */
  canWork: z.boolean(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketMessageSchema = z.object({
  id,
  ticketId: id,
  authorId: id,
  authorName: z.string(),
  body: z.string(),
  internal: z.boolean(),
  /** For workers: the same on a reply that went to duplicates, and on each of its copies. */
  sharedId: id.nullish(),
  /** Such a message is only as surely its author's as a mail's From is. */
  byEmail: z.boolean().optional(),
  /** On a requester's reply: the first version of the ticket that holds it. */
  replyVersion: z.number().nullish(),
  /** When its author wrote it, if they said. `createdAt` is when it arrived. */
  writtenAt: instant.nullish(),
  createdAt: instant,
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

export const HISTORY_FIELDS = [
  'status',
  'priority',
  'assignee',
  'subject',
  'queue',
  'asset',
  'school',
  'category',
  'location',
  'dueAt',
  'duplicateOf',
  'requester',
  'person',
  'followers',
  'originalStatus',
  'boardTitle',
] as const;
export type HistoryField = (typeof HISTORY_FIELDS)[number];

export const historyEntrySchema = z.object({
  id,
  ticketId: id,
  field: z.enum(HISTORY_FIELDS),
  from: z.string().nullable(),
  to: z.string().nullable(),
  /** Where `from` and `to` are ids: the names that they had at the time. */
  fromName: z.string().nullable(),
  toName: z.string().nullable(),
  /** Null when the server closed the ticket. */
  byId: id.nullable(),
  byName: z.string().nullable(),
  at: instant,
  writtenAt: instant.nullish(),
  version: z.number(),
  automatic: z.boolean(),
  /** The routing rule that chose the queue, with its conditions at the time. */
  rule: z.string().nullish(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** `duplicateOf` and `followUpOf` lead from this ticket to an earlier one; the other two lead back. */
export const LINK_KINDS = ['duplicateOf', 'duplicate', 'followUpOf', 'followUp'] as const;

export const ticketLinkSchema = ticketSchema
  .pick({ id: true, number: true, subject: true, status: true, requesterName: true })
  .extend({ kind: z.enum(LINK_KINDS) });
export type TicketLink = z.infer<typeof ticketLinkSchema>;

const ticketMailSchema = z.object({
  id,
  /** The reply that it carries, if any. */
  messageId: id.nullable(),
  toName: z.string(),
  state: z.enum(MAIL_STATES),
  error: z.string().nullable(),
});
export type TicketMail = z.infer<typeof ticketMailSchema>;

export const ticketDetailSchema = ticketSchema.extend({
  requesterPersonId: id.nullable(),
  /** Who wrote the description. Without one, it is the requester's. */
  openedByName: z.string().nullable(),
  /** Of an imported ticket: its number at the old desk, and its assignee there if they could not keep it. */
  formerNumber: z.string().nullish(),
  formerAssignee: z.string().nullish(),
  byEmail: z.boolean().optional(),
  writtenAt: instant.nullish(),
  /** Null also for a reader who may not see what `assetId` is. */
  asset: z.object({ id, tag: z.string(), name: z.string() }).nullable(),
  /** Only for those who work the ticket and may look that person up. */
  person: z.object({ id, name: z.string() }).nullable(),
  isDuplicate: z.boolean(),
  /** A request's ticket or a follow-up of one, whose requester and person are the request's. */
  ofRequest: z.boolean().optional(),
  followers: z.array(followerSchema).optional(),
  /** For workers: how many duplicates a shared reply would reach. */
  duplicateCount: z.number().optional(),
  /** Only the linked tickets that the reader may open. */
  links: z.array(ticketLinkSchema),
  messages: z.array(ticketMessageSchema),
  attachments: z.array(attachmentSchema),
  /** For those who work the ticket. */
  mails: z.array(ticketMailSchema).optional(),
  timeEntries: z.array(timeEntrySchema),
  /** For those who work the ticket. A request's are for all who see it. */
  steps: z.array(stepSchema).optional(),
  statusChanges: z.array(historyEntrySchema),
});
export type TicketDetail = z.infer<typeof ticketDetailSchema>;

export const reportDefaultsSchema = z.object({
  /** The room of the user's last ticket, or else the one in the directory. */
  location: z.string().nullable(),
  devices: z.array(z.object({ id, tag: z.string(), name: z.string() })),
});
export type ReportDefaults = z.infer<typeof reportDefaultsSchema>;

/** Every count is of new, open and pending tickets. */
export const ticketCountsSchema = z.object({
  views: z.object({ mine: z.number(), unassigned: z.number(), overdue: z.number(), asked: z.number() }),
  /** Whether the user follows any ticket, whatever its status. */
  follows: z.boolean().optional(),
  /** The queues that the user works. */
  queues: z.array(queueNameSchema.extend({ count: z.number() })),
});
export type TicketCounts = z.infer<typeof ticketCountsSchema>;

export const requesterSchema = z.object({
  /** Null for a staff record with no account. */
  id: id.nullable(),
  personId: id,
  name: z.string(),
  email: z.string().nullable(),
  role: z.string().nullable(),
  location: z.string().nullable(),
});
export type Requester = z.infer<typeof requesterSchema>;
