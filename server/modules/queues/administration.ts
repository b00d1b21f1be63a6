import type { NewQueue, QueueEdit } from '@schooldesk/contract/queues/inputs';
import { QUEUE_LIMITS } from '@schooldesk/contract/queues/rules';
import type { QueueName } from '@schooldesk/contract/queues/schemas';
import { foldText } from '@schooldesk/contract/text';
import { uniq } from 'es-toolkit';
import { emit, type UserChange } from '../../platform/change';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit';
import { setQueueMembers } from '../users';
import { listQueueNames } from './queries';
import { createQueue } from './service';

function refuseTakenName(others: QueueName[], name: string): void {
  if (others.some((queue) => foldText(queue.name) === foldText(name))) {
    throw Problem.invalid('name', 'Another queue has this name.');
  }
}

async function setMembers(change: UserChange, queueId: string, memberIds: string[]): Promise<void> {
  await setQueueMembers(change, queueId, memberIds);
  await emit(change, 'access.changed', {});
  change.touch('access', 'queueMembers');
}

export async function addQueue(change: UserChange, { memberIds, ...queue }: NewQueue): Promise<string> {
  const others = await listQueueNames(change.db, change.workspaceId);
  if (others.length >= QUEUE_LIMITS.perWorkspace) {
    throw Problem.invalid('name', `A workspace holds at most ${QUEUE_LIMITS.perWorkspace} queues.`);
  }
  refuseTakenName(others, queue.name);
  const id = await createQueue(change, queue);
  if (memberIds) await setMembers(change, id, memberIds);
  await audit(change, { action: 'queue.created', recordId: id, summary: `Added the queue ${queue.name}` });
  return id;
}

export async function editQueue(change: UserChange, id: string, edit: QueueEdit): Promise<string> {
  const queues = await listQueueNames(change.db, change.workspaceId);
  const before = found(
    queues.find((queue) => queue.id === id),
    'Queue',
  );
  const { name = before.name, kind = before.kind, memberIds } = edit;
  refuseTakenName(
    queues.filter((queue) => queue !== before),
    name,
  );
  await change.db.updateTable('queues').set({ name, kind }).where('id', '=', id).execute();
  if (memberIds) await setMembers(change, id, memberIds);
  const summary = `Changed the queue ${name}${memberIds ? ` and set its ${uniq(memberIds).length} members` : ''}`;
  await audit(change, { action: 'queue.changed', recordId: id, summary });
  if (name !== before.name || kind !== before.kind) change.touch('queues');
  return id;
}
