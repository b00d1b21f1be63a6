import { setImmediate } from 'node:timers/promises';
import { type Change, transact } from '../../../platform/change';
import type { Job } from '../../../platform/jobs';

const DAY_MS = 86_400_000;
const KEPT_DAYS = { read: 90, unread: 365 };
/** Other writes wait for each batch. */
const BATCH = 1000;

/** Returns whether more may be left. */
export async function removeOldItems(change: Change): Promise<boolean> {
  const { db, workspaceId, now } = change;
  const daysAgo = (days: number) => new Date(Date.parse(now) - days * DAY_MS).toISOString();
  const old = db
    .selectFrom('notifications')
    .select('id')
    .where('userId', 'in', db.selectFrom('users').select('id').where('workspaceId', '=', workspaceId))
    .where('createdAt', '<', daysAgo(KEPT_DAYS.read))
    .where((eb) => eb('read', '=', 1).or('createdAt', '<', daysAgo(KEPT_DAYS.unread)))
    .limit(BATCH);
  const removed = await db.deleteFrom('notifications').where('id', 'in', old).returning('userId').execute();
  if (removed.length > 0) change.touch('notifications');
  return removed.length === BATCH;
}

export const inboxRetention: Job = {
  name: 'remove-old-notifications',
  everyMs: DAY_MS,
  async run(platform) {
    for (const { id } of await platform.db.selectFrom('workspaces').select('id').execute()) {
      while (await transact(platform, id, removeOldItems)) await setImmediate();
    }
  },
};
