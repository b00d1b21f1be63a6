import { z } from 'zod';
import { id, instant } from '../fields';

export const timeEntrySchema = z.object({
  id,
  ticketId: id,
  userId: id,
  userName: z.string(),
  minutes: z.number(),
  note: z.string().nullable(),
  startedAt: instant.nullable(),
  createdAt: instant,
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;
