import type { MailStatus } from '@schooldesk/contract/mail/schemas';
import { requireRecentSignIn } from '../../platform/actor';
import type { Change, Reading } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { hurryTasks, pauseTasks, resumeTasks } from '../../platform/tasks/control';
import { audit } from '../audit';
import { readAccount } from './account';
import { forgetFailure, readHealth } from './health';
import { touchTicketOf } from './outgoing/outcome';
import { queueSending, sendingLane } from './outgoing/queue';

const TROUBLED_SHOWN = 20;
/** An older failure is no longer news, and is neither shown nor tried again. */
const FAILED_SHOWN_MS = 7 * 86_400_000;

const mailsIn = (
  { db, workspaceId }: Pick<Change, 'db' | 'workspaceId'>,
  ...states: ('waiting' | 'failed' | 'bounced')[]
) =>
  db
    .selectFrom('mails')
    .where('workspaceId', '=', workspaceId)
    .where('state', 'in', states)
    .where((eb) =>
      eb('state', '=', 'waiting').or('triedAt', '>', new Date(Date.now() - FAILED_SHOWN_MS).toISOString()),
    );

export async function readStatus({ db, actor, platform }: Reading & { platform: Platform }): Promise<MailStatus> {
  const { workspaceId } = actor;
  const count = async (mails: ReturnType<typeof mailsIn>) =>
    Number((await mails.select((eb) => eb.fn.countAll().as('count')).executeTakeFirstOrThrow()).count);
  return {
    publicUrl: platform.publicUrl ?? null,
    paused: (await readAccount(db, workspaceId)).paused,
    sending: await readHealth(db, workspaceId, 'sending'),
    fetching: await readHealth(db, workspaceId, 'fetching'),
    waiting: await count(mailsIn({ db, workspaceId }, 'waiting')),
    failed: await count(mailsIn({ db, workspaceId }, 'failed', 'bounced')),
    // No subject and no record: an admin may be the one from whom a ticket is hidden.
    troubled: await mailsIn({ db, workspaceId }, 'waiting', 'failed', 'bounced')
      .select(['id', 'address as to', 'state', 'error', 'createdAt'])
      .where('error', 'is not', null)
      .$narrowType<{ error: string }>()
      .orderBy('createdAt', 'desc')
      .limit(TROUBLED_SHOWN)
      .execute(),
  };
}

export async function retryMail(change: Change): Promise<void> {
  const { db, workspaceId, now } = change;
  for (const mail of await mailsIn(change, 'failed', 'bounced').selectAll().execute()) {
    await db
      .updateTable('mails')
      .set({ state: 'waiting', error: null, readyAt: now })
      .where('id', '=', mail.id)
      .execute();
    await queueSending(change, mail);
    await touchTicketOf(change, mail);
  }
  if (!(await readAccount(db, workspaceId)).paused) await resumeTasks(db, sendingLane(workspaceId));
  await hurryTasks(db, sendingLane(workspaceId));
  change.touch('mail');
}

async function setPaused(change: Change, paused: boolean): Promise<boolean> {
  const { numUpdatedRows } = await change.db
    .updateTable('mailAccounts')
    .set({ paused: flag(paused) })
    .where((eb) => eb.and({ workspaceId: change.workspaceId, paused: flag(!paused) }))
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) return false;
  await (paused ? pauseTasks : resumeTasks)(change.db, sendingLane(change.workspaceId));
  for (const direction of ['sending', 'fetching'] as const) await forgetFailure(change, direction);
  return true;
}

/** The restored desk may be a trial beside the live one, which still sends and reads the same mailbox. */
export const pauseMail = async (change: Change) => void (await setPaused(change, true));

export async function resumeMail(change: Change): Promise<void> {
  requireRecentSignIn(change);
  if (await setPaused(change, false)) await audit(change, { action: 'policy.mail', summary: 'Resumed email' });
}
