import type { Page } from '@schooldesk/contract/api';
import type { Received } from '@schooldesk/contract/endpoints';
import { ROLES } from '@schooldesk/contract/permissions';
import { foldedWords } from '@schooldesk/contract/text';
import type { ManagedUser, UserStatus } from '@schooldesk/contract/users/schemas';
import { pick } from 'es-toolkit/object';
import { type Selectable, sql } from 'kysely';
import { z } from 'zod';
import type { Db, Tables } from '../../platform/database/tables';
import { readCursor, toPage } from '../../platform/paging';
import { found } from '../../platform/problem';

export const searchTextOf = (user: { name: string; email: string }) =>
  foldedWords(`${user.name} ${user.email}`).join(' ');

type UserRow = Selectable<Tables['users']>;

export async function findUserRow(db: Db, workspaceId: string, id: string): Promise<UserRow> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.and({ id, workspaceId, standIn: 0 }))
    .executeTakeFirst();
  return found(user, 'User');
}

/** Selects the users who have finished setting up an authenticator app. */
export const withAuthenticator = (db: Db) =>
  db.selectFrom('authenticators').select('userId').where('secret', 'is not', null);

export const status = sql<UserStatus>`case when active = 0 then 'deactivated'
  when "passwordHash" is null and "lastSignInAt" is null then 'invited' else 'active' end`;

const usersOf = (db: Db, workspaceId: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .select(status.as('status'))
    .where((eb) => eb.and({ workspaceId, standIn: 0 }));

/** Makes the function that describes any of these users, in six queries however many they are. */
async function describerOf(db: Db, userIds: string[]) {
  const ids = userIds.length > 0 ? userIds : [''];
  const roles = await db.selectFrom('userRoles').selectAll().where('userId', 'in', ids).execute();
  const teams = await db.selectFrom('teamMembers').selectAll().where('userId', 'in', ids).orderBy('teamId').execute();
  const queues = await db
    .selectFrom('queueMembers')
    .selectAll()
    .where('userId', 'in', ids)
    .orderBy('queueId')
    .execute();
  const enrolled = await withAuthenticator(db).where('userId', 'in', ids).execute();
  const links = await db.selectFrom('ssoIdentities').select(['userId', 'subject']).where('userId', 'in', ids).execute();
  const schools = await db
    .selectFrom('users')
    .innerJoin('people', 'people.id', 'users.personId')
    .leftJoin('namedSchools as named', 'named.userId', 'users.id')
    .select(['users.id as userId', 'people.schoolId', 'named.schoolId as namedSchoolId'])
    .where('users.id', 'in', ids)
    .execute();
  return (user: UserRow & { status: UserStatus }): ManagedUser => {
    const own = ({ userId }: { userId: string }) => userId === user.id;
    return {
      ...pick(user, ['id', 'workspaceId', 'personId', 'name', 'email', 'status', 'lastSignInAt', 'createdAt']),
      roles: ROLES.filter((name) => roles.some((row) => own(row) && row.role === name)),
      teamIds: teams.filter(own).map(({ teamId }) => teamId),
      queueIds: queues.filter(own).map(({ queueId }) => queueId),
      schoolId: schools.find(own)?.schoolId,
      namedSchoolId: schools.find(own)?.namedSchoolId,
      hasPassword: user.passwordHash !== null,
      hasAuthenticator: enrolled.some(own),
      ssoSubject: links.find(own)?.subject ?? null,
    };
  };
}

export async function readUser(db: Db, workspaceId: string, id: string): Promise<ManagedUser> {
  const user = found(await usersOf(db, workspaceId).where('id', '=', id).executeTakeFirst(), 'User');
  return (await describerOf(db, [id]))(user);
}

export async function listUsers(
  db: Db,
  workspaceId: string,
  query: Received<'GET /users', 'query'>,
): Promise<Page<ManagedUser>> {
  let list = usersOf(db, workspaceId);
  for (const word of foldedWords(query.q ?? '')) list = list.where('searchText', 'like', `%${word}%`);
  if (query.status) list = list.where(status, '=', query.status);
  if (query.role)
    list = list.where('id', 'in', db.selectFrom('userRoles').select('userId').where('role', '=', query.role));
  // The cursor holds an id, since a long name in another script would not fit in one.
  const afterId = readCursor(query.cursor, z.string());
  if (afterId) {
    const last = await findUserRow(db, workspaceId, afterId);
    list = list.where((eb) => eb(eb.refTuple('searchText', 'id'), '>', eb.tuple(last.searchText, last.id)));
  }
  const rows = await list
    .orderBy('searchText')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  const describe = await describerOf(
    db,
    rows.map(({ id }) => id),
  );
  return toPage(rows.map(describe), query.limit, ({ id }) => id);
}

/** Whether every id is that of one of the workspace's own records. */
export async function allBelong(db: Db, workspaceId: string, table: 'users' | 'teams' | 'queues', ids: string[]) {
  if (ids.length === 0) return true;
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('id', 'in', ids)
    .$if(table === 'users', (users) => users.where('standIn', '=', 0))
    .execute();
  return rows.length === new Set(ids).size;
}
