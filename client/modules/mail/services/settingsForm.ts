import { mailSettingsInput } from '@schooldesk/contract/mail/inputs';
import { MAIL_DEFAULTS } from '@schooldesk/contract/mail/rules';
import type { MailServer, MailSettings } from '@schooldesk/contract/mail/schemas';
import { z } from 'zod';

const smtpAt = (host: string): MailServer => ({ host, port: 587, security: 'starttls', user: '' });
const imapAt = (host: string): MailServer => ({ host, port: 993, security: 'tls', user: '' });

/** A part that is switched off keeps its fields, so that nothing typed is lost by a stray tap. */
export const fieldsOf = ({ smtp, imap, oauth, demoMailPath: _path, ...rest }: MailSettings) => ({
  ...rest,
  enabled: rest.enabled || !smtp,
  fetches: Boolean(imap) || !smtp,
  usesOauth: Boolean(oauth),
  smtp: { ...(smtp ?? smtpAt('')), password: '' },
  imap: { ...(imap ?? imapAt('')), password: '' },
  oauth: { tokenUrl: '', clientId: '', scope: '', ...oauth, clientSecret: '', refreshToken: '' },
});
export type MailFields = ReturnType<typeof fieldsOf>;

export const settingsFormSchema = z
  .custom<MailFields>()
  .transform((fields): z.input<typeof mailSettingsInput> => ({
    ...fields,
    imap: fields.fetches ? fields.imap : null,
    oauth: fields.usesOauth ? fields.oauth : null,
  }))
  .pipe(mailSettingsInput);

const PRESETS = {
  google: {
    hosts: ['smtp.gmail.com', 'imap.gmail.com'],
    oauth: { tokenUrl: 'https://oauth2.googleapis.com/token', scope: 'https://mail.google.com/' },
    usesOauth: false,
    mailsPerMinute: MAIL_DEFAULTS.mailsPerMinute,
  },
  microsoft: {
    hosts: ['smtp.office365.com', 'outlook.office365.com'],
    oauth: {
      tokenUrl: 'https://login.microsoftonline.com/TENANT-ID/oauth2/v2.0/token',
      scope: 'https://outlook.office365.com/.default',
    },
    usesOauth: true,
    mailsPerMinute: 30,
  },
} as const;
export type PresetName = keyof typeof PRESETS;
export const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

export function withPreset(fields: MailFields, name: PresetName): MailFields {
  const { hosts, oauth, ...rest } = PRESETS[name];
  const user = fields.address;
  return {
    ...fields,
    ...rest,
    smtp: { ...smtpAt(hosts[0]), user, password: '' },
    imap: { ...imapAt(hosts[1]), user, password: '' },
    oauth: { ...fields.oauth, ...oauth },
  };
}
