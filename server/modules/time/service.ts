import type { Received } from '@schooldesk/contract/endpoints';
import type { UserChange } from '../../platform/change';
import { newId } from '../../platform/ids';
import { ticketToWork } from '../tickets/policy';

export async function logTime(
  change: UserChange,
  ticketId: string,
  entry: Received<'POST /tickets/:id/time-entries', 'body'>,
) {
  const { db, actor, now } = change;
  const ticket = await ticketToWork(change, ticketId);
  const id = entry.id ?? newId();
  await db
    .insertInto('timeEntries')
    .values({ ...entry, id, ticketId, userId: actor.id, createdAt: now })
    .execute();
  await db
    .updateTable('tickets')
    .set({ totalMinutes: ticket.totalMinutes + entry.minutes })
    .where('id', '=', ticketId)
    .execute();
  change.touch('tickets');
  return id;
}
