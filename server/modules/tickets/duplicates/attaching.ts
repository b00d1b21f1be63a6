import { type Change, emit, type UserChange } from '../../../platform/change';
import { Problem } from '../../../platform/problem';
import { assignTicket } from '../assignment';
import { setField } from '../history';
import { findVisibleTicket } from '../policy';
import type { TicketRow } from '../schema';
import { readTicketRow, updateTicketRow } from '../store';
import { touchTicket } from '../updates';
import { duplicatesOf, showProgress } from './progress';

/** Choosing a duplicate chooses its original. */
async function findOriginal(change: UserChange, ticket: TicketRow, id: string): Promise<TicketRow> {
  const refuse = (message: string) => Problem.invalid('duplicateOfId', message);
  const chosen = await findVisibleTicket(change, id);
  if (!chosen) throw refuse('That ticket was not found.');
  if (chosen.id === ticket.id) throw refuse('A ticket cannot be its own duplicate. Choose another.');
  if (chosen.duplicateOfId) return findOriginal(change, ticket, chosen.duplicateOfId);
  // The link would reveal the confidential ticket in the history of one that the employee concerned may read.
  if (chosen.hiddenFromPersonId) throw refuse('That ticket is confidential, so nothing can be linked to it.');
  return chosen;
}

type Linking = { outboxId?: string; automatic?: boolean };

async function link(change: Change, ticket: TicketRow, original: TicketRow | null, how: Linking) {
  // An original shows its workers how many duplicates it has.
  if (ticket.duplicateOfId) touchTicket(change, await readTicketRow(change, ticket.duplicateOfId), { internal: true });
  if (original) touchTicket(change, original, { internal: true });
  const toName = original && `#${original.number}`;
  return setField(change, ticket, { ...how, field: 'duplicateOf', to: original?.id ?? null, toName });
}

export async function unlinkFromOriginal(change: Change, ticket: TicketRow): Promise<TicketRow> {
  if (!ticket.duplicateOfId) return ticket;
  // Not through `setField`, whose line would say that the original was resolved.
  await updateTicketRow(change, ticket.id, { originalStatus: null });
  return link(change, { ...ticket, originalStatus: null }, null, { automatic: true });
}

/** Resolves a ticket as a duplicate. A new one is taken on the way, and its own duplicates come along. */
export async function attachToOriginal(change: UserChange, ticket: TicketRow, chosenId: string, outboxId?: string) {
  const original = await findOriginal(change, ticket, chosenId);
  if (original.id === ticket.duplicateOfId) return;
  for (const own of await duplicatesOf(change, ticket))
    await showProgress(change, await link(change, own, original, { automatic: true }), original);

  const taken = ticket.status === 'new' ? await assignTicket(change, ticket, change.actor.id, { outboxId }) : ticket;
  const linked = await link(change, taken, original, { outboxId });
  const resolved = await setField(change, linked, { field: 'status', to: 'resolved', outboxId });
  const attached = await showProgress(change, resolved, original);
  if (attached.originalStatus) {
    if (!ticket.originalStatus) await emit(change, 'duplicate.attached', { ticket: attached });
  } else if (ticket.status !== 'resolved') {
    await emit(change, 'ticket.statusChosen', { ticket: attached, from: taken.status, byName: change.actor.name });
  }
}
