import type { TicketDetail, TicketMessage } from '@schooldesk/contract/tickets/schemas';
import type { Reading } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { found } from '../../platform/problem';
import { listAttachments } from '../attachments/queries';
import { listTimeEntries } from '../time/queries';
import { selectTickets, toTicket } from './list';
import { findVisibleTicket, visibleTickets } from './policy';

async function listMessages(
  db: Db,
  ticket: { id: string; canWork: boolean },
  onlyId?: string,
): Promise<TicketMessage[]> {
  let query = db
    .selectFrom('ticketMessages')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('ticketMessages')
    .select('users.name as authorName')
    .where('ticketId', '=', ticket.id);
  if (!ticket.canWork) query = query.where('internal', '=', 0);
  if (onlyId) query = query.where('ticketMessages.id', '=', onlyId);
  const rows = await query.orderBy('ticketMessages.createdAt').execute();
  return rows.map((row) => ({ ...row, internal: Boolean(row.internal) }));
}

async function listHistory(db: Db, ticketId: string) {
  const rows = await db
    .selectFrom('statusChanges')
    .leftJoin('users', 'users.id', 'byId')
    .selectAll('statusChanges')
    .select('users.name as byName')
    .where('ticketId', '=', ticketId)
    .orderBy('version')
    .execute();
  return rows.map((row) => ({ ...row, automatic: Boolean(row.automatic) }));
}

export async function readTicket(reading: Reading, id: string): Promise<TicketDetail> {
  const { db, actor } = reading;
  const row = await selectTickets(reading)
    .leftJoin('assets', 'assets.id', 'tickets.assetId')
    .select(['requester.personId as requesterPersonId', 'assets.tag as assetTag', 'assets.name as assetName'])
    .where('tickets.id', '=', id)
    .where(visibleTickets(actor))
    .executeTakeFirst();
  const ticket = toTicket(found(row, 'Ticket'));
  return {
    ...ticket,
    asset: ticket.assetId ? { id: ticket.assetId, tag: ticket.assetTag ?? '', name: ticket.assetName ?? '' } : null,
    person: null,
    isDuplicate: false,
    links: [],
    messages: await listMessages(db, ticket),
    attachments: await listAttachments(db, { type: 'ticket', id, withInternal: ticket.canWork }),
    timeEntries: ticket.canWork ? await listTimeEntries(db, id) : [],
    statusChanges: await listHistory(db, id),
  };
}

export async function readMessage(reading: Reading, ticketId: string, messageId: string): Promise<TicketMessage> {
  const ticket = found(await findVisibleTicket(reading, ticketId), 'Ticket');
  const [message] = await listMessages(reading.db, ticket, messageId);
  return found(message, 'Message');
}
