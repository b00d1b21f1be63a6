import { compact, partition, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { planOnce } from '../../../platform/database/plannedOnce';
import { keyed } from '../../../platform/database/precompiled';
import type { WorkspaceIndex } from './documents';
import { anyOf, type Match } from './engine';
import { searchEngines } from './engines';
import { isWordToken } from './tokens';

const MOST_COMPLETIONS = 24;
const LAST_CHARACTER = '\u{10FFFF}';

export async function addToVocabulary(
  { db, dialect, workspaceId }: WorkspaceIndex,
  tokens: Set<string>,
): Promise<void> {
  if (tokens.size === 0) return;
  await sql`insert into "searchTicketWords" ("workspaceId", token)
    select ${workspaceId}, value from ${searchEngines[dialect].listOf([...tokens])} where true
    on conflict do nothing${planOnce}`.execute(db);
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

type Wanted = { workspaceId: string } & Record<'wholes' | 'starts' | 'ends', string[]>;

const selectWords = keyed((db, { workspaceId, wholes, starts, ends }: Wanted) => {
  const words = db.selectFrom('searchTicketWords').select('token').where('workspaceId', '=', workspaceId);
  const ranges = starts.map((start, at) =>
    words
      .where('token', '>=', start)
      .where('token', '<', ends[at]!)
      .limit(sql.lit(MOST_COMPLETIONS + 1)),
  );
  const parts = [...ranges, ...(wholes.length > 0 ? [words.where('token', 'in', wholes)] : [])].map(
    (part) => sql`select token from ${part} as words`,
  );
  return sql<{ token: string }>`${sql.join(parts, sql` union all `)}`;
});

type Leaf = Extract<Match, { token: string }>;

const leavesOf = (match: Match): Leaf[] =>
  'token' in match ? [match] : ('all' in match ? match.all : match.any).flatMap(leavesOf);

const anyIfSome = (terms: Match[]) => (terms.length > 0 ? anyOf(terms) : undefined);

function narrowed(match: Match, known: string[]): Match | undefined {
  if ('all' in match) {
    const all = compact(match.all.map((term) => narrowed(term, known)));
    return all.length === match.all.length ? { all } : undefined;
  }
  if ('any' in match) return anyIfSome(compact(match.any.map((term) => narrowed(term, known))));
  if (!isWordToken(match.token)) return match;
  const words = known.filter((token) => (match.prefix ? token.startsWith(match.token) : token === match.token));
  return words.length > MOST_COMPLETIONS ? match : anyIfSome(words.map((token) => ({ token })));
}

/**
 * The same match without the words that no document has, or undefined when none can satisfy it. A prefix query reads
 * every match before it returns one, while whole words stop early, so a prefix with few completions becomes a list.
 */
export async function inKnownWords({ db, workspaceId }: WorkspaceIndex, match: Match): Promise<Match | undefined> {
  const words = leavesOf(match).filter(({ token }) => isWordToken(token));
  const [unfinished, finished] = partition(words, ({ prefix }) => Boolean(prefix));
  const tokensOf = (leaves: Leaf[]) => uniq(leaves.map(({ token }) => token));
  const starts = tokensOf(unfinished);
  const ends = starts.map((start) => start + LAST_CHARACTER);
  const known = await selectWords(db, { workspaceId, wholes: tokensOf(finished), starts, ends });
  return narrowed(match, tokensOf(known));
}
