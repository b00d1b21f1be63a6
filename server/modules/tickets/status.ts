import type { FieldChange } from '@schooldesk/contract/tickets/inputs';
import { statusMovesFrom } from '@schooldesk/contract/tickets/rules';
import { type Change, emit, type UserChange } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { dropUnfitAssignee } from './assignment';
import { setField } from './history';
import { findVisibleTicket } from './policy';
import type { TicketRow } from './schema';

type StatusWish = Extract<FieldChange, { field: 'status' }>;

async function linkToOriginal(change: Change, ticket: TicketRow, original: TicketRow | null, outboxId?: string) {
  const toName = original && `#${original.number}`;
  return setField(change, ticket, {
    field: 'duplicateOf',
    to: original?.id ?? null,
    toName,
    automatic: !original,
    outboxId,
  });
}

async function findOriginal(change: UserChange, ticket: TicketRow, id: string): Promise<TicketRow> {
  const refuse = (message: string) => Problem.invalid('duplicateOfId', message);
  const original = await findVisibleTicket(change, id);
  if (!original) throw refuse('That ticket was not found.');
  if (original.id === ticket.id) throw refuse('Choose another ticket.');
  if (original.duplicateOfId) throw refuse('That ticket is itself a duplicate. Choose its original.');
  // The link would reveal the confidential ticket in the history of one that the employee concerned may read.
  if (original.hiddenFromPersonId) throw refuse('That ticket is confidential, so nothing can be linked to it.');
  return original;
}

/** A reopened ticket stops being a duplicate, and loses an assignee who can no longer work it. */
export async function afterReopening(change: Change, ticket: TicketRow): Promise<TicketRow> {
  return dropUnfitAssignee(change, await linkToOriginal(change, ticket, null));
}

export async function changeStatus(change: UserChange, ticket: TicketRow, wish: StatusWish): Promise<void> {
  const { to, duplicateOfId, bulk, outboxId } = wish;
  const resolves = to === 'resolved';
  const moves = to !== ticket.status;
  if (duplicateOfId && !resolves) throw Problem.invalid('duplicateOfId', 'A duplicate is always resolved.');
  if (moves && !statusMovesFrom(ticket.status).includes(to)) {
    throw Problem.conflict('illegal_move', `A ticket cannot go from ${ticket.status} to ${to}.`);
  }
  if (resolves && ticket.requestId && (duplicateOfId || (bulk && moves))) {
    throw Problem.conflict(
      'needs_outcome',
      'This ticket fulfils a request. Resolve it by itself and say whether the work was done.',
    );
  }
  const linked = duplicateOfId
    ? await linkToOriginal(change, ticket, await findOriginal(change, ticket, duplicateOfId), outboxId)
    : ticket;
  if (!moves) return;

  const outcome = resolves ? (wish.outcome ?? { carriedOut: true }) : undefined;
  const moved = await setField(change, linked, { field: 'status', to, outboxId, outcome });
  const settled = ticket.status === 'resolved' ? await afterReopening(change, moved) : moved;
  await emit(change, 'ticket.statusChosen', { ticket: settled, from: ticket.status, byName: change.actor.name });
}
