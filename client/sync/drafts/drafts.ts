import { attemptAsync, Mutex } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { readJson } from '@/common/storage/json';
import type { KeyValueStore } from '@/common/storage/types';
import type { StoredFile } from '../files/types';

export const draftPrefix = (scope: string) => `schooldesk/draft/${scope}/`;

export interface DraftRecord {
  id: string;
  /** Absent until the user has typed. */
  value?: object;
  files: StoredFile[];
  /** Storage refused its latest state, so it lives in memory only. */
  unsaved?: boolean;
}

const isBlank = ({ value, files }: DraftRecord) => value === undefined && files.length === 0;

/** The drafts of one account, a storage key each. */
export class Drafts {
  /** Counts changes, for screens to subscribe to. */
  readonly changes = createStore(() => 0);

  private readonly records = new Map<string, DraftRecord>();
  private readonly writing = new Mutex();
  private readonly prefix: string;

  constructor(
    scope: string,
    private readonly storage: KeyValueStore,
    private readonly newId: () => string,
  ) {
    this.prefix = draftPrefix(scope);
  }

  async load(): Promise<void> {
    await Promise.all((await this.storage.keys(this.prefix)).map((key) => this.reread(key)));
  }

  /** Follows another tab, so that a draft which was sent there cannot be sent again from here. */
  async reread(storageKey: string): Promise<void> {
    const name = storageKey.slice(this.prefix.length);
    const before = this.records.get(name);
    const stored = await readJson<DraftRecord>(this.storage, storageKey);
    if (this.records.get(name) !== before || before?.unsaved) return;
    this.show(name, stored?.id && Array.isArray(stored.files) ? stored : this.blank());
  }

  /** The names of the drafts that hold something. */
  get begun(): string[] {
    return [...this.records].flatMap(([name, record]) => (isBlank(record) ? [] : name));
  }

  /** A draft has its id before anything is typed. */
  get(name: string): DraftRecord {
    const record = this.records.get(name) ?? this.blank();
    this.records.set(name, record);
    return record;
  }

  update(name: string, change: (record: DraftRecord) => Partial<DraftRecord>): Promise<void> {
    const record = this.get(name);
    this.show(name, { ...record, ...change(record) });
    return this.save(name);
  }

  /** Starts afresh under a new id, unless that has happened already. */
  async clear(name: string, id: string): Promise<void> {
    if (this.get(name).id !== id) return;
    this.show(name, this.blank());
    await this.save(name);
  }

  private blank(): DraftRecord {
    return { id: this.newId(), files: [] };
  }

  private show(name: string, record: DraftRecord): void {
    this.records.set(name, record);
    this.changes.setState((count) => count + 1);
  }

  private async save(name: string): Promise<void> {
    await this.writing.acquire();
    const { id, value, files } = this.get(name);
    const key = this.prefix + name;
    const [error] = await attemptAsync(() =>
      isBlank({ id, value, files })
        ? this.storage.remove([key])
        : this.storage.set(key, JSON.stringify({ id, value, files })),
    );
    this.writing.release();
    const latest = this.get(name);
    if (Boolean(error) !== Boolean(latest.unsaved)) this.show(name, { ...latest, unsaved: Boolean(error) });
  }
}
