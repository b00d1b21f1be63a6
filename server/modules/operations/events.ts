import type { Alert } from '@schooldesk/contract/operations/schemas';

declare module '../../platform/change' {
  interface Events {
    /** A new alert, or a repeat that is more severe. */
    'alert.raised': Pick<Alert, 'severity' | 'title'> & { alertId: string };
  }
}
