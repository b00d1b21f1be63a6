import type { RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../../../platform/database/tables';

/** A ticket as the index knows it. Tokens hold only letters and digits, so none can act as an operator. */
export interface SearchDocument {
  number: number;
  tokens: string[];
}

/** A long thread's message, or under the ticket's own id, its fields. */
export interface ThreadPart {
  id: string;
  tokens: string[];
}

export type Match = { token: string; prefix?: boolean } | { all: Match[] } | { any: Match[] };

/** These two keep a match flat, which is quicker to spell and to run. */
export function anyOf(terms: Match[]): Match {
  const any = terms.flatMap((term) => ('any' in term ? term.any : [term]));
  return any.length === 1 ? any[0]! : { any };
}

export function allOf(terms: Match[]): Match {
  const all = terms.flatMap((term) => ('all' in term ? term.all : [term]));
  return all.length === 1 ? all[0]! : { all };
}

export type Search = { match: Match; before: number; take: number };

/** Ticket numbers, without either end. */
export type NumberRange = { after: number; before: number };

/** The little that differs between the databases. */
export interface SearchEngine {
  /** Adds or replaces documents. */
  write(db: Db, workspaceId: string, documents: SearchDocument[]): Promise<void>;
  /** A table whose column `value` lists the tokens. */
  listOf(tokens: string[]): RawBuilder<unknown>;
  /** Empties the index and lets `fill` write it anew. */
  refill(db: Db, fill: () => Promise<void>): Promise<void>;
  /** The highest matching ticket numbers below `before`, highest first. */
  find(db: Db, workspaceId: string, search: Search): Promise<number[]>;
  /** Whether any of the workspace's documents has the token. */
  holds(workspaceId: string, token: RawBuilder<unknown>): RawBuilder<SqlBool>;
  /** Adds or replaces one part of the ticket with that number. */
  writePart(db: Db, workspaceId: string, number: number, part: ThreadPart): Promise<void>;
  /** A query for the ticket `number` of each matching part. */
  partsMatching(workspaceId: string, match: Match, range: NumberRange): RawBuilder<unknown>;
  /** Rewrites the index without what was deleted from it, in steps that each get a transaction. */
  compact(inTransaction: (step: (db: Db) => Promise<boolean>) => Promise<boolean>): Promise<void>;
}

export const workspaceToken = (workspaceId: string) => `w${workspaceId.replaceAll('-', '')}`;

export const inWorkspace = (workspaceId: string, match: Match): Match => ({
  all: [{ token: workspaceToken(workspaceId) }, match],
});

interface Syntax {
  token(token: string, prefix: boolean): string;
  and: string;
  or: string;
}

export function spell(match: Match, syntax: Syntax): string {
  if ('token' in match) return syntax.token(match.token, match.prefix ?? false);
  const [parts, operator] = 'all' in match ? [match.all, syntax.and] : [match.any, syntax.or];
  return `(${parts.map((part) => spell(part, syntax)).join(operator)})`;
}
