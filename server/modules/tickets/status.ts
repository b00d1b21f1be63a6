import type { FieldChange } from '@schooldesk/contract/tickets/inputs';
import { statusMovesFrom } from '@schooldesk/contract/tickets/rules';
import { type Change, emit, type UserChange } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { dropUnfitAssignee } from './assignment';
import { attachToOriginal, unlinkFromOriginal } from './duplicates/attaching';
import { setField } from './history';
import type { TicketRow } from './schema';

type StatusWish = Extract<FieldChange, { field: 'status' }>;

/** A reopened ticket stops being a duplicate, and loses an assignee who can no longer work it. */
export async function afterReopening(change: Change, ticket: TicketRow): Promise<TicketRow> {
  return dropUnfitAssignee(change, await unlinkFromOriginal(change, ticket));
}

export async function changeStatus(change: UserChange, ticket: TicketRow, wish: StatusWish): Promise<void> {
  const { to, duplicateOfId, bulk, outboxId } = wish;
  const resolves = to === 'resolved';
  const moves = to !== ticket.status;
  if (duplicateOfId && !resolves) throw Problem.invalid('duplicateOfId', 'A duplicate is always resolved.');
  if (moves && !duplicateOfId && !statusMovesFrom(ticket.status).includes(to)) {
    throw Problem.conflict('illegal_move', `A ticket cannot go from ${ticket.status} to ${to}.`);
  }
  if (resolves && ticket.requestId && (duplicateOfId || (bulk && moves))) {
    throw Problem.conflict(
      'needs_outcome',
      'This ticket fulfils a request. Resolve it by itself and say whether the work was done.',
    );
  }
  if (duplicateOfId) return attachToOriginal(change, ticket, duplicateOfId, outboxId);
  if (!moves) return;

  const outcome = resolves ? (wish.outcome ?? { carriedOut: true }) : undefined;
  const moved = await setField(change, ticket, { field: 'status', to, outboxId, outcome });
  const settled = ticket.status === 'resolved' ? await afterReopening(change, moved) : moved;
  await emit(change, 'ticket.statusChosen', { ticket: settled, from: ticket.status, byName: change.actor.name });
}
