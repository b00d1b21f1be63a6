import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import type { Priority, TicketStatus } from '@schooldesk/contract/tickets/rules';
import type { IconName } from '@/common/components';
import type { Tone } from '@/common/theme';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';

type Look = { tone: Tone; icon: IconName };

export const STATUS_LOOKS: Record<TicketStatus, Look> = {
  new: { tone: 'indigo', icon: 'sparkles-outline' },
  open: { tone: 'blue', icon: 'ellipse-outline' },
  pending: { tone: 'amber', icon: 'pause-circle-outline' },
  resolved: { tone: 'green', icon: 'checkmark-circle-outline' },
  closed: { tone: 'grey', icon: 'lock-closed-outline' },
};

export const PRIORITY_LOOKS: Record<Priority, Look> = {
  urgent: { tone: 'red', icon: 'alert-circle' },
  high: { tone: 'amber', icon: 'arrow-up' },
  normal: { tone: 'indigo', icon: 'remove' },
  low: { tone: 'grey', icon: 'arrow-down' },
};

export const statusLabel = (status: TicketStatus) => ticketDetailStrings.t(`status.${status}`);
export const priorityLabel = (priority: Priority) => ticketDetailStrings.t(`priority.${priority}`);

/** "#1286". A ticket has no number until the server has it. */
export const ticketName = ({ number }: { number: number }) =>
  number ? `#${number}` : ticketDetailStrings.t('unnumbered');

export const ticketPath = (id: string) => `/tickets/${id}`;

const TYPE_PREFIXES = Object.values(REQUEST_DEFINITIONS).map(({ label }) => `${label}: `);

/** The name takes the place of the request's type, so that thirty hires can be told apart where a line is cut short. */
export function listedSubject({ aboutName, subject }: { aboutName?: string | null; subject: string }): string {
  if (!aboutName) return subject;
  const prefix = TYPE_PREFIXES.find((start) => subject.startsWith(start)) ?? '';
  return `${aboutName} · ${subject.slice(prefix.length)}`;
}
