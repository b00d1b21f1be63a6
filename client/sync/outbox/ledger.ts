import { attempt, isPlainObject, sortBy } from 'es-toolkit';
import type { OutboxDependencies, StoredItem, UnreadableItem } from './types';

export const outboxPrefix = (scope: string) => `schooldesk/outbox/${scope}/`;

const TEXT_FIELDS = ['id', 'key', 'lane', 'endpoint', 'label', 'createdAt'];

function parse(id: string, raw: string): StoredItem | UnreadableItem {
  const [, value] = attempt((): unknown => JSON.parse(raw));
  if (!isPlainObject(value)) return { id, raw };
  const readable =
    value.format === 1 &&
    value.id === id &&
    typeof value.position === 'number' &&
    TEXT_FIELDS.every((name) => typeof value[name] === 'string');
  return readable ? (value as StoredItem) : { id, raw, lane: typeof value.lane === 'string' ? value.lane : undefined };
}

/** The stored items of one account, a key each, and a mirror of them. Storage is the truth, as tabs share it. */
export class Ledger {
  private readonly entries = new Map<string, StoredItem | UnreadableItem>();
  private readonly prefix: string;
  private sorted: StoredItem[] | undefined;

  constructor(
    private readonly dependencies: Pick<OutboxDependencies, 'scope' | 'storage' | 'newId'>,
    private readonly onRemovedElsewhere: (item: StoredItem) => void,
  ) {
    this.prefix = outboxPrefix(dependencies.scope);
  }

  get items(): readonly StoredItem[] {
    return (this.sorted ??= sortBy(
      [...this.entries.values()].filter((entry) => 'format' in entry),
      ['position', 'id'],
    ));
  }

  get unreadable(): UnreadableItem[] {
    return [...this.entries.values()].filter((entry) => 'raw' in entry);
  }

  find(id: string): StoredItem | undefined {
    const entry = this.entries.get(id);
    return entry && 'format' in entry ? entry : undefined;
  }

  /** Takes in what other tabs added and removed, and reads the named items again. */
  async reread(ids: readonly string[] | 'all'): Promise<void> {
    const { storage } = this.dependencies;
    const stored = new Set((await storage.keys(this.prefix)).map((key) => key.slice(this.prefix.length)));
    for (const id of stored) {
      if (this.entries.has(id) && ids !== 'all' && !ids.includes(id)) continue;
      const raw = await storage.get(this.prefix + id);
      if (raw === null) stored.delete(id);
      else this.mirror(id, parse(id, raw));
    }
    for (const [id, entry] of this.entries) {
      if (stored.has(id)) continue;
      this.mirror(id, undefined);
      if ('format' in entry) this.onRemovedElsewhere(entry);
    }
  }

  async write(item: StoredItem): Promise<void> {
    await this.dependencies.storage.set(this.prefix + item.id, JSON.stringify(item));
    this.mirror(item.id, item);
  }

  async remove(ids: readonly string[]): Promise<void> {
    await this.dependencies.storage.remove(ids.map((id) => this.prefix + id));
    for (const id of ids) this.mirror(id, undefined);
  }

  /** Tells the server which changes are this account's own on this device, so that they never conflict. */
  async outboxId(): Promise<string> {
    const { scope, storage, newId } = this.dependencies;
    const key = `schooldesk/outbox-id/${scope}`;
    const stored = await storage.get(key);
    if (stored) return stored;
    const id = newId();
    await storage.set(key, id);
    return id;
  }

  private mirror(id: string, entry: StoredItem | UnreadableItem | undefined): void {
    if (entry) this.entries.set(id, entry);
    else this.entries.delete(id);
    this.sorted = undefined;
  }
}
