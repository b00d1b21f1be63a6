import { clamp } from 'es-toolkit';
import type { SendMailOptions } from 'nodemailer';
import { type Change, transact } from '../../../platform/change';
import { latestPossible, surelyAgo } from '../../../platform/clock';
import type { Platform } from '../../../platform/platform';
import { hurryTasks, pauseTasks } from '../../../platform/tasks/control';
import type { Task } from '../../../platform/tasks/task';
import { countUse } from '../../../platform/throttle';
import { contentPath } from '../../attachments';
import { findWorkspace } from '../../workspaces';
import { type MailAccount, readAccount } from '../account';
import { briefly, forgetFailure, readHealth, recordFailure, recordSuccess } from '../health';
import type { MailRow } from '../schema';
import { compose, type Composed } from './compose';
import { foldInto } from './folding';
import { envelopeOf, findOpenerId } from './headers';
import { markMail, touchTicketOf } from './outcome';
import { SENDING, sendingLane } from './queue';
import { renderHtml, renderText } from './render';
import { deliver, type Failure, judgeFailure } from './transport';

const RETRIED_FOR_MS = 4 * 86_400_000;
const LONGEST_HOLD_MS = 2 * 3_600_000;
/** Short, so that an urgent mail soon gets its turn. */
const PACE_WINDOW_MS = 10_000;
/** While the server is down, one mail tries it this often, so that a wrong password does not lock the account. */
const REST_MS = { least: 2000, most: 120_000 };
/** So many addresses refused, with no success between them, say that the fault is not theirs. */
const REFUSALS_THAT_ALARM = 3;

async function keepPace({ db, workspaceId }: Change, { mailsPerMinute }: MailAccount): Promise<void> {
  const { count, resetAt } = await countUse(db, `mail-pace:${workspaceId}`, PACE_WINDOW_MS);
  const allowed = Math.floor((mailsPerMinute * PACE_WINDOW_MS) / 60_000);
  if (count >= allowed) await pauseTasks(db, sendingLane(workspaceId), Date.parse(resetAt) - Date.now());
}

async function drop(change: Change, mail: MailRow): Promise<void> {
  const { db, workspaceId } = change;
  await db.deleteFrom('mails').where('id', '=', mail.id).execute();
  await touchTicketOf(change, mail);
  change.touch('mail');
  const waiting = db
    .selectFrom('mails')
    .select('id')
    .where((eb) => eb.and({ workspaceId, state: 'waiting' }));
  // With nothing left to try, the failure could never be seen to end.
  if (mail.error && !(await waiting.limit(1).executeTakeFirst())) await forgetFailure(change, 'sending');
}

/** The mail as it leaves now, or how long it has still to wait. */
async function takeUp(change: Change, mailId: string) {
  const { db, workspaceId, now } = change;
  const stored = await db.selectFrom('mails').selectAll().where('id', '=', mailId).executeTakeFirst();
  if (stored?.state !== 'waiting') return undefined;
  const account = await readAccount(db, workspaceId);
  if (account.paused) return { waitMs: REST_MS.least };
  const isEarly = stored.readyAt > now && stored.readyAt <= latestPossible(LONGEST_HOLD_MS);
  if (isEarly) return { waitMs: Date.parse(stored.readyAt) - Date.parse(now) };
  const folded = await foldInto(change, stored);
  const composed = account.enabled && (await compose(change, folded, account.imap !== null));
  if (!composed) return void (await drop(change, folded));
  const tried = { address: composed.address, answerAs: composed.answerAs, triedAt: now };
  await db.updateTable('mails').set(tried).where('id', '=', mailId).execute();
  await keepPace(change, account);
  return { account, composed, mail: { ...folded, ...tried } };
}

async function assemble(
  platform: Platform,
  account: MailAccount,
  mail: MailRow,
  composed: Composed,
): Promise<SendMailOptions> {
  const { db, publicUrl, filesDir } = platform;
  if (!publicUrl) throw new Error('The server was started without --public-url, which links need.');
  const { content, answerHint, signsIn } = composed;
  const deskName = (await findWorkspace(db, 'id', mail.workspaceId))?.displayName ?? '';
  const frame = {
    deskName,
    urlOf: (path: string) => `${publicUrl}${path}`,
    answerHint: account.imap ? answerHint : undefined,
    settingsLink:
      signsIn && !mail.letter ? { label: 'Choose which emails you get', path: '/settings/email' } : undefined,
    token: mail.token,
  };
  return {
    ...envelopeOf(account, { ...mail, openerId: await findOpenerId(db, mail) }, deskName),
    subject: content.subject,
    text: renderText(content, frame),
    html: renderHtml(content, frame),
    attachments: content.files?.map(({ fileName, mimeType, storageKey }) => ({
      filename: fileName,
      contentType: mimeType,
      path: contentPath(filesDir, storageKey),
    })),
  };
}

async function noteSent(change: Change, mail: MailRow): Promise<void> {
  const { db, workspaceId } = change;
  const { failingSince } = await readHealth(db, workspaceId, 'sending');
  const stored = await db.selectFrom('mails').select('state').where('id', '=', mail.id).executeTakeFirst();
  // A bounce can be quicker than this.
  if (stored?.state === 'waiting') await markMail(change, mail, 'sent');
  await recordSuccess(change, 'sending');
  if (failingSince) await hurryTasks(db, sendingLane(workspaceId));
}

async function refusesEveryone({ db, workspaceId }: Change): Promise<boolean> {
  const { succeededAt } = await readHealth(db, workspaceId, 'sending');
  const refused = await db
    .selectFrom('mails')
    .select('address')
    .distinct()
    .where((eb) => eb.and({ workspaceId, state: 'failed' }))
    .where('triedAt', '>', succeededAt ?? '')
    .limit(REFUSALS_THAT_ALARM)
    .execute();
  return refused.length === REFUSALS_THAT_ALARM;
}

/** Returns whether the mail is given up. */
async function noteFailure(change: Change, mail: MailRow, { verdict, cause }: Failure): Promise<boolean> {
  const { db, workspaceId } = change;
  const givesUp = verdict === 'refused' || mail.readyAt < (await surelyAgo(db, RETRIED_FOR_MS));
  await markMail(change, mail, givesUp ? 'failed' : 'waiting', cause);
  if (verdict === 'refused' && !(await refusesEveryone(change))) return givesUp;
  const failingMs = await recordFailure(change, 'sending', cause);
  if (verdict === 'server') {
    await pauseTasks(db, sendingLane(workspaceId), clamp(failingMs / 4, REST_MS.least, REST_MS.most));
  }
  return givesUp;
}

/** A crash between the server's acceptance and our note of it sends the mail again, with the same Message-ID. */
export const sendMail: Task<{ mailId: string }> = {
  ...SENDING,
  // A mail is given up by its age.
  maxAttempts: Infinity,
  longestWaitMs: 10 * 60_000,
  async run(platform, { workspaceId, payload }) {
    const taken = await transact(platform, workspaceId, (change) => takeUp(change, payload.mailId));
    if (!taken?.mail) return taken;
    const { account, mail, composed } = taken;
    try {
      await deliver(platform, account, await assemble(platform, account, mail, composed));
    } catch (error) {
      const failure = judgeFailure(error);
      if (await transact(platform, workspaceId, (change) => noteFailure(change, mail, failure))) return;
      throw new Error(briefly(failure.cause), { cause: error });
    }
    await transact(platform, workspaceId, (change) => noteSent(change, mail));
  },
};
