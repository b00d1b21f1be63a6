import { z } from 'zod';
import { id, instant } from '../fields';
import { MAIL_CHECKS, MAIL_STATES, MAIL_TOPIC_NAMES, SECURITIES } from './rules';

const serverSchema = z.object({ host: z.string(), port: z.int(), security: z.enum(SECURITIES), user: z.string() });
export type MailServer = z.infer<typeof serverSchema>;

export const mailSettingsSchema = z.object({
  enabled: z.boolean(),
  address: z.string(),
  groupAddress: z.string().nullable(),
  smtp: serverSchema.nullable(),
  imap: serverSchema.nullable(),
  oauth: z.object({ tokenUrl: z.string(), clientId: z.string(), scope: z.string() }).nullable(),
  sendDelaySeconds: z.int(),
  mailsPerMinute: z.int(),
  /** Only on a demo server, until settings are saved. */
  demoMailPath: z.string().optional(),
});
export type MailSettings = z.infer<typeof mailSettingsSchema>;

const healthSchema = z.object({
  succeededAt: instant.nullable(),
  /** Null while it works. */
  failingSince: instant.nullable(),
  failure: z.string().nullable(),
});
export type MailHealth = z.infer<typeof healthSchema>;

export const mailStatusSchema = z.object({
  /** Where the links in mails lead. Without it, mail cannot be turned on. */
  publicUrl: z.string().nullable(),
  /** Since a restore, nothing is sent or fetched. */
  paused: z.boolean(),
  sending: healthSchema,
  fetching: healthSchema,
  waiting: z.int(),
  failed: z.int(),
  /** The newest of the mails that failed or wait for another try. */
  troubled: z.array(
    z.object({ id, to: z.string(), state: z.enum(MAIL_STATES), error: z.string(), createdAt: instant }),
  ),
});
export type MailStatus = z.infer<typeof mailStatusSchema>;

export const mailCheckSchema = z.object({
  name: z.enum(MAIL_CHECKS),
  outcome: z.enum(['passed', 'failed']),
  detail: z.string(),
});
export type MailCheck = z.infer<typeof mailCheckSchema>;

/** Empty while mail is off. */
export const mailChoicesSchema = z.object({
  items: z.array(z.object({ topic: z.enum(MAIL_TOPIC_NAMES), chosen: z.boolean() })),
});
