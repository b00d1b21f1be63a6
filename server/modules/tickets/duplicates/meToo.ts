import type { NewTicket } from '@schooldesk/contract/tickets/inputs';
import { pick } from 'es-toolkit';
import type { UserChange } from '../../../platform/change';
import { createTicket, insertTicket } from '../create';
import { placeTicket } from '../placing';
import { touchTicket } from '../updates';
import { ownTicketFor, ticketsOnBoard } from './board';
import { showProgress } from './progress';

/**
 * Files the caller's duplicate of an outage, unless they have a ticket for it already. When the outage has left the
 * board meanwhile, the report is an ordinary ticket.
 */
export async function joinOutage(change: UserChange, outageId: string, input: NewTicket): Promise<string> {
  const { db, workspaceId, actor, writtenAt } = change;
  const original = await ticketsOnBoard(db, workspaceId).selectAll().where('id', '=', outageId).executeTakeFirst();
  if (!original) return createTicket(change, input);
  const ownId = await ownTicketFor(change, outageId);
  if (ownId) return ownId;
  const report = pick(input, ['id', 'subject', 'description', 'location']);
  const { schoolId } = await placeTicket(change, { ...report, schoolId: input.schoolId });
  const ticket = await insertTicket(change, {
    ...report,
    ...pick(original, ['queueId', 'categoryId']),
    schoolId,
    priority: 'normal',
    requesterId: actor.id,
    openedById: actor.id,
    writtenAt,
    duplicateOfId: original.id,
  });
  await showProgress(change, ticket, original);
  touchTicket(change, original, { internal: true });
  return ticket.id;
}
