import type { NewTicket } from '@schooldesk/contract/tickets/inputs';
import { allows } from '@schooldesk/contract/permissions';
import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { UserChange } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { worksQueue } from '../queues';
import { loadActor, requesterFor } from '../users';
import type { TicketRow } from './schema';

/** Fills in `requesterId` for a ticket that names a staff record. */
export async function withRequesterOfRecord(change: UserChange, input: NewTicket): Promise<NewTicket> {
  const { requesterPersonId: personId, requesterId } = input;
  if (!personId) return input;
  if (requesterId) throw Problem.invalid('requesterPersonId', 'Name a user or a staff record, not both.');
  if (personId === change.actor.personId) return { ...input, requesterId: change.actor.id };
  if (!allows(change.actor, WORKS_TICKETS)) throw Problem.forbidden();
  return { ...input, requesterId: await requesterFor(change, 'requesterPersonId', personId) };
}

/** A follow-up keeps its requester, even one who has left since, unless the caller names another or sends null. */
export async function chooseRequester(change: UserChange, queueId: string, input: NewTicket, earlier?: TicketRow) {
  const { db, actor } = change;
  const named = input.requesterId;
  if (named === null || named === actor.id) return actor.id;
  const works = worksQueue(actor, queueId);
  if (!named) return (works && earlier?.requesterId) || actor.id;
  if (!works) throw Problem.forbidden();
  const isChecked = Boolean(input.requesterPersonId) || named === earlier?.requesterId;
  if (!isChecked && (await loadActor(db, named))?.workspaceId !== actor.workspaceId) {
    throw Problem.invalid('requesterId', 'Choose someone with an active account.');
  }
  return named;
}
