import { emit, type UserChange } from '../../platform/change';
import type { Flag } from '../../platform/database/tables';
import { found, Problem } from '../../platform/problem';
import { secrecyOf } from '../../platform/secrecy';
import { makeMessageFilesInternal, removeFilesOf } from '../attachments';
import { audit } from '../audit';
import { everyCopyOf } from './duplicates/sharedReplies';
import { findVisibleTicket, refuseIfClosed } from './policy';
import type { TicketRow } from './schema';
import { deleteMessageRow, makeMessageRowInternal, updateTicketRow } from './store';
import { recallTicket, touchTicket } from './updates';

async function findMessage(change: UserChange, ticketId: string, messageId: string) {
  const ticket = found(await findVisibleTicket(change, ticketId), 'Ticket');
  const row = await change.db
    .selectFrom('ticketMessages')
    .selectAll()
    .where((eb) => eb.and({ id: messageId, ticketId }))
    .executeTakeFirst();
  return { ticket, message: found(row?.internal && !ticket.canWork ? undefined : row, 'Message') };
}

type Trace = { action: `ticket.${string}`; summary: string };

const leaveTrace = (change: UserChange, ticket: TicketRow, trace: Trace) =>
  audit(change, { ...trace, recordId: ticket.id, ...secrecyOf(ticket) });

async function withdraw(change: UserChange, ticket: TicketRow, message: { id: string; internal: Flag }) {
  await emit(change, 'ticket.messageWithdrawn', { ticket, messageId: message.id });
  touchTicket(change, ticket, { internal: Boolean(message.internal) });
}

export async function makeInternal(change: UserChange, ticketId: string, messageId: string): Promise<void> {
  const { actor } = change;
  const { ticket, message } = await findMessage(change, ticketId, messageId);
  if (!ticket.canWork || message.authorId !== actor.id) throw Problem.forbidden();
  refuseIfClosed(ticket);
  if (message.internal) return;
  for (const { copy, ticket: its } of await everyCopyOf(change, message)) {
    await makeMessageRowInternal(change, copy);
    await makeMessageFilesInternal(change, { parentId: its.id, messageId: copy.id });
    await withdraw(change, its, copy);
  }
  await leaveTrace(change, ticket, {
    action: 'ticket.messageMadeInternal',
    summary: `Made a reply on #${ticket.number} internal`,
  });
}

async function removeDescription(change: UserChange, ticketId: string): Promise<void> {
  const ticket = found(await findVisibleTicket(change, ticketId), 'Ticket');
  refuseIfClosed(ticket);
  await removeFilesOf(change, { parentId: ticketId, messageId: ticketId });
  await updateTicketRow(change, ticketId, { description: '', aboutName: null });
  // Every list that holds the ticket holds its description too.
  recallTicket(change, ticket);
  const summary = `Removed the description of #${ticket.number}`;
  await leaveTrace(change, ticket, { action: 'ticket.messageRemoved', summary });
}

/** The description is the first message, and has the ticket's own id. */
export async function removeMessage(change: UserChange, ticketId: string, messageId: string): Promise<void> {
  if (messageId === ticketId) return removeDescription(change, ticketId);
  const { ticket, message } = await findMessage(change, ticketId, messageId);
  refuseIfClosed(ticket);
  for (const { copy, ticket: its } of await everyCopyOf(change, message)) {
    await removeFilesOf(change, { parentId: its.id, messageId: copy.id });
    await deleteMessageRow(change, copy);
    await withdraw(change, its, copy);
  }
  await leaveTrace(change, ticket, {
    action: 'ticket.messageRemoved',
    summary: `Removed a ${message.internal ? 'note' : 'reply'} of ${message.createdAt.slice(0, 10)} from #${ticket.number}`,
  });
}
