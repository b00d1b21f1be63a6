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
}

interface Settings {
  store: KeyValueStore;
  /** Names the account. */
  prefix: string;
  /** Names the shape of the data. What another release saved is dropped. */
  release: string;
  budget: { total: number; entry: number };
  /** False once the account has signed out, so that a late answer does not undo the wipe. */
  allowed: () => boolean;
}

/** Last-loaded answers, within a budget. All of it can be fetched again, so a failure here only costs a copy. */
export class SavedData {
  private readonly index = new Map<string, SavedEntry>();
  /** Entries of the index that are known to have reached the store. */
  private readonly stored = new WeakSet<SavedEntry>();
  private readonly prefix: string;

  constructor(private readonly settings: Settings) {
    this.prefix = `${settings.prefix}${settings.release}/`;
  }

  private readonly loaded = once(() => this.loadIndex());

  /** Read afresh, because other tabs save too and a full device wipes it all. */
  async entries(): Promise<SavedEntry[]> {
    await this.loadIndex();
    await this.evict(this.settings.budget.total);
    return orderBy([...this.index.values()], ['usedAt'], ['desc']);
  }

  async read(queryKey: QueryKey): Promise<{ data: unknown; fetchedAt: number } | null> {
    const [, saved] = await attemptAsync(() =>
      readJson<{ data: unknown; fetchedAt: number }>(this.settings.store, `${this.prefix}data/${hashKey(queryKey)}`),
    );
    return saved;
  }

  async write(queryKey: QueryKey, data: unknown, { used, counters }: { used: boolean; counters?: Counters }) {
    const { store, budget, allowed } = this.settings;
    const hash = hashKey(queryKey);
    const fetchedAt = Date.now();
    const text = JSON.stringify({ data, fetchedAt });
    if (text.length > budget.entry) return this.remove(queryKey);

    await this.loaded();
    const usedAt = (used ? undefined : this.index.get(hash)?.usedAt) ?? fetchedAt;
    const entry = { queryKey, size: text.length, fetchedAt, usedAt, counters };
    this.index.set(hash, entry);
    await this.evict(budget.total);
    const [error] = await attemptAsync(async () => {
      if (allowed() && this.index.has(hash)) await store.set(`${this.prefix}index/${hash}`, JSON.stringify(entry));
      if (allowed() && this.index.has(hash)) await store.set(`${this.prefix}data/${hash}`, text);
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
    await attemptAsync(() => this.settings.store.remove([`${this.prefix}data/${hash}`, `${this.prefix}index/${hash}`]));
  }

  private async loadIndex(): Promise<void> {
    const { store, prefix } = this.settings;
    await attemptAsync(async () => {
      const known = [...this.index].filter(([, entry]) => this.stored.has(entry));
      const keys = await store.keys(prefix);
      for (const [hash, entry] of known) {
        if (this.index.get(hash) === entry && !keys.includes(`${this.prefix}index/${hash}`)) this.index.delete(hash);
      }
      await store.remove(keys.filter((key) => !key.startsWith(this.prefix)));
      const indexKeys = keys.filter((key) => key.startsWith(`${this.prefix}index/`));
      for (const entry of await Promise.all(indexKeys.map((key) => readJson<SavedEntry>(store, key)))) {
        if (!entry) continue;
        this.index.set(hashKey(entry.queryKey), entry);
        this.stored.add(entry);
      }
    });
  }

  /** Keeps what was used most recently. */
  private async evict(room: number): Promise<void> {
    let total = 0;
    const surplus = orderBy([...this.index.values()], ['usedAt'], ['desc']).filter(
      ({ size, usedAt }, rank) => (total += size) > room || rank >= MAX_ENTRIES || Date.now() - usedAt > KEPT_FOR_MS,
    );
    await Promise.all(surplus.map(({ queryKey }) => this.remove(queryKey)));
  }
}
