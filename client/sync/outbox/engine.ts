import { attemptAsync, isEqual, noop, omit, sortBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { hasStatus, isRefusal } from '../../common/api/errors';
import { isFieldChange, refusalOf, withSeenVersion } from './fieldChanges';
import { dependsOn, holdsOf, laneOf, sendable } from './lanes';
import { Ledger, outboxPrefix } from './ledger';
import { renewed, withFollowers } from './renewal';
import type { Hold, NewItem, OutboxDependencies, OutboxItem, OutboxState, Outcome, StoredItem } from './types';

const AT_ONCE = { changes: 4, uploads: 2 };
const BACKOFF_MS = { first: 500, cap: 30_000 };

const payloadOf = ({ endpoint, params, body }: StoredItem) =>
  JSON.stringify([endpoint, params, omit(body ?? {}, ['seenVersion', 'outboxId'])]);

/** Delivers what one account wrote: once, in order per record, or else keeps it in sight. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({ items: [], unreadable: [], progress: {} }));

  private readonly ledger: Ledger;
  /** By lane. */
  private readonly flights = new Map<string, { item: StoredItem; controller: AbortController }>();
  /** By item. `cancel` is there while the item waits out its backoff, and `limit` if a limit held it back. */
  private readonly failures = new Map<string, { count: number; limit?: string; cancel?: () => void }>();
  private holds = new Map<string, Hold>();
  private readonly delivered = new Map<string, StoredItem>();
  private readonly waiters = new Map<string, ((outcome: Outcome) => void)[]>();
  private readonly views = new WeakMap<StoredItem, OutboxItem>();
  private running = false;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.ledger = new Ledger(dependencies, (item) => {
      // Offline, the other tab can only have discarded it, and no fresh data would ever take it off this screen.
      if (item.refusal || !dependencies.reachable()) this.tell(item.id, { state: 'discarded' });
      else this.markDelivered(item, undefined);
    });
  }

  /** Whether a change, as opposed to an upload, is under way. */
  get sending(): boolean {
    return [...this.flights.values()].some(({ item }) => !item.file);
  }

  async start(): Promise<void> {
    this.running = true;
    await this.reread();
  }

  /** Sends nothing more. An item that was under way stays stored, and its receipt answers for it next time. */
  stop(): void {
    this.running = false;
    for (const { controller } of this.flights.values()) controller.abort();
    this.wake();
  }

  /** Takes in what another tab did. */
  reread(ids: readonly string[] | 'all' = 'all'): Promise<void> {
    return this.edit(ids, () => Promise.resolve());
  }

  /** Tries again now, without waiting out any backoff. */
  wake(): void {
    for (const { cancel } of this.failures.values()) cancel?.();
    this.failures.clear();
    this.advance();
  }

  /**
   * Resolves once all the items are stored, or throws and stores none. `outcomes` then tells how each fared at its
   * first chance to go.
   */
  async enqueue(...items: NewItem[]): Promise<{ outcomes: Promise<Outcome[]> }> {
    const keys = items.map(({ key }) => key);
    return this.edit(keys, async () => {
      const before = new Set(this.ledger.items.map(({ id }) => id));
      const ids: string[] = [];
      try {
        for (const item of items) ids.push(await this.store(item));
      } catch (error) {
        await this.ledger.remove(ids.filter((id) => !before.has(id)));
        throw error;
      }
      return { outcomes: Promise.all(ids.map((id) => this.outcomeOf(id))) };
    });
  }

  /** Sends a parked item again, with new text if given. For a conflict this reapplies it over the version shown. */
  async retry(id: string, text?: string): Promise<void> {
    await this.edit([id], async () => {
      const item = this.ledger.find(id);
      if (!item?.refusal) return;
      const next = renewed(item, this.dependencies.newId, text);
      for (const each of withFollowers(item, next, this.ledger.items)) await this.ledger.write(each);
    });
    this.wake();
  }

  /** Gives items up, and cancels an upload that is under way. One that is not parked may have arrived already. */
  discard(...ids: string[]): Promise<void> {
    return this.edit(ids, async () => {
      const items = ids.flatMap((id) => this.ledger.find(id) ?? []);
      await this.ledger.remove(ids);
      for (const item of items) {
        const flight = this.flights.get(laneOf(item));
        if (item.file && flight) flight.controller.abort();
        this.tell(item.id, { state: 'discarded' });
        this.dependencies.released?.(item);
      }
    });
  }

  private async edit<Result>(ids: readonly string[] | 'all', change: () => Promise<Result>): Promise<Result> {
    try {
      return await this.dependencies.lock(outboxPrefix(this.dependencies.scope), async () => {
        await this.ledger.reread(ids);
        const result = await change();
        this.publish();
        return result;
      });
    } finally {
      this.advance();
    }
  }

  private async store(input: NewItem): Promise<string> {
    const { clock, newId } = this.dependencies;
    const ahead = this.listed();
    let item = {
      ...input,
      format: 1,
      id: input.key,
      position: (ahead.at(-1)?.position ?? 0) + 1,
      createdAt: input.createdAt ?? new Date(clock.now()).toISOString(),
    } as StoredItem;

    const twin = ahead.find(({ id }) => id === item.id);
    if (twin && payloadOf(twin) === payloadOf(item)) return twin.id;
    // Other words under a key that is in use are a change of their own, and must not be dropped as a repeat.
    if (twin) item.id = item.key = newId();
    if (isFieldChange(item)) item = withSeenVersion(item, ahead, await this.ledger.outboxId());
    await this.ledger.write(item);
    return item.id;
  }

  private listed(): StoredItem[] {
    const delivered = [...this.delivered.values()].filter(({ id }) => !this.ledger.find(id));
    return sortBy([...delivered, ...this.ledger.items], ['position']);
  }

  /** The server's reason, for each endpoint on which the user has reached a limit. */
  private limits(): Map<string, string> {
    const limits = new Map<string, string>();
    for (const [id, { limit }] of this.failures) {
      const item = this.ledger.find(id);
      if (limit && item && !item.refusal) limits.set(item.endpoint, limit);
    }
    return limits;
  }

  private publish(): void {
    this.holds = holdsOf(this.ledger.items, this.limits());
    const items = this.listed().map((item) => {
      const state = item.refusal ? 'parked' : this.ledger.find(item.id) ? 'waiting' : 'sent';
      const view = this.views.get(item);
      const hold = this.holds.get(item.id);
      const next: OutboxItem = view?.state === state && isEqual(view.hold, hold) ? view : { ...item, state, hold };
      this.views.set(item, next);
      return next;
    });
    const next = { ...this.state.getState(), items, unreadable: this.ledger.unreadable };
    if (!isEqual(next, this.state.getState())) this.state.setState(next);
  }

  private advance(): void {
    const { items, unreadable } = this.ledger;
    const open = this.running && this.dependencies.reachable();
    const limits = this.limits();
    const isDue = ({ id, endpoint }: StoredItem) => {
      const failure = this.failures.get(id);
      // The item that met a limit keeps trying for all of its kind.
      return failure ? !failure.cancel : !limits.has(endpoint);
    };
    const heads = open ? sendable(items, unreadable).filter(isDue) : [];
    for (const head of heads) {
      const alike = [...this.flights.values()].filter(({ item }) => !item.file === !head.file);
      if (this.flights.has(laneOf(head)) || alike.length >= AT_ONCE[head.file ? 'uploads' : 'changes']) continue;
      void this.fly(head);
    }

    const moving = new Set([...heads.map(laneOf), ...(open ? this.flights.keys() : [])]);
    for (const id of this.waiters.keys()) {
      const item = this.ledger.find(id);
      if (!item) continue;
      const awaited = item.file ? items.filter((other) => dependsOn(item, other)) : [];
      if (item.refusal) this.tell(id, { state: 'parked', refusal: item.refusal });
      else if (![item, ...awaited].some((each) => moving.has(laneOf(each))))
        this.tell(id, { state: 'waiting', hold: this.holds.get(id) });
    }
  }

  private async fly(head: StoredItem): Promise<void> {
    const controller = new AbortController();
    this.flights.set(laneOf(head), { item: head, controller });
    try {
      const item = await this.edit([head.id], () =>
        Promise.resolve(sendable(this.ledger.items, this.ledger.unreadable).find(({ id }) => id === head.id)),
      );
      if (item && this.running) await this.deliver(item, controller.signal);
      this.failures.delete(head.id);
    } catch (error) {
      if (this.running && this.ledger.find(head.id)) this.backOff(head.id, error);
    } finally {
      this.flights.delete(laneOf(head));
      if (head.file) this.state.setState(({ progress }) => ({ progress: omit(progress, [head.id]) }));
      this.advance();
    }
  }

  private async deliver(item: StoredItem, signal: AbortSignal): Promise<void> {
    const onProgress = (fraction: number) =>
      this.state.setState(({ progress }) => ({ progress: { ...progress, [item.id]: fraction } }));
    const [error, answer] = await attemptAsync(() => this.dependencies.send(item, { signal, onProgress }));
    if (error !== null && !isRefusal(error)) throw error as Error;

    await this.edit([item.id], async () => {
      // Another tab may have finished with it, or renewed it, while this answer was on its way.
      if (this.ledger.find(item.id)?.key !== item.key) return;
      if (isRefusal(error)) return this.ledger.write({ ...item, refusal: refusalOf(item, error) });
      await this.ledger.remove([item.id]);
      this.markDelivered(item, answer);
    });
    // The record has moved on, and the user is about to decide by what the screen shows of it.
    if (isRefusal(error) && error.status === 409) void this.dependencies.refresh(item).catch(noop);
  }

  private markDelivered(item: StoredItem, answer: unknown): void {
    this.delivered.set(item.id, item);
    this.tell(item.id, { state: 'sent', answer });
    void this.dependencies
      .refresh(item)
      .catch(noop)
      .then(() => {
        this.delivered.delete(item.id);
        this.publish();
        this.dependencies.released?.(item);
      });
  }

  private backOff(id: string, error: unknown): void {
    const limit = hasStatus(error, 429) && error.code === 'user_limit' ? error.detail : undefined;
    const count = (this.failures.get(id)?.count ?? 0) + 1;
    const cancel = this.dependencies.clock.after(Math.min(BACKOFF_MS.cap, BACKOFF_MS.first * 2 ** (count - 1)), () => {
      this.failures.set(id, { count, limit });
      this.advance();
    });
    this.failures.set(id, { count, limit, cancel });
    this.publish();
  }

  private outcomeOf(id: string): Promise<Outcome> {
    if (!this.ledger.find(id)) return Promise.resolve({ state: 'sent', answer: undefined });
    return new Promise((resolve) => this.waiters.set(id, [...(this.waiters.get(id) ?? []), resolve]));
  }

  private tell(id: string, outcome: Outcome): void {
    for (const resolve of this.waiters.get(id) ?? []) resolve(outcome);
    this.waiters.delete(id);
  }
}
