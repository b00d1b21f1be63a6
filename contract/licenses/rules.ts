import dayjs from 'dayjs';
import type { Access } from '../permissions';

export const READS_LICENSES: Access = { module: 'licenses', permission: ['licenses.read', 'licenses.edit'] };
export const EDITS_LICENSES: Access = { module: 'licenses', permission: 'licenses.edit' };

const EXPIRING_SOON_DAYS = 30;

export type LicenseBadge = 'expired' | 'expiringSoon' | 'overAllocation';

/** A license holds through its expiry date. `today` is a calendar date. */
export function licenseBadges(license: { expiresOn: string; seatsUsed: number; seatsTotal: number }, today: string) {
  const badges: LicenseBadge[] = [];
  const soon = dayjs(today).add(EXPIRING_SOON_DAYS, 'day').format('YYYY-MM-DD');
  if (license.expiresOn <= soon) badges.push(license.expiresOn < today ? 'expired' : 'expiringSoon');
  if (license.seatsUsed > license.seatsTotal) badges.push('overAllocation');
  return badges;
}
