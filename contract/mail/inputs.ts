import { z } from 'zod';
import { requiredText, text } from '../fields';
import { isLoopback, parseUrl } from '../sso/rules';
import { MAIL_DEFAULTS, MAIL_TOPIC_NAMES, SECURITIES } from './rules';

const addressInput = text(254).toLowerCase().pipe(z.email('Enter an email address.'));
/** Blank keeps the saved one, for as long as it goes to the same hosts. */
const secretInput = z.string().max(4000).optional();
const wholeNumber = (least: number, most: number) => {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return z.int(message).min(least, message).max(most, message);
};

const serverInput = z
  .object({
    host: text(253)
      .toLowerCase()
      .regex(/^([\w.-]+|[\da-f]*:[\da-f]*:[\da-f:]*)$/, 'Enter a host name, with no port.'),
    port: wholeNumber(1, 65_535),
    security: z.enum(SECURITIES, 'Choose one.'),
    user: text(254).default(''),
    password: secretInput,
  })
  .refine(({ host, security }) => security !== 'none' || ['localhost', '127.0.0.1', '::1'].includes(host), {
    path: ['security'],
    error: 'Choose TLS or STARTTLS. Only a server on this machine may go without.',
  });

function isSafeForSecrets(address: string): boolean {
  const url = parseUrl(address);
  if (!url || url.username || url.password) return false;
  return url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url));
}

const oauthInput = z.object({
  tokenUrl: text(500).refine(isSafeForSecrets, 'Enter an address that starts with https://.'),
  clientId: requiredText(300, 'Enter the client ID.'),
  clientSecret: secretInput,
  scope: text(500).default(''),
  /** Without one, the desk signs in with the client's own credentials. */
  refreshToken: secretInput,
});

export const mailSettingsInput = z.object({
  enabled: z.boolean().default(true),
  address: addressInput,
  /** A group that stands in front of the mailbox, and passes mail on to it. */
  groupAddress: addressInput.nullable().default(null),
  smtp: serverInput,
  imap: serverInput.nullable().default(null),
  /** Takes the place of both servers' passwords. */
  oauth: oauthInput.nullable().default(null),
  sendDelaySeconds: wholeNumber(0, 600).default(MAIL_DEFAULTS.sendDelaySeconds),
  mailsPerMinute: wholeNumber(6, 6000).default(MAIL_DEFAULTS.mailsPerMinute),
});
export type MailSettingsInput = z.output<typeof mailSettingsInput>;

/** A topic that is left out stays as it is. */
export const mailChoicesInput = z.partialRecord(z.enum(MAIL_TOPIC_NAMES), z.boolean());
