import type { Queue, QueueName } from '@schooldesk/contract/queues/schemas';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Db } from '../../platform/database/tables';
import { toMember, usersWith } from '../users';

/** Leaves out the retired queues, so that nothing can be sent to them. */
export function listQueueNames(db: Db, workspaceId: string): Promise<QueueName[]> {
  return db
    .selectFrom('queues')
    .select(['id', 'name', 'kind'])
    .where('workspaceId', '=', workspaceId)
    .where('retiredAt', 'is', null)
    .orderBy('id')
    .execute();
}

export async function listQueues(db: Db, workspaceId: string): Promise<Queue[]> {
  const memberships = await db
    .selectFrom('queueMembers')
    .innerJoin('queues', 'queues.id', 'queueId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['queueId', 'users.id', 'users.name', 'users.active'])
    .where('queues.workspaceId', '=', workspaceId)
    .orderBy('users.name')
    .execute();
  const technicians = await usersWith(db, workspaceId, 'tickets.work')
    .select(['id', 'name', 'email', 'personId'])
    .execute();
  const dispatchers = await usersWith(db, workspaceId, 'tickets.workAll')
    .select(['id', 'name', 'email', 'personId'])
    .execute();
  return (await listQueueNames(db, workspaceId)).map((queue) => {
    const members = memberships
      .filter(({ queueId }) => queueId === queue.id)
      .map((user) => toMember(user, [...technicians, ...dispatchers]));
    const memberIds = members.map(({ id }) => id);
    const own = technicians.filter(({ id }) => memberIds.includes(id));
    const workers = uniqBy([...sortBy(own, ['name']), ...sortBy(dispatchers, ['name'])], ({ id }) => id);
    return { ...queue, workspaceId, memberIds, members, workers };
  });
}
