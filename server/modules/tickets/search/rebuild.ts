import { groupBy } from 'es-toolkit';
import type { Change } from '../../../platform/change';
import type { Db, Dialect } from '../../../platform/database/tables';
import { documentOf, INDEXED_COLUMNS, type IndexedTicket } from './documents';
import { searchEngines } from './engines';
import { addToVocabulary } from './vocabulary';

const REBUILD_BATCH = 250;

type WorkspaceIndex = Pick<Change, 'db' | 'dialect' | 'workspaceId'>;

/** Writes the tickets' documents, and adds their words to `vocabulary`. */
async function writeDocuments(
  { db, dialect, workspaceId }: WorkspaceIndex,
  tickets: IndexedTicket[],
  vocabulary: Set<string>,
) {
  const ids = tickets.map(({ id }) => id);
  const messages = await db
    .selectFrom('ticketMessages')
    .select(['ticketId', 'body', 'internal'])
    .where('ticketId', 'in', ids)
    .execute();
  const threads = groupBy(messages, ({ ticketId }) => ticketId);
  const documents = tickets.map((ticket) => {
    const { document, words } = documentOf(ticket, threads[ticket.id] ?? []);
    for (const word of words) vocabulary.add(word);
    return document;
  });
  await searchEngines[dialect].write(db, workspaceId, documents);
}

async function indexWorkspace(index: WorkspaceIndex): Promise<void> {
  const vocabulary = new Set<string>();
  let after = 0;
  for (;;) {
    const tickets = await index.db
      .selectFrom('tickets')
      .select(INDEXED_COLUMNS)
      .where('workspaceId', '=', index.workspaceId)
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
    await db.deleteFrom('searchTicketWords').execute();
    for (const { id } of await db.selectFrom('workspaces').select('id').execute()) {
      await indexWorkspace({ db, dialect, workspaceId: id });
    }
  });
}
