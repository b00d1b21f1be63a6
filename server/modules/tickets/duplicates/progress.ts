import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { byDesk, type Change, emit } from '../../../platform/change';
import { precompiled } from '../../../platform/database/precompiled';
import { unindexed } from '../../../platform/database/unindexed';
import { setField } from '../history';
import type { TicketRow } from '../schema';
import { updateTicketRow } from '../store';

const selectDuplicates = precompiled((db, { id }: { id: string }) =>
  db
    .selectFrom('tickets')
    .selectAll()
    .where('duplicateOfId', '=', id)
    .where((eb) => unindexed(eb('status', '=', 'resolved')))
    .orderBy('number'),
);

/** Leaves out those that have closed. */
export const duplicatesOf = ({ db }: Change, { id }: TicketRow): Promise<TicketRow[]> => selectDuplicates(db, { id });

export const progressOf = ({ status }: TicketRow) => (ACTIVE_STATUSES.includes(status) ? status : null);

/** Gives a duplicate its original's status. When that ends its wait, its days until closing start afresh. */
export async function showProgress(change: Change, duplicate: TicketRow, original: TicketRow): Promise<TicketRow> {
  const to = progressOf(original);
  // Put down to nobody, since it may follow from a reply by the original's requester.
  const ticket = await setField(byDesk(change), duplicate, { field: 'originalStatus', to, automatic: true });
  if (to || !duplicate.originalStatus) return ticket;
  await updateTicketRow(change, ticket.id, { resolvedAt: change.now });
  const resolved = { ...ticket, resolvedAt: change.now };
  await emit(change, 'duplicate.originalResolved', { ticket: resolved, byName: change.actor?.name ?? 'The desk' });
  return resolved;
}

export async function passOnProgress(change: Change, { ticket }: { ticket: TicketRow }): Promise<void> {
  if (ticket.status === 'closed') return;
  for (const duplicate of await duplicatesOf(change, ticket)) await showProgress(change, duplicate, ticket);
}
