import { z } from 'zod';
import { id } from '../fields';
import { memberSchema } from '../users/schemas';
import { QUEUE_KINDS } from './rules';

export const queueNameSchema = z.object({ id, name: z.string(), kind: z.enum(QUEUE_KINDS) });
export type QueueName = z.infer<typeof queueNameSchema>;

export const queueSchema = queueNameSchema.extend({
  workspaceId: id,
  memberIds: z.array(id),
  members: z.array(memberSchema),
  /** Everyone who can be assigned its tickets: members and dispatchers. */
  workers: z.array(memberSchema.omit({ unable: true }).extend({ email: z.string(), personId: id.optional() })),
});
export type Queue = z.infer<typeof queueSchema>;
