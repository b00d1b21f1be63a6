import { z } from 'zod';
import { id, idInput, instant, instantInput, pageQuery, queryFlag } from '../fields';
import { BURST, NOTIFICATION_KINDS } from './rules';

export const notificationSchema = z.object({
  id,
  userId: id,
  kind: z.enum(NOTIFICATION_KINDS),
  recordId: id,
  title: z.string(),
  /** A ticket's subject or a request's headline. It may name a student, so it never goes to a lock screen. */
  subject: z.string().nullable(),
  /** Its ticket is urgent and not yet resolved, which the title also says. */
  urgent: z.boolean(),
  read: z.boolean(),
  createdAt: instant,
  /** On a row that stands for several items of one queue. Its `id`, `recordId` and time are the newest one's. */
  burst: z.object({ queueId: id, ids: z.array(id), recordIds: z.array(id) }).optional(),
});
export type InboxItem = z.infer<typeof notificationSchema>;

export const inboxQuery = pageQuery.extend({ fold: queryFlag });
export type InboxQuery = z.infer<typeof inboxQuery>;

export const itemsReadInput = z
  .object({ until: instantInput.optional(), ids: z.array(idInput).min(1).max(BURST.most).optional() })
  .refine(({ until, ids }) => !(until && ids), { path: ['ids'], error: 'Give either ids or until.' });
export type ItemsRead = z.infer<typeof itemsReadInput>;
