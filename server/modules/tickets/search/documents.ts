import { sumBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Change } from '../../../platform/change';
import type { Db, Flag } from '../../../platform/database/tables';
import { followersOf } from '../policy';
import type { SearchDocument, ThreadPart } from './engine';
import { type Facet, FACETS, facetToken, wordTokens } from './tokens';

/**
 * A ticket is indexed with the names of the records that these columns point at, so `renames.ts` must follow those.
 * There are too many of them to look up at each search.
 */
export const NAMED_LINKS = ['requesterId', 'assetId', 'personId'] as const;
export type NamedLink = (typeof NAMED_LINKS)[number];

export const WRITTEN_COLUMNS = ['subject', 'description', 'location', 'formerNumber', 'formerRequester'] as const;
type Written = Record<(typeof WRITTEN_COLUMNS)[number], string | null>;

export type WorkspaceIndex = Pick<Change, 'db' | 'dialect' | 'workspaceId'>;

export type IndexedTicket = Written &
  Record<Facet | 'requesterName' | 'assetNames' | 'personName', string | null> & {
    id: string;
    number: number;
    personKind: string | null;
  };

export const selectIndexed = (db: Db) =>
  db
    .selectFrom('tickets')
    .select(uniq(['id', 'number', ...WRITTEN_COLUMNS, ...FACETS] as const))
    .select((eb) => {
      const requester = eb.selectFrom('users').whereRef('users.id', '=', 'tickets.requesterId');
      const asset = eb.selectFrom('assets').whereRef('assets.id', '=', 'tickets.assetId');
      const person = eb.selectFrom('people').whereRef('people.id', '=', 'tickets.personId');
      return [
        requester.select('name').as('requesterName'),
        asset.select(sql<string>`tag || ' ' || name`.as('names')).as('assetNames'),
        person.select('name').as('personName'),
        person.select('people.kind').as('personKind'),
      ];
    });

export type IndexedMessage = { id: string; body: string; internal: Flag };

/** Up to this size a thread is one document, which is quickest to search but is rewritten at every change. */
const SHORT_THREAD = { messages: 50, characters: 8000 };

export const isLong = (messages: IndexedMessage[]) =>
  messages.length > SHORT_THREAD.messages || sumBy(messages, ({ body }) => body.length) > SHORT_THREAD.characters;

export const wordsWrittenIn = (ticket: Written) =>
  wordTokens(
    'public',
    WRITTEN_COLUMNS.map((column) => ticket[column]),
  );

export const wordsOfTicket = (ticket: IndexedTicket) =>
  uniq([
    ...wordsWrittenIn(ticket),
    ...wordTokens('public', [ticket.requesterName]),
    ...wordTokens('asset', [ticket.assetNames]),
    ...wordTokens(ticket.personKind === 'student' ? 'student' : 'staff', [ticket.personName]),
  ]);

export const wordsOfMessage = ({ body, internal }: IndexedMessage) =>
  wordTokens(internal ? 'internal' : 'public', [body]);

const facetsOf = (ticket: IndexedTicket) =>
  FACETS.flatMap((facet) =>
    (facet === 'followerIds' ? followersOf(ticket) : [ticket[facet]]).map((value) => facetToken(facet, value)),
  );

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
