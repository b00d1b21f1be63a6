import { groupBy } from 'es-toolkit';
import type { Change } from '../../../platform/change';
import type { Db, Dialect, Flag } from '../../../platform/database/tables';
import type { SearchDocument } from './engine';
import { searchEngines } from './engines';
import { type Facet, FACETS, facetToken, wordsOf, wordToken } from './tokens';

type IndexedTicket = Record<Facet, string | null> & {
  id: string;
  number: number;
  subject: string;
  description: string;
};

/** PostgreSQL refuses a document of a megabyte. This leaves room for some 25,000 distinct words on each side. */
const MAX_BYTES_PER_AUDIENCE = 300_000;
const REBUILD_BATCH = 1000;

function withinBudget(tokens: string[]): string[] {
  let bytes = 0;
  return tokens.filter((token) => (bytes += token.length * 3) <= MAX_BYTES_PER_AUDIENCE);
}

/** Words that only notes hold are marked apart, and so are the fields that lists filter by. */
function toDocument(ticket: IndexedTicket, messages: { body: string; internal: Flag }[]): SearchDocument {
  const bodies = (internal: Flag) =>
    messages.filter((message) => message.internal === internal).map(({ body }) => body);
  const publicWords = wordsOf([ticket.subject, ticket.description, ...bodies(0)]);
  const internalWords = [...wordsOf(bodies(1))].filter((word) => !publicWords.has(word));
  return {
    number: ticket.number,
    tokens: [
      ...FACETS.map((facet) => facetToken(facet, ticket[facet])),
      ...withinBudget([...publicWords].map((word) => wordToken('public', word))),
      ...withinBudget(internalWords.map((word) => wordToken('internal', word))),
    ],
  };
}

async function indexTickets(place: Pick<Change, 'db' | 'dialect' | 'workspaceId'>, tickets: IndexedTicket[]) {
  const ids = tickets.map(({ id }) => id);
  const messages = await place.db
    .selectFrom('ticketMessages')
    .select(['ticketId', 'body', 'internal'])
    .where('ticketId', 'in', ids)
    .execute();
  const threads = groupBy(messages, ({ ticketId }) => ticketId);
  const documents = tickets.map((ticket) => toDocument(ticket, threads[ticket.id] ?? []));
  await searchEngines[place.dialect].write(place.db, place.workspaceId, documents);
}

/** Call after any change to a ticket's fields or messages. */
export const indexTicket = (change: Change, ticket: IndexedTicket) => indexTickets(change, [ticket]);

export function rebuildTicketSearch(db: Db, dialect: Dialect): Promise<void> {
  return searchEngines[dialect].refill(db, async () => {
    for (const { id: workspaceId } of await db.selectFrom('workspaces').select('id').execute()) {
      let after = 0;
      for (;;) {
        const tickets = await db
          .selectFrom('tickets')
          .select(['id', 'number', 'subject', 'description', ...FACETS])
          .where('workspaceId', '=', workspaceId)
          .where('number', '>', after)
          .orderBy('number')
          .limit(REBUILD_BATCH)
          .execute();
        const last = tickets.at(-1);
        if (!last) break;
        await indexTickets({ db, dialect, workspaceId }, tickets);
        after = last.number;
      }
    }
  });
}
