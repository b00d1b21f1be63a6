import { isIndexed, type Needles } from '@schooldesk/contract/lookup/matching';
import { range, rangeRight, uniq } from 'es-toolkit';
import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';
import type { Reading } from '../../platform/change';
import { PLAN_ONCE } from '../../platform/database/plannedOnce';
import type { Db, Dialect } from '../../platform/database/tables';

/** A trigram index over `searchText`, which each database keeps up to date by itself. */

const INDEX_NAMES = { assets: 'searchAssets', people: 'searchPeople' };
type Searched = keyof typeof INDEX_NAMES;

/** Enough trigrams to cover each needle. The few records that hold them in another order are then weeded out by `like`. */
function coveringTrigrams(needles: Needles): string[] {
  return uniq(
    needles.filter(isIndexed).flatMap((needle) => {
      const letters = [...needle];
      return rangeRight(0, letters.length, 3).map((at) =>
        letters
          .slice(Math.min(at, letters.length - 3))
          .slice(0, 3)
          .join(''),
      );
    }),
  );
}

interface IndexedSearch<Row> {
  table: Searched;
  /** The rows with these ids. */
  select(db: Db, ids: RawBuilder<string>): Compilable<Row>;
  /** A further condition on the table, which is called `found` there. It holds no parameter. */
  where?: RawBuilder<boolean>;
  limit: number;
}

const SLOT = sql.val(null);

/** Its parameters are the trigrams, the workspace and a pattern for each needle. */
function idsHolding(dialect: Dialect, { table, where, limit }: IndexedSearch<unknown>, needleCount: number) {
  const checks = range(needleCount).map(() => sql`found."searchText" like ${SLOT}`);
  const conditions = sql.join([sql`found."workspaceId" = ${SLOT}`, ...checks, ...(where ? [where] : [])], sql` and `);
  if (dialect === 'sqlite') {
    const index = sql.table(INDEX_NAMES[table]);
    return sql<string>`(select found.id from ${index} cross join ${sql.table(table)} as found on found.rowid = ${index}.rowid
      where ${index} match ${SLOT} and ${conditions} limit ${sql.lit(limit)})`;
  }
  // `offset 0` makes PostgreSQL run the trigram search first. Otherwise it may choose to read the whole workspace.
  return sql<string>`(select found.id from (
      select * from ${sql.table(table)} where lookup_trigrams("workspaceId", "searchText") @> ${SLOT}::text[] offset 0
    ) as found where ${conditions} limit ${sql.lit(limit)})`;
}

/** Finds the first records that hold every needle. Building the SQL costs more than running it, so that is done once. */
export function indexedSearch<Row>(search: IndexedSearch<Row>) {
  const compiled = new Map<string, CompiledQuery<Row>>();
  return async ({ db, dialect, actor: { workspaceId } }: Reading, needles: Needles): Promise<Row[]> => {
    const shape = `${dialect} ${needles.length}`;
    const query = compiled.get(shape) ?? search.select(db, idsHolding(dialect, search, needles.length)).compile();
    compiled.set(shape, query);
    // Needles are letters, digits, spaces and `#`, none of which is a quote or a wildcard.
    const trigrams = coveringTrigrams(needles);
    const wanted =
      dialect === 'sqlite' ? `"${[...trigrams, `|${workspaceId.slice(-2)}`].join('" "')}"` : [...trigrams, workspaceId];
    const parameters = [wanted, workspaceId, ...needles.map((needle) => `%${needle}%`)];
    return (await db.executeQuery<Row>({ ...query, sql: query.sql + PLAN_ONCE, parameters })).rows;
  };
}
