import { z } from 'zod';
import { TOPICS } from './topics';

export const updateSchema = z.object({
  topic: z.enum(TOPICS),
  /** The record, when the update is about one alone. */
  id: z.string().optional(),
  /** The record, or words of it, may no longer be seen. Copies must go. */
  withdrawn: z.literal(true).optional(),
});
export type Update = z.infer<typeof updateSchema>;

export const updatesSchema = z.object({
  /** To be sent as `since` next time. */
  cursor: z.string(),
  updates: z.array(updateSchema),
});
export type Updates = z.infer<typeof updatesSchema>;
