import { z } from 'zod';
import { id } from '../fields';

export const QUEUE_KINDS = ['it', 'facilities', 'dispatch', 'other'] as const;
export type QueueKind = (typeof QUEUE_KINDS)[number];

export const queueSchema = z.object({
  id,
  workspaceId: id,
  name: z.string(),
  kind: z.enum(QUEUE_KINDS),
  memberIds: z.array(id),
  /** Everyone who can be assigned its tickets: members and dispatchers. */
  workers: z.array(z.object({ id, name: z.string() })),
});
export type Queue = z.infer<typeof queueSchema>;
