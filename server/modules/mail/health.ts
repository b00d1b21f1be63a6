import type { MailHealth } from '@schooldesk/contract/mail/schemas';
import { type Change, transact } from '../../platform/change';
import { surelyAgo } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import type { Job } from '../../platform/jobs';
import { raiseAlert } from '../operations';
import { readAccount } from './account';
import type { Direction } from './schema';

const ALERT_AFTER_MS = 15 * 60_000;
const LONGEST_CAUSE = 300;

/** A server's words, on one line and fit to store. A filter may quote the sign-in link that it refused. */
export const briefly = (cause: string) =>
  cause
    .replace(/welcome(#|%23)\S+/gi, 'welcome')
    .replace(/\S+:SSL routines:\w*:([^:]+):\S*/, 'TLS failed ($1). Check that the security suits the port.')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, LONGEST_CAUSE);

export async function readHealth(db: Db, workspaceId: string, direction: Direction): Promise<MailHealth> {
  const row = await db
    .selectFrom('mailHealth')
    .select(['succeededAt', 'failingSince', 'failure'])
    .where((eb) => eb.and({ workspaceId, direction }))
    .executeTakeFirst();
  return row ?? { succeededAt: null, failingSince: null, failure: null };
}

async function writeHealth(change: Change, direction: Direction, health: Partial<MailHealth>): Promise<void> {
  await change.db
    .insertInto('mailHealth')
    .values({ ...health, workspaceId: change.workspaceId, direction })
    .onConflict((conflict) => conflict.columns(['workspaceId', 'direction']).doUpdateSet(health))
    .execute();
  change.touch('mail');
}

export const recordSuccess = (change: Change, direction: Direction) =>
  writeHealth(change, direction, { succeededAt: change.now, failingSince: null, failure: null });

export const forgetFailure = (change: Change, direction: Direction) =>
  writeHealth(change, direction, { failingSince: null, failure: null });

/** For a failure of the server or the account, not of one mail. Returns how long it has been failing, in ms. */
export async function recordFailure(change: Change, direction: Direction, cause: string): Promise<number> {
  const failingSince = (await readHealth(change.db, change.workspaceId, direction)).failingSince ?? change.now;
  await writeHealth(change, direction, { failingSince, failure: briefly(cause) });
  return Date.parse(change.now) - Date.parse(failingSince);
}

const TITLES: Record<Direction, string> = {
  sending: 'Email is not being sent',
  fetching: 'Email is not being fetched',
};

export const watchMailHealth: Job = {
  name: 'watch-mail-health',
  everyMs: 60_000,
  perWorkspace: true,
  async run(platform, { workspaceId }) {
    const { db } = platform;
    const { enabled, paused } = await readAccount(db, workspaceId);
    if (!enabled || paused) return;
    const failing = await db
      .selectFrom('mailHealth')
      .selectAll()
      .where('workspaceId', '=', workspaceId)
      .where('failingSince', '<=', await surelyAgo(db, ALERT_AFTER_MS))
      .execute();
    for (const { direction, failingSince, failure } of failing) {
      const title = `${TITLES[direction]}: ${failure}`.slice(0, 200);
      const fingerprint = `schooldesk:mail:${direction}:${failingSince}`;
      await transact(platform, workspaceId, (change) =>
        raiseAlert(change, { severity: 'critical', title, fingerprint }),
      );
    }
  },
};
