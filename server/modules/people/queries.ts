import { type PersonKind, visibleKinds } from '@schooldesk/contract/people/rules';
import type { Person } from '@schooldesk/contract/people/schemas';
import type { InferResult } from 'kysely';
import type { Reading } from '../../platform/change';
import type { Db } from '../../platform/database/tables';

export const selectPeople = (db: Db) =>
  db
    .selectFrom('people')
    .select(['id', 'name', 'kind', 'email', 'externalId', 'role', 'department', 'schoolId', 'location', 'active'])
    .$narrowType<{ kind: PersonKind }>();

export type PersonRow = InferResult<ReturnType<typeof selectPeople>>[number];

export const toPerson = (row: PersonRow): Person => ({ ...row, active: row.active === 1 });

/** Finds nothing when the user may not see people of that kind. */
export async function findVisiblePerson({ db, actor }: Pick<Reading, 'db' | 'actor'>, id: string) {
  const row = await selectPeople(db)
    .where('workspaceId', '=', actor.workspaceId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && visibleKinds(actor).includes(row.kind) ? toPerson(row) : undefined;
}
