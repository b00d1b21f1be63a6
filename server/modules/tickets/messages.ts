import type { NewMessage } from '@schooldesk/contract/tickets/inputs';
import { statusAfterMessage } from '@schooldesk/contract/tickets/rules';
import type { UserChange } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { found, Problem } from '../../platform/problem';
import { notify } from '../notifications/notify';
import { setField } from './history';
import { findVisibleTicket, refuseIfClosed } from './policy';

export async function postMessage(change: UserChange, ticketId: string, { id = newId(), body, internal }: NewMessage) {
  const { db, actor, now } = change;
  const ticket = found(await findVisibleTicket(change, ticketId), 'Ticket');
  if (internal && !ticket.canWork) throw Problem.forbidden();
  refuseIfClosed(ticket);
  await db
    .insertInto('ticketMessages')
    .values({ id, ticketId, authorId: actor.id, body, internal: flag(internal), createdAt: now })
    .execute();
  change.touch('tickets');

  const title = `${actor.name} ${internal ? 'added a note to' : 'replied on'} #${ticket.number}`;
  await notify(change, [ticket.assigneeId, internal ? null : ticket.requesterId], {
    kind: 'ticket',
    recordId: ticketId,
    title,
  });

  // A note leaves the version and the time alone, or the requester could tell that it exists.
  if (internal) return id;
  const patch = { version: ticket.version + 1, updatedAt: now };
  await db.updateTable('tickets').set(patch).where('id', '=', ticketId).execute();
  const to = statusAfterMessage(ticket.status, { internal, byStaff: ticket.canWork });
  await setField(change, { ...ticket, ...patch }, { field: 'status', to, automatic: ticket.canWork });
  return id;
}
