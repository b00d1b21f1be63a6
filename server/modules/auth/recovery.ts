import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Change } from '../../platform/change';
import { removeAuthenticator } from './authenticators';
import { readSignInPolicy, setLocalSignIn } from './policy';
import { editUser, readRole, readUser, setRolePermissions } from '../users';

/** Undoes everything that could keep this user from administering after they use a reset link. */
export async function recoverAdmin(change: Change, user: { id: string; name: string }): Promise<void> {
  const { db, workspaceId } = change;
  if (!(await readSignInPolicy(db, workspaceId)).localSignIn) await setLocalSignIn(change, true);
  const { permissions } = await readRole(db, workspaceId, 'admin');
  await setRolePermissions(change, 'admin', [...permissions, ADMINS.permission]);
  const { roles } = await readUser(db, workspaceId, user.id);
  await editUser(change, user.id, { active: true, roles: [...roles, 'admin'] });
  await removeAuthenticator(change, user);
}
