import { z } from 'zod';
import { clientMadeId, idInput, requiredText } from '../fields';
import { QUEUE_KINDS, QUEUE_LIMITS } from './rules';

export const queueInput = z.object({
  name: requiredText(QUEUE_LIMITS.name, 'Name the queue.'),
  kind: z.enum(QUEUE_KINDS),
  memberIds: z.array(idInput).max(QUEUE_LIMITS.members, `Choose at most ${QUEUE_LIMITS.members} members.`),
});

export const newQueueInput = queueInput.partial({ memberIds: true }).extend({ id: clientMadeId });
export type NewQueue = z.output<typeof newQueueInput>;

export const queueEditInput = queueInput.partial();
export type QueueEdit = z.output<typeof queueEditInput>;
