import type { Db } from '../database/tables';
import { dueIn, type Lane } from './queue';

/** No task of the lane starts for `forMs`, or else until it is resumed. A timed pause never shortens an open one. */
export async function pauseTasks(db: Db, lane: Lane, forMs?: number): Promise<void> {
  const { scheduledAt: since, dueAt } = dueIn(forMs ?? 0);
  const pause = { since, until: forMs === undefined ? null : dueAt };
  await db
    .insertInto('taskPauses')
    .values({ ...lane, ...pause })
    .onConflict((conflict) =>
      conflict.columns(['name', 'workspaceId']).doUpdateSet(pause).where('taskPauses.until', 'is not', null),
    )
    .execute();
}

export async function resumeTasks(db: Db, lane: Lane): Promise<void> {
  await db
    .deleteFrom('taskPauses')
    .where((eb) => eb.and(lane))
    .execute();
}

/** Makes the lane's tasks that have failed due now, with all their tries ahead, also those that were given up. */
export async function hurryTasks(db: Db, lane: Lane): Promise<void> {
  await db
    .updateTable('tasks')
    .set({ attempts: 0, ...dueIn(0) })
    .where((eb) => eb.and(lane))
    .where('lastError', 'is not', null)
    .where('leaseId', 'is', null)
    .execute();
}
