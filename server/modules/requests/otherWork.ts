import { defaultSteps } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import type { OtherWork } from '@schooldesk/contract/requests/otherWork';
import { appliesTo } from '@schooldesk/contract/requests/questions';
import { REQUEST_LIMITS } from '@schooldesk/contract/requests/rules';
import type { Workflow } from '@schooldesk/contract/requests/schemas';
import type { Change, Events } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { listQueueNames } from '../queues';
import { refuseUnknownKinds } from './formRules';

export const parseOtherWork = (stored?: string | null) => JSON.parse(stored ?? '[]') as OtherWork[];

/** Whatever its kind, a request opens at most one ticket in a queue. */
export async function checkOtherWork(change: Change, { type, queueId, otherWork }: Workflow): Promise<void> {
  refuseUnknownKinds(type, 'otherWork', otherWork);
  const queues = await listQueueNames(change.db, change.workspaceId);
  const refuse = (message: string) => Problem.invalid('otherWork', message);
  for (const changeKind of Object.keys(defaultSteps(type))) {
    const queueIds = [queueId];
    for (const work of otherWork.filter((entry) => appliesTo(entry, { changeKind }))) {
      const queue = queues.find(({ id }) => id === work.queueId);
      if (!queue) throw refuse('Choose one of the queues.');
      if (queueIds.includes(queue.id))
        throw refuse(`${queue.name} would get two tickets. Give it all its steps in one.`);
      queueIds.push(queue.id);
    }
    if (queueIds.length > REQUEST_LIMITS.queues)
      throw refuse(`A request can go to at most ${REQUEST_LIMITS.queues} queues.`);
  }
}

export async function refuseIfGivenWork({ db, workspaceId }: Change, { queueId }: Events['queue.retiring']) {
  const workflows = await db
    .selectFrom('requestWorkflows')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .execute();
  const sender = workflows.find((workflow) =>
    [workflow, ...parseOtherWork(workflow.otherWork)].some((work) => work.queueId === queueId),
  );
  if (!sender) return;
  const { label } = REQUEST_DEFINITIONS[sender.type];
  throw Problem.conflict('in_use', `${label} requests go to this queue. Choose another under Request workflows first.`);
}
