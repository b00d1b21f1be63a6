import type { NewMessage } from '@schooldesk/contract/tickets/inputs';
import { statusAfterMessage, writesAsRequester } from '@schooldesk/contract/tickets/rules';
import { emit, type UserChange } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { found, Problem } from '../../platform/problem';
import { afterReopening } from './status';
import { duplicatesToTell, shareReply, wordedFor } from './duplicates/sharedReplies';
import { setField } from './history';
import { findTicketToAddTo } from './movedAway';
import { refuseIfClosed, type SeenTicket } from './policy';
import type { TicketRow } from './schema';
import { insertMessageRow, updateTicketRow } from './store';
import { nextThreadTime } from './threadOrder';
import { touchTicket } from './updates';

/**
 * Updates the ticket after a public reply. Notes skip this, as a new version or time would reveal them to the
 * requester.
 */
async function afterPublicReply(change: UserChange, ticket: SeenTicket): Promise<TicketRow> {
  const patch = { version: ticket.version + 1, updatedAt: change.now };
  await updateTicketRow(change, ticket.id, patch);
  const to = statusAfterMessage(ticket, { internal: false, authorId: change.actor.id });
  // Marked automatic, so that a status which the worker sets right after replying does not conflict with it.
  const moved = await setField(change, { ...ticket, ...patch }, { field: 'status', to, automatic: ticket.canWork });
  return ticket.status === 'resolved' && to === 'open' ? afterReopening(change, moved) : moved;
}

export async function postMessage(change: UserChange, ticketId: string, message: NewMessage) {
  const { id = newId(), body, internal, toDuplicates } = message;
  const { actor, writtenAt } = change;
  const before = found(await findTicketToAddTo(change, ticketId, { internal }), 'Ticket');
  if ((internal || toDuplicates) && !before.canWork) throw Problem.forbidden();
  if (internal && toDuplicates) throw Problem.invalid('toDuplicates', 'Only a public reply can go to the duplicates.');
  refuseIfClosed(before);
  // Files that name the ticket's own id as their message belong to its description, and are public.
  if (id === ticketId) throw Problem.invalid('id', 'Give the message an id of its own.');
  const createdAt = await nextThreadTime(change, before);
  const fromRequester = writesAsRequester(before, actor.id);
  const replyVersion = fromRequester && !internal ? before.version + 1 : null;
  const isShared = toDuplicates && (await duplicatesToTell(change, before)).length > 0;
  await insertMessageRow(change, {
    id,
    ticketId,
    authorId: actor.id,
    body: toDuplicates ? await wordedFor(change, before, body) : body,
    sharedId: isShared ? id : null,
    internal: flag(internal),
    replyVersion,
    writtenAt,
    createdAt,
  });
  touchTicket(change, before, { internal });
  const ticket = internal ? before : await afterPublicReply(change, before);
  await emit(change, 'ticket.messagePosted', { ticket, messageId: id, internal, fromRequester, byName: actor.name });
  if (isShared) await shareReply(change, ticket, id, body);
  return id;
}
