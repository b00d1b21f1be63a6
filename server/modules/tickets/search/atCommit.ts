import { groupBy } from 'es-toolkit';
import type { Change } from '../../../platform/change';
import { keyed } from '../../../platform/database/precompiled';
import { documentOf, type IndexedTicket, isLong, partsOf, selectIndexed, wordsOfTicket } from './documents';
import { searchEngines } from './engines';
import { writeParts } from './longThreads';
import { addToVocabulary, pruneVocabulary } from './vocabulary';

interface TicketEdit {
  ticketId: string;
  /** The message that was added, changed or removed. */
  messageId?: string;
  /** Its own text or one of its names has changed. */
  reworded?: boolean;
  /** Knowing these spares checking a whole thread's words against the vocabulary. */
  newWords?: string[];
  oldWords?: string[];
}

const selectTicket = keyed((db, { id }: { id: string }) =>
  selectIndexed(db)
    .select((eb) =>
      eb
        .selectFrom('searchThreadParts as parts')
        .select('parts.id')
        .whereRef('parts.workspaceId', '=', 'tickets.workspaceId')
        .whereRef('parts.number', '=', 'tickets.number')
        .limit(eb.lit(1))
        .as('anyPart'),
    )
    .where('tickets.id', '=', id),
);

const selectThread = keyed((db, { id }: { id: string }) =>
  db.selectFrom('ticketMessages').select(['id', 'body', 'internal']).where('ticketId', '=', id),
);

const selectMessage = keyed((db, { id }: { id: string }) =>
  db.selectFrom('ticketMessages').select(['id', 'body', 'internal']).where('id', '=', id),
);

async function indexShortThread(change: Change, ticket: IndexedTicket, edits: TicketEdit[]): Promise<void> {
  const { db, dialect, workspaceId } = change;
  const messages = await selectThread(db, { id: ticket.id });
  if (isLong(messages)) {
    await searchEngines[dialect].write(db, workspaceId, [{ number: ticket.number, tokens: [] }]);
    return writeParts(change, ticket.number, partsOf(ticket, messages));
  }
  await searchEngines[dialect].write(db, workspaceId, [documentOf(ticket, messages).document]);
  const ownWords = edits.some(({ reworded }) => reworded) ? wordsOfTicket(ticket) : [];
  await addToVocabulary(change, new Set([...ownWords, ...edits.flatMap(({ newWords = [] }) => newWords)]));
}

/** Reads and writes only what was edited. A thread that was once long stays in parts. */
async function indexLongThread(change: Change, ticket: IndexedTicket, edits: TicketEdit[]): Promise<void> {
  for (const id of new Set(edits.map(({ messageId }) => messageId ?? ticket.id))) {
    const part = partsOf(ticket, id === ticket.id ? [] : await selectMessage(change.db, { id })).find(
      (one) => one.id === id,
    );
    await writeParts(change, ticket.number, [part ?? { id, tokens: [] }]);
  }
}

async function indexEditedTickets(change: Change, allEdits: TicketEdit[]): Promise<void> {
  for (const [id, edits] of Object.entries(groupBy(allEdits, ({ ticketId }) => ticketId))) {
    const [ticket] = await selectTicket(change.db, { id });
    if (!ticket) continue;
    await (ticket.anyPart ? indexLongThread : indexShortThread)(change, ticket, edits);
  }
  await pruneVocabulary(change, new Set(allEdits.flatMap(({ oldWords = [] }) => oldWords)));
}

/** However often a transaction edits a ticket, it is indexed once, as it stands at the commit. */
export const indexAtCommit = (change: Change, edit: TicketEdit) => change.beforeCommit(indexEditedTickets, edit);
