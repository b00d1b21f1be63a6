import type { ImapFlow, ImapFlowError } from 'imapflow';
import { reason } from '../../../platform/operatorError';
import type { Platform } from '../../../platform/platform';
import { Problem } from '../../../platform/problem';
import type { MailAccount } from '../account';
import { credentialsFor, forgetAccessToken, TokenError } from '../credentials';

/** Closes when the signal aborts. */
export async function connectImap(platform: Platform, account: MailAccount, signal: AbortSignal): Promise<ImapFlow> {
  if (!account.imap) throw Problem.conflict('mail_not_set_up', 'Save the settings first.');
  const { host, port, security } = account.imap;
  const { ImapFlow } = await import('imapflow');
  const client = new ImapFlow({
    host,
    port,
    secure: security === 'tls',
    // Left unset, it would sign in without TLS wherever STARTTLS is not offered.
    doSTARTTLS: security === 'starttls',
    auth: await credentialsFor(platform, account, 'imap'),
    logger: false,
    disableAutoIdle: true,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 60_000,
  });
  signal.throwIfAborted();
  const close = () => client.close();
  signal.addEventListener('abort', close);
  // The command under way fails too, which is where the error is dealt with.
  client.on('error', close).once('close', () => signal.removeEventListener('abort', close));
  try {
    await client.connect();
    return client;
  } catch (error) {
    close();
    if ((error as ImapFlowError).authenticationFailed) forgetAccessToken(account);
    throw error;
  }
}

/** Read-only, so that people can use the mailbox by hand and find it as they left it. */
export const openInbox = (client: ImapFlow) => client.mailboxOpen('INBOX', { readOnly: true });

export function describeFailure(error: unknown) {
  const { authenticationFailed, responseText } = error as ImapFlowError;
  const cause = responseText ?? reason(error);
  if (error instanceof TokenError) return { step: 'imapSignIn', cause } as const;
  if (authenticationFailed) return { step: 'imapSignIn', cause: `The server refused the sign-in: ${cause}` } as const;
  return { step: 'imapConnect', cause } as const;
}
