import { ACTIVITY_REPORT_MS, SHARED_IDLE_MS } from '@schooldesk/contract/auth/rules';
import { latestPossible } from '../../platform/clock';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const LIFETIME_MS = {
  accessToken: 15 * MINUTE,
  session: 30 * DAY,
  sharedSession: 12 * HOUR,
  /** A device reports activity with a delay, so the server waits that much longer than the device does. */
  sharedIdle: SHARED_IDLE_MS + ACTIVITY_REPORT_MS,
  challenge: 15 * MINUTE,
  enrolment: HOUR,
  invitation: 7 * DAY,
  reset: DAY,
};

export const latestExpiryOf = (what: keyof typeof LIFETIME_MS) => latestPossible(LIFETIME_MS[what]);

export function expiryOf(what: keyof typeof LIFETIME_MS, from: string): string {
  return new Date(Date.parse(from) + LIFETIME_MS[what]).toISOString();
}
