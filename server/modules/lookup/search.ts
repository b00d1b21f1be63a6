import { assetFields, findMatches, type Needles, personFields } from '@schooldesk/contract/lookup/matching';
import { LOOKUP_LIMITS, type PersonKind } from '@schooldesk/contract/lookup/rules';
import type { Asset, Person } from '@schooldesk/contract/lookup/schemas';
import { sql } from 'kysely';
import type { Reading } from '../../platform/change';
import { selectAssets, selectPeople, toAsset, toPerson } from './queries';
import { idsHolding } from './searchIndex';

export function searchAssets(reading: Reading, query: string): Promise<Asset[]> {
  const { dialect, actor } = reading;
  const limit = LOOKUP_LIMITS.results;
  const find = async (needles: Needles) => {
    const ids = idsHolding({ dialect, workspaceId: actor.workspaceId, table: 'assets', needles, limit });
    const rows = await selectAssets(reading.db).where('assets.id', 'in', ids).execute();
    return rows.map((row) => toAsset(actor, row));
  };
  return findMatches<Asset>(query, { fieldsOf: assetFields, find, limit });
}

interface PeopleFilter {
  /** The caller decides which kinds the user may see. */
  kinds: readonly PersonKind[];
  activeOnly?: boolean;
  limit?: number;
}

export async function searchPeople(
  { db, dialect, actor }: Reading,
  query: string,
  { kinds, activeOnly, limit = LOOKUP_LIMITS.results }: PeopleFilter,
): Promise<Person[]> {
  if (kinds.length === 0) return [];
  const where = sql<boolean>`found.kind in (${sql.join(kinds)}) and found.active >= ${activeOnly ? 1 : 0}`;
  const find = async (needles: Needles) => {
    const ids = idsHolding({ dialect, workspaceId: actor.workspaceId, table: 'people', needles, where, limit });
    return (await selectPeople(db).where('id', 'in', ids).execute()).map(toPerson);
  };
  return findMatches<Person>(query, { fieldsOf: personFields, find, limit });
}
