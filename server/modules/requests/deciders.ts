import type { Deciders } from '@schooldesk/contract/requests/schemas';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database/tables';
import { usersWith } from '../users/actors';

const isRequester = sql<SqlBool>`users.id = requests."requesterId"`;
const isImpartial = sql<SqlBool>`users.id != requests."requesterId"
  and users."personId" != coalesce(requests."personId", '')`;

export const approvingTeamId = sql<string | null>`(select "teamId" from "requestWorkflows" as workflow
  where workflow."workspaceId" = requests."workspaceId" and workflow.type = requests.type)`;
const isOnApprovingTeam = sql<SqlBool>`exists (select 1 from "teamMembers"
  where "userId" = users.id and "teamId" = ${approvingTeamId})`;

/**
 * Who may decide the row of `requests` in the enclosing query: the first of these groups that has anyone in it.
 * It is worked out on every read, so it follows changes of teams, roles and accounts.
 */
function groups(db: Db, workspaceId: string) {
  const admins = usersWith(db, workspaceId, 'requests.oversee').select('users.id');
  return {
    team: usersWith(db, workspaceId, 'requests.decide').select('users.id').where(isOnApprovingTeam).where(isImpartial),
    admins: admins.where(isImpartial),
    requester: admins.where(isRequester),
  };
}

export function decidingGroup(db: Db, workspaceId: string) {
  const { team, admins, requester } = groups(db, workspaceId);
  return sql<Deciders>`case when exists ${team} then 'team' when exists ${admins} then 'admins'
    when exists ${requester} then 'requester' else 'nobody' end`;
}

/** Says nothing of the status, so that someone who comes too late is told that, and not that they may not. */
export function isDecider(db: Db, workspaceId: string, userId: string | Expression<string>) {
  const { team, admins, requester } = groups(db, workspaceId);
  return sql<SqlBool>`(case when exists ${team} then ${userId} in ${team}
    when exists ${admins} then ${userId} in ${admins} else ${userId} in ${requester} end)`;
}

/** A query for the ids of everyone whose roles let them decide requests of some type. */
export function allApprovers(db: Db, workspaceId: string) {
  return usersWith(db, workspaceId, 'requests.decide')
    .select('users.id')
    .union(usersWith(db, workspaceId, 'requests.oversee').select('users.id'));
}

/** The deciders of one submitted request, or of all of them. */
export function listDeciders(db: Db, workspaceId: string, requestId?: string) {
  return db
    .selectFrom(['requests', allApprovers(db, workspaceId).as('candidate')])
    .select(['requests.id as requestId', 'candidate.id as userId'])
    .where('requests.workspaceId', '=', workspaceId)
    .where('requests.status', '=', 'submitted')
    .$if(requestId !== undefined, (query) => query.where('requests.id', '=', requestId ?? ''))
    .where(isDecider(db, workspaceId, sql.ref<string>('candidate.id')))
    .execute();
}
