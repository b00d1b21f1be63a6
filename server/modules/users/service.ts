import { DEFAULT_ROLE_PERMISSIONS, type RoleName, ROLES } from '@schooldesk/contract/permissions';
import type { Change } from '../../platform/change';
import { newId } from '../../platform/ids';
import { createPerson } from '../lookup/people';

interface NewUser {
  name: string;
  email: string;
  roles: readonly RoleName[];
  passwordHash?: string;
}

export async function createUser(change: Change, { name, email, roles, passwordHash }: NewUser): Promise<string> {
  const { db, workspaceId, now } = change;
  const id = newId();
  const listed = await db
    .selectFrom('people')
    .select('id')
    .where((eb) => eb.and({ workspaceId, email, kind: 'staff' }))
    .executeTakeFirst();
  const personId = listed?.id ?? (await createPerson(change, { name, email, kind: 'staff' }));
  await db
    .insertInto('users')
    .values({ id, workspaceId, personId, name, email, passwordHash, active: 1, createdAt: now })
    .execute();
  await db
    .insertInto('userRoles')
    .values(roles.map((role) => ({ userId: id, role })))
    .execute();
  change.touch('access');
  return id;
}

export async function createDefaultRoles({ db, workspaceId }: Change): Promise<void> {
  await db
    .insertInto('roles')
    .values(ROLES.map((name) => ({ workspaceId, name, permissions: JSON.stringify(DEFAULT_ROLE_PERMISSIONS[name]) })))
    .execute();
}
