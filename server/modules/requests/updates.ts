import { isEqual } from 'es-toolkit';
import type { Change, CommitStep, Events } from '../../platform/change';
import { whoSeesTicket } from '../tickets';
import { approvingTeamId } from './deciders';
import { whoSeesRequest } from './policy';

/** Tells the open apps of those who can see a request, as it stands at the commit, that it changed. */
export function touchRequest(change: Change, id: string): void {
  change.beforeCommit(announce, id);
}

async function loadWithTicket({ db }: Change, id: string) {
  const request = await db
    .selectFrom('requests')
    .select(['status', 'decidedAt', 'requesterId', 'hiddenFromPersonId', 'alsoHiddenFrom', 'linkedTicketId'])
    .select(approvingTeamId.as('teamId'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const ticket = await db.selectFrom('tickets').selectAll().where('id', '=', request.linkedTicketId).executeTakeFirst();
  return { request, ticket };
}

const announce: CommitStep<string> = async (change, ids) => {
  for (const id of ids) {
    const { request, ticket } = await loadWithTicket(change, id);
    change.touch({ topic: 'requests', id, ...whoSeesRequest(request, ticket) });
    const wasWaiting = !ticket || request.decidedAt === change.now;
    if (wasWaiting) change.touch({ topic: 'approvals', ...whoSeesRequest(request) });
  }
};

/** For just before a change that can hide a request from some who see it now, who must then give it up. */
export async function recallRequest(change: Change, id: string): Promise<void> {
  const { request, ticket } = await loadWithTicket(change, id);
  const audience = whoSeesRequest(request, ticket);
  change.touch({ topic: 'requests', id, withdrawn: true, ...audience }, { topic: 'approvals', ...audience });
  touchRequest(change, id);
}

/** A request shows its ticket's status, queue and assignee, and is seen by those who work that ticket. */
export function followTicketEdit(change: Change, { before, after }: Events['ticket.edited']): Promise<void> {
  const { requestId: id } = after;
  if (id) touchRequest(change, id);
  const formerWorkers = before && whoSeesTicket(before, { workersOnly: true });
  if (id && formerWorkers && !isEqual(formerWorkers, whoSeesTicket(after, { workersOnly: true }))) {
    change.touch({ topic: 'requests', id, withdrawn: true, ...formerWorkers });
  }
  return Promise.resolve();
}

/** A request shows its ticket's steps. */
export function followSteps(change: Change, { ticket }: Events['ticket.stepsChanged']): Promise<void> {
  if (ticket.requestId) touchRequest(change, ticket.requestId);
  return Promise.resolve();
}
