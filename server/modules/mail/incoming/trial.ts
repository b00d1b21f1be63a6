import { setTimeout as sleep } from 'node:timers/promises';
import type { MailCheck } from '@schooldesk/contract/mail/schemas';
import type { ImapFlow } from 'imapflow';
import type { Platform } from '../../../platform/platform';
import type { MailAccount } from '../account';
import { TokenError } from '../credentials';
import { briefly } from '../health';
import { connectImap, describeFailure, openInbox } from './connection';

const WAIT_SECONDS = 15;
const NEWEST_MAILS = 50;

/** Reads headers and does not search, since a server's search index may lag behind. */
async function awaitMail(client: ImapFlow, token: string): Promise<boolean> {
  const deadline = performance.now() + WAIT_SECONDS * 1000;
  while (performance.now() < deadline) {
    const { exists } = await openInbox(client);
    const range = `${Math.max(1, exists - NEWEST_MAILS)}:*`;
    const newest = exists > 0 ? await client.fetchAll(range, { headers: ['message-id', 'references'] }) : [];
    if (newest.some(({ headers }) => headers?.includes(token))) return true;
    await sleep(500);
  }
  return false;
}

/** Without a token nothing was sent, so it stops after signing in. */
export async function tryFetching(platform: Platform, account: MailAccount, token?: string): Promise<MailCheck[]> {
  const passed = (name: MailCheck['name'], detail: string): MailCheck => ({ name, outcome: 'passed', detail });
  const failed = (name: MailCheck['name'], cause: string): MailCheck => ({
    name,
    outcome: 'failed',
    detail: briefly(cause),
  });
  const connected = passed('imapConnect', `${account.imap?.host} answered.`);
  const signedIn = [connected, passed('imapSignIn', 'The server let the desk in.')];
  let client: ImapFlow | undefined;
  try {
    client = await connectImap(platform, account, AbortSignal.timeout(60_000));
    if (!token) return signedIn;
    if (await awaitMail(client, token)) return [...signedIn, passed('fetch', 'The mail was in the inbox.')];
    const missing = `The mail did not reach the inbox in ${WAIT_SECONDS} seconds. Is this the mailbox of ${account.address}?`;
    return [...signedIn, failed('fetch', missing)];
  } catch (error) {
    const { step, cause } = describeFailure(error);
    if (client) return [...signedIn, failed('fetch', cause)];
    return [...(step === 'imapSignIn' && !(error instanceof TokenError) ? [connected] : []), failed(step, cause)];
  } finally {
    client?.close();
  }
}
