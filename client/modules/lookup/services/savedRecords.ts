import { assetFields, personFields } from '@schooldesk/contract/lookup/matching';
import { ASSET_LIMITS } from '@schooldesk/contract/assets/rules';
import type { Asset, AssetIndex } from '@schooldesk/contract/assets/schemas';
import type { Person } from '@schooldesk/contract/people/schemas';
import { hashKey } from '@tanstack/react-query';
import { compact, once, uniqBy } from 'es-toolkit';
import { CACHE_BUDGET } from '@/common/storage/cacheStore';
import { queryKeyOf, readOf } from '@/sync/reading/keys';
import type { Reader } from '@/sync/reading/reader';
import { localSearch } from './localSearch';

/** What is known of an asset that was never opened on this device. */
export type AssetSummary = Pick<Asset, 'id' | 'tag' | 'serial' | 'name' | 'location'> & Partial<Asset>;

const ENVELOPE = 1000;
const INDEX_KEY = queryKeyOf({
  endpoint: 'GET /asset-index',
  query: { bytes: Math.min(CACHE_BUDGET.entry, ASSET_LIMITS.indexBytes) - ENVELOPE },
});
/** A school's index is renewed within seconds of a change, and one of 50,000 assets about twice an hour. */
const REST_MS_A_CHARACTER = 0.4;

export async function renewAssetIndex(reader: Reader): Promise<void> {
  const entry = (await reader.saved.entries()).find(({ queryKey }) => hashKey(queryKey) === hashKey(INDEX_KEY));
  const current = entry && !entry.due;
  const resting = entry && Date.now() - entry.fetchedAt < entry.size * REST_MS_A_CHARACTER;
  if (!current && !resting) await reader.prefetch(INDEX_KEY, { save: true, force: true });
}

async function readOpened<Opened>({ saved }: Reader, endpoint: string): Promise<Opened[]> {
  const entries = (await saved.entries()).filter(({ queryKey }) => readOf(queryKey).endpoint === endpoint);
  return compact(await Promise.all(entries.map(({ queryKey }) => saved.read(queryKey)))).map(
    ({ data }) => data as Opened,
  );
}

/** The asset index, with the assets and people that were opened on this device. */
export async function readSavedRecords(reader: Reader) {
  const index = (await reader.saved.read(INDEX_KEY))?.data as AssetIndex | undefined;
  const indexed = index?.rows.map(([id, tag, serial, name, location]) => ({ id, tag, serial, name, location })) ?? [];
  const assets = uniqBy<AssetSummary, string>(
    [...(await readOpened<Asset>(reader, 'GET /assets/:id')), ...indexed],
    ({ id }) => id,
  );
  const people = await readOpened<Person>(reader, 'GET /people/:id');
  const searches = once(() => ({
    assets: localSearch(assets, assetFields),
    people: localSearch(people, personFields),
  }));
  return {
    complete: index?.complete ?? false,
    asset: (id: string) => assets.find((asset) => asset.id === id),
    searchAssets: (query: string) => searches().assets(query),
    searchPeople: (query: string) => searches().people(query),
  };
}
