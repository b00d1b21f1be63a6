import type { Permission } from '@schooldesk/contract/permissions';
import type { Deciders } from '@schooldesk/contract/requests/schemas';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database/tables';
import { usersWith } from '../users';

// The conditions here are about the rows of `requests` and `users` in the query that holds them.

const isRequester = sql<SqlBool>`users.id = requests."requesterId"`;
const isImpartial = sql<SqlBool>`users.id != requests."requesterId"
  and users."personId" not in (coalesce(requests."personId", ''), coalesce(requests."hiddenFromPersonId", ''))`;

export const approvingTeamId = sql<string | null>`(select "teamId" from "requestWorkflows" as workflow
  where workflow."workspaceId" = requests."workspaceId" and workflow.type = requests.type)`;
const isOnApprovingTeam = sql<SqlBool>`exists (select 1 from "teamMembers"
  where "userId" = users.id and "teamId" = ${approvingTeamId})`;

const anyone = (condition: Expression<SqlBool>) => sql<SqlBool>`exists (select 1 from users where ${condition})`;

/**
 * A request waits for the first of these groups that has anyone in it. That is worked out on every read, so it follows
 * changes of teams, roles and accounts.
 */
function groups(db: Db, workspaceId: string) {
  // A subquery that does not mention the request is run once, however many requests there are.
  const holds = (permission: Permission) =>
    sql`users.id in ${usersWith(db, workspaceId, permission).select('users.id')}`;
  return {
    team: sql<SqlBool>`${holds('requests.decide')} and ${isImpartial} and ${isOnApprovingTeam}`,
    admins: sql<SqlBool>`${holds('requests.oversee')} and ${isImpartial}`,
    requester: sql<SqlBool>`${holds('requests.oversee')} and ${isRequester}`,
  };
}

export function decidingGroup(db: Db, workspaceId: string) {
  const { team, admins, requester } = groups(db, workspaceId);
  return sql<Deciders>`case when ${anyone(team)} then 'team' when ${anyone(admins)} then 'admins'
    when ${anyone(requester)} then 'requester' else 'nobody' end`;
}

function decides(db: Db, workspaceId: string) {
  const { team, admins, requester } = groups(db, workspaceId);
  return sql<SqlBool>`(case when ${team} then true
    when ${admins} then not ${anyone(team)}
    when ${requester} then not (${anyone(team)} or ${anyone(admins)}) else false end)`;
}

/** Says nothing of the status, so that someone who comes too late is told that, and not that they may not. */
export const isDecider = (db: Db, workspaceId: string, userId: string) =>
  anyone(sql`users.id = ${userId} and ${decides(db, workspaceId)}`);

/** A query for the ids of everyone whose roles let them decide requests of some type. */
export function allApprovers(db: Db, workspaceId: string) {
  return usersWith(db, workspaceId, 'requests.decide')
    .select('users.id')
    .union(usersWith(db, workspaceId, 'requests.oversee').select('users.id'));
}

/** The deciders of one submitted request, or of all of them. */
export function listDeciders(db: Db, workspaceId: string, requestId?: string) {
  const query = db
    .selectFrom(['requests', 'users'])
    .select(['requests.id as requestId', 'users.id as userId'])
    .where('requests.workspaceId', '=', workspaceId)
    .where('requests.status', '=', 'submitted')
    .where('users.id', 'in', allApprovers(db, workspaceId))
    .where(decides(db, workspaceId));
  return (requestId ? query.where('requests.id', '=', requestId) : query).execute();
}
