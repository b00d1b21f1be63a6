import { groupBy } from 'es-toolkit';
import type { Db, Dialect } from '../../../platform/database/tables';
import { rebuildRooms } from '../rooms';
import { documentOf, type IndexedTicket, isLong, partsOf, selectIndexed, type WorkspaceIndex } from './documents';
import { searchEngines } from './engines';
import { writeParts } from './longThreads';
import { addToVocabulary } from './vocabulary';

const REBUILD_BATCH = 250;

/** Writes the tickets' documents, and adds their words to `vocabulary`. */
async function writeDocuments(index: WorkspaceIndex, tickets: IndexedTicket[], vocabulary: Set<string>) {
  const { db, dialect, workspaceId } = index;
  const ids = tickets.map(({ id }) => id);
  const messages = await db
    .selectFrom('ticketMessages')
    .select(['id', 'ticketId', 'body', 'internal'])
    .where('ticketId', 'in', ids)
    .execute();
  const threads = groupBy(messages, ({ ticketId }) => ticketId);
  const documents = [];
  for (const ticket of tickets) {
    const thread = threads[ticket.id] ?? [];
    if (isLong(thread)) {
      await writeParts(index, ticket.number, partsOf(ticket, thread));
      continue;
    }
    const { document, words } = documentOf(ticket, thread);
    for (const word of words) vocabulary.add(word);
    documents.push(document);
  }
  if (documents.length > 0) await searchEngines[dialect].write(db, workspaceId, documents);
}

/** Indexes the workspace's tickets from that number on, none of which the index may hold yet. */
export async function indexNewTickets(index: WorkspaceIndex, first = 1): Promise<void> {
  const vocabulary = new Set<string>();
  let after = first - 1;
  for (;;) {
    const tickets = await selectIndexed(index.db)
      .where('tickets.workspaceId', '=', index.workspaceId)
      .where('number', '>', after)
      .orderBy('number')
      .limit(REBUILD_BATCH)
      .execute();
    const last = tickets.at(-1);
    if (!last) return addToVocabulary(index, vocabulary);
    await writeDocuments(index, tickets, vocabulary);
    after = last.number;
  }
}

export function rebuildTicketSearch(db: Db, dialect: Dialect): Promise<void> {
  return searchEngines[dialect].refill(db, async () => {
    await rebuildRooms(db);
    await db.deleteFrom('searchTicketWords').execute();
    await db.deleteFrom('searchThreadParts').execute();
    for (const { id } of await db.selectFrom('workspaces').select('id').execute()) {
      await indexNewTickets({ db, dialect, workspaceId: id });
    }
  });
}
