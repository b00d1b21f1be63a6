import type { Topic } from '@schooldesk/contract/live/topics';
import type { Actor } from './actor';
import type { Db, Dialect } from './database/tables';
import { withWriteLock } from './database/writeLock';
import { logTouches, type Touch } from './updates';

/** What modules tell each other inside a transaction. The module that emits an event declares it here. */
export interface Events {
  'workspace.created': undefined;
}

export type Listeners = { [Name in keyof Events]?: (change: Change, event: Events[Name]) => Promise<void> };

export interface Reading {
  db: Db;
  dialect: Dialect;
  actor: Actor;
}

/** One transaction on one workspace. */
export interface Change {
  db: Db;
  dialect: Dialect;
  workspaceId: string;
  /** Null when a job, a command or a visitor who is not signed in acts. */
  actor: Actor | null;
  now: string;
  /** When the user wrote it, for a write that may have waited on their device. */
  writtenAt?: string;
  listeners: readonly Listeners[];
  /** Tells open apps what has changed. A bare topic reaches all who may hear of it. */
  touch(...touches: (Topic | Touch)[]): void;
  /**
   * Runs `step` just before the commit, once for all the distinct items that it was given until then. A step is known by
   * its identity, so pass a function that is declared once.
   */
  beforeCommit<Item>(step: CommitStep<Item>, ...items: Item[]): void;
}

export type CommitStep<Item> = (change: Change, items: Item[]) => Promise<unknown>;

/** What a transaction is opened on. */
export interface Store {
  db: Db;
  dialect: Dialect;
  listeners: readonly Listeners[];
}

export interface UserChange extends Change {
  actor: Actor;
}

/** The same transaction, for what the desk does by itself and history should put down to nobody. */
export const byDesk = (change: Change): Change => ({ ...change, actor: null });

export async function emit<Name extends keyof Events>(change: Change, name: Name, event: Events[Name]): Promise<void> {
  for (const listeners of change.listeners) await listeners[name]?.(change, event);
}

/**
 * Writes to a workspace happen one at a time on both databases, so `work` may read and then write without locking
 * rows. It must use `change.db` alone and await nothing else: every other write waits for it.
 */
export function transact<Result>(
  { db, dialect, listeners }: Store,
  workspaceId: string,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  return withWriteLock(db, dialect, workspaceId, async (tx) => {
    const steps = new Map<CommitStep<never>, Set<unknown>>();
    const touches: Touch[] = [];
    const change: Change = {
      db: tx,
      dialect,
      workspaceId,
      actor: null,
      now: new Date().toISOString(),
      listeners,
      touch: (...more) => touches.push(...more.map((touch) => (typeof touch === 'string' ? { topic: touch } : touch))),
      beforeCommit(step, ...items) {
        const gathered = steps.get(step) ?? new Set();
        for (const item of items) gathered.add(item);
        steps.set(step, gathered);
      },
    };
    const result = await work(change);
    // A step may ask for further steps, which this loop reaches too.
    for (const [step, items] of steps) {
      steps.delete(step);
      await step(change, [...items] as never[]);
    }
    if (touches.length > 0) await logTouches(tx, workspaceId, touches);
    return result;
  });
}
