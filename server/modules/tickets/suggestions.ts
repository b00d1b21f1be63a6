import { foldedWords, foldText } from '@schooldesk/contract/text';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import type { Requester } from '@schooldesk/contract/tickets/schemas';
import { compact, sortBy, uniq } from 'es-toolkit';
import type { Reading } from '../../platform/change';
import { knownLocations } from '../lookup';
import { matchesName, selectActiveStaff, withoutAccount } from '../people';
import { selectFromSources } from './sources';

const MOST_LOCATIONS = 50;
const MOST_REQUESTERS = 20;

const naturalOrder = new Intl.Collator('en', { numeric: true });

/** Where assets and staff are, and where the active tickets are that the user may see. */
export async function suggestLocations(reading: Reading, q: string): Promise<string[]> {
  const active = { status: [...ACTIVE_STATUSES] };
  const rows = await Promise.all(
    selectFromSources(reading, active).map(({ tickets }) => tickets.select('location').distinct().execute()),
  );
  const locations = uniq(compact([...(await knownLocations(reading)), ...rows.flat().map(({ location }) => location)]));
  const words = foldedWords(q);
  return locations
    .filter((location) => words.every((word) => foldText(location).includes(word)))
    .sort(naturalOrder.compare)
    .slice(0, MOST_LOCATIONS);
}

export function selectMatchingUsers({ db, actor }: Reading, q: string) {
  return db
    .selectFrom('users')
    .leftJoin('people', 'people.id', 'users.personId')
    .where('users.workspaceId', '=', actor.workspaceId)
    .where('users.active', '=', 1)
    .where((eb) => eb.and(foldedWords(q).map((word) => eb('users.searchText', 'like', `%${word}%`))))
    .orderBy('users.searchText')
    .limit(MOST_REQUESTERS);
}

async function findStaffWithoutAccount({ db, actor }: Reading, q: string): Promise<Requester[]> {
  const staff = await selectActiveStaff(db, actor.workspaceId)
    .select(['id as personId', 'name', 'email', 'location', 'role'])
    .where(matchesName(q))
    .where(withoutAccount({ active: true }))
    .orderBy('name')
    .limit(MOST_REQUESTERS)
    .execute();
  return staff.map((record) => ({ ...record, id: null }));
}

export async function suggestRequesters(reading: Reading, { q, directory }: { q: string; directory?: boolean }) {
  const users: Requester[] = await selectMatchingUsers(reading, q)
    .select(['users.id', 'personId', 'users.name', 'users.email', 'location', 'role'])
    .execute();
  if (!directory) return users;
  const all = [...users, ...(await findStaffWithoutAccount(reading, q))];
  return sortBy(all, [({ name }) => foldText(name)]).slice(0, MOST_REQUESTERS);
}
