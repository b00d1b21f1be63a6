import { groupBy } from 'es-toolkit';
import type { Change } from '../../../platform/change';
import type { Db, Dialect, Flag } from '../../../platform/database/tables';
import type { SearchDocument } from './engine';
import { searchEngines } from './engines';
import { addToVocabulary } from './vocabulary';
import { type Facet, FACETS, facetToken, wordTokens } from './tokens';

type IndexedTicket = Record<Facet, string | null> & {
  id: string;
  number: number;
  subject: string;
  description: string;
};

/** PostgreSQL refuses a document of a megabyte. This leaves room for some 12,000 distinct words on each side. */
const MAX_BYTES_PER_AUDIENCE = 300_000;
const REBUILD_BATCH = 250;

function withinBudget(tokens: string[]): string[] {
  let bytes = 0;
  return tokens.filter((token) => (bytes += token.length * 3) <= MAX_BYTES_PER_AUDIENCE);
}

type WorkspaceIndex = Pick<Change, 'db' | 'dialect' | 'workspaceId'>;

/** The words of notes are marked apart, so that they can count for some readers only. */
function wordsOf(ticket: IndexedTicket, messages: { body: string; internal: Flag }[]): string[] {
  const bodies = (internal: Flag) =>
    messages.filter((message) => message.internal === internal).map(({ body }) => body);
  return [
    ...withinBudget(wordTokens('public', [ticket.subject, ticket.description, ...bodies(0)])),
    ...withinBudget(wordTokens('internal', bodies(1))),
  ];
}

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
  const documents = tickets.map((ticket): SearchDocument => {
    const words = wordsOf(ticket, threads[ticket.id] ?? []);
    for (const word of words) vocabulary.add(word);
    return { number: ticket.number, tokens: [...FACETS.map((facet) => facetToken(facet, ticket[facet])), ...words] };
  });
  await searchEngines[dialect].write(db, workspaceId, documents);
}

/** Call after any change to a ticket's fields or messages. */
export async function indexTicket(change: Change, ticket: IndexedTicket): Promise<void> {
  const vocabulary = new Set<string>();
  await writeDocuments(change, [ticket], vocabulary);
  await addToVocabulary(change, vocabulary);
}

/** `indexTicket` for when a new message is all that changed, so that only its words can be new to the vocabulary. */
export async function indexMessage(
  change: Change,
  ticket: IndexedTicket,
  message: { body: string; internal: boolean },
) {
  const indexed = new Set<string>();
  await writeDocuments(change, [ticket], indexed);
  const words = wordTokens(message.internal ? 'internal' : 'public', [message.body]);
  await addToVocabulary(change, new Set(words.filter((word) => indexed.has(word))));
}

async function indexWorkspace(index: WorkspaceIndex): Promise<void> {
  const vocabulary = new Set<string>();
  let after = 0;
  for (;;) {
    const tickets = await index.db
      .selectFrom('tickets')
      .select(['id', 'number', 'subject', 'description', ...FACETS])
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
