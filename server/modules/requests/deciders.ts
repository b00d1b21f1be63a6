import type { Permission } from '@schooldesk/contract/permissions';
import { REQUEST_TYPES, type RequestType } from '@schooldesk/contract/requests/catalog';
import type { Deciders } from '@schooldesk/contract/requests/schemas';
import { groupBy, uniqBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { precompiled } from '../../platform/database/precompiled';
import type { Db } from '../../platform/database/tables';
import { notHiddenFrom } from '../../platform/secrecy';
import { usersWith } from '../users';

// A request waits for the first group that has someone impartial: its type's team, then the admins. Failing that, an
// admin decides their own. This is worked out on every read, so it follows changes of teams, roles and accounts.
// The conditions here are about the row of `requests` in the query that holds them.

interface Approver {
  id: string;
  personId: string;
}

export type Approvers = Partial<Record<RequestType | 'admins', Approver[]>>;

export const approvingTeamId = sql<string | null>`(select "teamId" from "requestWorkflows" as workflow
  where workflow."workspaceId" = requests."workspaceId" and workflow.type = requests.type)`;

const selectApprovers = precompiled((db, { workspaceId }: { workspaceId: string }) => {
  const holding = (permission: Permission) =>
    usersWith(db, workspaceId, permission).select(['users.id', 'users.personId']);
  return holding('requests.oversee')
    .select(sql<keyof Approvers>`'admins'`.as('group'))
    .unionAll(
      holding('requests.decide')
        .innerJoin('teamMembers', 'teamMembers.userId', 'users.id')
        .innerJoin('requestWorkflows', 'requestWorkflows.teamId', 'teamMembers.teamId')
        .select('requestWorkflows.type as group'),
    );
});

/** Read ahead of the requests, so that judging each of those is a few comparisons. */
export async function loadApprovers(db: Db, workspaceId: string): Promise<Approvers> {
  return groupBy(await selectApprovers(db, { workspaceId }), ({ group }) => group);
}

const includes = (group: Approver[] | undefined, user: Approver) => group?.some(({ id }) => id === user.id) ?? false;

/** The types whose team the user is on. */
export const typesOfTeams = (approvers: Approvers, user: Approver) =>
  REQUEST_TYPES.filter((type) => includes(approvers[type], user));

const isRequester = ({ id }: Approver) => sql<SqlBool>`requests."requesterId" = ${id}`;
const isImpartial = ({ id, personId }: Approver) => sql<SqlBool>`(requests."requesterId" != ${id}
  and coalesce(requests."personId", '') != ${personId} and ${notHiddenFrom('requests', personId)})`;

/** A request names at most this many users, so in a larger group only further namesakes could fail to be impartial. */
const MOST_INVOLVED = 3;

function anyone(group: Approver[] = [], condition = isImpartial) {
  if (group.length > MOST_INVOLVED) return sql.lit(true);
  return group.length === 0 ? sql.lit(false) : sql<SqlBool>`(${sql.join(group.map(condition), sql` or `)})`;
}

function teamCanDecide(approvers: Approvers) {
  const cases = REQUEST_TYPES.map((type) => sql`when ${sql.lit(type)} then ${anyone(approvers[type])}`);
  return sql<SqlBool>`(case requests.type ${sql.join(cases, sql` `)} end)`;
}

export const decidingGroup = (approvers: Approvers) => sql<Deciders>`case
  when ${teamCanDecide(approvers)} then 'team' when ${anyone(approvers.admins)} then 'admins'
  when ${anyone(approvers.admins, isRequester)} then 'requester' else 'nobody' end`;

/** Ignores the request's status, so that a late approver is told it is already decided rather than forbidden. */
export function isDecider(approvers: Approvers, user: Approver) {
  const types = typesOfTeams(approvers, user);
  const inTeam =
    types.length === 0
      ? sql.lit(false)
      : sql<SqlBool>`(requests.type in (${sql.join(types)}) and ${isImpartial(user)})`;
  if (!includes(approvers.admins, user)) return inTeam;
  return sql<SqlBool>`(${inTeam} or not ${teamCanDecide(approvers)}
    and (${isImpartial(user)} or ${isRequester(user)} and not ${anyone(approvers.admins)}))`;
}

/** The types of which the user may have to decide a request. */
export const decidableTypes = (approvers: Approvers, user: Approver) =>
  REQUEST_TYPES.filter(
    (type) =>
      includes(approvers[type], user) ||
      (includes(approvers.admins, user) && (approvers[type]?.length ?? 0) <= MOST_INVOLVED),
  );

/** A query for the ids of everyone whose roles let them decide requests of some type. */
export function allApprovers(db: Db, workspaceId: string) {
  return usersWith(db, workspaceId, 'requests.decide')
    .select('users.id')
    .union(usersWith(db, workspaceId, 'requests.oversee').select('users.id'));
}

/** The deciders of one submitted request, or of all of them. */
export async function listDeciders(db: Db, workspaceId: string, requestId?: string) {
  const approvers = await loadApprovers(db, workspaceId);
  const pairs = [];
  for (const user of uniqBy(Object.values(approvers).flat(), ({ id }) => id)) {
    const requests = await db
      .selectFrom('requests')
      .select('id')
      .where((eb) => eb.and(requestId ? { id: requestId } : { workspaceId }))
      .where('status', '=', 'submitted')
      .where(isDecider(approvers, user))
      .execute();
    for (const { id } of requests) pairs.push({ requestId: id, userId: user.id });
  }
  return pairs;
}
