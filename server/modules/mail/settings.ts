import type { MailSettingsInput } from '@schooldesk/contract/mail/inputs';
import type { MailSettings } from '@schooldesk/contract/mail/schemas';
import { compact, omit } from 'es-toolkit';
import { requireRecentSignIn } from '../../platform/actor';
import { type Change, emit } from '../../platform/change';
import type { UserCall } from '../../platform/http/routes';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { hurryTasks, resumeTasks } from '../../platform/tasks/control';
import { audit } from '../audit';
import { readAccount, sealSecrets, type Secrets, secretsOf, storeAccount } from './account';
import { forgetFailure } from './health';
import { sendingLane } from './outgoing/queue';

declare module '../../platform/change' {
  interface Events {
    'mail.settingsSaved': { before: MailSettings; after: MailSettings };
  }
}

function secretFor(field: string, typed: string | undefined, saved: string | undefined, mayKeep: boolean): string {
  const secret = typed || (mayKeep && saved);
  if (secret) return secret;
  throw Problem.invalid(field, saved ? 'Enter this again, since it would go somewhere new.' : 'Fill this in.');
}

/** A saved secret goes only where it went before, so that nobody can read it by naming a server of their own. */
function secretsAfter(input: MailSettingsInput, before: MailSettings, saved: Secrets): Secrets {
  const servers = (['smtp', 'imap'] as const).filter((name) => input[name]);
  const isSameHost = (name: 'smtp' | 'imap') => input[name]?.host === before[name]?.host;
  const { oauth } = input;
  if (oauth) {
    const isSameClient = oauth.tokenUrl === before.oauth?.tokenUrl && oauth.clientId === before.oauth.clientId;
    const mayKeep = isSameClient && servers.every(isSameHost);
    const refreshes = oauth.refreshToken || (isSameClient && saved.refreshToken);
    return {
      clientSecret: secretFor('oauth.clientSecret', oauth.clientSecret, saved.clientSecret, mayKeep),
      refreshToken: refreshes
        ? secretFor('oauth.refreshToken', oauth.refreshToken, saved.refreshToken, mayKeep)
        : undefined,
    };
  }
  if (input.imap && !input.imap.user) throw Problem.invalid('imap.user', 'Fill this in.');
  const secrets: Secrets = {};
  for (const name of servers.filter((one) => input[one]?.user)) {
    const key = `${name}Password` as const;
    const mayKeep = isSameHost(name) && input[name]?.user === before[name]?.user;
    secrets[key] = secretFor(`${name}.password`, input[name]?.password, saved[key], mayKeep);
  }
  return secrets;
}

/** A secret that was typed for one host must not go to another that someone has named meanwhile. */
export async function settingsUnderEdit({ db, actor, body }: UserCall<'PUT /mail-settings'>): Promise<MailSettings> {
  const stored = await readAccount(db, actor.workspaceId);
  const placesOf = ({ smtp, imap, oauth }: Partial<MailSettings>) => [smtp?.host, imap?.host, oauth?.tokenUrl].join();
  const { smtp, imap, oauth } = body;
  const hasSecret = smtp.password || imap?.password || oauth?.clientSecret || oauth?.refreshToken;
  if (hasSecret && ![placesOf({ ...stored, ...body.seen }), placesOf(body)].includes(placesOf(stored))) {
    throw Problem.conflict('conflict', 'Someone else has changed a host. Open this page again.');
  }
  return stored;
}

const withoutSecrets = ({ smtp, imap, oauth, ...rest }: MailSettingsInput): MailSettings => ({
  ...rest,
  smtp: omit(smtp, ['password']),
  imap: imap && omit(imap, ['password']),
  oauth: oauth && omit(oauth, ['clientSecret', 'refreshToken']),
});

function summaryOf({ enabled, address, smtp, imap, oauth }: MailSettings): string {
  const parts = [address, `sent by ${smtp?.host}`, imap && `fetched from ${imap.host}`, oauth && 'OAuth'];
  return enabled ? `Set up email (${compact(parts).join(', ')})` : 'Turned email off';
}

export async function saveSettings(change: Change, { secret, publicUrl }: Platform, input: MailSettingsInput) {
  requireRecentSignIn(change);
  if (input.enabled && !publicUrl) {
    throw Problem.conflict('no_public_url', 'Mail needs an address for its links. Start the server with --public-url.');
  }
  const { db, workspaceId } = change;
  const before = await readAccount(db, workspaceId);
  const secrets = secretsAfter(input, before, secretsOf(secret, before));
  const after = withoutSecrets(input);
  await storeAccount(change, after, sealSecrets(secret, workspaceId, secrets));
  for (const direction of ['sending', 'fetching'] as const) await forgetFailure(change, direction);
  if (!before.paused) await resumeTasks(db, sendingLane(workspaceId));
  await hurryTasks(db, sendingLane(workspaceId));
  await emit(change, 'mail.settingsSaved', { before, after });
  await audit(change, { action: 'policy.mail', summary: summaryOf(after) });
}
