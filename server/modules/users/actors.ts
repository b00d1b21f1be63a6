import type { Permission, RoleName } from '@schooldesk/contract/permissions';
import { uniq } from 'es-toolkit';
import { type InferResult, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Actor } from '../../platform/actor';
import { keyed } from '../../platform/database/precompiled';
import { type Db, flag } from '../../platform/database/tables';
import { unindexed } from '../../platform/database/unindexed';
import { schoolOfUser } from '../schools';
import { parseModules } from '../workspaces';

export const parsePermissions = (json: string) => JSON.parse(json) as Permission[];

const ITS_ROLES = sql`"userRoles" join roles on roles.name = role and roles."workspaceId" = users."workspaceId"`;

/** A column of the user's rows in another table, joined by commas. */
const gathered = (column: string, from: RawBuilder<unknown>) =>
  sql<string | null>`(select string_agg(${sql.ref(column)}, ',') from ${from} where "userId" = users.id)`;
const split = (list: string | null) => list?.split(',') ?? [];

/** Active users with their rights, each in one row for `toActor`. */
export const selectActors = (db: Db) =>
  db
    .selectFrom('users')
    .innerJoin('workspaces', 'workspaces.id', 'users.workspaceId')
    .select(['users.id', 'workspaceId', 'personId', 'name', 'email', 'timeZone', 'enabledModules'])
    .select([
      gathered('role', ITS_ROLES).as('roles'),
      gathered('permissions', ITS_ROLES).as('permissions'),
      gathered('teamId', sql.table('teamMembers')).as('teamIds'),
      gathered('queueId', sql.table('queueMembers')).as('queueIds'),
      sql<SqlBool>`exists (select 1 from "ticketFollowers" where "userId" = users.id)`.as('followsTickets'),
    ])
    .where('active', '=', sql.lit(flag(true)));

type ActorRow = InferResult<ReturnType<typeof selectActors>>[number];

export async function toActor(db: Db, row: ActorRow, sessionId: string | null): Promise<Actor> {
  const { id, workspaceId, personId, name, email, timeZone } = row;
  const permissions = uniq(parsePermissions(`[${row.permissions ?? ''}]`).flat());
  const teamIds = split(row.teamIds);
  const actor: Actor = {
    id,
    workspaceId,
    personId,
    name,
    email,
    timeZone,
    sessionId,
    enabledModules: parseModules(row.enabledModules),
    roles: split(row.roles) as RoleName[],
    permissions,
    teamIds,
    queueIds: split(row.queueIds),
    followsTickets: Boolean(row.followsTickets),
  };
  const school = permissions.includes('requests.decide') && teamIds.length > 0 && (await schoolOfUser(db, id));
  if (school && school.assigned && school.schoolId) actor.approvesAt = school.schoolId;
  return actor;
}

const selectActor = keyed((db, { userId }: { userId: string }) => selectActors(db).where('users.id', '=', userId));

/** Reads an active user's rights from the database, so that a change to them holds from the next request. */
export async function loadActor(db: Db, userId: string, sessionId: string | null = null): Promise<Actor | undefined> {
  const [row] = await selectActor(db, { userId });
  return row && toActor(db, row, sessionId);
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
