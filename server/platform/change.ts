import type { Topic } from '@schooldesk/contract/live/topics';
import { sql } from 'kysely';
import type { Actor } from './actor';
import { precompiled } from './database/precompiled';
import { withSharedCommit } from './database/sharedCommit';
import type { Db, Dialect } from './database/tables';
import type { Platform } from './platform';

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
  listeners: readonly Listeners[];
  /** Makes open apps fetch these topics again. */
  touch(...topics: Topic[]): void;
}

export interface UserChange extends Change {
  actor: Actor;
}

export async function emit<Name extends keyof Events>(change: Change, name: Name, event: Events[Name]): Promise<void> {
  for (const listeners of change.listeners) await listeners[name]?.(change, event);
}

/**
 * Writes to a workspace happen one at a time on both databases, so `work` may read and then write without locking
 * rows. It must use `change.db` alone and await nothing else: every other write waits for it.
 */
export function transact<Result>(
  { db, dialect, modules }: Platform,
  workspaceId: string,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  async function inTransaction(tx: Db): Promise<Result> {
    if (dialect === 'postgres') await sql`select pg_advisory_xact_lock(hashtext(${workspaceId}))`.execute(tx);
    const touched = new Set<Topic>();
    const result = await work({
      db: tx,
      dialect,
      workspaceId,
      actor: null,
      now: new Date().toISOString(),
      listeners: modules.flatMap((module) => module.listeners ?? []),
      touch: (...topics) => topics.forEach((topic) => touched.add(topic)),
    });
    if (touched.size > 0) await bumpCounters(tx, { workspaceId, topics: [...touched] });
    return result;
  }
  return dialect === 'sqlite' ? withSharedCommit(db, inTransaction) : db.transaction().execute(inTransaction);
}

const bumpCounters = precompiled((db, { workspaceId, topics }: { workspaceId: string; topics: Topic[] }) =>
  db
    .insertInto('changeCounters')
    .values(topics.map((topic) => ({ workspaceId, topic, counter: 1 })))
    .onConflict((conflict) =>
      conflict
        .columns(['workspaceId', 'topic'])
        .doUpdateSet((eb) => ({ counter: eb('changeCounters.counter', '+', 1) })),
    ),
);
