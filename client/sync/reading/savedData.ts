import type { Topic } from '@schooldesk/contract/live/topics';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { attemptAsync, once, orderBy } from 'es-toolkit';
import { readJson } from '@/common/storage/json';
import type { KeyValueStore } from '@/common/storage/types';

const MAX_ENTRIES = 300;
const KEPT_FOR_MS = 30 * 24 * 60 * 60_000;

export type Counters = Partial<Record<Topic, number>>;

export interface SavedEntry {
  queryKey: QueryKey;
  size: number;
  fetchedAt: number;
  /** When a screen last showed it, or when it was fetched ahead. */
  usedAt: number;
  /** The change counters as they stood before it was fetched. */
  counters?: Counters;
  /** What the account was allowed then. */
  grants: string;
}

interface Settings {
  store: KeyValueStore;
  /** Names the account. */
  prefix: string;
  /** Judges the shape of an answer. While it cannot tell, the answer is neither shown nor dropped. */
  fits: (queryKey: QueryKey, data: unknown) => boolean | undefined;
  grants: () => string;
  budget: { total: number; entry: number };
  /** False once the account has signed out, so that a late answer does not undo the wipe. */
  allowed: () => boolean;
}

/** Last-loaded answers, within a budget. All of it can be fetched again, so a failure here only costs a copy. */
export class SavedData {
  private readonly index = new Map<string, SavedEntry>();
  /** Entries of the index that are known to have reached the store. */
  private readonly stored = new WeakSet<SavedEntry>();
  private preferred = new Set<string>();

  constructor(private readonly settings: Settings) {}

  private readonly loaded = once(() => this.loadIndex());

  /** Read afresh, because other tabs save too and a full device wipes it all. */
  async entries(): Promise<SavedEntry[]> {
    await this.loadIndex();
    await this.evict(this.settings.budget.total);
    return this.ranked();
  }

  /** The entries as this tab last saw them, which costs no reading. */
  async known(): Promise<SavedEntry[]> {
    await this.loaded();
    return [...this.index.values()];
  }

  /** Names the answers that must be there offline, opened or not. They give way last. */
  prefer(queryKeys: readonly QueryKey[]): void {
    this.preferred = new Set(queryKeys.map(hashKey));
  }

  isPreferred(queryKey: QueryKey): boolean {
    return this.preferred.has(hashKey(queryKey));
  }

  async read(queryKey: QueryKey): Promise<{ data: unknown; fetchedAt: number } | null> {
    const [, saved] = await attemptAsync(() =>
      readJson<{ data: unknown; fetchedAt: number }>(this.settings.store, this.keyOf('data', hashKey(queryKey))),
    );
    const fits = saved ? this.settings.fits(queryKey, saved.data) : undefined;
    if (fits === false) await this.remove(queryKey);
    return fits ? saved : null;
  }

  async write(queryKey: QueryKey, data: unknown, { used, counters }: { used: boolean; counters?: Counters }) {
    const { store, budget, allowed, grants } = this.settings;
    const hash = hashKey(queryKey);
    const fetchedAt = Date.now();
    const text = JSON.stringify({ data, fetchedAt });
    if (text.length > budget.entry) return this.remove(queryKey);

    await this.loaded();
    const usedAt = (used ? undefined : this.index.get(hash)?.usedAt) ?? fetchedAt;
    const entry = { queryKey, size: text.length, fetchedAt, usedAt, counters, grants: grants() };
    this.index.set(hash, entry);
    await this.evict(budget.total);
    const [error] = await attemptAsync(async () => {
      if (allowed() && this.index.has(hash)) await store.set(this.keyOf('index', hash), JSON.stringify(entry));
      if (allowed() && this.index.has(hash)) await store.set(this.keyOf('data', hash), text);
      this.stored.add(entry);
    });
    if (!error) return;
    // The device has less room than the budget, so half of what is held gives way.
    await this.remove(queryKey);
    await this.evict([...this.index.values()].reduce((sum, { size }) => sum + size, 0) / 2);
  }

  async remove(queryKey: QueryKey): Promise<void> {
    const hash = hashKey(queryKey);
    await this.loaded();
    this.index.delete(hash);
    await attemptAsync(() => this.settings.store.remove([this.keyOf('data', hash), this.keyOf('index', hash)]));
  }

  private keyOf(part: 'data' | 'index', hash: string): string {
    return `${this.settings.prefix}${part}/${hash}`;
  }

  private async loadIndex(): Promise<void> {
    const { store } = this.settings;
    await attemptAsync(async () => {
      const known = [...this.index].filter(([, entry]) => this.stored.has(entry));
      const keys = await store.keys(this.keyOf('index', ''));
      for (const [hash, entry] of known) {
        if (this.index.get(hash) === entry && !keys.includes(this.keyOf('index', hash))) this.index.delete(hash);
      }
      for (const entry of await Promise.all(keys.map((key) => readJson<SavedEntry>(store, key)))) {
        if (!entry) continue;
        this.index.set(hashKey(entry.queryKey), entry);
        this.stored.add(entry);
      }
    });
  }

  /** The last to give way comes first. */
  private ranked(): SavedEntry[] {
    const pairs = orderBy(
      [...this.index],
      [([hash]) => Number(this.preferred.has(hash)), ([, { usedAt }]) => usedAt],
      ['desc'],
    );
    return pairs.map(([, entry]) => entry);
  }

  private async evict(room: number): Promise<void> {
    let total = 0;
    const surplus = this.ranked().filter(
      ({ queryKey, size, usedAt }, rank) =>
        (total += size) > room ||
        rank >= MAX_ENTRIES ||
        (Date.now() - usedAt > KEPT_FOR_MS && !this.isPreferred(queryKey)),
    );
    await Promise.all(surplus.map(({ queryKey }) => this.remove(queryKey)));
  }
}
