import { recordChangeOf } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { can } from '../../platform/actor';
import type { Reading, UserChange } from '../../platform/change';
import { found, Problem } from '../../platform/problem';
import { findVisibleTicket, tickStep } from '../tickets';
import { firstOutcomeOf } from './outcomes';
import { listParts } from './parts';
import { findVisibleRequest, type StoredRequest } from './policy';

export const isLeaving = (request: StoredRequest) => recordChangeOf(request) === 'markLeft';

/**
 * The approval authorises the change, so whoever works its first ticket may edit the person's record without further
 * permissions, and an approver who was handed the ticket may collect devices.
 */
export async function rightsOver(reading: Reading, request: StoredRequest) {
  const ticket = request.linkedTicketId ? await findVisibleTicket(reading, request.linkedTicketId) : undefined;
  const works = ticket?.canWork === true;
  const live = works && ticket.status !== 'closed';
  const { carriedOut } = firstOutcomeOf(request) ?? {};
  const goesAhead = live && !(carriedOut === false && ticket.status === 'resolved');
  const movesAssets = goesAhead && (can(reading.actor, 'assets.edit') || ticket.delegateId === reading.actor.id);
  return {
    works,
    canCollect: movesAssets && isLeaving(request),
    canHandOut: movesAssets && REQUEST_DEFINITIONS[request.type].handsOutAssets === true,
    canChangeRecord: works && carriedOut === true && !request.recordChangedAt && recordChangeOf(request) !== undefined,
  };
}

const TOO_LATE = 'This request no longer takes that, or never did.';
const REFUSALS = {
  canCollect: TOO_LATE,
  canHandOut: TOO_LATE,
  canChangeRecord: 'A record is changed once, after the request has been carried out.',
};

export async function requestToWork(reading: Reading, id: string, right: keyof typeof REFUSALS) {
  const request = found(await findVisibleRequest(reading, id), 'Request');
  const rights = await rightsOver(reading, request);
  if (rights[right]) return request;
  const needsAssets = right === 'canCollect' || right === 'canHandOut';
  if (!rights.works || (needsAssets && !can(reading.actor, 'assets.edit'))) throw Problem.forbidden();
  throw Problem.conflict('illegal_move', REFUSALS[right]);
}

/** The step may be on any of the request's tickets, and is ticked by whoever works that one. */
export async function tickRequestStep(change: UserChange, requestId: string, stepId: string, done: boolean) {
  const request = found(await findVisibleRequest(change, requestId), 'Request');
  const parts = await listParts(change, request);
  const part = parts.find(({ steps }) => steps.some(({ id }) => id === stepId));
  const ticketId = (part ?? parts[0])?.id;
  const ticket = ticketId ? await findVisibleTicket(change, ticketId) : undefined;
  if (!ticket?.canWork) throw Problem.forbidden();
  if (ticket.status === 'closed') throw Problem.conflict('illegal_move', 'The ticket of this request is closed.');
  await tickStep(change, found(part, 'Step').id, stepId, done);
}
