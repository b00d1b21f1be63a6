import { sumBy, uniq } from 'es-toolkit';
import type { Change } from '../../../platform/change';
import type { Flag } from '../../../platform/database/tables';
import type { SearchDocument, ThreadPart } from './engine';
import { type Facet, FACETS, facetToken, wordTokens } from './tokens';

export const INDEXED_COLUMNS = ['id', 'number', 'subject', 'description', ...FACETS] as const;

export type WorkspaceIndex = Pick<Change, 'db' | 'dialect' | 'workspaceId'>;

export type IndexedTicket = Record<Facet, string | null> & {
  id: string;
  number: number;
  subject: string;
  description: string;
};

export type IndexedMessage = { id: string; body: string; internal: Flag };

/** Up to this size a thread is one document, which is quickest to search but is rewritten at every change. */
const SHORT_THREAD = { messages: 50, characters: 8000 };

export const isLong = (messages: IndexedMessage[]) =>
  messages.length > SHORT_THREAD.messages || sumBy(messages, ({ body }) => body.length) > SHORT_THREAD.characters;

export const wordsOfTicket = ({ subject, description }: Pick<IndexedTicket, 'subject' | 'description'>) =>
  wordTokens('public', [subject, description]);

/** The words of notes are marked apart, so that they can count for some readers only. */
export const wordsOfMessage = ({ body, internal }: IndexedMessage) =>
  wordTokens(internal ? 'internal' : 'public', [body]);

const facetsOf = (ticket: IndexedTicket) => FACETS.map((facet) => facetToken(facet, ticket[facet]));

/** What the index holds for a ticket with a short thread, and which of that is words. */
export function documentOf(ticket: IndexedTicket, messages: IndexedMessage[]) {
  const words = uniq([...wordsOfTicket(ticket), ...messages.flatMap(wordsOfMessage)]);
  const document: SearchDocument = { number: ticket.number, tokens: [...facetsOf(ticket), ...words] };
  return { document, words };
}

/** What it holds for a long one: the ticket's fields as one part, and each message as another. */
export const partsOf = (ticket: IndexedTicket, messages: IndexedMessage[]): ThreadPart[] => [
  { id: ticket.id, tokens: [...facetsOf(ticket), ...wordsOfTicket(ticket)] },
  ...messages.map((message) => ({ id: message.id, tokens: wordsOfMessage(message) })),
];
