import { hashKey, type QueryKey } from '@tanstack/react-query';
import { attemptAsync, noop, once, orderBy } from 'es-toolkit';
import { readJson } from '@/common/storage/json';
import type { KeyValueStore } from '@/common/storage/types';

const MAX_ENTRIES = 300;
const KEPT_FOR_MS = 30 * 24 * 60 * 60_000;

export interface SavedEntry {
  queryKey: QueryKey;
  size: number;
  fetchedAt: number;
  /** When a screen last showed it, or when it was fetched ahead. */
  usedAt: number;
  /** An update has outdated it, and it is to be fetched again `now`, or `later` when calls are left over. */
  due?: 'now' | 'later';
}

interface Copy {
  data: unknown;
  fetchedAt: number;
}

interface Settings {
  store: KeyValueStore;
  /** Names the account. */
  prefix: string;
  /** Judges the shape of an answer. While it cannot tell, the answer is neither shown nor dropped. */
  fits: (queryKey: QueryKey, data: unknown) => boolean | undefined;
  budget: { total: number; entry: number };
  /** False once the account has signed out, so that a late answer does not undo the wipe. */
  allowed: () => boolean;
}

/** Last-loaded answers, within a budget. All of it can be fetched again, so a failure here only costs a copy. */
export class SavedData {
  private readonly index = new Map<string, SavedEntry>();
  /** Entries of the index that are known to have reached the store. */
  private readonly stored = new WeakSet<SavedEntry>();
  private writing = Promise.resolve();
  private preferred = new Set<string>();

  constructor(private readonly settings: Settings) {}

  private readonly loaded = once(() => this.loadIndex());

  /** Listed afresh, because other tabs save too and a full device wipes it all. */
  async entries(): Promise<SavedEntry[]> {
    await this.writing;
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

  async read(queryKey: QueryKey): Promise<Copy | null> {
    const saved = await this.readUnchecked(queryKey);
    const fits = saved ? this.settings.fits(queryKey, saved.data) : undefined;
    if (fits === false) await this.remove(queryKey);
    return fits ? saved : null;
  }

  write(queryKey: QueryKey, data: unknown, { used }: { used: boolean }): Promise<void> {
    const written = this.store(queryKey, data, used);
    this.writing = Promise.all([this.writing, written]).then(noop, noop);
    return written;
  }

  private async store(queryKey: QueryKey, data: unknown, used: boolean): Promise<void> {
    const { store, budget, allowed } = this.settings;
    const hash = hashKey(queryKey);
    const fetchedAt = Date.now();
    const text = JSON.stringify({ data, fetchedAt });
    if (text.length > budget.entry) return this.remove(queryKey);

    await this.loaded();
    const usedAt = (used ? undefined : this.index.get(hash)?.usedAt) ?? fetchedAt;
    const entry = { queryKey, size: text.length, fetchedAt, usedAt };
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

  async mark(queryKey: QueryKey, due: 'now' | 'later'): Promise<void> {
    const hash = hashKey(queryKey);
    const entry = this.index.get(hash);
    if (!entry || entry.due === 'now' || entry.due === due) return;
    entry.due = due;
    await this.put(queryKey, 'index', entry);
  }

  /** Changes a copy, which then waits to be fetched again. It goes when `change` gives undefined. */
  async edit(queryKey: QueryKey, change: (data: unknown) => unknown): Promise<void> {
    const saved = await this.readUnchecked(queryKey);
    const data = saved && change(saved.data);
    if (!saved || data === saved.data) return;
    if (data === undefined) return this.remove(queryKey);
    await this.put(queryKey, 'data', { ...saved, data });
    await this.mark(queryKey, 'later');
  }

  /** The cursor of the last update that the copies have taken in. */
  async readCursor(): Promise<string | undefined> {
    const [, cursor] = await attemptAsync(() => this.settings.store.get(`${this.settings.prefix}cursor`));
    return cursor ?? undefined;
  }

  async writeCursor(cursor: string): Promise<void> {
    const { store, prefix, allowed } = this.settings;
    if (allowed()) await attemptAsync(() => store.set(`${prefix}cursor`, cursor));
  }

  async remove(queryKey: QueryKey): Promise<void> {
    const hash = hashKey(queryKey);
    await this.loaded();
    this.index.delete(hash);
    await attemptAsync(() => this.settings.store.remove([this.keyOf('data', hash), this.keyOf('index', hash)]));
  }

  private async readUnchecked(queryKey: QueryKey): Promise<Copy | null> {
    const key = this.keyOf('data', hashKey(queryKey));
    return (await attemptAsync(() => readJson<Copy>(this.settings.store, key)))[1];
  }

  /** A copy that cannot be corrected must not stay. */
  private async put(queryKey: QueryKey, part: 'data' | 'index', value: Copy | SavedEntry): Promise<void> {
    const { store, allowed } = this.settings;
    if (!allowed()) return;
    const [error] = await attemptAsync(() => store.set(this.keyOf(part, hashKey(queryKey)), JSON.stringify(value)));
    if (error) await this.remove(queryKey);
  }

  private keyOf(part: 'data' | 'index', hash: string): string {
    return `${this.settings.prefix}${part}/${hash}`;
  }

  private async loadIndex(): Promise<void> {
    const { store } = this.settings;
    await attemptAsync(async () => {
      const known = [...this.index].filter(([, entry]) => this.stored.has(entry));
      const keys = new Set(await store.keys(this.keyOf('index', '')));
      for (const [hash, entry] of known) {
        if (this.index.get(hash) === entry && !keys.has(this.keyOf('index', hash))) this.index.delete(hash);
      }
      for (const hash of this.index.keys()) keys.delete(this.keyOf('index', hash));
      for (const entry of await Promise.all([...keys].map((key) => readJson<SavedEntry>(store, key)))) {
        if (!entry || this.index.has(hashKey(entry.queryKey))) continue;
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
        // The first release filed its copies under longer keys, which no screen asks for.
        queryKey.length > 1 ||
        (Date.now() - usedAt > KEPT_FOR_MS && !this.isPreferred(queryKey)),
    );
    await Promise.all(surplus.map(({ queryKey }) => this.remove(queryKey)));
  }
}
