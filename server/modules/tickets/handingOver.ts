import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { type Change, emit } from '../../platform/change';
import { whoTakesWorkOf } from '../away';
import { assignTicket } from './assignment';
import { ticketSeenBy, workersOf } from './audience';

/** Each ticket goes to the cover if they can work it, or else back to its queue. One that nobody else can work stays. */
export async function handOverTickets(change: Change, { userId }: { userId: string }): Promise<void> {
  const { db, workspaceId } = change;
  const coverId = await whoTakesWorkOf(db, workspaceId, userId);
  const held = await db
    .selectFrom('tickets')
    .selectAll()
    .where((eb) => eb.and({ workspaceId, assigneeId: userId }))
    .where('status', 'in', ACTIVE_STATUSES)
    .execute();
  for (const ticket of held) {
    if (coverId && (await ticketSeenBy(change, coverId, ticket.id))?.canWork)
      await assignTicket(change, ticket, coverId);
    else if ((await workersOf(change, ticket)).some((id) => id !== userId)) {
      await emit(change, 'ticket.handedBack', { ticket: await assignTicket(change, ticket, null) });
    }
  }
}
