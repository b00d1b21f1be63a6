import type { TicketView } from '../tickets/views';

export const WIDGET_KEYS = [
  'my-open',
  'unassigned',
  'overdue',
  'pending-approvals',
  'service-health',
  'latest-alerts',
] as const;
export type WidgetKey = (typeof WIDGET_KEYS)[number];

/** The list that each ticket widget counts and opens. */
export const TICKET_WIDGET_VIEWS = {
  'my-open': 'mine',
  unassigned: 'unassigned',
  overdue: 'overdue',
} as const satisfies Partial<Record<WidgetKey, TicketView>>;

export const SETUP_STEPS = ['schools', 'people', 'mail', 'queues', 'routing', 'backup'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];
