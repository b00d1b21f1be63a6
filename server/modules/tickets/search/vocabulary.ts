import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import { precompiled } from '../../../platform/database/precompiled';
import type { WorkspaceIndex } from './documents';
import type { Match } from './engine';
import { searchEngines } from './engines';

const MOST_COMPLETIONS = 24;
const LAST_CHARACTER = '\u{10FFFF}';

export async function addToVocabulary(
  { db, dialect, workspaceId }: WorkspaceIndex,
  tokens: Set<string>,
): Promise<void> {
  if (tokens.size === 0) return;
  await sql`insert into "searchTicketWords" ("workspaceId", token)
    select ${workspaceId}, value from ${searchEngines[dialect].listOf([...tokens])} where true
    on conflict do nothing`.execute(db);
}

/** Drops those of the tokens that no document has any more. */
export async function pruneVocabulary(
  { db, dialect, workspaceId }: WorkspaceIndex,
  tokens: Set<string>,
): Promise<void> {
  if (tokens.size === 0) return;
  const engine = searchEngines[dialect];
  await sql`with known as materialized (select token from "searchTicketWords"
      where "workspaceId" = ${workspaceId} and token in (select value from ${engine.listOf([...tokens])}))
    delete from "searchTicketWords" where "workspaceId" = ${workspaceId}
      and token in (select token from known where not ${engine.holds(workspaceId, sql`known.token`)})`.execute(db);
}

const selectWords = precompiled((db, { workspaceId, from, below }: Record<'workspaceId' | 'from' | 'below', string>) =>
  db
    .selectFrom('searchTicketWords')
    .select('token')
    .where('workspaceId', '=', workspaceId)
    .where('token', '>=', from)
    .where('token', '<', below)
    .limit(sql.lit(MOST_COMPLETIONS + 1)),
);

/**
 * Matches the words that begin with `token`, or is undefined when there are none. A prefix query reads every match
 * before it returns one, while whole words stop early, so a prefix with few completions becomes a list of words.
 */
async function completionsOf({ db, workspaceId }: WorkspaceIndex, token: string): Promise<Match | undefined> {
  const words = await selectWords(db, { workspaceId, from: token, below: token + LAST_CHARACTER });
  if (words.length === 0) return undefined;
  return words.length > MOST_COMPLETIONS ? { token, prefix: true } : { any: words };
}

/** The same match with its prefixes completed, or undefined when no document can satisfy it. */
export async function withCompletions(index: WorkspaceIndex, match: Match): Promise<Match | undefined> {
  if ('token' in match) return match.prefix ? completionsOf(index, match.token) : match;
  const terms = 'all' in match ? match.all : match.any;
  const possible = compact(await Promise.all(terms.map((term) => withCompletions(index, term))));
  if ('all' in match) return possible.length === terms.length ? { all: possible } : undefined;
  return possible.length > 0 ? { any: possible } : undefined;
}
