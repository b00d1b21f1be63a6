import { fillSavedReply } from '@schooldesk/contract/tickets/placeholders';
import { type Change, emit, type UserChange } from '../../../platform/change';
import { newId } from '../../../platform/ids';
import { isHiddenFrom } from '../../../platform/secrecy';
import { recordName } from '../references';
import type { TicketRow } from '../schema';
import { insertMessageRow, type MessageRow, readTicketRow, updateTicketRow } from '../store';
import { nextThreadTime } from '../threadOrder';
import { touchTicket } from '../updates';
import { duplicatesOf } from './progress';

export const wordedFor = async (change: Change, { requesterId }: TicketRow, body: string) =>
  fillSavedReply(body, await recordName(change, 'users', requesterId));

/** Those that the composer counted for the author, who knows nothing of one that is kept from them. */
export const duplicatesToTell = async (change: UserChange, original: TicketRow) =>
  (await duplicatesOf(change, original)).filter((duplicate) => !isHiddenFrom(duplicate, change.actor.personId));

/** Each duplicate gets a message of its own, so that reading, searching and mailing it need no right to the original. */
export async function shareReply(change: UserChange, original: TicketRow, sharedId: string, body: string) {
  const { actor, writtenAt, now } = change;
  for (const ticket of await duplicatesToTell(change, original)) {
    const id = newId();
    await insertMessageRow(change, {
      id,
      ticketId: ticket.id,
      authorId: actor.id,
      body: await wordedFor(change, ticket, body),
      internal: 0,
      sharedId,
      writtenAt,
      createdAt: await nextThreadTime(change, ticket),
    });
    const patch = { version: ticket.version + 1, updatedAt: now };
    await updateTicketRow(change, ticket.id, patch);
    touchTicket(change, ticket);
    await emit(change, 'duplicate.replyShared', { ticket: { ...ticket, ...patch }, messageId: id, byName: actor.name });
  }
}

/** A message and all its copies, each with its ticket, even one that has closed or been detached since. */
export async function everyCopyOf(change: Change, message: MessageRow) {
  const messages = message.sharedId
    ? await change.db.selectFrom('ticketMessages').selectAll().where('sharedId', '=', message.sharedId).execute()
    : [message];
  const copies = [];
  for (const copy of messages) copies.push({ copy, ticket: await readTicketRow(change, copy.ticketId) });
  return copies;
}
