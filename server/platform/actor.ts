import { type Access, allows, type Permission, type Viewer } from '@schooldesk/contract/permissions';
import type { User } from '@schooldesk/contract/users/schemas';
import { Problem } from './problem';

/** The signed-in user as the database describes them at this request. */
export interface Actor extends User, Viewer {
  permissions: Permission[];
  timeZone: string;
  /** Null when a command or the demo acts for the user. */
  sessionId: string | null;
}

export const can = (actor: Actor, permission: Permission) => actor.permissions.includes(permission);

export function requireAccess(actor: Actor, access: Access): void {
  if (!allows(actor, { module: access.module })) {
    throw new Problem(403, 'module_disabled', 'This part of the desk is turned off for your workspace.');
  }
  if (!allows(actor, access)) throw Problem.forbidden();
}
