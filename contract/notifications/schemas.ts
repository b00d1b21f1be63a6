import { z } from 'zod';
import { id, instant } from '../fields';
import { NOTIFICATION_KINDS } from './rules';

export const notificationSchema = z.object({
  id,
  userId: id,
  kind: z.enum(NOTIFICATION_KINDS),
  recordId: id,
  title: z.string(),
  /** A ticket's subject. It may name a student, so it is for the inbox and never for a lock screen. */
  subject: z.string().nullable(),
  read: z.boolean(),
  createdAt: instant,
});
export type InboxItem = z.infer<typeof notificationSchema>;
