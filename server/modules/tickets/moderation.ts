import type { UserChange } from '../../platform/change';
import { found, Problem } from '../../platform/problem';
import { makeMessageFilesInternal, removeMessageFiles } from '../attachments/messageFiles';
import { audit } from '../audit/service';
import { findVisibleTicket, refuseIfClosed, type SeenTicket } from './policy';
import { indexTicket } from './search/indexing';

async function findMessage(change: UserChange, ticketId: string, messageId: string) {
  const ticket = found(await findVisibleTicket(change, ticketId), 'Ticket');
  const row = await change.db
    .selectFrom('ticketMessages')
    .selectAll()
    .where((eb) => eb.and({ id: messageId, ticketId }))
    .executeTakeFirst();
  return { ticket, message: found(row?.internal && !ticket.canWork ? undefined : row, 'Message') };
}

/** Takes back the notifications that a message caused, which carry its time, and leaves a trace for admins. */
async function withdraw(
  change: UserChange,
  ticket: SeenTicket,
  postedAt: string,
  entry: { action: `ticket.${string}`; summary: string },
) {
  await change.db
    .deleteFrom('notifications')
    .where((eb) => eb.and({ kind: 'ticket', recordId: ticket.id, createdAt: postedAt }))
    .execute();
  await indexTicket(change, ticket);
  await audit(change, { ...entry, recordId: ticket.id, hiddenFromPersonId: ticket.hiddenFromPersonId });
  change.touch('tickets', 'notifications', 'access');
}

export async function makeInternal(change: UserChange, ticketId: string, messageId: string): Promise<void> {
  const { db, actor } = change;
  const { ticket, message } = await findMessage(change, ticketId, messageId);
  if (!ticket.canWork || message.authorId !== actor.id) throw Problem.forbidden();
  refuseIfClosed(ticket);
  if (message.internal) return;
  await db.updateTable('ticketMessages').set({ internal: 1 }).where('id', '=', messageId).execute();
  await makeMessageFilesInternal(change, { parentId: ticketId, messageId });
  await withdraw(change, ticket, message.createdAt, {
    action: 'ticket.messageMadeInternal',
    summary: `Made a reply on #${ticket.number} internal`,
  });
}

export async function removeMessage(change: UserChange, ticketId: string, messageId: string): Promise<void> {
  const { db } = change;
  const { ticket, message } = await findMessage(change, ticketId, messageId);
  refuseIfClosed(ticket);
  await removeMessageFiles(change, { parentId: ticketId, messageId });
  await db.deleteFrom('ticketMessages').where('id', '=', messageId).execute();
  await withdraw(change, ticket, message.createdAt, {
    action: 'ticket.messageRemoved',
    summary: `Removed a ${message.internal ? 'note' : 'reply'} of ${message.createdAt.slice(0, 10)} from #${ticket.number}`,
  });
}
