import { groupBy } from 'es-toolkit';
import type { Change } from '../../../platform/change';
import { precompiled } from '../../../platform/database/precompiled';
import { documentOf, INDEXED_COLUMNS } from './documents';
import { searchEngines } from './engines';
import { addToVocabulary } from './vocabulary';

interface TicketEdit {
  ticketId: string;
  /** The words that the edit added. Knowing them spares offering a whole thread's words to the vocabulary again. */
  newWords: string[] | 'unknown';
}

const selectTicket = precompiled((db, { id }: { id: string }) =>
  db.selectFrom('tickets').select(INDEXED_COLUMNS).where('id', '=', id),
);

const selectMessages = precompiled((db, { id }: { id: string }) =>
  db.selectFrom('ticketMessages').select(['body', 'internal']).where('ticketId', '=', id),
);

async function indexEditedTickets(change: Change, allEdits: TicketEdit[]): Promise<void> {
  const { db, dialect, workspaceId } = change;
  const vocabulary = new Set<string>();
  for (const [id, edits] of Object.entries(groupBy(allEdits, ({ ticketId }) => ticketId))) {
    const [ticket] = await selectTicket(db, { id });
    if (!ticket) continue;
    const { document, words } = documentOf(ticket, await selectMessages(db, { id }));
    await searchEngines[dialect].write(db, workspaceId, [document]);
    const added = new Set(edits.flatMap(({ newWords }) => (newWords === 'unknown' ? words : newWords)));
    for (const word of words) if (added.has(word)) vocabulary.add(word);
  }
  if (vocabulary.size > 0) await addToVocabulary(change, vocabulary);
}

/** However often a transaction edits a ticket, it is indexed once, as it stands at the commit. */
export const indexAtCommit = (change: Change, edit: TicketEdit) => change.beforeCommit(indexEditedTickets, edit);
