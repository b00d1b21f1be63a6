import type { Access } from '../permissions';

export const HANDLES_HELD_MAIL: Access = { module: 'tickets', permission: 'tickets.workAll' };

export const MAX_MAIL_MEGABYTES = 50;

export const HOLD_REASONS = [
  'unknown_sender',
  'dmarc_failed',
  'bulk',
  'several_tickets',
  'about_request',
  'ticket_closed',
  'not_their_ticket',
  'looping',
  'too_large',
  'too_long',
  'unreadable',
  'refused',
] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];
