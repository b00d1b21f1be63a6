import type { Outage } from '@schooldesk/contract/tickets/outages';
import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import type { Change, Reading } from '../../../platform/change';
import type { Db } from '../../../platform/database/tables';
import { Problem } from '../../../platform/problem';
import { setField } from '../history';
import { requestBehind } from '../origin';
import { visibleTickets } from '../policy';
import type { TicketRow } from '../schema';
import { updateTicketRow } from '../store';
import { progressOf } from './progress';

export const ticketsOnBoard = (db: Db, workspaceId: string) =>
  db
    .selectFrom('tickets')
    .where('workspaceId', '=', workspaceId)
    .where('boardTitle', 'is not', null)
    .where('hiddenFromPersonId', 'is', null);

/** The reader's ticket for an outage: the original if they see it, or else the duplicate that they asked for. */
export async function ownTicketFor({ db, actor }: Reading, id: string) {
  const visible = db.selectFrom('tickets').select('id').where(visibleTickets(actor));
  const own =
    (await visible.where('id', '=', id).executeTakeFirst()) ??
    (await visible.where((eb) => eb.and({ duplicateOfId: id, requesterId: actor.id })).executeTakeFirst());
  return own?.id ?? null;
}

export async function listOutages(reading: Reading): Promise<Outage[]> {
  const rows = await ticketsOnBoard(reading.db, reading.actor.workspaceId)
    .select(['id', 'boardTitle', 'createdAt'])
    .orderBy('boardTitle')
    .execute();
  const outages = [];
  for (const { id, boardTitle, createdAt } of rows)
    outages.push({ id, title: boardTitle!, since: createdAt, ticketId: await ownTicketFor(reading, id) });
  return outages;
}

async function refuseIfUnfit({ db, workspaceId }: Change, ticket: TicketRow): Promise<void> {
  const refuse = (message: string) => Problem.invalid('to', message);
  if (ticket.hiddenFromPersonId ?? (await requestBehind(db, ticket)))
    throw refuse('A request’s ticket cannot go on the service board.');
  if (!progressOf(ticket)) throw refuse('A resolved ticket cannot go on the service board.');
  const others = await ticketsOnBoard(db, workspaceId).select('id').where('id', '!=', ticket.id).execute();
  if (others.length >= TICKET_LIMITS.onBoard)
    throw refuse(`The board shows at most ${TICKET_LIMITS.onBoard} tickets. Take one off first.`);
}

export async function setBoardTitle(change: Change, ticket: TicketRow, to: string | null, outboxId?: string) {
  if (to) await refuseIfUnfit(change, ticket);
  await setField(change, ticket, { field: 'boardTitle', to, outboxId });
}

/** A ticket that reopens stays off the board, since it may do so for one room alone. */
export async function leaveBoardIfResolved(change: Change, { ticket }: { ticket: TicketRow }): Promise<void> {
  if (ticket.boardTitle && !progressOf(ticket)) await updateTicketRow(change, ticket.id, { boardTitle: null });
}
