import type { MailCheck } from '@schooldesk/contract/mail/schemas';
import { transact } from '../../platform/change';
import type { UserCall } from '../../platform/http/routes';
import { Problem } from '../../platform/problem';
import { type MailAccount, readAccount } from './account';
import { forgetAccessToken } from './credentials';
import { briefly, recordSuccess } from './health';
import { tryFetching } from './incoming/trial';
import { envelopeOf } from './outgoing/headers';
import { deliver, judgeFailure } from './outgoing/transport';
import { newMailToken } from './tokens';

type Call = UserCall<'POST /mail-settings/test'>;

async function trySending({ platform, actor }: Call, account: MailAccount, token: string): Promise<MailCheck[]> {
  const to = account.imap ? account.address : actor.email;
  const steps: Omit<MailCheck, 'outcome'>[] = [
    ...(account.oauth ? [{ name: 'token', detail: 'The token address gave a token.' } as const] : []),
    { name: 'smtpConnect', detail: `${account.smtp?.host} answered.` },
    { name: 'smtpSignIn', detail: 'The server let the desk in.' },
    { name: 'send', detail: `A mail to ${to} was accepted.` },
  ];
  const passed = steps.map((step): MailCheck => ({ ...step, outcome: 'passed' }));
  try {
    const text = `${actor.name} tested the desk's email. Sending works.\n\n${token}`;
    await deliver(platform, account, { ...envelopeOf(account, { address: to, token }), subject: 'Email test', text });
    await transact(platform, account.workspaceId, (change) => recordSuccess(change, 'sending'));
    return passed;
  } catch (error) {
    const { step, cause } = judgeFailure(error);
    const reached = steps.findIndex(({ name }) => name === step);
    return [...passed.slice(0, reached), { name: step, outcome: 'failed', detail: briefly(cause) }];
  }
}

export async function testMail(call: Call) {
  const account = await readAccount(call.db, call.actor.workspaceId);
  if (!account.enabled || !account.smtp) throw Problem.conflict('mail_off', 'Turn email on and save first.');
  if (account.paused) throw Problem.conflict('mail_paused', 'Email is paused after a restore. Resume it first.');
  forgetAccessToken(account);
  const token = newMailToken();
  const checks = await trySending(call, account, token);
  const isSent = checks.every(({ outcome }) => outcome === 'passed');
  if (account.imap) checks.push(...(await tryFetching(call.platform, account, isSent ? token : undefined)));
  return { ok: checks.every(({ outcome }) => outcome === 'passed'), checks };
}
