import { groupBy } from 'es-toolkit';

/** Finds records by one field, whatever its case. */
export function indexBy<Item>(items: Item[], valueOf: (item: Item) => string | null) {
  // The prefix keeps a value such as "constructor" from finding what every object has.
  const keyOf = (value: string | null) => `=${value?.toLowerCase()}`;
  const groups = groupBy(items.filter(valueOf), (item) => keyOf(valueOf(item)));
  return (value: string | null | undefined): Item[] => (value ? (groups[keyOf(value)] ?? []) : []);
}
