import { findMatches, searchText, type Source } from '@schooldesk/contract/lookup/matching';
import { LOOKUP_LIMITS } from '@schooldesk/contract/lookup/rules';
import Fuse from 'fuse.js';

const limit = LOOKUP_LIMITS.results;

/** Searches records on the device by the server's rules. It allows no typos: a near miss is another asset's tag. */
export function localSearch<Item extends { id: string }>(items: Item[], fieldsOf: Source<Item>['fieldsOf']) {
  const searchable = items.map((item) => ({ ...item, searchText: searchText(fieldsOf(item)) }));
  const fuse = new Fuse(searchable, {
    keys: ['searchText'],
    useExtendedSearch: true,
    isCaseSensitive: true,
    ignoreFieldNorm: true,
    shouldSort: false,
  });
  const find = (needles: string[]) =>
    fuse
      .search(needles.map((needle) => `'"${needle}"`).join(' '))
      .slice(0, limit)
      .map(({ item }) => item);
  return (query: string) => findMatches<Item>(query, { fieldsOf, find, limit });
}
