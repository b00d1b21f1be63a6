import type { Db } from './database/tables';
import { dueIn } from './tasks/queue';
import type { Task } from './tasks/task';

/** A task that nobody queues: it comes round by itself, on one server at a time, and never gives up. */
export interface Job extends Omit<Task, 'maxAttempts'> {
  everyMs: number;
  /** Gives each workspace a run of its own. */
  perWorkspace?: boolean;
}

export const isJob = (task: Task): task is Job => 'everyMs' in task;

/** A job keeps one row, or one for each workspace. */
export async function addMissingJobs(db: Db, jobs: readonly Job[]): Promise<void> {
  for (const { name, perWorkspace } of jobs) {
    const owners = perWorkspace ? await db.selectFrom('workspaces').select('id').execute() : [{ id: '' }];
    const rows = await db.selectFrom('tasks').select('workspaceId').where('name', '=', name).execute();
    const present = new Set(rows.map((row) => row.workspaceId));
    for (const { id: workspaceId } of owners.filter(({ id }) => !present.has(id))) {
      await db
        .insertInto('tasks')
        .values({ id: `${name}:${workspaceId}`, name, workspaceId, payload: '{}', rank: 1, attempts: 0, ...dueIn(0) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}
