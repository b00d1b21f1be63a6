import type { Stage } from '@schooldesk/contract/requests/stages';
import { foldText } from '@schooldesk/contract/text';
import type { Team } from '@schooldesk/contract/users/schemas';
import { sortBy, uniq, xor } from 'es-toolkit/array';
import { type Change, emit } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit';
import { assignedSchoolId } from '../schools';
import { usersWith } from './actors';
import { toMember } from './memberships';
import { allBelong } from './queries';

const MAX_TEAMS = 200;

export async function listTeams(db: Db, workspaceId: string): Promise<Team[]> {
  const teams = await db.selectFrom('teams').select(['id', 'name']).where('workspaceId', '=', workspaceId).execute();
  const members = await db
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select(['teamId', 'id', 'name', 'active', assignedSchoolId.as('schoolId')])
    .where('workspaceId', '=', workspaceId)
    .orderBy('searchText')
    .execute();
  const approvers = await usersWith(db, workspaceId, 'requests.decide').select('id').execute();
  const workflows = await db
    .selectFrom('requestWorkflows')
    .select(['teamId', 'laterStages'])
    .where('workspaceId', '=', workspaceId)
    .execute();
  const stages = workflows.flatMap((first) => [first, ...(JSON.parse(first.laterStages) as Stage[])]);
  return sortBy(teams, [({ name }) => foldText(name)]).map((team) => ({
    ...team,
    approves: stages.some(({ teamId }) => teamId === team.id),
    members: members
      .filter(({ teamId }) => teamId === team.id)
      .map((user) => ({ ...toMember(user, approvers), schoolId: user.schoolId ?? undefined })),
  }));
}

export async function readTeam(db: Db, workspaceId: string, id: string) {
  const team = found(
    (await listTeams(db, workspaceId)).find((candidate) => candidate.id === id),
    'Team',
  );
  return { ...team, memberIds: team.members.map((member) => member.id) };
}

function requireUnusedName(others: Team[], name: string): void {
  if (others.some((team) => foldText(team.name) === foldText(name)))
    throw Problem.invalid('name', 'Another team has this name.');
}

async function setMembers(change: Change, teamId: string, memberIds: string[]): Promise<void> {
  const { db, workspaceId } = change;
  if (!(await allBelong(db, workspaceId, 'users', memberIds)))
    throw Problem.invalid('memberIds', 'Choose from the users.');
  const before = (await readTeam(db, workspaceId, teamId)).memberIds;
  if (xor(before, memberIds).length === 0) return;
  await db.deleteFrom('teamMembers').where('teamId', '=', teamId).execute();
  const rows = uniq(memberIds).map((userId) => ({ teamId, userId }));
  if (rows.length > 0) await db.insertInto('teamMembers').values(rows).execute();
  const { name, members } = await readTeam(db, workspaceId, teamId);
  const summary = `Set the members of ${name} to ${members.map((member) => member.name).join(', ') || 'nobody'}`;
  await audit(change, { action: 'team.membersChanged', recordId: teamId, summary });
  await emit(change, 'access.changed', {});
}

interface TeamFields {
  name: string;
  memberIds?: string[];
}

export async function createTeam(change: Change, { id = newId(), name, memberIds = [] }: TeamFields & { id?: string }) {
  const { db, workspaceId } = change;
  const teams = await listTeams(db, workspaceId);
  if (teams.length >= MAX_TEAMS) throw Problem.conflict('too_many', `A workspace can have at most ${MAX_TEAMS} teams.`);
  requireUnusedName(teams, name);
  await db.insertInto('teams').values({ id, workspaceId, name }).execute();
  await audit(change, { action: 'team.created', recordId: id, summary: `Added the team ${name}` });
  await setMembers(change, id, memberIds);
  change.touch('access');
  return id;
}

export async function editTeam(change: Change, id: string, { name, memberIds }: Partial<TeamFields>): Promise<void> {
  const { db, workspaceId } = change;
  const team = await readTeam(db, workspaceId, id);
  if (name !== undefined && name !== team.name) {
    const others = (await listTeams(db, workspaceId)).filter((other) => other.id !== id);
    requireUnusedName(others, name);
    await db.updateTable('teams').set({ name }).where('id', '=', id).execute();
    await audit(change, { action: 'team.renamed', recordId: id, summary: `Renamed the team ${team.name} to ${name}` });
  }
  if (memberIds) await setMembers(change, id, memberIds);
  change.touch('access');
}

export async function deleteTeam(change: Change, id: string): Promise<void> {
  const { name } = await readTeam(change.db, change.workspaceId, id);
  await change.db.deleteFrom('teams').where('id', '=', id).execute();
  await audit(change, { action: 'team.deleted', recordId: id, summary: `Deleted the team ${name}` });
  await emit(change, 'access.changed', {});
  change.touch('access');
}
