import { RECENT_SIGN_IN_HOURS, SIGN_IN_AGAIN } from '@schooldesk/contract/auth/rules';
import { type Access, allows, type Permission, type Viewer } from '@schooldesk/contract/permissions';
import type { User } from '@schooldesk/contract/users/schemas';
import { Problem } from './problem';

/** The signed-in user as the database describes them at this request. */
export interface Actor extends User, Viewer {
  permissions: Permission[];
  timeZone: string;
  /** For an approver on a team: the school that the directory gives them. */
  approvesAt?: string;
  /** Grants nothing, but spares most users' lists a query. */
  followsTickets?: boolean;
  /** Null when a command or the demo acts for the user. */
  sessionId: string | null;
  /** When the user last proved who they are in this session. */
  provedAt?: string;
}

export const can = (actor: Actor, permission: Permission) => actor.permissions.includes(permission);

/** A team's place in an approval: that of all its members, or of those at one school. */
export const seatOf = (teamId: string, schoolId?: string | null) => (schoolId ? `${teamId}@${schoolId}` : teamId);

/** Through which an approver sees requests. Their own id stands for what they have decided. */
export function seatsOf(actor: Actor): string[] {
  const { id, teamIds, approvesAt } = actor;
  if (!can(actor, 'requests.decide')) return [];
  return [id, ...teamIds, ...(approvesAt ? teamIds.map((teamId) => seatOf(teamId, approvesAt)) : [])];
}

export function requireAccess(actor: Actor, access: Access): void {
  if (!allows(actor, { module: access.module })) {
    throw new Problem(403, 'module_disabled', 'This part of the desk is turned off for your workspace.');
  }
  if (!allows(actor, access)) throw Problem.forbidden();
}

/** For a change that could hand an account to someone else. No receipt keeps a 401, so the same call can follow. */
export function requireRecentSignIn({ actor }: { actor: Actor | null }): void {
  // A proof dated far ahead came from a wrong clock.
  if (!actor?.provedAt || Math.abs(Date.now() - Date.parse(actor.provedAt)) <= RECENT_SIGN_IN_HOURS * 3_600_000) return;
  throw new Problem(401, SIGN_IN_AGAIN, 'Sign in again to make this change.');
}
