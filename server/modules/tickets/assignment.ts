import { ACTIVE_STATUSES, statusAfterAssignment } from '@schooldesk/contract/tickets/rules';
import { type Change, emit } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { type AccessChanged, loadActor } from '../users';
import { ticketSeenBy } from './audience';
import { setField } from './history';
import { workedTickets } from './policy';
import { recordName } from './references';
import type { TicketRow } from './schema';
import { queuesOf } from './sources';
import { updateTicketRow } from './store';

/** Gives a ticket to someone who works it, through its queue or as its delegate, or with null to nobody. */
export async function assignTicket(
  change: Change,
  ticket: TicketRow,
  assigneeId: string | null,
  how: { outboxId?: string; automatic?: boolean } = {},
): Promise<TicketRow> {
  if (assigneeId === ticket.assigneeId) return ticket;
  if (assigneeId && !(await ticketSeenBy(change, assigneeId, ticket.id))?.canWork) {
    throw Problem.invalid('to', 'Choose someone who works this queue.');
  }
  const assigned = await setField(change, ticket, {
    ...how,
    field: 'assignee',
    to: assigneeId,
    fromName: await recordName(change, 'users', ticket.assigneeId),
    toName: await recordName(change, 'users', assigneeId),
  });
  if (assigneeId) await emit(change, 'ticket.assigned', { ticket: assigned });
  const to = statusAfterAssignment(ticket.status, assigneeId);
  return setField(change, assigned, { field: 'status', to, automatic: true });
}

/** Lets one user work this ticket alone, whatever their queues, and assigns it to them. */
export async function delegateTicket(change: Change, ticket: TicketRow, delegateId: string): Promise<TicketRow> {
  await updateTicketRow(change, ticket.id, { delegateId });
  return assignTicket(change, { ...ticket, delegateId }, delegateId, { automatic: true });
}

/** Unassigns a ticket whose assignee cannot work it, as can happen after a move or a reopening. */
export async function dropUnfitAssignee(change: Change, ticket: TicketRow): Promise<TicketRow> {
  if (!ticket.assigneeId || (await ticketSeenBy(change, ticket.assigneeId, ticket.id))?.canWork) return ticket;
  return assignTicket(change, ticket, null, { automatic: true });
}

/** Returns to their queues the active tickets whose assignee was deactivated or can no longer work them. */
export async function handBackTickets(change: Change, { userId }: AccessChanged): Promise<void> {
  const { db, workspaceId } = change;
  const active = db
    .selectFrom('tickets')
    .where('workspaceId', '=', workspaceId)
    .where('queueId', 'in', queuesOf(workspaceId))
    .where('status', 'in', ACTIVE_STATUSES);
  const holders = userId ? [{ assigneeId: userId }] : await active.select('assigneeId').distinct().execute();
  for (const { assigneeId } of holders) {
    if (!assigneeId) continue;
    const holder = await loadActor(db, assigneeId);
    let held = active.selectAll().where('assigneeId', '=', assigneeId);
    // Turning the module off for a while is no reason to undo everyone's assignments.
    if (holder)
      held = held.where((eb) =>
        eb(eb.parens(workedTickets({ ...holder, enabledModules: ['tickets'] })), 'is not', true),
      );
    for (const ticket of await held.execute()) {
      const handedBack = await assignTicket(change, ticket, null, { automatic: true });
      await emit(change, 'ticket.handedBack', { ticket: handedBack });
    }
  }
}
