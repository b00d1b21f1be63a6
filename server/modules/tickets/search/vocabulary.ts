import { sql } from 'kysely';
import type { Change } from '../../../platform/change';
import { precompiled } from '../../../platform/database/precompiled';
import type { Db } from '../../../platform/database/tables';
import type { Match } from './engine';
import { searchEngines } from './engines';

const MOST_COMPLETIONS = 24;
const LAST_CHARACTER = '\u{10FFFF}';

export async function addToVocabulary(
  { db, dialect, workspaceId }: Pick<Change, 'db' | 'dialect' | 'workspaceId'>,
  tokens: Set<string>,
): Promise<void> {
  await sql`insert into "searchTicketWords" ("workspaceId", token)
    select ${workspaceId}, value from ${searchEngines[dialect].listOf([...tokens])} where true
    on conflict do nothing`.execute(db);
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
export async function completionsOf(db: Db, workspaceId: string, token: string): Promise<Match | undefined> {
  const words = await selectWords(db, { workspaceId, from: token, below: token + LAST_CHARACTER });
  if (words.length === 0) return undefined;
  return words.length > MOST_COMPLETIONS ? { token, prefix: true } : { any: words };
}
