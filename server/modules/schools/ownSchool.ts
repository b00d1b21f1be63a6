import type { OwnSchool } from '@schooldesk/contract/schools/schemas';
import type { UserChange } from '../../platform/change';
import { precompiled } from '../../platform/database/precompiled';
import type { Db } from '../../platform/database/tables';
import { Problem } from '../../platform/problem';
import { toUser } from '../../platform/updates';
import { requireSchool } from './queries';

const selectSchoolsOfUser = precompiled((db, { userId }: { userId: string }) => {
  const inUse = db.selectFrom('schools').select('schools.id').where('retired', '=', 0);
  const personId = db.selectFrom('users').select('personId').where('id', '=', userId);
  const ofRecords = inUse.innerJoin('people', 'people.schoolId', 'schools.id');
  return db.selectNoFrom([
    ofRecords.where('people.id', '=', personId).as('own'),
    ofRecords.where('joinedToId', '=', personId).orderBy('people.id', 'desc').limit(1).as('joined'),
    inUse.innerJoin('namedSchools', 'schoolId', 'schools.id').where('userId', '=', userId).as('named'),
  ]);
});

/**
 * The school on the user's record in the directory, or on one that an admin joined to their account; else the one that
 * they named. A retired school counts as none. Only an `assigned` one may give a right.
 */
export async function schoolOfUser(db: Db, userId: string): Promise<OwnSchool> {
  const [{ own, joined, named } = {}] = await selectSchoolsOfUser(db, { userId });
  const assignedId = own ?? joined;
  return { schoolId: assignedId ?? named ?? null, assigned: Boolean(assignedId) };
}

async function saveNamedSchool(change: UserChange, schoolId: string): Promise<void> {
  const userId = change.actor.id;
  await change.db
    .insertInto('namedSchools')
    .values({ userId, schoolId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ schoolId }))
    .execute();
  change.touch({ topic: 'schools', to: [toUser(userId)] }, 'access');
}

export async function nameOwnSchool(change: UserChange, schoolId: string): Promise<void> {
  await requireSchool(change, 'schoolId', schoolId);
  if ((await schoolOfUser(change.db, change.actor.id)).assigned) {
    throw Problem.conflict('school_assigned', 'Your school was set for you. Ask an admin to change it.');
  }
  await saveNamedSchool(change, schoolId);
}

/** Someone without a school is asked once: the one that they put on a form of their own is kept for the next. */
export async function rememberSchool(change: UserChange, schoolId: string): Promise<void> {
  if (!(await schoolOfUser(change.db, change.actor.id)).schoolId) await saveNamedSchool(change, schoolId);
}
