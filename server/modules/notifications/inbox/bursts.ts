import { BURST } from '@schooldesk/contract/notifications/rules';

interface Foldable {
  createdAt: string;
  /** Items that share one may fold together. */
  burstKey: string | null;
}

/** A burst, or a single item. */
type Row<Item> = [newest: Item, ...older: Item[]];

const rowsTakenBy = (length: number) => (length < BURST.least ? length : 1);

/**
 * Folds items, newest first, into at most `limit` rows, each where its newest item stood. The rows hold the first
 * `taken` items and no others, so the next page goes on from there.
 */
export function foldBursts<Item extends Foldable>(items: Item[], limit: number) {
  const latestByKey = new Map<string | null, Item[]>();
  const groupOf = new Map<Item, Item[]>();
  let rowCount = 0;
  for (const item of items) {
    const latest = item.burstKey ? latestByKey.get(item.burstKey) : undefined;
    const gapMs = Date.parse(latest?.at(-1)?.createdAt ?? '') - Date.parse(item.createdAt);
    const group = latest && gapMs <= BURST.gapMinutes * 60_000 ? latest : [];
    rowCount += rowsTakenBy(group.length + 1) - rowsTakenBy(group.length);
    if (rowCount > limit) break;
    group.push(item);
    groupOf.set(item, group);
    latestByKey.set(item.burstKey, group);
  }
  const rows = [...groupOf].flatMap(([item, group]): Row<Item>[] => {
    if (group.length < BURST.least) return [[item]];
    return item === group[0] ? [[item, ...group.slice(1)]] : [];
  });
  return { rows, taken: groupOf.size };
}
