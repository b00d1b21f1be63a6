import type { Flag } from '../../../platform/database/tables';
import type { SearchDocument } from './engine';
import { type Facet, FACETS, facetToken, wordTokens } from './tokens';

export const INDEXED_COLUMNS = ['id', 'number', 'subject', 'description', ...FACETS] as const;

export type IndexedTicket = Record<Facet, string | null> & {
  id: string;
  number: number;
  subject: string;
  description: string;
};

/** PostgreSQL refuses a document of a megabyte. This allows some 12,000 distinct public words, and as many in notes. */
const MAX_BYTES_PER_AUDIENCE = 300_000;

type IndexedMessage = { body: string; internal: Flag };

function withinBudget(tokens: string[]): string[] {
  let bytes = 0;
  return tokens.filter((token) => (bytes += token.length * 3) <= MAX_BYTES_PER_AUDIENCE);
}

/** The words of notes are marked apart, so that they can count for some readers only. */
function wordsOf(ticket: IndexedTicket, messages: IndexedMessage[]): string[] {
  const bodies = (internal: Flag) =>
    messages.filter((message) => message.internal === internal).map(({ body }) => body);
  return [
    ...withinBudget(wordTokens('public', [ticket.subject, ticket.description, ...bodies(0)])),
    ...withinBudget(wordTokens('internal', bodies(1))),
  ];
}

/** What the index holds for a ticket, and which of that is words. */
export function documentOf(ticket: IndexedTicket, messages: IndexedMessage[]) {
  const words = wordsOf(ticket, messages);
  const facets = FACETS.map((facet) => facetToken(facet, ticket[facet]));
  const document: SearchDocument = { number: ticket.number, tokens: [...facets, ...words] };
  return { document, words };
}
