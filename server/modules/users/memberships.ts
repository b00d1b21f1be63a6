import type { RoleName } from '@schooldesk/contract/permissions';
import type { Member } from '@schooldesk/contract/users/schemas';
import { uniq } from 'es-toolkit/array';
import type { Change } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { Problem } from '../../platform/problem';
import { allBelong } from './queries';

export interface Memberships {
  roles?: readonly RoleName[];
  teamIds?: string[];
  queueIds?: string[];
}

/** `able` are the active users whose roles let them do the group's work. */
export function toMember(
  { id, name, active }: Pick<Tables['users'], 'id' | 'name' | 'active'>,
  able: { id: string }[],
): Member {
  if (able.some((user) => user.id === id)) return { id, name };
  return { id, name, unable: active ? 'lacks_role' : 'deactivated' };
}

/** Replaces each list that is given. */
export async function setMemberships(change: Change, userId: string, { roles, teamIds, queueIds }: Memberships) {
  const { db, workspaceId } = change;
  if (roles) {
    await db.deleteFrom('userRoles').where('userId', '=', userId).execute();
    const rows = uniq(roles).map((role) => ({ userId, role }));
    if (rows.length > 0) await db.insertInto('userRoles').values(rows).execute();
  }
  if (teamIds) {
    if (!(await allBelong(db, workspaceId, 'teams', teamIds)))
      throw Problem.invalid('teamIds', 'Choose from the teams.');
    await db.deleteFrom('teamMembers').where('userId', '=', userId).execute();
    const rows = uniq(teamIds).map((teamId) => ({ userId, teamId }));
    if (rows.length > 0) await db.insertInto('teamMembers').values(rows).execute();
  }
  if (queueIds) {
    if (!(await allBelong(db, workspaceId, 'queues', queueIds)))
      throw Problem.invalid('queueIds', 'Choose from the queues.');
    const places = uniq(queueIds).map((queueId) => ({ userId, queueId }));
    await replaceQueuePlaces(change, { userId }, places);
  }
}

export async function setQueueMembers(change: Change, queueId: string, userIds: string[]): Promise<void> {
  const { db, workspaceId } = change;
  if (!(await allBelong(db, workspaceId, 'users', userIds)))
    throw Problem.invalid('memberIds', 'One of these users was not found.');
  const places = uniq(userIds).map((userId) => ({ userId, queueId }));
  await replaceQueuePlaces(change, { queueId }, places);
}

type QueuePlace = { userId: string; queueId: string };

/** Those who stay keep the time at which they joined. */
async function replaceQueuePlaces({ db, now }: Change, of: Partial<QueuePlace>, places: QueuePlace[]): Promise<void> {
  const before = await db
    .deleteFrom('queueMembers')
    .where((eb) => eb.and(of))
    .returningAll()
    .execute();
  const kept = ({ userId, queueId }: QueuePlace) =>
    before.find((row) => row.userId === userId && row.queueId === queueId);
  const rows = places.map((place) => kept(place) ?? { ...place, joinedAt: now });
  if (rows.length > 0) await db.insertInto('queueMembers').values(rows).execute();
}
