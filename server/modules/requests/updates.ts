import { OPEN_STATUSES } from '@schooldesk/contract/requests/rules';
import { isEqual } from 'es-toolkit';
import type { Change, CommitStep, Events } from '../../platform/change';
import { toHoldersOf } from '../../platform/updates';
import { type TicketRow, whoSeesTicket } from '../tickets';
import { whoSeesRequest } from './policy';

/** Tells the open apps of those who can see a request, as it stands at the commit, that it changed. */
export function touchRequest(change: Change, id: string): void {
  change.beforeCommit(announce, id);
}

async function loadWithTickets({ db }: Change, id: string) {
  const request = await db
    .selectFrom('requests')
    .select(['status', 'decidedAt', 'requesterId', 'hiddenFromPersonId', 'alsoHiddenFrom'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const tickets = await db.selectFrom('tickets').selectAll().where('requestId', '=', id).execute();
  const seats = await db.selectFrom('requestSeats').select('seat').where('requestId', '=', id).execute();
  const covers = db
    .selectFrom('requestDeciders')
    .select('userId')
    .where('requestId', '=', id)
    .where('forId', 'is not', null);
  const coverIds = (await covers.execute()).map(({ userId }) => userId);
  return { request: { ...request, seats: seats.map(({ seat }) => seat), coverIds }, tickets };
}

const announce: CommitStep<string> = async (change, ids) => {
  for (const id of ids) {
    const { request, tickets } = await loadWithTickets(change, id);
    change.touch({ topic: 'requests', id, ...whoSeesRequest(request, tickets) });
    const wasWaiting = tickets.length === 0 || request.decidedAt === change.now;
    if (wasWaiting) change.touch({ topic: 'approvals', ...whoSeesRequest(request) });
  }
};

/** For just before a change that can hide a request from some who see it now, who must then give it up. */
export async function recallRequest(change: Change, id: string): Promise<void> {
  const { request, tickets } = await loadWithTickets(change, id);
  const audience = whoSeesRequest(request, tickets);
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

/** Only those who may open a ticket see its replies, but one on a pending ticket changes for whom the request waits. */
export function followReply(change: Change, { ticket, internal }: Events['ticket.messagePosted']): Promise<void> {
  const { requestId: id } = ticket;
  if (!id || internal) return Promise.resolve();
  if (ticket.status === 'pending') touchRequest(change, id);
  else change.touch({ topic: 'requests', id, ...whoSeesTicket(ticket) });
  return Promise.resolve();
}

/** A request shows its tickets' steps and replies. */
export function followContent(change: Change, { ticket }: { ticket: TicketRow }): Promise<void> {
  if (ticket.requestId) touchRequest(change, ticket.requestId);
  return Promise.resolve();
}

/** A request says so when its requester's account is deactivated. */
export async function touchRequestsBy(change: Change, requesterId: string): Promise<void> {
  const own = change.db.selectFrom('requests').select('id').where('requesterId', '=', requesterId);
  for (const { id } of await own.where('status', 'in', OPEN_STATUSES).execute()) touchRequest(change, id);
}

/** Which requests an approver sees can depend on their school, which their app does not watch. */
export async function touchSchoolApprovers(change: Change): Promise<void> {
  const atSchool = change.db
    .selectFrom('requests')
    .select('id')
    .where('workspaceId', '=', change.workspaceId)
    .where('stages', 'like', '%"sameSchool":true%');
  if (await atSchool.limit(1).executeTakeFirst())
    change.touch({ topic: 'everything', to: [toHoldersOf('requests.decide')] });
}
