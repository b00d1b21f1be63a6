import type { RawBuilder } from 'kysely';
import type { Db } from '../../../platform/database/tables';

/** A ticket as the index knows it. Tokens hold only letters and digits, so none can act as an operator. */
export interface SearchDocument {
  number: number;
  tokens: string[];
}

export type Match = { token: string; prefix?: boolean } | { all: Match[] } | { any: Match[] };

/** The little that differs between the databases. */
export interface SearchEngine {
  /** Adds or replaces documents. */
  write(db: Db, workspaceId: string, documents: SearchDocument[]): Promise<void>;
  /** A table whose column `value` lists the tokens. */
  listOf(tokens: string[]): RawBuilder<unknown>;
  /** Empties the index and lets `fill` write it anew. */
  refill(db: Db, fill: () => Promise<void>): Promise<void>;
  /** The highest matching ticket numbers below `before`, highest first. */
  find(db: Db, workspaceId: string, search: { match: Match; before: number; take: number }): Promise<number[]>;
}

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
