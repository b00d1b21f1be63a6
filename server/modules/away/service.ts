import { ABSENCE_READERS } from '@schooldesk/contract/away/rules';
import type { AbsenceInput } from '@schooldesk/contract/away/schemas';
import { can } from '../../platform/actor';
import { type Change, emit, type Reading, type UserChange } from '../../platform/change';
import { found, Problem } from '../../platform/problem';
import { toHoldersOf, toUser } from '../../platform/updates';
import { audit } from '../audit';
import { loadActor } from '../users';
import { todayOf } from '../workspaces';

declare module '../../platform/change' {
  interface Events {
    'absence.changed': { userId: string };
    /** A user who is away gives up the work that they hold. */
    'user.handingOver': { userId: string };
  }
}

async function findColleague({ db, actor }: Reading, id: string) {
  const user = await loadActor(db, id);
  return user?.workspaceId === actor.workspaceId ? user : undefined;
}

/** The user whose absence the actor may set: they themselves, or for an admin anyone. */
export async function absentee(reading: Reading, userId: string) {
  if (userId !== reading.actor.id && !can(reading.actor, 'workspace.administer')) throw Problem.forbidden();
  return found(await findColleague(reading, userId), 'User');
}

async function announceAbsence(change: Change, userId: string): Promise<void> {
  change.touch({ topic: 'absences', to: [toUser(userId), ...ABSENCE_READERS.map(toHoldersOf)] });
  await emit(change, 'absence.changed', { userId });
}

export async function setAway(change: UserChange, userId: string, { until, coverId = null, handOver }: AbsenceInput) {
  const user = await absentee(change, userId);
  if (until < (await todayOf(change.db, change.workspaceId)))
    throw Problem.invalid('until', 'Choose today or a later day.');
  const cover = coverId && coverId !== userId ? await findColleague(change, coverId) : undefined;
  if (coverId && !cover) throw Problem.invalid('coverId', 'Choose someone else, with an active account.');
  await change.db
    .insertInto('absences')
    .values({ userId, until, coverId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ until, coverId }))
    .execute();
  const summary = `Marked ${user.name} away until ${until}${cover ? `, covered by ${cover.name}` : ''}`;
  await audit(change, { action: 'user.away', recordId: userId, summary });
  await announceAbsence(change, userId);
  if (handOver) await emit(change, 'user.handingOver', { userId });
  return { userId, until, coverId, coverName: cover?.name ?? null };
}

export async function setBack(change: UserChange, userId: string): Promise<void> {
  const user = await absentee(change, userId);
  const ended = await change.db.deleteFrom('absences').where('userId', '=', userId).returning('userId').execute();
  if (ended.length === 0) return;
  await audit(change, { action: 'user.back', recordId: userId, summary: `Marked ${user.name} as back` });
  await announceAbsence(change, userId);
}
