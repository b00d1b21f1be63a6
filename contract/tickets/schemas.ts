import { z } from 'zod';
import { attachmentSchema } from '../attachments/schemas';
import { id, instant } from '../fields';
import { timeEntrySchema } from '../time/schemas';
import { PRIORITIES, STATUSES } from './rules';

export const ticketSchema = z.object({
  id,
  number: z.number(),
  queueId: id,
  queueName: z.string(),
  subject: z.string(),
  description: z.string(),
  priority: z.enum(PRIORITIES),
  status: z.enum(STATUSES),
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  requesterId: id.nullable(),
  requesterName: z.string().nullable(),
  assetId: id.nullable(),
  personId: id.nullable(),
  location: z.string().nullable(),
  /** The request that this ticket fulfils. */
  requestId: id.nullable(),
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
  'location',
  'dueAt',
] as const;
export type HistoryField = (typeof HISTORY_FIELDS)[number];

export const statusChangeSchema = z.object({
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
  version: z.number(),
  automatic: z.boolean(),
});
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const ticketDetailSchema = ticketSchema.extend({
  requesterPersonId: id.nullable(),
  asset: z.object({ id, tag: z.string(), name: z.string() }).nullable(),
  messages: z.array(ticketMessageSchema),
  attachments: z.array(attachmentSchema),
  timeEntries: z.array(timeEntrySchema),
  statusChanges: z.array(statusChangeSchema),
});
export type TicketDetail = z.infer<typeof ticketDetailSchema>;
