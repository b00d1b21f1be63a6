import { type Actor, can } from '../../platform/actor';

export function workedQueues(actor: Actor): 'all' | string[] {
  if (can(actor, 'tickets.workAll')) return 'all';
  return can(actor, 'tickets.work') ? actor.queueIds : [];
}

/** For a queue that is known to be in the actor's workspace. */
export function worksQueue(actor: Actor, queueId: string): boolean {
  const queues = workedQueues(actor);
  return queues === 'all' || queues.includes(queueId);
}
