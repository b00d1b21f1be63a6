import { z } from 'zod';
import { clientMadeId, id, requiredText } from '../fields';
import { TICKET_LIMITS } from './rules';

export const savedReplySchema = z.object({ id, title: z.string(), body: z.string() });
export type SavedReply = z.infer<typeof savedReplySchema>;

export const savedReplyInput = z.object({
  title: requiredText(TICKET_LIMITS.savedReplyTitle, 'Give it a title.'),
  body: requiredText(TICKET_LIMITS.body, 'Write the reply.'),
});
export const newSavedReplyInput = savedReplyInput.extend({ id: clientMadeId });
