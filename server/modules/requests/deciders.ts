import type { Absence } from '@schooldesk/contract/away/schemas';
import type { Permission } from '@schooldesk/contract/permissions';
import type { Deciders } from '@schooldesk/contract/requests/schemas';
import { uniqBy } from 'es-toolkit';
import type { Db } from '../../platform/database/tables';
import { isHiddenFrom } from '../../platform/secrecy';
import { listAbsences } from '../away';
import { assignedSchoolId } from '../schools';
import { usersWith } from '../users';
import type { StoredRequest } from './policy';
import { currentStage, stagesOf } from './stages';

interface Candidate {
  id: string;
  personId: string;
}

/** Everyone in a workspace who could come to decide a request, as they are now. */
export interface Roster {
  /** An approver comes once for each of their teams, or once with none. */
  approvers: (Candidate & { teamId: string | null; schoolId: string | null })[];
  admins: Candidate[];
  absences: Absence[];
}

export interface Decider {
  userId: string;
  /** The absent approver whom they cover. */
  forId: string | null;
  /** The last day of the absence that brings the request to them. */
  until: string | null;
}

export async function loadRoster(db: Db, workspaceId: string): Promise<Roster> {
  const holding = (permission: Permission) =>
    usersWith(db, workspaceId, permission).select(['users.id', 'users.personId']).orderBy('users.id');
  return {
    approvers: await holding('requests.decide')
      .leftJoin('teamMembers', 'teamMembers.userId', 'users.id')
      .select(['teamId', assignedSchoolId.as('schoolId')])
      .execute(),
    admins: await holding('requests.oversee').execute(),
    absences: await listAbsences(db, workspaceId),
  };
}

export const isImpartial = (request: StoredRequest, { id, personId }: Candidate) =>
  id !== request.requesterId && personId !== request.personId && !isHiddenFrom(request, personId);

export const hasApproved = (request: StoredRequest, userId: string) =>
  stagesOf(request).some(({ approvedById }) => approvedById === userId);

export function membersOfStage(request: StoredRequest, { approvers }: Roster): Candidate[] {
  const { teamId, sameSchool } = currentStage(request) ?? {};
  const isAtSchool = (schoolId: string | null) => !sameSchool || (schoolId !== null && schoolId === request.schoolId);
  return approvers.filter((member) => teamId && member.teamId === teamId && isAtSchool(member.schoolId));
}

const earliest = (...days: (string | null)[]) => days.filter(Boolean).sort()[0] ?? null;

/**
 * A stage waits for the first group that has someone impartial at work, or a cover for them: its team, then the admins,
 * and only then those who approved an earlier stage. Those who are away may still decide. With nobody else at all, an
 * admin decides their own.
 */
export function decidersOf(request: StoredRequest, roster: Roster): { waitingFor: Deciders; deciders: Decider[] } {
  const absenceOf = (id: string) => roster.absences.find(({ userId }) => userId === id);
  const groups = [
    ['team', membersOfStage(request, roster)],
    ['admins', roster.admins],
  ] as const;
  const deciders: Decider[] = [];
  const distinct = () => uniqBy(deciders, ({ userId }) => userId);
  let allAway: Deciders | undefined;
  let until: string | null = null;

  for (const secondTurn of [false, true]) {
    const fits = (user: Candidate) => isImpartial(request, user) && (secondTurn || !hasApproved(request, user.id));
    const canCover = (id: string) => !absenceOf(id) && roster.approvers.some((user) => user.id === id && fits(user));
    for (const [waitingFor, group] of groups) {
      const members = group.filter(fits);
      const absences = members.flatMap(({ id }) => absenceOf(id) ?? []);
      for (const { id } of members) deciders.push({ userId: id, forId: null, until });
      for (const { userId, coverId, until: lastDay } of absences) {
        if (coverId && canCover(coverId))
          deciders.push({ userId: coverId, forId: userId, until: earliest(until, lastDay) });
      }
      if (deciders.some(({ userId }) => !absenceOf(userId))) return { waitingFor, deciders: distinct() };
      if (members.length > 0) allAway ??= waitingFor;
      until = earliest(until, ...absences.map((absence) => absence.until));
    }
  }
  if (allAway) return { waitingFor: allAway, deciders: distinct() };
  if (!roster.admins.some(({ id }) => id === request.requesterId)) return { waitingFor: 'nobody', deciders: [] };
  return { waitingFor: 'requester', deciders: [{ userId: request.requesterId, forId: null, until: null }] };
}

/** A query for the ids of everyone whose roles let them decide requests of some type. */
export function allApprovers(db: Db, workspaceId: string) {
  return usersWith(db, workspaceId, 'requests.decide')
    .select('users.id')
    .union(usersWith(db, workspaceId, 'requests.oversee').select('users.id'));
}
