import type { MailCheck } from '@schooldesk/contract/mail/schemas';
import { createTransport, type NodemailerError, type SendMailOptions } from 'nodemailer';
import { reason } from '../../../platform/operatorError';
import type { Platform } from '../../../platform/platform';
import type { MailAccount } from '../account';
import { credentialsFor, forgetAccessToken, TokenError } from '../credentials';

declare module '../../../platform/platform' {
  interface Platform {
    /** Takes the mail of an account that has no SMTP server, which only a demo makes. */
    catchMail?(workspaceId: string, mail: SendMailOptions): Promise<void>;
  }
}

const TIMEOUTS = { dnsTimeout: 10_000, connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 40_000 };

export async function deliver(platform: Platform, account: MailAccount, mail: SendMailOptions): Promise<void> {
  if (!account.smtp) return platform.catchMail?.(account.workspaceId, mail);
  const { host, port, security } = account.smtp;
  const credentials = await credentialsFor(platform, account, 'smtp');
  const transport = createTransport({
    ...TIMEOUTS,
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: credentials && 'accessToken' in credentials ? { type: 'OAuth2', ...credentials } : credentials,
    disableUrlAccess: true,
  });
  try {
    await transport.sendMail(mail);
  } catch (error) {
    if ((error as NodemailerError).code === 'EAUTH') forgetAccessToken(account);
    throw error;
  } finally {
    transport.close();
  }
}

export interface Failure {
  step: MailCheck['name'];
  cause: string;
  /** `refused` and `deferred` concern this mail alone. A fault of the `server` or the account would stop any. */
  verdict: 'refused' | 'deferred' | 'server';
}

/** Google's daily limit, and Microsoft's refusal of the sender or of its quota. Both come as a 5xx for a sound mail. */
const ABOUT_THE_ACCOUNT = /\b5\.4\.5\b|\b5\.7\.60\b|SendAsDenied|SubmissionQuotaExceeded/;

export function judgeFailure(error: unknown): Failure {
  const { code, command, response, responseCode = 0 } = error as NodemailerError;
  const cause = (code === 'EENVELOPE' && response) || reason(error);
  if (error instanceof TokenError) return { step: 'token', cause, verdict: 'server' };
  if (code === 'EAUTH' || code === 'ENOAUTH' || responseCode === 530) {
    return { step: 'smtpSignIn', cause, verdict: 'server' };
  }
  // One of the mail's files could not be read.
  if (code === 'ESTREAM') return { step: 'send', cause, verdict: 'deferred' };
  if (code !== 'EENVELOPE' && code !== 'EMESSAGE') return { step: 'smtpConnect', cause, verdict: 'server' };
  const isTooLarge = code === 'EMESSAGE' || responseCode === 552;
  if ((command === 'MAIL FROM' && !isTooLarge) || responseCode === 421 || ABOUT_THE_ACCOUNT.test(cause)) {
    return { step: 'send', cause, verdict: 'server' };
  }
  return { step: 'send', cause, verdict: responseCode >= 400 && responseCode < 500 ? 'deferred' : 'refused' };
}
