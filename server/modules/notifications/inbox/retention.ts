import { setImmediate } from 'node:timers/promises';
import { type Change, transact } from '../../../platform/change';
import { surelyAgo } from '../../../platform/clock';
import type { Job } from '../../../platform/jobs';
import { touchInboxes } from './touch';

const DAY_MS = 86_400_000;
const KEPT_DAYS = { read: 90, unread: 365 };
/** Other writes wait for each batch. */
const BATCH = 1000;

/** Returns whether more may be left. */
export async function removeOldItems(change: Change, asOf = change.now): Promise<boolean> {
  const { db, workspaceId } = change;
  const daysAgo = (days: number) => new Date(Date.parse(asOf) - days * DAY_MS).toISOString();
  const old = db
    .selectFrom('notifications')
    .select('id')
    .where('userId', 'in', db.selectFrom('users').select('id').where('workspaceId', '=', workspaceId))
    .where('createdAt', '<', daysAgo(KEPT_DAYS.read))
    .where((eb) => eb('read', '=', 1).or('createdAt', '<', daysAgo(KEPT_DAYS.unread)))
    .limit(BATCH);
  const removed = await db.deleteFrom('notifications').where('id', 'in', old).returning('userId').execute();
  touchInboxes(change, removed);
  return removed.length === BATCH;
}

export const inboxRetention: Job = {
  name: 'remove-old-notifications',
  everyMs: DAY_MS,
  perWorkspace: true,
  async run(platform, { workspaceId, signal }) {
    const removeBatch = async (change: Change) => removeOldItems(change, await surelyAgo(change.db));
    while (await transact(platform, workspaceId, removeBatch)) await setImmediate(undefined, { signal });
  },
};
