import { foldedWords } from '@schooldesk/contract/text';
import type { Colleague, Follower } from '@schooldesk/contract/tickets/followers';
import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import type { Reading } from '../../../platform/change';
import type { Db } from '../../../platform/database/tables';
import { followersOf } from '../policy';
import type { TicketRow } from '../schema';
import { selectMatchingUsers } from '../suggestions';

export async function listFollowers(db: Db, ticket: Pick<TicketRow, 'followerIds'>): Promise<Follower[]> {
  const ids = followersOf(ticket);
  if (ids.length === 0) return [];
  const users = db.selectFrom('users').select(['id', 'name', 'active']).where('id', 'in', ids).orderBy('searchText');
  return (await users.execute()).map((user) => ({ ...user, active: Boolean(user.active) }));
}

/** Open to every requester, so it lists nobody until a name is begun. */
export async function suggestColleagues(reading: Reading, q: string): Promise<Colleague[]> {
  if (foldedWords(q).join('').length < TICKET_LIMITS.colleagueLetters) return [];
  return selectMatchingUsers(reading, q)
    .select(['users.id', 'users.name', 'role', 'people.schoolId'])
    .where('people.kind', 'is distinct from', 'student')
    .execute();
}
