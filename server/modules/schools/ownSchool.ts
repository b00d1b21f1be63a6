import type { OwnSchool } from '@schooldesk/contract/schools/schemas';
import { sql } from 'kysely';
import type { UserChange } from '../../platform/change';
import { precompiled } from '../../platform/database/precompiled';
import type { Db } from '../../platform/database/tables';
import { Problem } from '../../platform/problem';
import { toUser } from '../../platform/updates';
import { requireSchool } from './queries';

/** For a query of `users`: the school on their record in the directory, or on one that an admin joined to their account. */
export const assignedSchoolId = sql<string | null>`coalesce(
  (select schools.id from people join schools on schools.id = people."schoolId"
    where people.id = users."personId" and retired = 0),
  (select schools.id from people join schools on schools.id = people."schoolId"
    where people."joinedToId" = users."personId" and retired = 0 order by people.id desc limit 1))`;

const selectSchoolsOfUser = precompiled((db, { userId }: { userId: string }) => {
  const named = db
    .selectFrom('schools')
    .innerJoin('namedSchools', 'schoolId', 'schools.id')
    .select('schools.id')
    .where('retired', '=', 0)
    .where('userId', '=', userId);
  return db
    .selectFrom('users')
    .select([assignedSchoolId.as('assignedId'), named.as('named')])
    .where('users.id', '=', userId);
});

/** The assigned school, else the one that the user named. A retired one counts as none. Only the first may give a right. */
export async function schoolOfUser(db: Db, userId: string): Promise<OwnSchool> {
  const [{ assignedId, named } = {}] = await selectSchoolsOfUser(db, { userId });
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
