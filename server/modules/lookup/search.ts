import { assetFields, findMatches, personFields } from '@schooldesk/contract/lookup/matching';
import { LOOKUP_LIMITS } from '@schooldesk/contract/lookup/rules';
import type { PersonKind } from '@schooldesk/contract/people/rules';
import type { Asset } from '@schooldesk/contract/assets/schemas';
import type { Person } from '@schooldesk/contract/people/schemas';
import { memoize } from 'es-toolkit';
import { sql } from 'kysely';
import type { Reading } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { type AssetRow, selectAssets, toAsset } from '../assets';
import { type PersonRow, selectPeople, toPerson } from '../people';
import { indexedSearch } from './searchIndex';

const findAssets = indexedSearch({
  table: 'assets',
  select: (db, ids) => selectAssets(db).select('assets.searchText').where('assets.id', 'in', ids),
  limit: LOOKUP_LIMITS.results,
});

export async function searchAssets(reading: Reading, query: string): Promise<Asset[]> {
  const rows = await findMatches<AssetRow>(query, {
    fieldsOf: assetFields,
    find: (needles) => findAssets(reading, needles),
    limit: LOOKUP_LIMITS.results,
  });
  return rows.map(({ searchText: _searchText, ...row }) => toAsset(reading.actor, row));
}

interface PeopleFilter {
  /** The caller decides which kinds the user may see. */
  kinds: readonly PersonKind[];
  activeOnly?: boolean;
  limit?: number;
}

const peopleFinder = memoize(
  ({ kinds, activeOnly, limit }: Required<PeopleFilter>) =>
    indexedSearch({
      table: 'people',
      select: (db, ids) => selectPeople(db).select('searchText').where('id', 'in', ids),
      where: sql`found.kind in (${sql.join(kinds.map((kind) => sql.lit(kind)))}) and found.active >= ${sql.lit(flag(activeOnly))}`,
      limit,
    }),
  { getCacheKey: (filter) => JSON.stringify(filter) },
);

export async function searchPeople(
  reading: Reading,
  query: string,
  { kinds, activeOnly = false, limit = LOOKUP_LIMITS.results }: PeopleFilter,
): Promise<Person[]> {
  if (kinds.length === 0) return [];
  const findPeople = peopleFinder({ kinds, activeOnly, limit });
  const rows = await findMatches<PersonRow>(query, {
    fieldsOf: personFields,
    find: (needles) => findPeople(reading, needles),
    limit,
  });
  return rows.map(({ searchText: _searchText, ...row }) => toPerson(row));
}
