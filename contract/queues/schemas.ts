import { z } from 'zod';
import { id } from '../fields';
import { QUEUE_KINDS } from './rules';

export const queueNameSchema = z.object({ id, name: z.string(), kind: z.enum(QUEUE_KINDS) });
export type QueueName = z.infer<typeof queueNameSchema>;

const namedUser = z.object({ id, name: z.string() });

export const queueSchema = queueNameSchema.extend({
  workspaceId: id,
  memberIds: z.array(id),
  members: z.array(namedUser),
  /** Everyone who can be assigned its tickets: members and dispatchers. */
  workers: z.array(namedUser),
});
export type Queue = z.infer<typeof queueSchema>;
