import { setTimeout as sleep } from 'node:timers/promises';
import { sortBy } from 'es-toolkit';
import { type Store, transact } from '../../../platform/change';
import type { OnSaved } from '../../../platform/database/upsertRows';
import { type FormerTicket, saveFormerTickets } from '../../tickets';

/** Tickets and messages together. The workspace's other writes wait for one batch. */
const ROWS_A_BATCH = 1000;
/** Another process looks for SQLite's lock only every few milliseconds, and would never find it free. */
const BETWEEN_BATCHES_MS = 15;

function* batchesOf(tickets: FormerTicket[]) {
  let batch: FormerTicket[] = [];
  let rows = 0;
  for (const ticket of tickets) {
    batch.push(ticket);
    // A ticket costs about as much as three messages.
    rows += 3 + ticket.messages.length;
    if (rows < ROWS_A_BATCH) continue;
    yield batch;
    [batch, rows] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

/** Oldest first, so that their numbers follow their dates. A ticket is saved whole, with its messages, or not at all. */
export async function saveInBatches(store: Store, workspaceId: string, tickets: FormerTicket[], onSaved: OnSaved) {
  const unheard = { ...store, listeners: [] };
  let saved = 0;
  for (const batch of batchesOf(sortBy(tickets, ['createdAt']))) {
    if (saved > 0) await sleep(BETWEEN_BATCHES_MS);
    await transact(unheard, workspaceId, (change) => saveFormerTickets(change, batch));
    await onSaved((saved += batch.length));
  }
}
