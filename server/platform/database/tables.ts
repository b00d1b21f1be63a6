import type { Kysely } from 'kysely';

/** SQLite has no booleans, so both databases store them as 0 and 1. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Each module adds its own tables to this interface, beside its migration. Instants are ISO 8601 text. */
export interface Tables {
  meta: { key: string; value: string };
  receipts: { userId: string; key: string; payloadHash: string; outcome: string; createdAt: string };
  changeCounters: { workspaceId: string; topic: string; counter: number };
  updateLog: { id: string; workspaceId: string; position: number; touches: string };
  settings: { workspaceId: string; key: string; value: string };
  throttles: { key: string; count: number; resetAt: string };
  tasks: {
    id: string;
    name: string;
    workspaceId: string;
    payload: string;
    /** Of the tasks that are due, the lowest goes first. */
    rank: number;
    attempts: number;
    /** When `dueAt` was set. */
    scheduledAt: string;
    /** While it runs, the end of its lease. Null once it is given up. */
    dueAt: string | null;
    leaseId: string | null;
    lastError: string | null;
  };
  taskPauses: { name: string; workspaceId: string; since: string; until: string | null };
}

export type Db = Kysely<Tables>;
export type Dialect = 'sqlite' | 'postgres';
