import type { QueueKind } from '@schooldesk/contract/queues/rules';
import type { Change } from '../../platform/change';
import { newId } from '../../platform/ids';
import { Problem } from '../../platform/problem';
import { listQueueNames } from './queries';

export async function createQueue(change: Change, queue: { name: string; kind: QueueKind; id?: string }) {
  const { id = newId() } = queue;
  await change.db
    .insertInto('queues')
    .values({ id, workspaceId: change.workspaceId, name: queue.name, kind: queue.kind })
    .execute();
  change.touch('queues');
  return id;
}

export async function createDefaultQueues(change: Change): Promise<void> {
  await createQueue(change, { name: 'IT Support', kind: 'it' });
  await createQueue(change, { name: 'Facilities', kind: 'facilities' });
}

/** The named queue. Without a name: the earlier one unless retired, the first of that kind, a dispatch queue, the first. */
export async function chooseQueue(
  { db, workspaceId }: Pick<Change, 'db' | 'workspaceId'>,
  wanted: { queueId?: string | null; earlierId?: string | null; kind?: QueueKind },
) {
  const queues = await listQueueNames(db, workspaceId);
  const ofKind = (kind?: QueueKind) => queues.find((queue) => queue.kind === kind);
  const withId = (id?: string | null) => queues.find((queue) => queue.id === id);
  const queue = wanted.queueId
    ? withId(wanted.queueId)
    : (withId(wanted.earlierId) ?? ofKind(wanted.kind) ?? ofKind('dispatch') ?? queues[0]);
  if (!queue) throw Problem.invalid('queueId', 'Choose one of the queues.');
  return queue;
}
