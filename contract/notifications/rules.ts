import type { Access } from '../permissions';

export const READS_NOTIFICATIONS: Access = { module: 'notifications', permission: 'notifications.read' };

export const NOTIFICATION_KINDS = ['ticket', 'request', 'alert'] as const;
