import { setImmediate } from 'node:timers/promises';
import { takeWhile } from 'es-toolkit';
import { type Change, emit, transact } from '../../platform/change';
import { surelyAgo } from '../../platform/clock';
import type { Job } from '../../platform/jobs';
import { listAbsences } from '../away';
import { schoolDaysAfter } from '../tickets';
import { findWorkspace } from '../workspaces';
import { askDeciders, askedIdsOf } from './asking';

const SCHOOL_DAYS = 2;
/** Kept small, because the workspace's other writes wait for a batch. */
const BATCH = 100;

async function remindBatch(change: Change): Promise<number> {
  const { db, workspaceId, now } = change;
  const [dueAt, asOf] = [await schoolDaysAfter(change, SCHOOL_DAYS), await surelyAgo(db)];
  const oldest = await db
    .selectFrom('requests')
    .selectAll()
    .where((eb) => eb.and({ workspaceId, status: 'submitted' }))
    .orderBy('askedAt')
    .limit(BATCH)
    .execute();
  const due = takeWhile(oldest, ({ askedAt, createdAt }) => dueAt(askedAt ?? createdAt) <= asOf);
  const away = new Set((await listAbsences(db, workspaceId)).map(({ userId }) => userId));
  for (const request of due) {
    await db.updateTable('requests').set({ askedAt: now }).where('id', '=', request.id).execute();
    const deciderIds = askedIdsOf(request).filter((id) => !away.has(id));
    await emit(change, 'request.stillWaiting', { request, deciderIds });
  }
  return due.length;
}

export const remindDeciders: Job = {
  name: 'remind-deciders',
  everyMs: 15 * 60_000,
  perWorkspace: true,
  async run(platform, { workspaceId, signal }) {
    if (!(await findWorkspace(platform.db, 'id', workspaceId))?.enabledModules.includes('requests')) return;
    // No write marks the end of an absence.
    await transact(platform, workspaceId, (change) => askDeciders(change));
    while ((await transact(platform, workspaceId, remindBatch)) === BATCH) await setImmediate(undefined, { signal });
  },
};
