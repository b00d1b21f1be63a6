import type { RoleName } from '@schooldesk/contract/permissions';
import { difference, intersection, union, xor } from 'es-toolkit/array';
import type { Change } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { audit } from '../audit';
import { editUser, readUser, setMemberships } from '../users';
import { absence, type Claims, hasClaim, valuesOf } from './claims';
import type { Settings } from './connection';
import { keepFailure, SsoFailure } from './failure';

/** The provider gives and takes the roles that the mapping names. The others stay as an admin set them. */
export async function applyGroups(
  change: Change,
  { groupsClaim, groupRoles }: Settings,
  claims: Claims,
  userId: string,
) {
  if (groupRoles.length === 0) return;
  const { name, roles: held } = await readUser(change.db, change.workspaceId, userId);
  const mapped = groupRoles.map(({ role }) => role);
  const keep = (why: string) =>
    audit(change, { action: 'user.rolesKept', recordId: userId, summary: `Kept the roles of ${name}, because ${why}` });
  // A missing list says nothing of membership: a scope may be missing, and Entra sends none past 200 groups.
  if (!hasClaim(claims, groupsClaim)) {
    if (intersection(held, mapped).length === 0) return;
    const reason = `${name} came in with their roles unchanged. ${absence(claims, groupsClaim)}`;
    await keepFailure(change.db, change.workspaceId, new SsoFailure('failed', reason));
    return keep('the provider sent no groups');
  }
  const groups = valuesOf(claims, groupsClaim);
  const earned = groupRoles.filter(({ group }) => groups.includes(group)).map(({ role }) => role);
  const due = union(difference(held, mapped), earned);
  const roles: RoleName[] = due.length > 0 ? due : ['requester'];
  if (xor(roles, held).length === 0) return;
  try {
    await editUser(change, userId, { roles });
  } catch (error) {
    if (!(error instanceof Problem && error.code === 'no_admin_left')) throw error;
    await setMemberships(change, userId, { roles: held });
    await editUser(change, userId, { roles: union(held, earned) });
    await keep('nobody else can administer');
  }
}
