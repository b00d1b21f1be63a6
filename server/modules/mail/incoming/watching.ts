import { setTimeout as sleep } from 'node:timers/promises';
import { isEqual, omit } from 'es-toolkit';
import { transact } from '../../../platform/change';
import type { Db } from '../../../platform/database/tables';
import type { Service } from '../../../platform/module';
import type { Platform } from '../../../platform/platform';
import { type MailAccount, readAccount } from '../account';
import { readHealth, recordFailure, recordSuccess } from '../health';
import { connectImap, describeFailure, openInbox } from './connection';
import { fetchUnread, type Session } from './fetching';
import { adoptNumbering, mailboxOf, readPosition, startByDate } from './position';

const TICK_MS = 1000;
/** IDLE can fall silent without failing, so the mailbox is also asked. */
const LOOK_EVERY_MS = 6000;
const REPORT_EVERY_MS = 60_000;
/** Frequent tries with a wrong password would lock the account. */
const LONGEST_WAIT_MS = { imapConnect: 15_000, imapSignIn: 120_000 };
/** For so long, saving the settings waits for the first connection. */
const START_MS = 4000;

const pause = (ms: number, signal: AbortSignal) => sleep(ms, undefined, { signal }).catch(() => undefined);
const isFetching = ({ enabled, paused, imap }: MailAccount) => enabled && !paused && imap !== null;
const isFailing = async (db: Db, workspaceId: string) =>
  Boolean((await readHealth(db, workspaceId, 'fetching')).failure);

async function lookOnce(session: Session): Promise<void> {
  const { platform, account, client } = session;
  const { workspaceId, imap } = account;
  const { uidValidity, uidNext, exists } = await openInbox(client);
  const mailbox = mailboxOf(account);
  const numbering = `${mailbox} ${imap?.host}:${imap?.port} ${uidValidity}`;
  let position = await readPosition(platform.db, workspaceId);
  if (position && position.numbering !== numbering) {
    const isFresh = Math.abs(Date.now() - Date.parse(position.since)) < START_MS;
    await transact(platform, workspaceId, (change) => adoptNumbering(change, mailbox, numbering, uidNext, isFresh));
    position = await readPosition(platform.db, workspaceId);
  }
  if (position?.numbering === numbering && exists > 0) await fetchUnread(session, position);
}

async function reportSuccess({ platform, account: { workspaceId } }: Session): Promise<void> {
  const { failure, succeededAt } = await readHealth(platform.db, workspaceId, 'fetching');
  if (!failure && succeededAt && Math.abs(Date.now() - Date.parse(succeededAt)) < REPORT_EVERY_MS) return;
  await transact(platform, workspaceId, (change) => recordSuccess(change, 'fetching'));
}

async function hasChanged({ platform, account }: Session): Promise<boolean> {
  const present = await readAccount(platform.db, account.workspaceId);
  return !isEqual(omit(present, ['sealedSecrets']), omit(account, ['sealedSecrets']));
}

/** Ends when the settings change, and throws when the connection ends. */
async function listen(session: Session, onSuccess: () => void): Promise<void> {
  const { client, signal } = session;
  let news = new AbortController();
  client.on('exists', () => news.abort()).once('close', () => news.abort());
  while (!signal.aborted) {
    news = new AbortController();
    await lookOnce(session);
    await reportSuccess(session);
    onSuccess();
    // The next command ends it, and fails in its place if the connection has gone.
    client.idle().catch(() => undefined);
    for (let waited = 0; waited < LOOK_EVERY_MS && !news.signal.aborted; waited += TICK_MS) {
      await pause(TICK_MS, news.signal);
      if (await hasChanged(session)) return;
    }
  }
}

async function watchMailbox(platform: Platform, workspaceId: string, signal: AbortSignal): Promise<void> {
  const { db } = platform;
  let failures = 0;
  while (!signal.aborted) {
    const account = await readAccount(db, workspaceId);
    if (!isFetching(account)) return;
    let hasWorked = false;
    try {
      const client = await connectImap(platform, account, signal);
      const onSuccess = () => void ([failures, hasWorked] = [0, true]);
      await listen({ platform, account, client, signal }, onSuccess).finally(() => client.close());
    } catch (error) {
      // Servers end a working session as a matter of course, as when its OAuth token runs out.
      if (signal.aborted || hasWorked) {
        await pause(TICK_MS, signal);
        continue;
      }
      const { step, cause } = describeFailure(error);
      await transact(platform, workspaceId, async (change) => {
        await recordFailure(change, 'fetching', cause);
        await startByDate(change);
      });
      const waitMs = Math.min(TICK_MS * 2 ** failures++, LONGEST_WAIT_MS[step]);
      // Saving the settings forgets the failure, which ends the wait.
      for (let waited = 0; waited < waitMs && !signal.aborted; waited += TICK_MS) {
        await pause(TICK_MS, signal);
        if (!(await isFailing(db, workspaceId))) break;
      }
    }
  }
}

const watched = new WeakSet<Db>();

/** Every server watches every mailbox, so none has to take over from one that died. */
export const watchMailboxes: Service = async (platform, { signal, log }) => {
  const { db } = platform;
  const watchers = new Map<string, Promise<unknown>>();
  const complain = (err: unknown) => log.error({ err }, 'mail cannot be fetched');
  async function startMissing() {
    for (const { workspaceId } of await db.selectFrom('mailboxPositions').select('workspaceId').execute()) {
      if (watchers.has(workspaceId)) continue;
      const watcher = watchMailbox(platform, workspaceId, signal).catch(rest);
      watchers.set(
        workspaceId,
        watcher.finally(() => watchers.delete(workspaceId)),
      );
    }
  }
  /** Keeps a database that is away from filling the log. */
  async function rest(error: unknown) {
    complain(error);
    await pause(LONGEST_WAIT_MS.imapConnect, signal);
  }
  watched.add(db);
  while (!signal.aborted) {
    await startMissing().catch(rest);
    await pause(TICK_MS, signal);
  }
  watched.delete(db);
  await Promise.all(watchers.values());
};

/** Once this returns, whatever arrives is taken in and whatever was there is not, to the very mail. */
export async function awaitFirstLook(db: Db, workspaceId: string): Promise<void> {
  const deadline = performance.now() + START_MS;
  while (watched.has(db) && performance.now() < deadline) {
    if ((await readPosition(db, workspaceId))?.numbering !== '') return;
    await sleep(50);
  }
}
