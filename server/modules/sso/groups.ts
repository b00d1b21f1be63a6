import type { RoleName } from '@schooldesk/contract/permissions';
import { difference, union, xor } from 'es-toolkit/array';
import type { Change } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { audit } from '../audit';
import { editUser, readUser, setMemberships } from '../users';
import { type Claims, valuesOf } from './claims';
import type { Settings } from './connection';

/** The provider gives and takes the roles that the mapping names. The others stay as an admin set them. */
export async function applyGroups(
  change: Change,
  { groupsClaim, groupRoles }: Settings,
  claims: Claims,
  userId: string,
) {
  // Past 200 groups Entra sends a pointer in place of the list, which says nothing about membership.
  if (groupRoles.length === 0 || valuesOf(claims, `_claim_names.${groupsClaim}`).length > 0) return;
  const groups = valuesOf(claims, groupsClaim);
  const { name, roles: held } = await readUser(change.db, change.workspaceId, userId);
  const mapped = groupRoles.map(({ role }) => role);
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
    const summary = `Kept the roles of ${name} despite their groups, because nobody else can administer`;
    await audit(change, { action: 'user.rolesKept', recordId: userId, summary });
  }
}
