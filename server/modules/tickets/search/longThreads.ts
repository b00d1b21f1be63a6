import { type RawBuilder, sql } from 'kysely';
import { keyed } from '../../../platform/database/precompiled';
import type { WorkspaceIndex } from './documents';
import type { Match, NumberRange, ThreadPart } from './engine';
import { searchEngines } from './engines';

// A long thread is indexed in parts, so that a reply adds one and rewrites nothing. The words of a search may then be
// in different parts, so each is looked up by itself and SQL combines the tickets that have them.

const selectAnyPart = keyed((db, { workspaceId, after, before }: NumberRange & { workspaceId: string }) =>
  db
    .selectFrom('searchThreadParts')
    .select('number')
    .where('workspaceId', '=', workspaceId)
    .where('number', '>', after)
    .where('number', '<', before)
    .limit(sql.lit(1)),
);

async function hasLongThreads({ db, workspaceId }: WorkspaceIndex, range: NumberRange): Promise<boolean> {
  return (await selectAnyPart(db, { workspaceId, ...range })).length > 0;
}

export async function writeParts({ db, dialect, workspaceId }: WorkspaceIndex, number: number, parts: ThreadPart[]) {
  for (const part of parts) await searchEngines[dialect].writePart(db, workspaceId, number, part);
}

const fitsOnePart = (match: Match): boolean => 'token' in match || ('any' in match && match.any.every(fitsOnePart));

/** The numbers of the matching tickets, in no order. */
export async function findLongThreads(index: WorkspaceIndex, match: Match, range: NumberRange): Promise<number[]> {
  if (!(await hasLongThreads(index, range))) return [];
  const { db, dialect, workspaceId } = index;
  function numbersOf(wanted: Match): RawBuilder<unknown> {
    if ('token' in wanted || fitsOnePart(wanted))
      return searchEngines[dialect].partsMatching(workspaceId, wanted, range);
    const [terms, operator] = 'all' in wanted ? [wanted.all, sql` intersect `] : [wanted.any, sql` union `];
    return sql`select number from (${sql.join(terms.map(numbersOf), operator)}) as combined`;
  }
  const { rows } = await sql<{ number: number }>`select distinct number from (${numbersOf(match)}) as found`.execute(
    db,
  );
  return rows.map(({ number }) => number);
}
