import { ROLES, type RoleName } from '@schooldesk/contract/permissions';
import { USER_STATUSES, type UserStatus } from '@schooldesk/contract/users/schemas';
import type { Tone } from '@/common/theme';
import { userStrings } from '@/i18n/en/users';

export const STATUS_TONES: Record<UserStatus, Tone> = { active: 'green', invited: 'amber', deactivated: 'grey' };

export const statusOptions = USER_STATUSES.map((value) => ({ value, label: userStrings.t(`status.${value}`) }));

export const roleOptions = ROLES.map((value) => ({
  value,
  label: userStrings.t(`roleName.${value}`),
  description: userStrings.t(`roleHint.${value}`),
}));

export const roleNames = (roles: RoleName[]) => roles.map((role) => userStrings.t(`roleName.${role}`)).join(', ');
