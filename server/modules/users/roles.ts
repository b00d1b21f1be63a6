import { DEFAULT_ROLE_PERMISSIONS, type Permission, PERMISSIONS, ROLES } from '@schooldesk/contract/permissions';
import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Role } from '@schooldesk/contract/users/schemas';
import { difference, sortBy } from 'es-toolkit/array';
import { requireRecentSignIn } from '../../platform/actor';
import { type Change, emit } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { found } from '../../platform/problem';
import { audit } from '../audit';
import { parsePermissions } from './actors';
import { isAdministrable, requireAdministrable } from './administrable';

export async function createDefaultRoles({ db, workspaceId }: Change): Promise<void> {
  await db
    .insertInto('roles')
    .values(ROLES.map((name) => ({ workspaceId, name, permissions: JSON.stringify(DEFAULT_ROLE_PERMISSIONS[name]) })))
    .execute();
}

export async function listRoles(db: Db, workspaceId: string): Promise<Role[]> {
  const rows = await db.selectFrom('roles').selectAll().where('workspaceId', '=', workspaceId).execute();
  const counts = await db
    .selectFrom('userRoles')
    .innerJoin('users', 'users.id', 'userRoles.userId')
    .select((eb) => ['role', eb.fn.countAll<number>().as('count')])
    .where((eb) => eb.and({ workspaceId, active: 1 }))
    .groupBy('role')
    .execute();
  return sortBy(rows, [({ name }) => ROLES.indexOf(name)]).map(({ name, permissions }) => ({
    name,
    permissions: parsePermissions(permissions),
    userCount: counts.find(({ role }) => role === name)?.count ?? 0,
  }));
}

export async function readRole(db: Db, workspaceId: string, name: string): Promise<Role> {
  const role = (await listRoles(db, workspaceId)).find((candidate) => candidate.name === name);
  return found(role, 'Role');
}

export async function setRolePermissions(change: Change, name: string, wanted: readonly Permission[]): Promise<void> {
  const { db, workspaceId } = change;
  const role = await readRole(db, workspaceId, name);
  const permissions = PERMISSIONS.filter((permission) => wanted.includes(permission));
  const moves = Object.entries({
    added: difference(permissions, role.permissions),
    removed: difference(role.permissions, permissions),
  })
    .filter(([, moved]) => moved.length > 0)
    .map(([verb, moved]) => `${verb} ${moved.join(', ')}`);
  if (moves.length === 0) return;
  if (difference(permissions, role.permissions).includes(ADMINS.permission)) requireRecentSignIn(change);
  const wasAdministrable = await isAdministrable(change);
  await db
    .updateTable('roles')
    .set({ permissions: JSON.stringify(permissions) })
    .where((eb) => eb.and({ workspaceId, name: role.name }))
    .execute();
  if (wasAdministrable) await requireAdministrable(change);
  await audit(change, { action: 'role.changed', summary: `Changed the ${role.name} role: ${moves.join('; ')}` });
  await emit(change, 'access.changed', {});
  change.touch('access', 'queueMembers');
}
