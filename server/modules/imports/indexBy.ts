/** Finds records by one field, whatever its case. `groupBy` fills a plain object, which is slow with this many keys. */
export function indexBy<Item>(items: Item[], valueOf: (item: Item) => string | null) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = valueOf(item)?.toLowerCase();
    if (!key) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return (value: string | null | undefined): Item[] => (value ? (groups.get(value.toLowerCase()) ?? []) : []);
}
