import { allows } from '@schooldesk/contract/permissions';
import type { Decision } from '@schooldesk/contract/requests/inputs';
import { DECIDES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { type Actor, can, seatsOf } from '../../platform/actor';
import { emit, type UserChange } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { found, Problem } from '../../platform/problem';
import { notHiddenFrom, secrecyOf } from '../../platform/secrecy';
import { audit } from '../audit';
import { askDeciders, askedIdsOf, stopAsking } from './asking';
import { listComments } from './comments';
import { decidersOf, hasApproved, isImpartial, loadRoster, membersOfStage, type Roster } from './deciders';
import { addEvent, moveRequest, requestLabel, saveRequest } from './history';
import { openLinkedTicket } from './linkedTicket';
import { findVisibleRequest, type StoredRequest } from './policy';
import { advance, seatApprovers, stagesLeft, stagesOf } from './stages';

async function nameOf({ db }: UserChange, table: 'users' | 'teams', id: string | null) {
  return (await db.selectFrom(table).select('name').where('id', '=', id).executeTakeFirst())?.name;
}

/** The first decision or cancellation wins, and whoever comes second is told whose it was. */
export async function refuseIfSettled(change: UserChange, { status, approverId, requesterId }: StoredRequest) {
  if (status === 'submitted') return;
  const name = await nameOf(change, 'users', approverId ?? requesterId);
  const verb = status === 'rejected' || status === 'cancelled' ? status : 'approved';
  throw Problem.conflict('already_decided', `${name} has already ${verb} this request.`);
}

/** The same for a stage, if one has been approved since the request was last amended. */
async function refuseAsLate(change: UserChange, request: StoredRequest): Promise<void> {
  const approverId = stagesOf(request).findLast(({ approvedById }) => approvedById)?.approvedById;
  if (!approverId) return;
  const name = await nameOf(change, 'users', approverId);
  throw Problem.conflict('already_decided', `${name} has already approved, and the request is at its next stage.`);
}

/** Someone whose stage it had reached hears why it has gone, though they may no longer see it. */
async function refuseIfTakenBack({ db, actor, workspaceId }: UserChange, id: string): Promise<undefined> {
  const request = await db
    .selectFrom('requests')
    .select('stages')
    .where((eb) => eb.and({ id, workspaceId, status: 'submitted' }))
    .where(notHiddenFrom('requests', actor.personId))
    .executeTakeFirst();
  const seats = seatsOf(actor);
  if (request && stagesOf(request).some(({ formerSeat }) => formerSeat && seats.includes(formerSeat))) {
    throw Problem.conflict('conflict', 'This request has been amended, and no longer waits for you.');
  }
}

async function refuseUnseen(change: UserChange, request: StoredRequest, input: Decision): Promise<void> {
  if (input.seenVersion !== undefined && input.seenVersion !== request.version) {
    await refuseAsLate(change, request);
    throw Problem.conflict('conflict', 'This request has been amended. Read it again before you decide.');
  }
  if (input.decision !== 'approved' || input.seenComments === undefined) return;
  const comments = await listComments(change.db, request.id);
  const unseen = comments.slice(input.seenComments).find(({ authorId }) => authorId !== change.actor.id);
  if (unseen) throw Problem.conflict('conflict', `${unseen.authorName} has commented. Read that before you approve.`);
}

/** Whether an admin may decide a stage that waits for others. */
export const mayOverride = (request: StoredRequest, actor: Actor) =>
  request.status === 'submitted' &&
  can(actor, 'requests.oversee') &&
  isImpartial(request, actor) &&
  !hasApproved(request, actor.id);

async function refuseOutsider(change: UserChange, request: StoredRequest, roster: Roster): Promise<never> {
  const { actor } = change;
  if (!isImpartial(request, actor)) throw Problem.forbidden();
  if ([...membersOfStage(request, roster), ...roster.admins].some(({ id }) => id === actor.id)) {
    throw new Problem(403, 'forbidden', 'You approved an earlier stage, so someone else must decide this one.');
  }
  await refuseAsLate(change, request);
  throw Problem.forbidden();
}

/** In what capacity the actor decides the current stage, if they may. */
async function capacityOf(change: UserChange, request: StoredRequest, input: Decision) {
  const { db, actor, workspaceId } = change;
  const isOwn = request.requesterId === actor.id;
  if (!allows(actor, DECIDES_REQUESTS) || (isOwn && !can(actor, 'requests.oversee'))) throw Problem.forbidden();
  await refuseIfSettled(change, request);
  await refuseUnseen(change, request, input);
  const roster = await loadRoster(db, workspaceId);
  const decider = decidersOf(request, roster).deciders.find(({ userId }) => userId === actor.id);
  if (!decider && !mayOverride(request, actor)) await refuseOutsider(change, request, roster);
  if (!decider && !input.note) throw Problem.invalid('note', 'Say why you are deciding in the place of its approvers.');
  return { forId: decider?.forId ?? null, overridden: flag(!decider) };
}

export async function decideRequest(change: UserChange, id: string, input: Decision): Promise<void> {
  const { actor, now } = change;
  const { decision, note } = input;
  const request = found((await findVisibleRequest(change, id)) ?? (await refuseIfTakenBack(change, id)), 'Request');
  const capacity = await capacityOf(change, request, input);
  const stages = stagesOf(request);
  const [current] = stagesLeft(stages, request.formData.cost);
  const stageName = stages.length > 1 ? await nameOf(change, 'teams', request.stageTeamId) : undefined;
  const approved = stages.map((stage) => (stage === current ? { ...stage, approvedById: actor.id } : stage));
  const goesOn = decision === 'approved' && (await advance(change, request, approved));
  const deciderIds = askedIdsOf(request);

  await stopAsking(change, request);
  await addEvent(change, request, goesOn ? 'stage_approved' : decision, note, { stageName, ...capacity });
  if (capacity.overridden) {
    const summary = `${requestLabel(request)} ${decision} in the place of its approvers`;
    await audit(change, { action: 'request.overridden', recordId: id, summary, ...secrecyOf(request) });
  }
  if (goesOn) {
    await saveRequest(change, id, { version: request.version + 1 });
    await seatApprovers(change, id);
    await emit(change, 'request.stageApproved', { request, deciderIds });
    return askDeciders(change, id);
  }
  await moveRequest(change, request, decision);
  await saveRequest(change, id, { approverId: actor.id, decidedAt: now, decisionNote: note ?? null });
  await seatApprovers(change, id);
  const earlierIds = stages.flatMap(({ approvedById }) => approvedById ?? []);
  await emit(change, 'request.decided', { request, decision, deciderIds, earlierIds });
  if (decision === 'approved') await openLinkedTicket(change, request);
}

export async function cancelRequest(change: UserChange, id: string): Promise<void> {
  const request = found(await findVisibleRequest(change, id), 'Request');
  if (request.requesterId !== change.actor.id) throw Problem.forbidden();
  await refuseIfSettled(change, request);
  await stopAsking(change, request);
  await moveRequest(change, request, 'cancelled');
  await addEvent(change, request, 'cancelled');
  await emit(change, 'request.cancelled', { request, deciderIds: askedIdsOf(request) });
}
