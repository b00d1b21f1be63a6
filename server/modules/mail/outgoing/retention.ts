import { setImmediate } from 'node:timers/promises';
import { type Change, transact } from '../../../platform/change';
import { surelyAgo } from '../../../platform/clock';
import type { Job } from '../../../platform/jobs';

const DAY_MS = 86_400_000;
/** For this long a mail can be answered, and its ticket shows what became of it. */
const KEPT_DAYS = 365;
const BATCH = 1000;

/** Returns whether more may be left. */
async function removeOldMails({ db, workspaceId }: Change): Promise<boolean> {
  const old = db
    .selectFrom('mails')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('state', 'in', ['sent', 'failed', 'bounced'])
    .where('createdAt', '<', await surelyAgo(db, KEPT_DAYS * DAY_MS))
    .limit(BATCH);
  return (await db.deleteFrom('mails').where('id', 'in', old).returning('id').execute()).length === BATCH;
}

export const mailRetention: Job = {
  name: 'remove-old-mails',
  everyMs: DAY_MS,
  perWorkspace: true,
  async run(platform, { workspaceId, signal }) {
    while (await transact(platform, workspaceId, removeOldMails)) await setImmediate(undefined, { signal });
  },
};
