import { sql, type SqlBool } from 'kysely';
import type { Change } from '../change';
import { insertRow } from '../database/rows';
import type { Db, Tables } from '../database/tables';
import { newId } from '../ids';
import type { Task } from './task';

export type TaskRow = Tables['tasks'];

/** One workspace's tasks of one name. */
export type Lane = Pick<TaskRow, 'name' | 'workspaceId'>;

/** How far the clocks of two servers may differ. */
const CLOCK_SLACK_MS = 60_000;

const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();
export const dueIn = (ms: number) => ({ scheduledAt: fromNow(0), dueAt: fromNow(ms) });

/** The task exists only if the change commits. Its payload is JSON, and holds ids rather than records or secrets. */
export async function queueTask<Payload extends object>(
  { db, workspaceId }: Change,
  { name }: Pick<Task<Payload>, 'name'> & Partial<Task<Payload>>,
  payload: Payload,
  { delayMs = 0, urgent = false } = {},
): Promise<void> {
  const task = { id: newId(), name, workspaceId, payload: JSON.stringify(payload), rank: urgent ? 0 : 1 };
  await insertRow(db, 'tasks', { ...task, attempts: 0, ...dueIn(delayMs) });
}

/** A wait that began in the future was set by a clock that has gone back since, so it begins again now. */
export async function restartFutureWaits(db: Db): Promise<void> {
  const rows = await db
    .selectFrom('tasks')
    .select(['id', 'scheduledAt', 'dueAt'])
    .where('scheduledAt', '>', fromNow(CLOCK_SLACK_MS))
    .execute();
  for (const { id, scheduledAt, dueAt } of rows) {
    if (dueAt === null) continue;
    await db
      .updateTable('tasks')
      .set(dueIn(Date.parse(dueAt) - Date.parse(scheduledAt)))
      .where((eb) => eb.and({ id, scheduledAt }))
      .execute();
  }
}

/** A timed pause that began in the future was set by a clock that has gone back since, and is over. */
const isPaused = ({ name, workspaceId }: Lane) =>
  sql<SqlBool>`exists (select 1 from "taskPauses" as pause
    where pause.name = ${name} and pause."workspaceId" = ${workspaceId}
    and (pause.until is null or pause.until > ${fromNow(0)} and pause.since <= ${fromNow(CLOCK_SLACK_MS)}))`;

export const listDueLanes = (db: Db): Promise<Lane[]> =>
  db.selectFrom('tasks').select(['name', 'workspaceId']).distinct().where('dueAt', '<=', fromNow(0)).execute();

/** Takes the lane's oldest due tasks, urgent ones first. They fall due again when the lease ends, and so outlive a crash. */
export function leaseNext(db: Db, lane: Lane, leaseMs: number, most = 1): Promise<TaskRow[]> {
  const now = fromNow(0);
  const oldest = db
    .selectFrom('tasks')
    .select('id')
    .where((eb) => eb.and(lane))
    .where('dueAt', '<=', now)
    .where((eb) => eb.not(isPaused(lane)))
    .orderBy('rank')
    .orderBy('dueAt')
    .limit(most);
  return (
    db
      .updateTable('tasks')
      .set((eb) => ({ leaseId: newId(), attempts: eb('attempts', '+', 1), ...dueIn(leaseMs) }))
      .where('id', 'in', oldest)
      // PostgreSQL checks this again after waiting for another server that chose the same row.
      .where('dueAt', '<=', now)
      .returningAll()
      .execute()
  );
}

export async function removeTasks(db: Db, rows: TaskRow[]): Promise<void> {
  const ids = rows.map(({ id }) => id);
  if (ids.length > 0) await db.deleteFrom('tasks').where('id', 'in', ids).execute();
}

/** Without a wait the task is given up, and its row stays. Does nothing once another attempt holds the lease. */
export async function releaseTask(db: Db, row: TaskRow, { waitMs, error }: { waitMs?: number; error?: string }) {
  await db
    .updateTable('tasks')
    .set({
      ...(waitMs === undefined ? { dueAt: null } : dueIn(waitMs)),
      leaseId: null,
      attempts: error === undefined ? 0 : row.attempts,
      lastError: error ?? null,
    })
    .where((eb) => eb.and({ id: row.id, leaseId: row.leaseId }))
    .execute();
}
