import type { Received, Sent } from '@schooldesk/contract/endpoints';
import { MOST_INVITED } from '@schooldesk/contract/users/rules';
import { type Change, emit } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { audit } from '../audit';
import { matchesName, selectActiveStaff, withoutAccount } from '../people';
import { insertAccounts } from './accounts';
import { status } from './queries';

/** A link for someone with more rights than a requester is made on their own page, and never lies in a list. */
const awaitedRequesters = (db: Db, workspaceId: string) =>
  db
    .selectFrom('users')
    .where('users.workspaceId', '=', workspaceId)
    .where(status, '=', 'invited')
    .where('users.id', 'not in', db.selectFrom('userRoles').select('userId').where('role', '!=', 'requester'));

/** Those with no account, or with `again` those who have not used their invitation. */
function selectInvitable(db: Db, workspaceId: string, again?: boolean) {
  const staff = selectActiveStaff(db, workspaceId);
  return again
    ? staff.where('people.id', 'in', awaitedRequesters(db, workspaceId).select('personId'))
    : staff.where(withoutAccount());
}

export async function listInvitable(
  db: Db,
  workspaceId: string,
  { q = '', schoolId, again }: Received<'GET /invitable-staff', 'query'>,
): Promise<Sent<'GET /invitable-staff', 'response'>> {
  let staff = selectInvitable(db, workspaceId, again).where(matchesName(q));
  if (schoolId) staff = staff.where('schoolId', '=', schoolId);
  const { all, total } = await staff
    .select(({ fn }) => [fn.countAll<number>().as('all'), fn.count<number>('email').as('total')])
    .executeTakeFirstOrThrow();
  const items = await staff
    .select(['id', 'name', 'email', 'role'])
    .where('email', 'is not', null)
    .$narrowType<{ email: string }>()
    .orderBy('name')
    .limit(MOST_INVITED)
    .execute();
  return { items, total, withoutEmail: all - total };
}

export const findAwaited = ({ db, workspaceId }: Change, personIds: string[]) =>
  awaitedRequesters(db, workspaceId)
    .select(['id', 'personId', 'name'])
    .where('personId', 'in', selectActiveStaff(db, workspaceId).select('people.id').where('people.id', 'in', personIds))
    .execute();

/** Makes requesters of those records that can be invited, and passes over the rest. */
export async function inviteStaff(change: Change, personIds: string[]) {
  const { db, workspaceId } = change;
  const staff = await selectInvitable(db, workspaceId)
    .select(['id as personId', 'name', 'email'])
    .where('people.id', 'in', personIds)
    .where('email', 'is not', null)
    .$narrowType<{ email: string }>()
    .execute();
  if (staff.length === 0) return [];
  const users = await insertAccounts(change, staff);
  const userIds = users.map(({ id }) => id);
  await db
    .insertInto('userRoles')
    .values(userIds.map((userId) => ({ userId, role: 'requester' as const })))
    .execute();
  await audit(
    change,
    ...users.map(({ id, name, email }) => ({
      action: 'user.invited' as const,
      recordId: id,
      summary: `Invited ${name} (${email}) as requester`,
    })),
  );
  await emit(change, 'users.added', { userIds });
  await emit(change, 'access.changed', {});
  change.touch('access');
  return users;
}
