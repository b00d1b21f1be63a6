import { z } from 'zod';
import type { EndpointTable } from '../api';
import { id, instant, pageOf, pageQuery } from '../fields';
import { ticketSchema } from '../tickets/schemas';
import { HOLD_REASONS } from './heldRules';

export const heldMailSchema = z.object({
  id,
  /** The sender's address. Empty when the mail names none. */
  from: z.string(),
  fromName: z.string(),
  subject: z.string(),
  /** How its text begins. */
  excerpt: z.string(),
  reason: z.enum(HOLD_REASONS),
  /** With `refused`: what the desk objected to. */
  refusal: z.string().nullable(),
  hasOriginal: z.boolean(),
  createdAt: instant,
});
export type HeldMail = z.infer<typeof heldMailSchema>;

export const heldMailEndpoints = {
  'GET /held-mail': {
    summary: 'Mail that waits for a dispatcher, newest first',
    query: pageQuery,
    response: pageOf(heldMailSchema),
  },
  'GET /held-mail-count': { summary: 'How many mails are held', response: z.object({ count: z.number() }) },
  'GET /held-mail/:id/original': { summary: 'A held mail as it arrived', sends: 'message/rfc822' },
  'POST /held-mail/:id/ticket': {
    summary: "Make a held mail a ticket in its sender's name",
    response: ticketSchema,
    creates: true,
  },
  'DELETE /held-mail/:id': { summary: 'Discard a held mail' },
  'GET /tickets/:id/messages/:messageId/original': {
    summary: "The mail behind a message, for those who work the ticket. The description has the ticket's id.",
    sends: 'message/rfc822',
  },
} satisfies EndpointTable;
