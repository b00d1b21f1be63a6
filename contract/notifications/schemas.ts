import { z } from 'zod';
import { id, instant } from '../fields';
import { NOTIFICATION_KINDS } from './rules';

export const notificationSchema = z.object({
  id,
  userId: id,
  kind: z.enum(NOTIFICATION_KINDS),
  recordId: id,
  title: z.string(),
  /** A ticket's subject or a request's headline. It may name a student, so it never goes to a lock screen. */
  subject: z.string().nullable(),
  read: z.boolean(),
  createdAt: instant,
});
export type InboxItem = z.infer<typeof notificationSchema>;
