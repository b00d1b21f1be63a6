import { MAIL_DEFAULTS } from '@schooldesk/contract/mail/rules';
import type { MailSettings } from '@schooldesk/contract/mail/schemas';
import type { Change } from '../../platform/change';
import { keyed } from '../../platform/database/precompiled';
import { type Db, flag } from '../../platform/database/tables';
import { seal, unseal } from '../auth';

export type Secrets = Partial<Record<'smtpPassword' | 'imapPassword' | 'clientSecret' | 'refreshToken', string>>;

export interface MailAccount extends MailSettings {
  workspaceId: string;
  /** Nothing may be sent or fetched. */
  paused: boolean;
  sealedSecrets: string;
}

const BLANK: MailSettings = {
  ...MAIL_DEFAULTS,
  enabled: false,
  address: '',
  groupAddress: null,
  smtp: null,
  imap: null,
  oauth: null,
};

const selectAccount = keyed((db, { workspaceId }: { workspaceId: string }) =>
  db.selectFrom('mailAccounts').selectAll().where('workspaceId', '=', workspaceId),
);

export async function readAccount(db: Db, workspaceId: string): Promise<MailAccount> {
  const [row] = await selectAccount(db, { workspaceId });
  const settings = JSON.parse(row?.settings ?? '{}') as Partial<MailSettings>;
  const [enabled, paused] = [Boolean(row?.enabled), Boolean(row?.paused)];
  return { ...BLANK, ...settings, workspaceId, enabled, paused, sealedSecrets: row?.sealedSecrets ?? '' };
}

/** Empty when the key that sealed them is lost. */
export const secretsOf = (key: Buffer, { workspaceId, sealedSecrets }: MailAccount) =>
  JSON.parse(unseal(key, `mail:${workspaceId}`, sealedSecrets) ?? '{}') as Secrets;

export const sealSecrets = (key: Buffer, workspaceId: string, secrets: Secrets) =>
  seal(key, `mail:${workspaceId}`, JSON.stringify(secrets));

export async function storeAccount(change: Change, { enabled, ...settings }: MailSettings, sealedSecrets = '') {
  const stored = { enabled: flag(enabled), settings: JSON.stringify(settings), sealedSecrets };
  await change.db
    .insertInto('mailAccounts')
    .values({ ...stored, workspaceId: change.workspaceId, paused: 0 })
    .onConflict((conflict) => conflict.column('workspaceId').doUpdateSet(stored))
    .execute();
  change.touch('settings', 'mailChoices', 'mail');
}
