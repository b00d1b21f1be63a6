import { ACKNOWLEDGES_ALERTS } from '../operations/rules';
import type { Access } from '../permissions';
import { DECIDES_REQUESTS, USES_REQUESTS } from '../requests/rules';
import { USES_TICKETS, WORKS_TICKETS } from '../tickets/rules';

export const SECURITIES = ['tls', 'starttls', 'none'] as const;
export const MAIL_DEFAULTS = { sendDelaySeconds: 30, mailsPerMinute: 300 };

export const MAIL_STATES = ['waiting', 'sent', 'failed', 'bounced'] as const;
export type MailState = (typeof MAIL_STATES)[number];

/** The steps of a test, in order. */
export const MAIL_CHECKS = [
  'token',
  'smtpConnect',
  'smtpSignIn',
  'send',
  'imapConnect',
  'imapSignIn',
  'fetch',
] as const;

/** What a user may choose to be mailed about, who is offered each choice, and how it starts. */
export const MAIL_TOPICS = {
  ownTickets: { access: USES_TICKETS, byDefault: true },
  ownRequests: { access: USES_REQUESTS, byDefault: true },
  assigned: { access: WORKS_TICKETS, byDefault: true },
  urgent: { access: WORKS_TICKETS, byDefault: true },
  notes: { access: WORKS_TICKETS, byDefault: false },
  queues: { access: WORKS_TICKETS, byDefault: false },
  approvals: { access: DECIDES_REQUESTS, byDefault: true },
  alerts: { access: ACKNOWLEDGES_ALERTS, byDefault: true },
} satisfies Record<string, { access: Access; byDefault: boolean }>;
export type MailTopic = keyof typeof MAIL_TOPICS;
export const MAIL_TOPIC_NAMES = Object.keys(MAIL_TOPICS) as MailTopic[];
