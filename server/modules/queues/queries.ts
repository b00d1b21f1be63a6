import type { Queue } from '@schooldesk/contract/queues/schemas';
import type { Reading } from '../../platform/change';
import { usersWith } from '../users/actors';
import { worksQueue } from './policy';

export async function listWorkedQueues({ db, actor }: Reading): Promise<Queue[]> {
  const { workspaceId } = actor;
  const queues = await db
    .selectFrom('queues')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('id')
    .execute();
  const members = await db
    .selectFrom('queueMembers')
    .innerJoin('queues', 'queues.id', 'queueId')
    .select(['queueId', 'userId'])
    .where('workspaceId', '=', workspaceId)
    .execute();
  const technicians = await usersWith(db, workspaceId, 'tickets.work').select(['id', 'name']).execute();
  const dispatchers = await usersWith(db, workspaceId, 'tickets.workAll').select(['id', 'name']).execute();
  return queues
    .filter(({ id }) => worksQueue(actor, id))
    .map((queue) => {
      const memberIds = members.filter(({ queueId }) => queueId === queue.id).map(({ userId }) => userId);
      const workers = [...technicians.filter(({ id }) => memberIds.includes(id)), ...dispatchers];
      return { ...queue, memberIds, workers: [...new Map(workers.map((worker) => [worker.id, worker])).values()] };
    });
}
