import { expressionBuilder, sql } from 'kysely';
import type { Db, Tables } from '../../../platform/database/tables';

const eb = expressionBuilder<Tables, 'tickets'>();

/** The tickets that had one of these numbers at an old desk. Two old desks may have used the same one. */
export const selectFormerlyNumbered = (db: Db, workspaceId: string, formerNumbers: string[]) =>
  db
    .selectFrom('tickets')
    .where('workspaceId', '=', workspaceId)
    .where('formerNumber', 'is not', null)
    .where(
      sql<string>`lower("formerNumber")`,
      'in',
      formerNumbers.map((number) => eb.fn<string>('lower', [eb.val(number)])),
    );

/** Today's numbers of the tickets that a search names by an old number, highest first. */
export async function findByFormerNumber(db: Db, workspaceId: string, search: string): Promise<number[]> {
  const [, former] = /^#?\s*(\S+)$/.exec(search) ?? [];
  if (!former || !/\d/.test(former)) return [];
  const rows = await selectFormerlyNumbered(db, workspaceId, [former]).select('number').execute();
  return rows.map(({ number }) => number).sort((a, b) => b - a);
}
