import type { Permission, RoleName } from '@schooldesk/contract/permissions';
import { sql } from 'kysely';
import type { Actor } from '../../platform/actor';
import { precompiled } from '../../platform/database/precompiled';
import type { Db } from '../../platform/database/tables';
import { unindexed } from '../../platform/database/unindexed';
import { schoolOfUser } from '../schools';
import { parseModules } from '../workspaces';

export const parsePermissions = (json: string) => JSON.parse(json) as Permission[];

const selectActiveUser = precompiled((db, { userId }: { userId: string }) =>
  db
    .selectFrom('users')
    .innerJoin('workspaces', 'workspaces.id', 'users.workspaceId')
    .select(['users.id', 'workspaceId', 'personId', 'name', 'email', 'timeZone', 'enabledModules'])
    .where('users.id', '=', userId)
    .where('active', '=', 1),
);

const selectMemberships = precompiled(
  (_db, { userId, workspaceId }: { userId: string; workspaceId: string }) =>
    sql<{ kind: 'role' | 'team' | 'queue' | 'follows'; id: string; permissions: string }>`
    select 'role' as kind, name as id, permissions from "userRoles" join roles on name = role
      where "userId" = ${userId} and "workspaceId" = ${workspaceId}
    union all select 'team', "teamId", '[]' from "teamMembers" where "userId" = ${userId}
    union all select 'queue', "queueId", '[]' from "queueMembers" where "userId" = ${userId}
    union all select 'follows', '', '[]' where exists (select 1 from "ticketFollowers" where "userId" = ${userId})`,
);

/** Reads an active user's rights from the database, so that a change to them holds from the next request. */
export async function loadActor(db: Db, userId: string, sessionId: string | null = null): Promise<Actor | undefined> {
  const [user] = await selectActiveUser(db, { userId });
  if (!user) return undefined;

  const rows = await selectMemberships(db, { userId, workspaceId: user.workspaceId });
  const idsOf = (kind: string) => rows.filter((row) => row.kind === kind).map((row) => row.id);
  const permissions = [...new Set(rows.flatMap((row) => parsePermissions(row.permissions)))];
  const teamIds = idsOf('team');
  const school = permissions.includes('requests.decide') && teamIds.length > 0 && (await schoolOfUser(db, userId));
  return {
    ...user,
    ...(school && school.assigned && school.schoolId && { approvesAt: school.schoolId }),
    sessionId,
    enabledModules: parseModules(user.enabledModules),
    roles: idsOf('role') as RoleName[],
    permissions,
    teamIds,
    queueIds: idsOf('queue'),
    followsTickets: idsOf('follows').length > 0,
  };
}

/** As `loadActor`, but also for a stand-in whom mail can reach. It may ask for help, and do nothing else. */
export async function loadCorrespondent(db: Db, userId: string): Promise<Actor | undefined> {
  const actor = await loadActor(db, userId);
  if (actor) return actor;
  const standIn = await db
    .selectFrom('users')
    .innerJoin('people', 'people.id', 'users.personId')
    .innerJoin('workspaces', 'workspaces.id', 'users.workspaceId')
    .select(['users.id', 'users.workspaceId', 'personId', 'users.name', 'people.email', 'timeZone', 'enabledModules'])
    .where('users.id', '=', userId)
    .where('standIn', '=', 1)
    .where((eb) => eb('kind', '=', 'outside').or(eb('kind', '=', 'staff').and('people.active', '=', 1)))
    .executeTakeFirst();
  if (!standIn?.email) return undefined;
  return {
    ...standIn,
    email: standIn.email,
    sessionId: null,
    enabledModules: parseModules(standIn.enabledModules),
    roles: [],
    permissions: ['tickets.ask'],
    teamIds: [],
    queueIds: [],
  };
}

/** Tells a correspondent who can sign in from a stand-in, which has no role. */
export const hasAccount = ({ roles }: Actor) => roles.length > 0;

/** A query for the active users whose roles give them a permission. */
export function usersWith(db: Db, workspaceId: string, permission: Permission) {
  const granting = db
    .selectFrom('roles')
    .select('name')
    .where('workspaceId', '=', workspaceId)
    .where('permissions', 'like', `%"${permission}"%`);
  return db
    .selectFrom('users')
    .where('users.id', 'in', db.selectFrom('userRoles').select('userId').where('role', 'in', granting))
    .where((eb) => unindexed(eb('users.workspaceId', '=', workspaceId)))
    .where('users.active', '=', 1);
}
