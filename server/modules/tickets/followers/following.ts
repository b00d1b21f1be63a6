import { allows } from '@schooldesk/contract/permissions';
import { TICKET_LIMITS, USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { without } from 'es-toolkit';
import type { Actor } from '../../../platform/actor';
import { type Change, emit, type UserChange } from '../../../platform/change';
import { found, Problem } from '../../../platform/problem';
import { loadActor } from '../../users';
import { setField } from '../history';
import { requestBehind } from '../origin';
import { findVisibleTicket, followersOf, refuseIfClosed, type SeenTicket } from '../policy';
import { recordName } from '../references';
import type { TicketRow } from '../schema';
import { readTicketRow } from '../store';

declare module '../../../platform/change' {
  interface Events {
    /** `requestId` is the request behind the ticket, whose listener refuses a follower who cannot see it. */
    'ticket.followerAdded': { ticket: TicketRow; follower: Actor; requestId: string | null; byName: string };
  }
}

const choosesFollowers = ({ actor }: UserChange, ticket: SeenTicket) =>
  ticket.canWork || ticket.requesterId === actor.id;

export async function addFollower(change: UserChange, ticketId: string, userId: string): Promise<void> {
  const { db, actor, workspaceId } = change;
  const before = found(await findVisibleTicket(change, ticketId), 'Ticket');
  if (!choosesFollowers(change, before)) throw Problem.forbidden();
  const others = followersOf(before);
  if (others.includes(userId) || userId === before.requesterId) return;
  refuseIfClosed(before);
  const follower = await loadActor(db, userId);
  if (follower?.workspaceId !== workspaceId || !allows(follower, USES_TICKETS))
    throw Problem.invalid('userId', 'Choose a colleague with an active account that uses tickets.');
  if (others.length >= TICKET_LIMITS.followers)
    throw Problem.invalid('userId', `A ticket takes up to ${TICKET_LIMITS.followers} followers.`);

  const requestId = await requestBehind(db, before);
  await db.insertInto('ticketFollowers').values({ userId, ticketId, number: before.number, requestId }).execute();
  const to = [...others, userId].join(' ');
  const ticket = await setField(change, before, { field: 'followers', to, toName: follower.name });
  await emit(change, 'ticket.followerAdded', { ticket, follower, requestId, byName: actor.name });
}

/** Does nothing to someone who does not follow the ticket. */
export async function dropFollower(change: Change, ticketId: string, userId: string): Promise<TicketRow> {
  const ticket = await readTicketRow(change, ticketId);
  await change.db
    .deleteFrom('ticketFollowers')
    .where((eb) => eb.and({ userId, ticketId }))
    .execute();
  const to = without(followersOf(ticket), userId).join(' ') || null;
  return setField(change, ticket, { field: 'followers', to, fromName: await recordName(change, 'users', userId) });
}

/** Also from a closed ticket, which a follower could otherwise read for ever. */
export async function removeFollower(change: UserChange, ticketId: string, userId: string): Promise<void> {
  const ticket = found(await findVisibleTicket(change, ticketId), 'Ticket');
  if (userId !== change.actor.id && !choosesFollowers(change, ticket)) throw Problem.forbidden();
  await dropFollower(change, ticketId, userId);
}
