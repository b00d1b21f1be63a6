import type { Access } from '../permissions';

export const READS_NOTIFICATIONS: Access = { module: 'notifications', permission: 'notifications.read' };

export const NOTIFICATION_KINDS = ['ticket', 'request', 'alert'] as const;

/** The unread count stops here. */
export const MOST_COUNTED = 100;

/** So many items, each within so many minutes of the next, fold into one row. */
export const BURST = { least: 3, most: 500, gapMinutes: 10 };
