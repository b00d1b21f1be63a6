import { recordChangeOf } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { can } from '../../platform/actor';
import type { Reading, UserChange } from '../../platform/change';
import { found, Problem } from '../../platform/problem';
import { findVisibleTicket, tickStep } from '../tickets';
import { findVisibleRequest, type StoredRequest } from './policy';

export const isLeaving = (request: StoredRequest) => recordChangeOf(request) === 'markLeft';

/**
 * The approval authorises the change, so whoever works its ticket may edit the person's record without further
 * permissions, and an approver who was handed the ticket may collect devices.
 */
export async function rightsOver(reading: Reading, request: StoredRequest) {
  const ticket = request.linkedTicketId ? await findVisibleTicket(reading, request.linkedTicketId) : undefined;
  const works = ticket?.canWork === true;
  const live = works && ticket.status !== 'closed';
  const goesAhead = live && !(request.carriedOut === 0 && ticket.status === 'resolved');
  const movesAssets = goesAhead && (can(reading.actor, 'assets.edit') || ticket.delegateId === reading.actor.id);
  return {
    works,
    canOpenTicket: ticket !== undefined,
    canWork: live,
    canCollect: movesAssets && isLeaving(request),
    canHandOut: movesAssets && REQUEST_DEFINITIONS[request.type].handsOutAssets === true,
    canChangeRecord:
      works && request.carriedOut === 1 && !request.recordChangedAt && recordChangeOf(request) !== undefined,
  };
}

const TOO_LATE = 'This request no longer takes that, or never did.';
const REFUSALS = {
  canWork: 'The ticket of this request is closed.',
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
  await requestToWork(change, requestId, 'canWork');
  const step = await change.db
    .selectFrom('ticketSteps')
    .innerJoin('tickets', 'tickets.id', 'ticketId')
    .select('ticketId')
    .where('ticketSteps.id', '=', stepId)
    .where('requestId', '=', requestId)
    .executeTakeFirst();
  await tickStep(change, found(step, 'Step').ticketId, stepId, done);
}
