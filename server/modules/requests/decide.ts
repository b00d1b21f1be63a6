import type { Decision } from '@schooldesk/contract/requests/inputs';
import { emit, type UserChange } from '../../platform/change';
import { found, Problem } from '../../platform/problem';
import { isDecider, loadApprovers } from './deciders';
import { addEvent, moveRequest, saveRequest } from './history';
import { openLinkedTicket } from './linkedTicket';
import { askedIdsOf } from './asking';
import { findVisibleRequest, type StoredRequest } from './policy';

/** The first decision or cancellation wins, and whoever comes second is told whose it was. */
async function refuseIfSettled({ db }: UserChange, { status, approverId, requesterId }: StoredRequest): Promise<void> {
  if (status === 'submitted') return;
  const { name } = await db
    .selectFrom('users')
    .select('name')
    .where('id', '=', approverId ?? requesterId)
    .executeTakeFirstOrThrow();
  const verb = status === 'rejected' || status === 'cancelled' ? status : 'approved';
  throw Problem.conflict('already_decided', `${name} has already ${verb} this request.`);
}

export async function decideRequest(change: UserChange, id: string, { decision, note }: Decision): Promise<void> {
  const { db, actor, workspaceId, now } = change;
  const request = found(await findVisibleRequest(change, id), 'Request');
  const entitled = await db
    .selectFrom('requests')
    .select('id')
    .where('id', '=', id)
    .where(isDecider(await loadApprovers(db, workspaceId), actor))
    .executeTakeFirst();
  if (!entitled) throw Problem.forbidden();
  await refuseIfSettled(change, request);

  await moveRequest(change, request, decision);
  await saveRequest(change, id, { approverId: actor.id, decidedAt: now, decisionNote: note ?? null });
  await addEvent(change, request, decision, note);
  await emit(change, 'request.decided', { request, decision, deciderIds: askedIdsOf(request) });
  if (decision === 'approved') await openLinkedTicket(change, request);
}

export async function cancelRequest(change: UserChange, id: string): Promise<void> {
  const request = found(await findVisibleRequest(change, id), 'Request');
  if (request.requesterId !== change.actor.id) throw Problem.forbidden();
  await refuseIfSettled(change, request);
  await moveRequest(change, request, 'cancelled');
  await addEvent(change, request, 'cancelled');
  await emit(change, 'request.cancelled', { request, deciderIds: askedIdsOf(request) });
}
