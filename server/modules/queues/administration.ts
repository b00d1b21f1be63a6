import type { NewQueue, QueueEdit } from '@schooldesk/contract/queues/inputs';
import { QUEUE_LIMITS } from '@schooldesk/contract/queues/rules';
import type { QueueName } from '@schooldesk/contract/queues/schemas';
import { foldText } from '@schooldesk/contract/text';
import { partition, uniq } from 'es-toolkit';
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

async function queueAndOthers({ db, workspaceId }: UserChange, id: string) {
  const [[queue], others] = partition(await listQueueNames(db, workspaceId), (named) => named.id === id);
  return { queue: found(queue, 'Queue'), others };
}

export async function editQueue(change: UserChange, id: string, edit: QueueEdit): Promise<string> {
  const { queue: before, others } = await queueAndOthers(change, id);
  const { name = before.name, kind = before.kind, memberIds } = edit;
  refuseTakenName(others, name);
  await change.db.updateTable('queues').set({ name, kind }).where('id', '=', id).execute();
  if (memberIds) await setMembers(change, id, memberIds);
  const summary = `Changed the queue ${name}${memberIds ? ` and set its ${uniq(memberIds).length} members` : ''}`;
  await audit(change, { action: 'queue.changed', recordId: id, summary });
  if (name !== before.name || kind !== before.kind) change.touch('queues');
  return id;
}

declare module '../../platform/change' {
  interface Events {
    /** A module that still sends work to the queue refuses here. */
    'queue.retiring': { queueId: string };
  }
}

/** Its row and its members stay, for the sake of its closed tickets. */
export async function retireQueue(change: UserChange, id: string): Promise<void> {
  const { db, now } = change;
  const { queue, others } = await queueAndOthers(change, id);
  if (others.length === 0) throw Problem.conflict('last_queue', 'This is the only queue. Add another first.');
  const unclosed = db.selectFrom('tickets').select('id').where('queueId', '=', id).where('status', '!=', 'closed');
  if (await unclosed.limit(1).executeTakeFirst()) {
    throw Problem.conflict(
      'in_use',
      'It holds tickets that can still be worked. Move them, or wait until the resolved ones close.',
    );
  }
  await emit(change, 'queue.retiring', { queueId: id });
  await db.updateTable('queues').set({ retiredAt: now }).where('id', '=', id).execute();
  await audit(change, { action: 'queue.retired', recordId: id, summary: `Retired the queue ${queue.name}` });
  change.touch('queues');
}
